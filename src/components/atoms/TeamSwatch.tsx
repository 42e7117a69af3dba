import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { DARK_TEAM_PALETTE, useTheme } from '@/theme'
import type { TeamColor } from '@/types'

/** A color whose legible variant looks like another is shown as itself inside that outline. */
const FILL_OVERRIDES: Partial<Record<TeamColor, string>> = {
    black: '#000000',
    white: '#ffffff',
    yellow: DARK_TEAM_PALETTE.yellow,
    orange: DARK_TEAM_PALETTE.orange,
    gray: DARK_TEAM_PALETTE.gray,
}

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
