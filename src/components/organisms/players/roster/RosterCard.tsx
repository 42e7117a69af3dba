import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Avatar } from '@/components/atoms/Avatar'
import { Card } from '@/components/atoms/Card'
import { Touchable } from '@/components/atoms/Touchable'
import { describeResults } from '@/components/organisms/players/profileText'
import { ShareBar } from '@/components/organisms/players/ShareBar'
import { useLayout } from '@/hooks/useLayout'
import type { RosterEntry } from '@/services/data/profiles/listRoster'
import { SPACING } from '@/theme'
import { formatCount } from '@/utils/formatNumber'
import { formatShortDate } from '@/utils/formatTime'
import { PlayerMenu } from './PlayerMenu'

export interface RosterCardProps {
    entry: RosterEntry
}

export function RosterCard({ entry }: RosterCardProps): JSX.Element {
    const navigation = useNavigation()
    const { isNarrow } = useLayout()
    const { id, name, results } = entry
    const caption = results
        ? `${formatCount(results.setCount, 'set')} · last ${formatShortDate(results.lastPlayedAt)}`
        : 'No finished sets yet'
    return (
        <Card style={styles.card}>
            <Touchable
                aria-label={[name, caption, results && describeResults(results)]
                    .filter(Boolean)
                    .join('. ')}
                onPress={() => navigation.navigate('PlayerProfile', { playerId: id })}
                style={styles.link}
            >
                {!isNarrow && <Avatar name={name} size={44} />}
                <View style={styles.text}>
                    <AppText variant="name" numberOfLines={2}>
                        {name}
                    </AppText>
                    <AppText variant="caption" tone="muted">
                        {caption}
                    </AppText>
                </View>
                {results && (
                    <View style={styles.results}>
                        <AppText variant="figureSmall" align="center">
                            {results.won}
                            <AppText variant="caption" tone="muted">
                                {'\u200aW\u2002'}
                            </AppText>
                            {results.lost}
                            <AppText variant="caption" tone="muted">
                                {'\u200aL'}
                            </AppText>
                        </AppText>
                        <ShareBar
                            height={4}
                            parts={[
                                { amount: results.won, tone: 'success' },
                                { amount: results.drawn, tone: 'muted' },
                                { amount: results.lost, tone: 'outline' },
                            ]}
                        />
                    </View>
                )}
            </Touchable>
            {/* The list recycles this card; the key keeps an open dialog from changing its player. */}
            <PlayerMenu key={id} player={entry} />
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
    link: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        padding: SPACING.md,
        paddingRight: 0,
    },
    text: { flex: 1 },
    results: { minWidth: 68, gap: SPACING.xs },
})
