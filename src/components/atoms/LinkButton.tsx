import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { COMPACT_MAX_FONT_SCALE, SPACING, TOUCH_TARGET } from '@/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

export interface LinkButtonProps {
    label: string
    icon?: IconName
    onPress: () => void
    accessibilityLabel?: string
}

/** A secondary action in the link color. */
export function LinkButton({
    label,
    icon,
    onPress,
    accessibilityLabel,
}: LinkButtonProps): JSX.Element {
    return (
        <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.link}>
            {icon && <Icon name={icon} size={20} tone="link" />}
            <AppText
                variant="bodyStrong"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                tone="link"
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    link: {
        minHeight: TOUCH_TARGET,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
    },
    label: { flexShrink: 1 },
})
