import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/theme'
import { Explainable } from './Explainable'
import { describeValue, type FigureLabel, type FigureValue } from './figure'

export interface FigureTile extends FigureLabel {
    value: Pick<FigureValue, 'text' | 'detail'>
}

export interface FigureTilesProps {
    tiles: readonly FigureTile[]
    align?: 'left' | 'center'
}

/** Large figures side by side, each over its label and its counts. */
export function FigureTiles({ tiles, align = 'left' }: FigureTilesProps): JSX.Element {
    return (
        <View style={styles.tiles}>
            {tiles.map(({ value, ...figure }) => (
                <Explainable
                    key={figure.label}
                    figure={figure}
                    spokenValue={describeValue(value)}
                    style={styles.tile}
                >
                    <AppText variant="figure" align={align}>
                        {value.text}
                    </AppText>
                    <AppText
                        variant="caption"
                        align={align}
                        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                        style={styles.label}
                    >
                        {figure.label}
                    </AppText>
                    {value.detail !== undefined && (
                        <AppText
                            variant="caption"
                            tone="muted"
                            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                            align={align}
                        >
                            {value.detail}
                        </AppText>
                    )}
                </Explainable>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: SPACING.sm },
    tile: { flex: 1 },
    // Keeps the counts level when one label wraps.
    label: { flexGrow: 1 },
})
