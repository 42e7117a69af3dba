import { type JSX, memo } from 'react'
import type { BadgeProps } from '@/components/atoms/Badge'
import { ScoreCard } from '@/components/molecules/ScoreCard'
import { getScoreResult } from '@/components/molecules/ScoreLine'
import { useOpenSet } from '@/hooks/useOpenSet'
import { type GameSet, OPPOSING_SIDE, type Side, SIDES } from '@/types'
import { formatCount } from '@/utils/formatNumber'
import type { PlayerNames } from '@/utils/playerNames'

export interface SetCardProps {
    set: Pick<GameSet, 'id' | 'status' | 'teams' | 'score'> & { pendingGoalCount?: number }
    /** The line above the teams, such as "20:41 · Club night · Set 3". */
    caption: string
    playerNames: PlayerNames
    /** The order of the two lines. A match keeps each team on its line when sides change. */
    sides?: readonly Side[]
}

function getStatusBadge({ status, pendingGoalCount }: SetCardProps['set']): BadgeProps {
    switch (status) {
        case 'calibrating':
            return { label: 'Ready to calibrate', tone: 'link' }
        case 'analyzing':
            return { label: 'Resume analysis', tone: 'link' }
        case 'failed':
            return { label: 'Analysis failed', tone: 'error' }
        case 'review':
            return {
                label: pendingGoalCount
                    ? `${formatCount(pendingGoalCount, 'goal')} to review`
                    : 'Finish review',
                tone: 'accent',
            }
        case 'done':
            return { label: 'Done' }
    }
}

function SetScoreCard({ set, caption, playerNames, sides = SIDES }: SetCardProps): JSX.Element {
    const openSet = useOpenSet()
    const badge = getStatusBadge(set)
    const isDone = set.status === 'done'
    const hasScore = isDone || set.status === 'review'
    const lines = sides.map(side => ({
        name: playerNames.getTeamName(set.teams[side]),
        color: set.teams[side].color,
        score: hasScore ? set.score[side] : null,
        result: isDone
            ? getScoreResult(set.score[side], set.score[OPPOSING_SIDE[side]])
            : ('undecided' as const),
    }))
    return <ScoreCard caption={caption} badge={badge} lines={lines} onPress={() => openSet(set)} />
}

/** Opens the set on the screen that continues it. Memoized: each goal decision renders its list. */
export const SetCard = memo(SetScoreCard)
