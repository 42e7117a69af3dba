import { useMemo, type JSX } from 'react'
import { Divider } from '@/components/atoms/Divider'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import type { Counts } from '@/statistics'
import { buildScouting } from '@/statistics/profile'
import { ReportCard } from '../../report/cards/ReportCard'
import type { ReportSubject } from '../../report/reportSubject'
import { HabitTiles } from './HabitTiles'
import { ScoutingNote } from './ScoutingNote'
import { describeHabit, describeTempo, PASS_TEXT, SHOT_TEXT } from './scoutingText'

const SCOPE_OPTIONS = [
    { value: true, label: 'All their sets' },
    { value: false, label: 'This pairing' },
]

export interface ScoutingCardProps {
    opponent: ReportSubject
    counts: Counts
    /** Whether `counts` covers the opponent's sets against everyone. */
    isOverall: boolean
    onScopeChange: (isOverall: boolean) => void
}

export function ScoutingCard(props: ScoutingCardProps): JSX.Element {
    const { opponent, counts, isOverall, onScopeChange } = props
    const { shots, passes, shotTempo, passTempo } = useMemo(() => buildScouting(counts), [counts])
    return (
        <ReportCard title={`Scouting ${opponent.label}`} subject={opponent}>
            <ChipGroup
                label="Sets to scout"
                options={SCOPE_OPTIONS}
                value={isOverall}
                onChange={onScopeChange}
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
