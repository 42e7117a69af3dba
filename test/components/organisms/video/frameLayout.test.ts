import * as fc from 'fast-check'
import {
    fitFrame,
    fitFrameAndPoints,
    toViewportPoint,
} from '@/components/organisms/video/frameLayout'

const VIEWPORT = { width: 400, height: 300 }
const MARGINS = { top: 40, bottom: 20, horizontal: 30 }
const TOLERANCE = 1e-6

test('a wide frame is centered between bars above and below', () => {
    expect(fitFrame(VIEWPORT, 2)).toEqual({ left: 0, top: 50, width: 400, height: 200 })
})

test('a tall frame is centered between bars at the sides', () => {
    expect(fitFrame(VIEWPORT, 0.5)).toEqual({ left: 125, top: 0, width: 150, height: 300 })
})

test('points well inside the frame leave it at its full size', () => {
    const points = [
        { x: 0.2, y: 0.2 },
        { x: 0.8, y: 0.8 },
    ]

    expect(fitFrameAndPoints(VIEWPORT, 2, points, MARGINS)).toEqual(fitFrame(VIEWPORT, 2))
})

test('every point stays inside the margins, also beyond the frame', () => {
    const coordinate = fc.integer({ min: -50, max: 150 }).map(percent => percent / 100)
    const points = fc.array(fc.record({ x: coordinate, y: coordinate }), {
        minLength: 1,
        maxLength: 4,
    })
    const property = fc.property(points, fc.constantFrom(16 / 9, 9 / 16), (list, aspectRatio) => {
        const frame = fitFrameAndPoints(VIEWPORT, aspectRatio, list, MARGINS)
        return list
            .map(point => toViewportPoint(frame, point))
            .every(
                ({ x, y }) =>
                    x >= MARGINS.horizontal - TOLERANCE &&
                    x <= VIEWPORT.width - MARGINS.horizontal + TOLERANCE &&
                    y >= MARGINS.top - TOLERANCE &&
                    y <= VIEWPORT.height - MARGINS.bottom + TOLERANCE,
            )
    })

    fc.assert(property, { seed: 1 })
})
