import type { Corners, Point } from '@/types'

/** A 3 × 3 projective transform in row-major order. */
export type Homography = readonly number[]

/** Returns the transform from table coordinates to fractions of the frame. */
export function computeTableToImage([first, second, third, fourth]: Corners): Homography {
    const skew = {
        x: first.x - second.x + third.x - fourth.x,
        y: first.y - second.y + third.y - fourth.y,
    }
    const endEdge = { x: second.x - third.x, y: second.y - third.y }
    const sideEdge = { x: fourth.x - third.x, y: fourth.y - third.y }
    const determinant = endEdge.x * sideEdge.y - sideEdge.x * endEdge.y
    const perspectiveX = (skew.x * sideEdge.y - sideEdge.x * skew.y) / determinant
    const perspectiveY = (endEdge.x * skew.y - skew.x * endEdge.y) / determinant
    return [
        [second.x * (1 + perspectiveX) - first.x, fourth.x * (1 + perspectiveY) - first.x, first.x],
        [second.y * (1 + perspectiveX) - first.y, fourth.y * (1 + perspectiveY) - first.y, first.y],
        [perspectiveX, perspectiveY, 1],
    ].flat()
}

export function projectPoint(homography: Homography, { x, y }: Point): Point {
    const scale = homography[6] * x + homography[7] * y + homography[8]
    return {
        x: (homography[0] * x + homography[1] * y + homography[2]) / scale,
        y: (homography[3] * x + homography[4] * y + homography[5]) / scale,
    }
}
