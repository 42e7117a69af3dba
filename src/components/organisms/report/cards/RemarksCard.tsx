import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { Icon } from '@/components/atoms/Icon'
import type { Remark } from '@/components/organisms/report/remarks'
import { SPACING } from '@/theme'

export interface RemarksCardProps {
    remarks: readonly Remark[]
}

export function RemarksCard({ remarks }: RemarksCardProps): JSX.Element {
    return (
        <Card style={styles.card}>
            {remarks.map(({ title, message, isWarning }, index) => (
                <View key={index} accessible style={styles.remark}>
                    <Icon
                        name={isWarning ? 'metronome' : 'lightbulb-on-outline'}
                        tone={isWarning ? 'warning' : 'accent'}
                    />
                    <View style={styles.text}>
                        <AppText variant="bodyStrong" tone={isWarning ? 'warning' : 'text'}>
                            {title}
                        </AppText>
                        <AppText tone="muted">{message}</AppText>
                    </View>
                </View>
            ))}
            {remarks.length === 0 && (
                <View style={styles.remark}>
                    <Icon name="lightbulb-outline" />
                    <AppText tone="muted" style={styles.text}>
                        Nothing stands out clearly enough to call it a habit.
                    </AppText>
                </View>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1 },
    remark: { flexDirection: 'row', gap: SPACING.md },
    text: { flex: 1 },
})
