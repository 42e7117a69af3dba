import { Track } from '@/analysis'

function createTrack(timesMs: number[]): Track {
    return Track.fromBuffer(
        new Float32Array(timesMs.flatMap(tMs => [tMs, 0.5, 0.25, 0.75, 0.125, 1, 0.375])).buffer,
    )
}

function listTimesMs(track: Track): number[] {
    return track.listFrames().map(frame => frame.tMs)
}

describe('Track', () => {
    it("reads the tracker's seven floats a frame", () => {
        expect(createTrack([10, 20]).getFrame(1)).toEqual({
            tMs: 20,
            x: 0.5,
            y: 0.25,
            imageX: 0.75,
            imageY: 0.125,
            confidence: 1,
            tableActivity: 0.375,
        })
    })

    it('refuses a buffer with a partial frame', () => {
        expect(() => Track.fromBuffer(new ArrayBuffer(32))).toThrow(RangeError)
    })

    it.each([
        [5, 0],
        [20, 1],
        [21, 2],
        [46, 3],
    ])('finds the first frame at or after %i ms at index %i', (tMs, expectedIndex) => {
        expect(createTrack([10, 20, 45]).findFrameIndex(tMs)).toBe(expectedIndex)
    })

    it('slices from the start time up to, but not including, the end time', () => {
        const slice = createTrack([10, 20, 30, 40]).slice({ startMs: 20, endMs: 40 })
        expect(listTimesMs(slice)).toEqual([20, 30])
    })

    it('writes only the frames of a slice to a buffer', () => {
        const slice = createTrack([10, 20, 30]).slice({ startMs: 20, endMs: 30 })
        expect(listTimesMs(Track.fromBuffer(slice.toBuffer()))).toEqual([20])
    })
})
