import clamp from 'lodash/clamp'
import type { Size } from '@/hooks/useMeasuredSize'
import type { Point } from '@/types'

/** Where a video frame is drawn inside its viewport, in dp. */
export interface FrameRect extends Size {
    left: number
    top: number
}

export interface Margins {
    top: number
    bottom: number
    horizontal: number
}

/** Shows the whole frame, centered, as a video player does. */
export function fitFrame(viewport: Size, aspectRatio: number): FrameRect {
    const width = Math.min(viewport.width, viewport.height * aspectRatio)
    const height = width / aspectRatio
    return {
        left: (viewport.width - width) / 2,
        top: (viewport.height - height) / 2,
        width,
        height,
    }
}

/**
 * Like `fitFrame`, but shrinks and shifts the frame until all `points` are inside `margins`. The
 * points are fractions of the frame and may lie outside it.
 */
export function fitFrameAndPoints(
    viewport: Size,
    aspectRatio: number,
    points: readonly Point[],
    margins: Margins,
): FrameRect {
    const fitted = fitFrame(viewport, aspectRatio)
    if (points.length === 0) return fitted
    const [minX, maxX] = getExtent(points.map(point => point.x))
    const [minY, maxY] = getExtent(points.map(point => point.y))
    const right = viewport.width - margins.horizontal
    const bottom = viewport.height - margins.bottom
    const width = Math.min(
        fitted.width,
        Math.max(1, right - margins.horizontal) / (maxX - minX),
        (Math.max(1, bottom - margins.top) * aspectRatio) / (maxY - minY),
    )
    const height = width / aspectRatio
    return {
        left: clamp(
            (viewport.width - width) / 2,
            margins.horizontal - minX * width,
            right - maxX * width,
        ),
        top: clamp(
            (viewport.height - height) / 2,
            margins.top - minY * height,
            bottom - maxY * height,
        ),
        width,
        height,
    }
}

function getExtent(values: readonly number[]): [number, number] {
    return [Math.min(...values), Math.max(...values)]
}

/** Converts fractions of the frame to dp in the viewport. */
export function toViewportPoint(frame: FrameRect, { x, y }: Point): Point {
    'worklet'
    return { x: frame.left + x * frame.width, y: frame.top + y * frame.height }
}

/** The `points` attribute of an SVG polygon or polyline. */
export function formatSvgPoints(points: readonly Point[]): string {
    return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')
}
