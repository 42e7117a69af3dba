import type { JSX } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { type TextVariant, useTheme } from '@/theme'
import type { BySide, TeamSlot } from '@/types'
import { COLOR_LABELS } from '@/utils/labels'

/** "Red 5, Blue 2". */
export function describeScore(teams: BySide<TeamSlot>, score: BySide<number>): string {
    return `${COLOR_LABELS[teams.A.color]} ${score.A}, ${COLOR_LABELS[teams.B.color]} ${score.B}`
}

export interface TeamScoreProps {
    teams: BySide<TeamSlot>
    score: BySide<number>
    variant?: TextVariant
}

/** A score with each number in its team's color. */
export function TeamScore({ teams, score, variant = 'figure' }: TeamScoreProps): JSX.Element {
    const { teamColors } = useTheme()
    return (
        <AppText variant={variant} tone="muted" aria-label={describeScore(teams, score)}>
            <AppText variant={variant} color={teamColors[teams.A.color]}>
                {score.A}
            </AppText>
            {' – '}
            <AppText variant={variant} color={teamColors[teams.B.color]}>
                {score.B}
            </AppText>
        </AppText>
    )
}
