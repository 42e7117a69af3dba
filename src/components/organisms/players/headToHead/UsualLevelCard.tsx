import { Fragment, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Divider } from '@/components/atoms/Divider'
import type { LevelComparison } from '@/statistics/profile'
import { SPACING } from '@/theme'
import { ReportCard } from '../../report/cards/ReportCard'
import type { ReportSubject } from '../../report/reportSubject'
import { LevelRow } from './LevelRow'

export interface UsualLevelCardProps {
    subject: ReportSubject
    levels: readonly LevelComparison[]
}

/** A player's rates in this pairing beside their rates against everyone else. */
export function UsualLevelCard({ subject, levels }: UsualLevelCardProps): JSX.Element {
    const comparable = levels.filter(({ rate, usualRate }) => rate.total > 0 && usualRate.total > 0)
    return (
        <ReportCard
            title={subject.label}
            subject={subject}
            accessory="Against their usual level"
            style={styles.card}
        >
            <View>
                {comparable.map(level => (
                    <Fragment key={level.name}>
                        <Divider />
                        <LevelRow level={level} />
                    </Fragment>
                ))}
            </View>
            <AppText variant="caption" tone="muted">
                {comparable.length > 0
                    ? 'Usual is against everyone else. A gray difference may be chance.'
                    : 'No tracked sets on the same rods against anyone else to compare with yet.'}
            </AppText>
        </ReportCard>
    )
}

const styles = StyleSheet.create({
    card: { paddingBottom: SPACING.md },
})
