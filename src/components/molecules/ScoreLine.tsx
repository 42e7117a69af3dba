import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import { createStyleHook } from '@/theme'
import type { TeamColor } from '@/types'
import { keepNamesUnbroken } from '@/utils/playerNames'

const WINNER_DOT_SIZE = 8

export interface ScoreLineProps {
    name: string
    color?: TeamColor
    /** Null where there is no score yet. */
    score: number | null
    result: 'won' | 'lost' | 'undecided'
}

/** One team's line on a score card. */
export function ScoreLine({ name, color, score, result }: ScoreLineProps): JSX.Element {
    const styles = useStyles()
    return (
        <Row>
            {color && <TeamSwatch color={color} />}
            <AppText
                variant="name"
                tone={result === 'lost' ? 'muted' : 'text'}
                numberOfLines={2}
                style={styles.name}
            >
                {keepNamesUnbroken(name)}
            </AppText>
            {result === 'won' && <View style={styles.winnerDot} />}
            <AppText
                variant="figureSmall"
                tone={result === 'won' ? 'text' : 'muted'}
                align="right"
                style={styles.score}
            >
                {score ?? '–'}
            </AppText>
        </Row>
    )
}

export function getScoreResult(score: number, opposingScore: number): ScoreLineProps['result'] {
    if (score === opposingScore) return 'undecided'
    return score > opposingScore ? 'won' : 'lost'
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        name: { flex: 1 },
        score: { minWidth: 22 },
        winnerDot: {
            width: WINNER_DOT_SIZE,
            height: WINNER_DOT_SIZE,
            borderRadius: WINNER_DOT_SIZE / 2,
            backgroundColor: colors.accent,
        },
    }),
)
