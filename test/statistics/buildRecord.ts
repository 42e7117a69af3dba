import { type Counts, deriveSetStatistics, type SetStatistics } from '@/statistics'
import type { GameSet, Goal, Point, Possession, ReleaseType, Rod, SetRecord, Side } from '@/types'
import { TABLE_LENGTH_MM, TABLE_RODS, TABLE_WIDTH_MM } from '@/types'
import { gameSetFactory, goalFactory, possessionFactory } from '../factories'

export interface StepOptions {
    waitMs?: number
    isRestart?: boolean
    /** In the releasing team's view. The ball is released toward `to`, and gets there. */
    from?: Point
    to?: Point
    /** A detected goal 100 ms after the release. The next step is then a restart by default. */
    goal?: Partial<Goal>
    overrides?: Partial<Possession>
}

export type Step = [team: Side, rod: Rod, releaseType: ReleaseType, options?: StepOptions]

const STEP_GAP_MS = 500
const FORWARD_SPEED_MPS = 3

function buildPossession(step: Step, index: number, startMs: number): Possession {
    const [team, rod, releaseType, options = {}] = step
    const rodX = (TABLE_RODS.findIndex(slot => slot.side === 'A' && slot.rod === rod) + 0.5) / 8
    const { from = { x: rodX, y: 0.5 }, waitMs = 1000 } = options
    const { to = { x: releaseType === 'shot' ? 1 : rodX + 0.25, y: 0.5 } } = options
    const [releasePosition, endPosition] = [from, to].map(({ x, y }) =>
        team === 'A' ? { x, y } : { x: 1 - x, y: 1 - y },
    )
    const distanceX = (endPosition.x - releasePosition.x) * TABLE_LENGTH_MM
    const distanceY = (endPosition.y - releasePosition.y) * TABLE_WIDTH_MM
    return possessionFactory.build({
        id: `possession-${index}`,
        team,
        rod,
        releaseType,
        startMs,
        endMs: startMs + waitMs,
        startPosition: releasePosition,
        releasePosition,
        endPosition,
        releaseVelocityMps: {
            x: Math.sign(distanceX) * FORWARD_SPEED_MPS,
            y: (distanceY / Math.abs(distanceX)) * FORWARD_SPEED_MPS,
        },
        ...options.overrides,
    })
}

/** Builds a set from one step for each possession. By default a step takes 1.5 s in all. */
export function buildRecord(steps: Step[], set: Partial<GameSet> = {}): SetRecord {
    const record: SetRecord = {
        set: { ...gameSetFactory.build(), ...set },
        possessions: [],
        goals: [],
    }
    let startMs = 0
    let followsGoal = true
    for (const [index, step] of steps.entries()) {
        const { goal, isRestart = followsGoal }: StepOptions = step[3] ?? {}
        const possession = { ...buildPossession(step, index, startMs), isRestart }
        const { id: possessionId, team, endMs } = possession
        record.possessions.push(possession)
        if (goal) {
            const id = `goal-${index}`
            record.goals.push(
                goalFactory.build({ id, team, possessionId, tMs: endMs + 100, ...goal }),
            )
        }
        followsGoal = goal !== undefined && goal.state !== 'rejected'
        startMs = endMs + STEP_GAP_MS
    }
    return record
}

export function deriveSteps(...steps: Step[]): SetStatistics {
    return deriveSetStatistics(buildRecord(steps))
}

/** Team A's counts. */
export function countSteps(...steps: Step[]): Counts {
    return deriveSteps(...steps).counts.A
}

export function repeatSteps(count: number, ...steps: Step[]): Step[] {
    return Array.from({ length: count }, () => steps).flat()
}
