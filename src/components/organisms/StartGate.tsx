import type { JSX, ReactNode } from 'react'
import { Screen } from '@/components/molecules/Screen'
import { findErrorCode, getErrorMessage, useListPlayersQuery, useStartAppQuery } from '@/store'
import { RecoveryView } from './RecoveryView'

const START_FAILURE_MESSAGE =
    'Your sets are still on this phone, but they could not be opened. Free up some storage and try again.'

export interface StartGateProps {
    children: ReactNode
}

/** Shows `children` once the database is migrated and the names on every screen are loaded. */
export function StartGate({ children }: StartGateProps): JSX.Element {
    const start = useStartAppQuery()
    const players = useListPlayersQuery(undefined, { skip: !start.isSuccess })
    if (players.data) return <>{children}</>

    const failedQuery = [start, players].find(query => query.isError)
    if (!failedQuery) return <Screen>{null}</Screen>
    const isTooNew = findErrorCode(failedQuery.error) === 'databaseTooNew'
    return (
        <RecoveryView
            title="Fivebar could not start"
            message={isTooNew ? getErrorMessage(failedQuery.error) : START_FAILURE_MESSAGE}
            retryLabel="Try again"
            onRetry={() => failedQuery.refetch()}
        />
    )
}
