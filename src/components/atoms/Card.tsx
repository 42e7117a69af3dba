import type { JSX, ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { createStyleHook, RADIUS, SPACING } from '@/theme'
import { Touchable } from './Touchable'

export interface CardProps {
    children: ReactNode
    onPress?: () => void
    accessibilityLabel?: string
    style?: ViewProps['style']
    testID?: string
}

/** An outlined surface whose children are 12 dp apart. */
export function Card({ onPress, accessibilityLabel, style, ...props }: CardProps): JSX.Element {
    const styles = useStyles()
    const viewProps = { ...props, 'aria-label': accessibilityLabel, style: [styles.card, style] }
    return onPress ? <Touchable onPress={onPress} {...viewProps} /> : <View {...viewProps} />
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        card: {
            gap: SPACING.md,
            padding: SPACING.lg,
            borderWidth: 1,
            borderColor: colors.outline,
            borderRadius: RADIUS.card,
            backgroundColor: colors.surface,
        },
    }),
)
