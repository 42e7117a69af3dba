import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { formatSeconds } from '@/components/organisms/report/reportText'
import { getTeamLabel, type SetReportData } from '@/components/organisms/report/set/setReportData'
import type { Rally } from '@/statistics'
import { createStyleHook, RADIUS, SPACING } from '@/theme'
import { describeRelease, getHolderName } from './rallyText'
import { RodToken } from './RodToken'

export interface PossessionLineProps {
    report: SetReportData
    rally: Rally
    /** Into `rally.possessions`. */
    index: number
    isActive: boolean
}

export function PossessionLine({
    report,
    rally,
    index,
    isActive,
}: PossessionLineProps): JSX.Element {
    const styles = useStyles()
    const possession = rally.possessions[index]
    const { team, rod, startMs, tempoStartMs, endMs } = possession
    return (
        <Row accessible gap="md" style={[styles.line, isActive && styles.active]}>
            <RodToken rod={rod} color={report.set.teams[team].color} isFilled={isActive} />
            <View style={styles.text}>
                <AppText variant="bodyStrong">{describeRelease(rally, index)}</AppText>
                <AppText variant="caption" tone="muted" numberOfLines={1}>
                    {getTeamLabel(report.set, team)} {rod} · {getHolderName(report, possession)}
                </AppText>
            </View>
            <AppText tone="muted">{formatSeconds(endMs - (tempoStartMs ?? startMs))}</AppText>
        </Row>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        line: {
            paddingHorizontal: SPACING.sm,
            paddingVertical: SPACING.xs,
            borderRadius: RADIUS.control,
        },
        active: { backgroundColor: colors.raised },
        text: { flex: 1 },
    }),
)
