import type { JSX } from 'react'
import type { Review } from '@/hooks/review/useReview'
import type { UnexplainedRestart } from '@/statistics/review'
import { formatVideoTime } from '@/utils/formatTime'
import { DecisionButtons } from './DecisionButtons'
import { MomentCard } from './MomentCard'

export interface RestartRowProps {
    restart: UnexplainedRestart
    review: Review
    isCompact: boolean
}

/** A possibly missed goal in the score check. */
export function RestartRow({ restart, review, isCompact }: RestartRowProps): JSX.Element {
    const { detail, selection, goalActions } = review
    return (
        <MomentCard
            testID="restart-row"
            tMs={restart.goalMs}
            color={detail.set.teams[restart.team].color}
            details={
                restart.rejectedGoal
                    ? 'You rejected this goal'
                    : `Restart at ${formatVideoTime(restart.restartMs)}`
            }
            isSelected={selection.selectedKey === restart.id}
            onPlay={() => selection.playRestart(restart)}
            trailing={
                <DecisionButtons
                    declineLabel="No goal"
                    acceptLabel="Goal"
                    subject={`at ${formatVideoTime(restart.goalMs)}`}
                    isCompact={isCompact}
                    onDecline={() => selection.dismissRestart(restart)}
                    onAccept={() => goalActions.addRestartGoal(restart)}
                />
            }
        />
    )
}
