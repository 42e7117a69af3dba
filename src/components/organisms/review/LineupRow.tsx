import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { Row } from '@/components/atoms/Row'
import { SPACING, TOUCH_TARGET } from '@/theme'

export interface LineupRowProps {
    icon: IconName
    title: string
    players: string
    children?: ReactNode
}

/** Marks in the goal list the point from which other players hold the rods. */
export function LineupRow({ icon, title, players, children }: LineupRowProps): JSX.Element {
    return (
        <Row style={styles.row}>
            <Icon name={icon} size={20} />
            <View accessible style={styles.text}>
                <AppText variant="captionStrong">{title}</AppText>
                <AppText variant="caption" tone="muted" numberOfLines={2}>
                    {players}
                </AppText>
            </View>
            {children}
        </Row>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.xs },
    text: { flex: 1 },
})
