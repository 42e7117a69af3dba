import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { TempoHistogram } from '@/components/charts/TempoHistogram'
import { FigureTiles } from '@/components/organisms/report/figures/FigureTiles'
import {
    createTempoTiles,
    createWaitTiles,
} from '@/components/organisms/report/figures/tempoFigures'
import { getSubjectColor, type SectionCardProps } from '@/components/organisms/report/reportSubject'
import {
    describeMiddleHalf,
    formatQuartiles,
    formatSampleCount,
    TEMPO_SCOPE_TEXTS,
} from '@/components/organisms/report/tempoText'
import { getHistogramScale, summarizeTempo } from '@/statistics'
import { createStyleHook, SPACING, useTheme } from '@/theme'
import { ReportCard } from './ReportCard'
import { TempoStateNotice } from './TempoStateNotice'

/** One subject's tempo in the chosen scope. Both teams' histograms share their time axis. */
export function TempoCard({
    subjects: [subject],
    allSubjects,
    filters: { tempoScope: scope },
}: SectionCardProps): JSX.Element {
    const theme = useTheme()
    const styles = useStyles()
    const tempos = allSubjects.map(({ counts }) => summarizeTempo(counts, scope))
    const tempo = tempos[allSubjects.indexOf(subject)]
    const { samplesMs, quartiles } = tempo

    return (
        <ReportCard
            title={allSubjects.length > 1 ? subject.label : TEMPO_SCOPE_TEXTS[scope].habit}
            subject={subject}
            accessory={formatSampleCount(scope, samplesMs.length)}
            style={tempo.state === 'readable' && styles.readable}
        >
            <FigureTiles tiles={createTempoTiles(subject.counts, scope, tempo)} />
            {quartiles && (
                <>
                    <TempoHistogram
                        description={`Waits of ${subject.label}. ${describeMiddleHalf(scope, samplesMs.length, quartiles)}`}
                        samplesMs={samplesMs}
                        quartiles={quartiles}
                        scale={getHistogramScale(tempos.map(other => other.samplesMs))}
                        color={getSubjectColor(theme, subject)}
                    />
                    <AppText aria-hidden variant="caption" tone="muted">
                        Shaded: the middle half, {formatQuartiles(quartiles).join(' to ')}
                    </AppText>
                </>
            )}
            <TempoStateNotice scope={scope} tempo={tempo} />
            {quartiles && scope !== 'all' && (
                <View style={styles.waits}>
                    <SectionLabel>
                        {scope === 'attackShots' ? 'Scored, by wait' : 'Arrived, by wait'}
                    </SectionLabel>
                    <FigureTiles tiles={createWaitTiles(subject.counts, scope, quartiles)} />
                </View>
            )}
        </ReportCard>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        readable: { borderColor: colors.warning },
        waits: { gap: SPACING.xs, marginTop: SPACING.sm },
    }),
)
