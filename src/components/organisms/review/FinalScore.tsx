import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/atoms/Card'
import { getScoreResult, ScoreLine } from '@/components/molecules/ScoreLine'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { SPACING } from '@/theme'
import { type GameSet, OPPOSING_SIDE, SIDES } from '@/types'

export interface FinalScoreProps {
    set: GameSet
}

export function FinalScore({ set: { teams, score } }: FinalScoreProps): JSX.Element {
    const { getTeamName } = usePlayerNames()
    return (
        <Card testID="final-score" style={styles.card}>
            {SIDES.map(side => (
                <ScoreLine
                    key={side}
                    name={getTeamName(teams[side])}
                    color={teams[side].color}
                    score={score[side]}
                    result={getScoreResult(score[side], score[OPPOSING_SIDE[side]])}
                />
            ))}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: SPACING.xs, padding: SPACING.md },
})
