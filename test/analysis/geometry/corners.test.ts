import {
    alignGoals,
    orderCornersClockwise,
    swapGoals,
    turnCorners,
    validateCorners,
} from '@/analysis'
import type { Corners } from '@/types'

const ASPECT_RATIO = 16 / 9
const TOP_LEFT = { x: 0.2, y: 0.2 }
const TOP_RIGHT = { x: 0.8, y: 0.2 }
const BOTTOM_RIGHT = { x: 0.8, y: 0.8 }
const BOTTOM_LEFT = { x: 0.2, y: 0.8 }
const CLOCKWISE: Corners = [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT]
const COUNTER_CLOCKWISE: Corners = [BOTTOM_LEFT, BOTTOM_RIGHT, TOP_RIGHT, TOP_LEFT]

function scaleCorners(factor: number): Corners {
    return CLOCKWISE.map(({ x, y }) => ({ x: x * factor, y: y * factor })) as Corners
}

describe('validateCorners', () => {
    it.each<[string, string, Corners]>([
        ['a clockwise outline', 'ok', CLOCKWISE],
        ['a counter-clockwise outline', 'ok', COUNTER_CLOCKWISE],
        ['corners outside the frame', 'ok', scaleCorners(1.5)],
        ['crossed edges', 'crossed', [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT]],
        ['a concave outline', 'crossed', [TOP_LEFT, TOP_RIGHT, { x: 0.4, y: 0.4 }, BOTTOM_LEFT]],
        ['a tiny outline', 'tooSmall', scaleCorners(0.2)],
        ['two corners at one point', 'tooSmall', [TOP_LEFT, TOP_RIGHT, TOP_RIGHT, BOTTOM_LEFT]],
    ])('rates %s as %s', (_, expectedValidity, corners) => {
        expect(validateCorners(corners, ASPECT_RATIO)).toBe(expectedValidity)
    })
})

describe('orderCornersClockwise', () => {
    it('keeps a clockwise outline', () => {
        expect(orderCornersClockwise(CLOCKWISE)).toEqual(CLOCKWISE)
    })

    it('reverses a counter-clockwise outline without swapping the goals', () => {
        expect(orderCornersClockwise(COUNTER_CLOCKWISE)).toEqual(CLOCKWISE)
    })
})

describe('swapGoals', () => {
    it('rotates the order by two', () => {
        expect(swapGoals(CLOCKWISE)).toEqual([BOTTOM_RIGHT, BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT])
    })
})

describe('turnCorners', () => {
    it('swaps the goals when applied twice', () => {
        expect(turnCorners(turnCorners(CLOCKWISE))).toEqual(swapGoals(CLOCKWISE))
    })
})

describe('alignGoals', () => {
    it('keeps corners whose goals match the reference', () => {
        expect(alignGoals(CLOCKWISE, scaleCorners(1.1))).toEqual(CLOCKWISE)
    })

    it('swaps the goals of corners that oppose the reference', () => {
        expect(alignGoals(CLOCKWISE, swapGoals(scaleCorners(1.1)))).toEqual(swapGoals(CLOCKWISE))
    })
})
