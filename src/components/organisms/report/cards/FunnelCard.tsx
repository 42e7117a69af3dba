import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { FunnelChart } from '@/components/charts/FunnelChart'
import { Explainable } from '@/components/organisms/report/figures/Explainable'
import type { FigureLabel } from '@/components/organisms/report/figures/figure'
import { getSubjectColor, type SectionCardProps } from '@/components/organisms/report/reportSubject'
import { SubjectSwatch } from '@/components/organisms/report/SubjectSwatch'
import { type Counts, summarizeMidfield } from '@/statistics'
import { useTheme } from '@/theme'
import { formatCount } from '@/utils/formatNumber'
import { ReportCard } from './ReportCard'

const STAGE_LABELS = ['Balls', 'Passes', 'Arrived', 'Goals']

const FUNNEL: FigureLabel = {
    label: 'From midfield to goal',
    explanation:
        'The balls that the midfield had, the passes it tried with them, the passes that reached the attack, and the goals that the attack made of those before another rod had the ball. Direct goals are not in it.',
}

function getStageCounts(counts: Counts): number[] {
    const { possessions, passSuccess, goalsAfterPass } = summarizeMidfield(counts)
    return [possessions, passSuccess.total, passSuccess.count, goalsAfterPass]
}

function describeStages([balls, passes, arrived, goals]: number[]): string {
    return `${formatCount(balls, 'midfield ball')} led to ${formatCount(passes, 'pass', 'passes')}, of which ${arrived} arrived, and to ${formatCount(goals, 'goal')}.`
}

export function FunnelCard({ subjects, allSubjects }: SectionCardProps): JSX.Element {
    const theme = useTheme()
    const maxCount = Math.max(...allSubjects.map(({ counts }) => getStageCounts(counts)[0]))
    return (
        <ReportCard title={FUNNEL.label}>
            {subjects.map((subject, index) => {
                const stageCounts = getStageCounts(subject.counts)
                const description = `${subject.label}, ${describeStages(stageCounts)}`
                return (
                    <Explainable key={index} figure={FUNNEL} spokenValue={description}>
                        {subjects.length > 1 && (
                            <Row style={styles.subject}>
                                <SubjectSwatch subject={subject} />
                                <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
                                    {subject.label}
                                </AppText>
                            </Row>
                        )}
                        <View style={styles.stages}>
                            {STAGE_LABELS.map(label => (
                                <AppText
                                    key={label}
                                    variant="caption"
                                    tone="muted"
                                    maxFontSizeMultiplier={1.3}
                                    style={styles.fill}
                                >
                                    {label}
                                </AppText>
                            ))}
                        </View>
                        <FunnelChart
                            description={description}
                            counts={stageCounts}
                            maxCount={maxCount}
                            color={getSubjectColor(theme, subject)}
                        />
                    </Explainable>
                )
            })}
        </ReportCard>
    )
}

const styles = StyleSheet.create({
    subject: { marginVertical: 4 },
    stages: { flexDirection: 'row' },
    fill: { flex: 1 },
})
