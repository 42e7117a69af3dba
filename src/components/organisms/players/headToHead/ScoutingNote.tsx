import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { SPACING } from '@/theme'
import type { ScoutingStatement } from './scoutingText'

export interface ScoutingNoteProps {
    icon: IconName
    statement: ScoutingStatement
}

export function ScoutingNote({ icon, statement }: ScoutingNoteProps): JSX.Element {
    const { title, message, isAdvice } = statement
    return (
        <View accessible style={styles.note}>
            <Icon name={icon} tone={isAdvice ? 'accent' : 'muted'} />
            <View style={styles.text}>
                <AppText variant="bodyStrong" tone={isAdvice ? 'accent' : 'text'}>
                    {title}
                </AppText>
                <AppText tone={isAdvice ? 'text' : 'muted'}>{message}</AppText>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.xs },
    text: { flex: 1 },
})
