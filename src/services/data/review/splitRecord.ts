import findLastIndex from 'lodash/findLastIndex'
import { countScore } from '@/statistics'
import type { GameSet, LineupSegment, SetRecord, Side, TimeRange } from '@/types'
import { swapPlayers } from '@/utils/setupEditing'

export interface SplitPoint {
    atMs: number
    hasChangedSides: boolean
}

function sliceSegments(set: GameSet, side: Side, { startMs, endMs }: TimeRange): LineupSegment[] {
    const { segments } = set.teams[side]
    const isInside = (segment: LineupSegment): boolean =>
        segment.startMs !== null && segment.startMs > startMs && segment.startMs < endMs
    if (set.format === 'relay') {
        // Each part plays the whole order of legs.
        return segments.map(segment =>
            isInside(segment) ? segment : { ...segment, startMs: null },
        )
    }
    const firstIndex = findLastIndex(segments, segment => (segment.startMs ?? 0) <= startMs)
    return [{ ...segments[Math.max(firstIndex, 0)], startMs: null }, ...segments.filter(isInside)]
}

function sliceRecord(
    { set, possessions, goals }: SetRecord,
    range: TimeRange,
    containsTime: (tMs: number) => boolean,
): SetRecord {
    const partPossessions = possessions.filter(possession => containsTime(possession.startMs))
    const possessionIds = new Set<string | null>(partPossessions.map(({ id }) => id))
    const partGoals = goals
        .filter(goal => containsTime(goal.tMs))
        .map(goal =>
            possessionIds.has(goal.possessionId) ? goal : { ...goal, possessionId: null },
        )
    const breaks = set.breaks
        .map(({ startMs, endMs }) => ({
            startMs: Math.max(startMs, range.startMs),
            endMs: Math.min(endMs, range.endMs),
        }))
        .filter(({ startMs, endMs }) => startMs < endMs)
    const teams = {
        A: { ...set.teams.A, segments: sliceSegments(set, 'A', range) },
        B: { ...set.teams.B, segments: sliceSegments(set, 'B', range) },
    }
    return {
        set: { ...set, ...range, teams, breaks, score: countScore(partGoals) },
        possessions: partPossessions,
        goals: partGoals,
    }
}

/** Divides a set's events, lineups and breaks at `atMs`. The second part takes `secondSetId`. */
export function splitRecord(
    record: SetRecord,
    { atMs, hasChangedSides }: SplitPoint,
    secondSetId: string,
): [SetRecord, SetRecord] {
    const { startMs, endMs, recordedAt } = record.set
    const first = sliceRecord(record, { startMs, endMs: atMs }, tMs => tMs < atMs)
    const second = sliceRecord(record, { startMs: atMs, endMs }, tMs => tMs >= atMs)
    const secondSet = {
        ...second.set,
        id: secondSetId,
        recordedAt: recordedAt + Math.round(atMs - startMs),
        teams: (hasChangedSides ? swapPlayers(second.set) : second.set).teams,
    }
    return [first, { ...second, set: secondSet }]
}
