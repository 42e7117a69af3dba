import mapValues from 'lodash/mapValues'
import range from 'lodash/range'
import type { GoalPart, Rate } from '@/statistics'
import type { Point } from '@/types'

/** Left to right as the shooter sees the goal. */
export const GOAL_PARTS_FROM_LEFT: readonly GoalPart[] = ['far', 'middle', 'near']

/** The marks of a part fill a square grid. More than 6 a row are too small to tell apart. */
const MIN_COLUMN_COUNT = 4
const MAX_COLUMN_COUNT = 6

export interface ShotMark extends Point {
    isGoal: boolean
}

export interface GoalMouthLayout {
    cellSize: number
    /** Centers, relative to the top left corner of the part. */
    marksByPart: Record<GoalPart, ShotMark[]>
}

function getMaxShotCount(goalParts: Record<GoalPart, Rate>): number {
    return Math.max(...GOAL_PARTS_FROM_LEFT.map(part => goalParts[part].total))
}

/** The number of shots that one mark stands for: 1 until a part's grid is full. */
export function getShotsPerMark(goalParts: Record<GoalPart, Rate>): number {
    return Math.max(1, Math.ceil(getMaxShotCount(goalParts) / MAX_COLUMN_COUNT ** 2))
}

/** Stacks each part's goals, then its misses, in centered rows from the bottom of `partSize`. */
export function layOutShotMarks(
    goalParts: Record<GoalPart, Rate>,
    partSize: { width: number; height: number },
): GoalMouthLayout {
    const shotsPerMark = getShotsPerMark(goalParts)
    const maxMarkCount = getMaxShotCount(goalParts) / shotsPerMark
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(Math.sqrt(maxMarkCount)))
    const cellSize = Math.min(partSize.width, partSize.height) / columnCount

    const marksByPart = mapValues(goalParts, ({ count, total }) => {
        const markCount = Math.ceil(total / shotsPerMark)
        const left = (partSize.width - Math.min(markCount, columnCount) * cellSize) / 2
        return range(markCount).map(index => ({
            x: left + ((index % columnCount) + 0.5) * cellSize,
            y: partSize.height - (Math.floor(index / columnCount) + 0.5) * cellSize,
            isGoal: index < Math.round((markCount * count) / total),
        }))
    })
    return { cellSize, marksByPart }
}
