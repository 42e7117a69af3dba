import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { COMPACT_MAX_FONT_SCALE, createStyleHook, type Palette, RADIUS, SPACING } from '@/theme'
import { AppText } from './AppText'

export interface BadgeProps {
    label: string
    tone?: keyof Palette
}

export function Badge({ label, tone = 'muted' }: BadgeProps): JSX.Element {
    const styles = useStyles()
    return (
        <View style={styles.badge}>
            <AppText
                variant="captionStrong"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                tone={tone}
            >
                {label}
            </AppText>
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        badge: {
            paddingHorizontal: SPACING.sm + 2,
            paddingVertical: 2,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.raised,
        },
    }),
)
