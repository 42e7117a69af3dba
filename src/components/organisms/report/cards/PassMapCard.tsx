import type { JSX } from 'react'
import { MAX_DRAWN_PASS_COUNT, PassMap } from '@/components/charts/PassMap'
import { FigureTiles } from '@/components/organisms/report/figures/FigureTiles'
import { ROUTE_FIGURES } from '@/components/organisms/report/figures/midfieldFigures'
import {
    getMapColors,
    getSelectedSubject,
    type SectionCardProps,
} from '@/components/organisms/report/reportSubject'
import { formatRate } from '@/components/organisms/report/reportText'
import { summarizeMidfield } from '@/statistics'
import { useTheme } from '@/theme'
import { MapLegend } from './MapLegend'
import { ReportCard } from './ReportCard'
import { SubjectChips } from './SubjectChips'

export function PassMapCard(props: SectionCardProps): JSX.Element {
    const theme = useTheme()
    const subject = getSelectedSubject(props)
    const { routes, marks } = summarizeMidfield(subject.counts)
    return (
        <ReportCard title="Pass map" accessory={<SubjectChips {...props} />}>
            <PassMap
                description={`Pass map of ${subject.label}: ${formatRate(routes.wall)} wall passes and ${formatRate(routes.lane)} lane passes arrived.`}
                marks={marks}
                colors={getMapColors(theme, subject, props.allSubjects)}
            />
            <MapLegend
                successLabel="Arrived"
                failureLabel="Failed"
                note={
                    marks.length > MAX_DRAWN_PASS_COUNT
                        ? `Last ${MAX_DRAWN_PASS_COUNT} passes`
                        : undefined
                }
            />
            <FigureTiles
                tiles={ROUTE_FIGURES.map(figure => ({
                    ...figure,
                    value: figure.getValue(subject.counts),
                }))}
            />
        </ReportCard>
    )
}
