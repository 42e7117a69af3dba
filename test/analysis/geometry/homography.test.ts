import { computeTableToImage, projectPoint } from '@/analysis'
import type { Corners, Point } from '@/types'

const BEHIND_GOAL_CORNERS: Corners = [
    { x: 0.28, y: 0.85 },
    { x: 0.39, y: 0.13 },
    { x: 0.64, y: 0.14 },
    { x: 0.7, y: 0.88 },
]
const TABLE_CORNERS: Corners = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
]

function createPointMatcher({ x, y }: Point): unknown {
    return { x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) }
}

describe('the homography', () => {
    it("maps the table's corners to the calibrated ones", () => {
        const homography = computeTableToImage(BEHIND_GOAL_CORNERS)
        expect(TABLE_CORNERS.map(corner => projectPoint(homography, corner))).toEqual(
            BEHIND_GOAL_CORNERS.map(createPointMatcher),
        )
    })

    it("maps the table's center to where the diagonals cross", () => {
        const trapezoid: Corners = [
            { x: 0, y: 0 },
            { x: 3, y: 0 },
            { x: 2, y: 1 },
            { x: 1, y: 1 },
        ]
        expect(projectPoint(computeTableToImage(trapezoid), { x: 0.5, y: 0.5 })).toEqual(
            createPointMatcher({ x: 1.5, y: 0.75 }),
        )
    })
})
