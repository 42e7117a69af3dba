import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { CardList } from '@/components/molecules/CardList'
import { EmptyState } from '@/components/molecules/EmptyState'
import { useAction } from '@/hooks/useAction'
import { SPACING } from '@/theme'

export interface MembershipListProps<Item> {
    items: Item[]
    describeItem: (item: Item) => { title: string; subtitle: string; isMember: boolean }
    getId: (item: Item) => string
    /** Saves one change. */
    setMembership: (id: string, isMember: boolean) => Promise<unknown>
    hint: string
    emptyTitle: string
}

/** A checklist of what belongs to a match or a tournament. Each tap is saved at once. */
export function MembershipList<Item>(props: MembershipListProps<Item>): JSX.Element {
    const { items, describeItem, getId, hint, emptyTitle } = props
    const change = useAction(props.setMembership)
    if (items.length === 0) {
        return <EmptyState icon="playlist-check" title={emptyTitle} message={hint} />
    }

    function renderItem(item: Item): JSX.Element {
        const { title, subtitle, isMember } = describeItem(item)
        return (
            <Touchable
                role="checkbox"
                aria-checked={isMember}
                onPress={() => change.run(getId(item), !isMember)}
                style={styles.target}
            >
                <Card style={styles.card}>
                    <Icon
                        name={isMember ? 'checkbox-marked' : 'checkbox-blank-outline'}
                        tone={isMember ? 'accent' : 'muted'}
                    />
                    <View style={styles.text}>
                        <AppText variant="bodyStrong">{title}</AppText>
                        <AppText variant="caption" tone="muted">
                            {subtitle}
                        </AppText>
                    </View>
                </Card>
            </Touchable>
        )
    }

    return (
        <CardList
            items={items}
            getKey={getId}
            renderCard={renderItem}
            header={<AppText tone="muted">{hint}</AppText>}
        />
    )
}

const styles = StyleSheet.create({
    target: { flexGrow: 1 },
    card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
    text: { flex: 1 },
})
