import { type JSX, useMemo, useState } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { Divider } from '@/components/atoms/Divider'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import { ReportCard } from '@/components/organisms/report/cards/ReportCard'
import type { ReportSubject } from '@/components/organisms/report/reportSubject'
import type { Counts } from '@/statistics'
import { buildScouting } from '@/statistics/profile'
import { HabitTiles } from './HabitTiles'
import { ScoutingNote } from './ScoutingNote'
import { describeHabit, describeTempo, PASS_TEXT, SHOT_TEXT } from './scoutingText'

const SCOPE_OPTIONS = [
    { value: true, label: 'All their sets' },
    { value: false, label: 'This pairing' },
]

export interface ScoutingCardProps {
    opponent: ReportSubject
    /** The opponent's counts against everyone. */
    overallCounts: Counts
}

export function ScoutingCard({ opponent, overallCounts }: ScoutingCardProps): JSX.Element {
    const [isOverall, setIsOverall] = useState(true)
    const counts = isOverall ? overallCounts : opponent.counts
    const { shots, passes, shotTempo, passTempo } = useMemo(() => buildScouting(counts), [counts])
    const title = `Scouting ${opponent.label}`
    if (!overallCounts.attack) {
        return (
            <ReportCard title={title} subject={opponent}>
                <AppText tone="muted">
                    Shots, passes and tempo show here after a tracked set in attack.
                </AppText>
            </ReportCard>
        )
    }
    return (
        <ReportCard title={title} subject={opponent}>
            <ChipGroup
                label="Sets to scout"
                options={SCOPE_OPTIONS}
                value={isOverall}
                onChange={setIsOverall}
                isSegmented
            />
            <ScoutingNote icon="bullseye-arrow" statement={describeHabit(shots, SHOT_TEXT)} />
            <HabitTiles habit={shots} text={SHOT_TEXT} />
            <Divider />
            <ScoutingNote icon="arrow-decision" statement={describeHabit(passes, PASS_TEXT)} />
            <HabitTiles habit={passes} text={PASS_TEXT} />
            <Divider />
            <ScoutingNote icon="metronome" statement={describeTempo('attackShots', shotTempo)} />
            <ScoutingNote icon="metronome" statement={describeTempo('midfieldPasses', passTempo)} />
        </ReportCard>
    )
}
