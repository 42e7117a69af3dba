import type { JSX } from 'react'
import { GOAL_PARTS_FROM_LEFT, ShotMap } from '@/components/charts/ShotMap'
import { summarizeAttack, type GoalPart } from '@/statistics'
import { useTheme } from '@/theme'
import { formatCount } from '@/utils/formatNumber'
import { createRateValue, type FigureLabel } from '../figures/figure'
import { FigureTiles } from '../figures/FigureTiles'
import { getMapColors, getSelectedSubject, type ReportCardProps } from '../reportSubject'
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

export function ShotMapCard(props: ReportCardProps): JSX.Element {
    const theme = useTheme()
    const subject = getSelectedSubject(props)
    const { goalParts, marks } = summarizeAttack(subject.counts)
    const partSentences = GOAL_PARTS_FROM_LEFT.map(part => {
        const { count, total } = goalParts[part]
        return `${formatCount(count, 'goal')} from ${formatCount(total, 'shot')} at the ${part} part`
    })
    return (
        <ReportCard title="Shot map" accessory={<SubjectChips {...props} />}>
            <FigureTiles
                align="center"
                tiles={GOAL_PARTS_FROM_LEFT.map(part => ({
                    ...GOAL_PART_LABELS[part],
                    value: createRateValue(goalParts[part]),
                }))}
            />
            <ShotMap
                description={`Shot map of ${subject.label}: ${partSentences.join(', ')}.`}
                marks={marks}
                goalParts={goalParts}
                colors={getMapColors(theme, subject, props.allSubjects)}
            />
            <MapLegend successLabel="Scored" failureLabel="Missed" markCount={marks.length} />
        </ReportCard>
    )
}
