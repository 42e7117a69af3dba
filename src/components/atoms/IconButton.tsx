import type { JSX } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { type Palette, RADIUS, TOUCH_TARGET } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

export interface IconButtonProps {
    icon: IconName
    /** Read by the screen reader. */
    label: string
    onPress: () => void
    tone?: keyof Palette
    isDisabled?: boolean
    style?: ViewProps['style']
}

export function IconButton({
    icon,
    label,
    onPress,
    tone = 'muted',
    isDisabled = false,
    style,
}: IconButtonProps): JSX.Element {
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, style]}
        >
            <Icon name={icon} tone={isDisabled ? 'outline' : tone} />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
    },
})
