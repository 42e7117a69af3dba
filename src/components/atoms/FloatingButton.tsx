import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { SPACING } from '@/theme'
import { Button } from './Button'
import type { IconName } from './Icon'

const HEIGHT = 56

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = HEIGHT + 2 * SPACING.lg

export interface FloatingButtonProps {
    label: string
    icon: IconName
    onPress: () => void
}

export function FloatingButton(props: FloatingButtonProps): JSX.Element {
    return <Button {...props} style={styles.button} />
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: SPACING.lg,
        bottom: SPACING.lg,
        minHeight: HEIGHT,
        paddingHorizontal: 20,
        borderRadius: 16,
        boxShadow: '0 4px 12px #00000050',
    },
})
