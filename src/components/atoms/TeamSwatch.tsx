import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/theme'
import type { TeamColor } from '@/types'

/** A team color that would vanish on the theme's surface is shown as itself inside an outline. */
const FILL_OVERRIDES: Partial<Record<TeamColor, string>> = { black: '#000000', white: '#ffffff' }

export interface TeamSwatchProps {
    color: TeamColor
    size?: number
}

export function TeamSwatch({ color, size = 12 }: TeamSwatchProps): JSX.Element {
    const borderColor = useTheme().teamColors[color]
    const backgroundColor = FILL_OVERRIDES[color] ?? borderColor
    const shape = { width: size, height: size, borderRadius: size / 3 }
    return <View style={[styles.swatch, shape, { borderColor, backgroundColor }]} />
}

const styles = StyleSheet.create({
    swatch: { borderWidth: 1.5 },
})
