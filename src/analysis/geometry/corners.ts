import type { Corners, Point } from '@/types'

export type CornerValidity = 'ok' | 'crossed' | 'tooSmall'

/** Under this share of the frame, a 720p video leaves the ball about 8 pixels across. */
const MIN_AREA_FRACTION = 0.05
/** Relative to the frame's shorter side. The far end, seen from behind a goal, is about 0.3. */
const MIN_EDGE_FRACTION = 0.1

function listEdges(corners: Corners): Point[] {
    return corners.map((corner, index) => {
        const nextCorner = corners[(index + 1) % corners.length]
        return { x: nextCorner.x - corner.x, y: nextCorner.y - corner.y }
    })
}

function computeCrossProduct(first: Point, second: Point): number {
    return first.x * second.y - first.y * second.x
}

/** Returns the enclosed share of the frame, positive for a clockwise outline (y points down). */
function computeSignedArea(corners: Corners): number {
    const edges = listEdges(corners)
    return (computeCrossProduct(edges[0], edges[1]) + computeCrossProduct(edges[2], edges[3])) / 2
}

/**
 * Accepts either winding. `crossed` includes a concave outline, which no view of a rectangle gives.
 * `aspectRatio` is the displayed frame's width divided by its height.
 */
export function validateCorners(corners: Corners, aspectRatio: number): CornerValidity {
    const edges = listEdges(corners)
    const turns = edges.map((edge, index) =>
        computeCrossProduct(edge, edges[(index + 1) % edges.length]),
    )
    if (turns.some(turn => turn > 0) && turns.some(turn => turn < 0)) {
        return 'crossed'
    }
    const minEdgeLength = MIN_EDGE_FRACTION * Math.min(aspectRatio, 1)
    const isLargeEnough =
        Math.abs(computeSignedArea(corners)) >= MIN_AREA_FRACTION &&
        edges.every(edge => Math.hypot(edge.x * aspectRatio, edge.y) >= minEdgeLength)
    if (!isLargeEnough) {
        return 'tooSmall'
    }
    return turns.includes(0) ? 'crossed' : 'ok'
}

/** Reverses a counter-clockwise outline. Each goal stays at its end of the table. */
export function orderCornersClockwise(corners: Corners): Corners {
    const [first, second, third, fourth] = corners
    return computeSignedArea(corners) >= 0 ? corners : [fourth, third, second, first]
}

export function swapGoals([first, second, third, fourth]: Corners): Corners {
    return [third, fourth, first, second]
}

/** Moves the goals to the other two edges, for an outline whose long axis is wrong. */
export function turnCorners([first, second, third, fourth]: Corners): Corners {
    return [second, third, fourth, first]
}

/** Returns `corners` with each team's goal at the end of the table where `reference` has it. */
export function alignGoals(corners: Corners, reference: Corners): Corners {
    const [direction, referenceDirection] = [corners, reference].map(
        outline => listEdges(outline)[0],
    )
    const isAligned = direction.x * referenceDirection.x + direction.y * referenceDirection.y >= 0
    return isAligned ? corners : swapGoals(corners)
}
