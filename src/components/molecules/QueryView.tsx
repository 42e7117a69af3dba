import type { JSX, ReactNode } from 'react'
import { Button } from '@/components/atoms/Button'
import { findErrorCode, getErrorMessage } from '@/store'
import { EmptyState } from './EmptyState'

export interface QueryState<Data> {
    currentData?: Data
    error?: unknown
    refetch: () => unknown
}

export interface QueryViewProps<Data> {
    query: QueryState<Data>
    /** Shown while loading and above an error, for a screen whose content draws its own header. */
    fallbackHeader?: ReactNode
    children: (data: Data) => ReactNode
}

/** Renders a query's data or its failure. Local reads are too quick to need a spinner. */
export function QueryView<Data>({
    query: { currentData, error, refetch },
    fallbackHeader,
    children,
}: QueryViewProps<Data>): JSX.Element {
    const isDeleted = findErrorCode(error) === 'notFound'
    if (currentData !== undefined && !isDeleted) return <>{children(currentData)}</>
    return (
        <>
            {fallbackHeader}
            {error !== undefined && (
                <EmptyState
                    icon={isDeleted ? 'delete-outline' : 'alert-circle-outline'}
                    iconTone={isDeleted ? 'muted' : 'error'}
                    title={isDeleted ? 'No longer here' : 'Something went wrong'}
                    message={getErrorMessage(error)}
                >
                    {!isDeleted && <Button label="Try again" onPress={() => refetch()} />}
                </EmptyState>
            )}
        </>
    )
}
