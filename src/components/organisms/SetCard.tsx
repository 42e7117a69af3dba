import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Badge, type BadgeProps } from '@/components/atoms/Badge'
import { Card } from '@/components/atoms/Card'
import { Row } from '@/components/atoms/Row'
import { getScoreResult, ScoreLine } from '@/components/molecules/ScoreLine'
import { useOpenSet } from '@/hooks/useOpenSet'
import { SPACING } from '@/theme'
import { OPPOSING_SIDE, SIDES, type GameSet } from '@/types'
import { formatCount } from '@/utils/formatNumber'
import type { PlayerNames } from '@/utils/playerNames'

export interface SetCardProps {
    set: Pick<GameSet, 'id' | 'status' | 'teams' | 'score'> & { pendingGoalCount?: number }
    /** The line above the teams, such as "20:41 · Club night · Set 3". */
    caption: string
    playerNames: PlayerNames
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

/** Opens the set on the screen that continues it. */
export function SetCard({ set, caption, playerNames }: SetCardProps): JSX.Element {
    const openSet = useOpenSet()
    const badge = getStatusBadge(set)
    const isDone = set.status === 'done'
    const hasScore = isDone || set.status === 'review'
    const lines = SIDES.map(side => ({
        name: playerNames.getTeamName(set.teams[side]),
        color: set.teams[side].color,
        score: hasScore ? set.score[side] : null,
        result: isDone
            ? getScoreResult(set.score[side], set.score[OPPOSING_SIDE[side]])
            : ('undecided' as const),
    }))
    const teamsLabel = lines.map(({ name, score }) => `${name} ${score ?? ''}`.trim()).join(', ')
    return (
        <Card
            accessibilityLabel={`${teamsLabel}. ${badge.label}. ${caption}`}
            onPress={() => openSet(set)}
            style={styles.card}
        >
            <Row style={styles.header}>
                <AppText variant="caption" tone="muted" numberOfLines={2} style={styles.caption}>
                    {caption}
                </AppText>
                <Badge {...badge} />
            </Row>
            {lines.map((line, index) => (
                <ScoreLine key={SIDES[index]} {...line} />
            ))}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: SPACING.xs, paddingVertical: SPACING.md },
    header: { marginBottom: SPACING.xs },
    caption: { flex: 1 },
})
