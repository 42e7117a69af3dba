import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { applyOpacity, useTheme } from '@/theme'
import type { Rod, TeamColor } from '@/types'
import { ROD_LABELS } from '@/utils/labels'

const SIZE = 22

export interface RodTokenProps {
    rod: Rod
    color: TeamColor
    isFilled: boolean
}

/** A possession as its rod's initial in its team's color. */
export function RodToken({ rod, color, isFilled }: RodTokenProps): JSX.Element {
    const { colors, teamColors } = useTheme()
    const borderColor = applyOpacity(teamColors[color], isFilled ? 1 : 0.6)
    return (
        <View
            aria-hidden
            style={[styles.token, { borderColor }, isFilled && { backgroundColor: borderColor }]}
        >
            <AppText
                variant="captionStrong"
                color={isFilled ? colors.onAccent : teamColors[color]}
                allowFontScaling={false}
            >
                {ROD_LABELS[rod][0]}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    token: {
        width: SIZE,
        height: SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: SIZE / 2,
    },
})
