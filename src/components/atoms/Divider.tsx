import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { createStyleHook } from '@/theme'

export function Divider(): JSX.Element {
    return <View style={useStyles().divider} />
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        divider: { height: 1, backgroundColor: colors.outline },
    }),
)
