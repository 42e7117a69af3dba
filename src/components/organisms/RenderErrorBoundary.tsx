import type { JSX, ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { RecoveryView } from './RecoveryView'

function RenderErrorView({ resetErrorBoundary }: FallbackProps): JSX.Element {
    return (
        <RecoveryView
            title="Something went wrong"
            message="This screen could not be shown. Your sets, decisions and videos are safe."
            retryLabel="Back to your sets"
            onRetry={() => resetErrorBoundary()}
        />
    )
}

export interface RenderErrorBoundaryProps {
    children: ReactNode
}

/** Recovers by mounting `children` anew, which resets navigation. */
export function RenderErrorBoundary({ children }: RenderErrorBoundaryProps): JSX.Element {
    return <ErrorBoundary FallbackComponent={RenderErrorView}>{children}</ErrorBoundary>
}
