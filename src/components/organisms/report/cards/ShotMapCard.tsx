import type { JSX } from 'react'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { GoalMouthChart } from '@/components/charts/GoalMouthChart'
import { getShotsPerMark, GOAL_PARTS_FROM_LEFT } from '@/components/charts/goalMouthLayout'
import { MAX_DRAWN_SHOT_COUNT, ShotMap } from '@/components/charts/ShotMap'
import { createRateValue, type FigureLabel } from '@/components/organisms/report/figures/figure'
import { FigureTiles } from '@/components/organisms/report/figures/FigureTiles'
import {
    getMapColors,
    getSelectedSubject,
    type SectionCardProps,
} from '@/components/organisms/report/reportSubject'
import { type GoalPart, summarizeAttack } from '@/statistics'
import { useTheme } from '@/theme'
import { formatCount } from '@/utils/formatNumber'
import { MapLegend } from './MapLegend'
import { ReportCard } from './ReportCard'
import { SubjectChips } from './SubjectChips'

const GOAL_PART_LABELS: Record<GoalPart, FigureLabel> = {
    far: {
        label: 'Far',
        explanation:
            'Goals out of the attack shots aimed at the third of the goal that is away from the shooter, or just wide of it.',
    },
    middle: {
        label: 'Middle',
        explanation: 'Goals out of the attack shots aimed at the middle third of the goal.',
    },
    near: {
        label: 'Near',
        explanation:
            'Goals out of the attack shots aimed at the third of the goal on the shooter’s side of the table, or just wide of it.',
    },
}

export function ShotMapCard(props: SectionCardProps): JSX.Element {
    const theme = useTheme()
    const subject = getSelectedSubject(props)
    const { goalParts, marks } = summarizeAttack(subject.counts)
    const partSentences = GOAL_PARTS_FROM_LEFT.map(part => {
        const { count, total } = goalParts[part]
        return `${formatCount(count, 'goal')} from ${formatCount(total, 'shot')} at the ${part} part`
    })
    const shotsPerMark = getShotsPerMark(goalParts)
    const pathsTitle =
        marks.length > MAX_DRAWN_SHOT_COUNT ? `Last ${MAX_DRAWN_SHOT_COUNT} shots` : 'Every shot'
    return (
        <ReportCard title="Shot map" accessory={<SubjectChips {...props} />}>
            <GoalMouthChart
                description={`Shot map of ${subject.label}: ${partSentences.join(', ')}.`}
                goalParts={goalParts}
            />
            <FigureTiles
                align="center"
                tiles={GOAL_PARTS_FROM_LEFT.map(part => ({
                    ...GOAL_PART_LABELS[part],
                    value: createRateValue(goalParts[part]),
                }))}
            />
            <MapLegend
                successLabel="Scored"
                failureLabel="Missed"
                note={shotsPerMark > 1 ? `One mark for ${shotsPerMark} shots` : undefined}
            />
            {marks.length > 0 && (
                <>
                    <SectionLabel>{pathsTitle}</SectionLabel>
                    <ShotMap
                        description={`${pathsTitle} by ${subject.label}, on the table.`}
                        marks={marks}
                        colors={getMapColors(theme, subject, props.allSubjects)}
                    />
                </>
            )}
        </ReportCard>
    )
}
