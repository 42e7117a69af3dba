import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Avatar } from '@/components/atoms/Avatar'
import { Row } from '@/components/atoms/Row'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { describeTotals } from '@/components/organisms/players/profileText'
import { PlayerMenu } from '@/components/organisms/players/roster/PlayerMenu'
import { useLayout } from '@/hooks/useLayout'
import type { PlayerTotals } from '@/statistics/profile'
import { SPACING } from '@/theme'
import type { Player } from '@/types'

/** A longer name does not fit on one line in the large type. */
const MAX_LARGE_NAME_LENGTH = 18

export interface ProfileHeaderProps {
    player: Player
    totals: PlayerTotals
}

export function ProfileHeader({ player, totals }: ProfileHeaderProps): JSX.Element {
    const navigation = useNavigation()
    const { isNarrow } = useLayout()
    const identity = (
        <Row gap="md" style={styles.identity}>
            {!isNarrow && <Avatar name={player.name} size={48} />}
            <View style={styles.text}>
                <AppText
                    role="heading"
                    variant={player.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'heading'}
                    tone="accent"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.3}
                >
                    {player.name}
                </AppText>
                <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
                    {describeTotals(totals)}
                </AppText>
            </View>
        </Row>
    )
    return (
        <ScreenHeader titleContent={identity}>
            <PlayerMenu player={player} onDeleted={() => navigation.goBack()} />
        </ScreenHeader>
    )
}

const styles = StyleSheet.create({
    identity: { flex: 1, paddingVertical: SPACING.xs },
    text: { flex: 1 },
})
