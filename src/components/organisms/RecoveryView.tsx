import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { EmptyState } from '@/components/molecules/EmptyState'
import { Screen } from '@/components/molecules/Screen'

export interface RecoveryViewProps {
    title: string
    message: string
    retryLabel: string
    onRetry: () => void
}

/** Replaces the whole app after a failed start or a rendering error. */
export function RecoveryView({
    title,
    message,
    retryLabel,
    onRetry,
}: RecoveryViewProps): JSX.Element {
    return (
        <Screen>
            <EmptyState icon="lifebuoy" title={title} message={message}>
                <Button label={retryLabel} onPress={onRetry} />
            </EmptyState>
        </Screen>
    )
}
