import { Track } from '@/analysis'
import { computeTrail } from '@/components/organisms/review/computeTrail'

/** One frame every 100 ms for 10 s, with `imageX` equal to the frame's index. */
function buildTrack(hasBall: (tMs: number) => boolean): Track {
    const frames = Array.from({ length: 100 }, (_, index) => {
        const tMs = index * 100
        const confidence = hasBall(tMs) ? 1 : 0
        return { tMs, x: 0, y: 0, imageX: index, imageY: 0, confidence, tableActivity: 1 }
    })
    return Track.fromFrames(frames)
}

function listSegmentEnds(track: Track, tMs: number): number[][] {
    return computeTrail(track, tMs).segments.map(points => [points[0].x, points.at(-1)!.x])
}

test('the trail covers the 1.2 s up to the current frame', () => {
    expect(
        listSegmentEnds(
            buildTrack(() => true),
            5000,
        ),
    ).toEqual([[38, 50]])
})

test('the ball is marked at the current frame', () => {
    expect(
        computeTrail(
            buildTrack(() => true),
            5000,
        ).ballPosition,
    ).toEqual({ x: 50, y: 0 })
})

test('no line crosses a time without a ball', () => {
    const track = buildTrack(tMs => tMs !== 4500)

    expect(listSegmentEnds(track, 5000)).toEqual([
        [38, 44],
        [46, 50],
    ])
})

describe('after the ball has left play at 4 s', () => {
    const track = buildTrack(tMs => tMs <= 4000)

    test('its trail stays to the end of the clip', () => {
        expect(listSegmentEnds(track, 6000)).toEqual([[28, 40]])
    })

    test('the ball is not marked', () => {
        expect(computeTrail(track, 6000).ballPosition).toBeNull()
    })

    test('its trail is gone 4 s later', () => {
        expect(listSegmentEnds(track, 8000)).toEqual([])
    })
})
