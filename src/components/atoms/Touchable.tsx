import type { JSX } from 'react'
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: ViewProps['style']
}

/** The base of every control: a button that shows that it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): JSX.Element {
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...pressableProps}
        />
    )
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
})
