import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { EmptyState } from '@/components/molecules/EmptyState'
import { useToggle } from '@/hooks/useToggle'
import { PlayerNameDialog } from './PlayerNameDialog'

export interface NoSearchResultsProps {
    query: string
}

export function NoSearchResults({ query }: NoSearchResultsProps): JSX.Element {
    const creation = useToggle()
    return (
        <EmptyState
            icon="account-search-outline"
            iconTone="muted"
            title="No player found"
            message={`No name contains “${query}”.`}
        >
            <Button label="Add this player" variant="outlined" onPress={creation.open} />
            {creation.isOpen && <PlayerNameDialog initialName={query} onClose={creation.close} />}
        </EmptyState>
    )
}
