import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/atoms/Card'
import { CONVERSION } from '@/components/organisms/report/figures/attackFigures'
import { CLEARANCES_KEPT } from '@/components/organisms/report/figures/defenseFigures'
import { FigureList } from '@/components/organisms/report/figures/FigureList'
import { FigureTiles } from '@/components/organisms/report/figures/FigureTiles'
import { PASS_SUCCESS } from '@/components/organisms/report/figures/midfieldFigures'
import type { SectionCardProps } from '@/components/organisms/report/reportSubject'
import { ReportCard } from './ReportCard'

export const HEADLINE_FIGURES = [CONVERSION, PASS_SUCCESS, CLEARANCES_KEPT]

/** The three main rates: bars for two teams, large figures for one subject. */
export function HeadlineCard({ subjects }: Pick<SectionCardProps, 'subjects'>): JSX.Element {
    if (subjects.length > 1) {
        return (
            <ReportCard title="Head to head">
                <FigureList figures={HEADLINE_FIGURES} subjects={subjects} />
            </ReportCard>
        )
    }
    return (
        <Card style={styles.card}>
            <FigureTiles
                tiles={HEADLINE_FIGURES.map(figure => ({
                    ...figure,
                    value: figure.getValue(subjects[0].counts),
                }))}
            />
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1 },
})
