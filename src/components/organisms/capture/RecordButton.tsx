import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Touchable } from '@/components/atoms/Touchable'
import { createStyleHook, RADIUS } from '@/theme'

export interface RecordButtonProps {
    /** Read by the screen reader. */
    label: string
    /** Shows the stop symbol. */
    isRunning: boolean
    isDisabled: boolean
    onPress: () => void
}

export function RecordButton({
    label,
    isRunning,
    isDisabled,
    onPress,
}: RecordButtonProps): JSX.Element {
    const styles = useStyles()
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.ring, isDisabled && styles.disabled]}
        >
            <View style={[styles.symbol, isRunning && styles.stopSymbol]} />
        </Touchable>
    )
}

const useStyles = createStyleHook(({ colors, teamColors }) =>
    StyleSheet.create({
        ring: {
            width: 76,
            height: 76,
            alignItems: 'center',
            justifyContent: 'center',
            borderWidth: 4,
            borderColor: colors.text,
            borderRadius: RADIUS.pill,
        },
        disabled: { opacity: 0.4 },
        symbol: { width: 60, height: 60, borderRadius: 30, backgroundColor: teamColors.red },
        stopSymbol: { width: 30, height: 30, borderRadius: 6 },
    }),
)
