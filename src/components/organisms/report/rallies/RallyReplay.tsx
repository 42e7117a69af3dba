import { type JSX, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Row } from '@/components/atoms/Row'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { ReplayDrawing } from '@/components/charts/ReplayDrawing'
import type { SetReportData } from '@/components/organisms/report/set/setReportData'
import { useReplay } from '@/hooks/report/useReplay'
import { useLayout } from '@/hooks/useLayout'
import { createReplayKeyframes } from '@/statistics'
import { SPACING } from '@/theme'
import { PossessionLine } from './PossessionLine'
import type { RallyItem } from './rallyText'

/** Leaves room for Play again under the table on a phone in landscape. */
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.85

export interface RallyReplayProps {
    report: SetReportData
    /** Its rally has at least one possession. */
    item: RallyItem
}

/** The end of a rally on the table drawing, and every ball of it as a list. */
export function RallyReplay({ report, item }: RallyReplayProps): JSX.Element {
    const { rally, title, subtitle } = item
    const { teams } = report.set
    const { height } = useLayout()
    const keyframes = useMemo(() => createReplayKeyframes(rally), [rally])
    const { elapsedMs, possessionIndex, play } = useReplay(keyframes)
    const firstReplayedIndex = keyframes[0].possessionIndex
    const lines = rally.possessions.map(({ id }, index) => (
        <PossessionLine
            key={id}
            report={report}
            rally={rally}
            index={index}
            isActive={index === possessionIndex}
        />
    ))
    return (
        <View style={styles.replay}>
            <View style={[styles.drawing, { maxWidth: height * MAX_WIDTH_PER_WINDOW_HEIGHT }]}>
                <ReplayDrawing
                    description={`Replay of the ball’s path. ${title}. ${subtitle}.`}
                    keyframes={keyframes}
                    elapsedMs={elapsedMs}
                    colors={{ A: teams.A.color, B: teams.B.color }}
                />
            </View>
            <Row isSpread>
                <AppText variant="caption" tone="muted" style={styles.subtitle}>
                    {subtitle}
                </AppText>
                <LinkButton label="Play again" icon="replay" onPress={play} />
            </Row>
            {lines.slice(firstReplayedIndex)}
            {firstReplayedIndex > 0 && (
                <View style={styles.earlier}>
                    <SectionLabel>Earlier in this rally</SectionLabel>
                    {lines.slice(0, firstReplayedIndex)}
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    replay: { gap: SPACING.xs },
    drawing: { width: '100%', alignSelf: 'center' },
    subtitle: { flex: 1 },
    earlier: { gap: SPACING.xs, marginTop: SPACING.md },
})
