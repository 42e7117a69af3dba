import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { createStyleHook, RADIUS, SPACING } from '@/theme'
import { formatCount } from '@/utils/formatNumber'

export interface CountItem {
    count: number
    singular: string
    plural?: string
}

export interface CountListProps {
    items: CountItem[]
}

/** Names what an action adds or deletes. Items with a count of zero are left out. */
export function CountList({ items }: CountListProps): JSX.Element {
    const styles = useStyles()
    return (
        <View style={styles.list}>
            {items
                .filter(item => item.count > 0)
                .map(({ count, singular, plural }) => (
                    <AppText key={singular} variant="bodyStrong">
                        {formatCount(count, singular, plural)}
                    </AppText>
                ))}
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        list: {
            gap: SPACING.sm,
            padding: SPACING.md,
            borderRadius: RADIUS.control,
            backgroundColor: colors.raised,
        },
    }),
)
