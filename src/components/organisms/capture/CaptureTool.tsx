import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { SPACING, TOUCH_TARGET } from '@/theme'

export interface CaptureToolProps {
    icon: IconName
    caption: string
    /** Read by the screen reader. */
    label: string
    /** Keeps its space, so that the record button does not move. */
    isHidden: boolean
    onPress: () => void
}

/** An icon with a caption beside the camera's picture. */
export function CaptureTool({
    icon,
    caption,
    label,
    isHidden,
    onPress,
}: CaptureToolProps): JSX.Element {
    if (isHidden) return <View style={styles.tool} />
    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.tool}>
            <Icon name={icon} tone="text" />
            <AppText variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {caption}
            </AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    tool: {
        width: 72,
        height: TOUCH_TARGET + SPACING.sm,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
