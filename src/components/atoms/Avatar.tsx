import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { createStyleHook, RADIUS } from '@/theme'
import { AppText } from './AppText'

const LARGE_SIZE = 56

export interface AvatarProps {
    name: string
    size?: number
}

/** A player's initial in a disc. */
export function Avatar({ name, size = 36 }: AvatarProps): JSX.Element {
    const styles = useStyles()
    const [initial = ''] = name
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
            <AppText
                variant={size >= LARGE_SIZE ? 'figure' : 'title'}
                tone="accent"
                allowFontScaling={false}
            >
                {initial.toUpperCase()}
            </AppText>
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        disc: {
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.pill,
            backgroundColor: colors.raised,
        },
    }),
)
