import { computeCoverage, Track } from '@/analysis'
import { analyzeWithSequentialIds, buildAttack, ROD_MM, TrackBuilder } from './trackBuilder'

const ABSENT = { visibility: 'absent' } as const
const STILL = { visibility: 'absent', hasActiveRods: false } as const

/** Ten seconds of play, in whose first `seenMs` the ball is seen. */
function buildPlay(seenMs: number, builder = new TrackBuilder(ROD_MM.midfieldA)): TrackBuilder {
    return builder
        .moveTo(ROD_MM.midfieldA, 140, 0.2)
        .wait(seenMs - 1000)
        .wait(10_000 - seenMs, ABSENT)
}

describe('the 40% rule', () => {
    it.each([
        [3900, 'failed'],
        [4100, 'analyzed'],
    ])('with the ball seen for %i of 10000 ms gives %s', (seenMs, expectedStatus) => {
        expect(buildPlay(seenMs).analyze().status).toBe(expectedStatus)
    })

    it('leaves out the frames before the first and after the last activity', () => {
        const builder = buildPlay(5000, new TrackBuilder(ROD_MM.midfieldA).wait(2000, STILL))
        expect(builder.wait(2000, STILL).analyze().coverage.overall).toBeCloseTo(0.5)
    })

    it('leaves out breaks', () => {
        const builder = buildPlay(5000).wait(30_000, STILL).wait(10_000)
        expect(builder.analyze().coverage.overall).toBeCloseTo(0.75)
    })

    it('takes a static spot for no ball', () => {
        const analysis = new TrackBuilder(ROD_MM.midfieldA).wait(10_000).analyze()
        expect(analysis).toMatchObject({ status: 'failed', possessions: [] })
    })

    it('fails a track without frames', () => {
        expect(analyzeWithSequentialIds(Track.fromFrames([]))).toMatchObject({
            status: 'failed',
            coverage: { overall: 0 },
        })
    })
})

describe('coverage', () => {
    const track = buildAttack().wait(2000, { visibility: 'hidden' }).wait(1000).build()

    it('counts a hidden ball against the rod that holds it', () => {
        const { rods } = analyzeWithSequentialIds(track).coverage
        expect(rods.A).toMatchObject({ midfield: 1, attack: expect.closeTo(0.5, 1) })
    })

    it('of a time range ignores the frames outside it', () => {
        expect(computeCoverage(track, { startMs: 0, endMs: 2000 }).overall).toBe(1)
    })
})

describe('a break', () => {
    it('is an interval in which the rods stand still', () => {
        expect(buildAttack().wait(5000, STILL).wait(1000).analyze().breaks).toEqual([
            { startMs: 2100, endMs: 7100 },
        ])
    })

    it('is longer than a pause before a shot', () => {
        const builder = buildAttack().wait(2000, { hasActiveRods: false }).wait(1000)
        expect(builder.analyze().breaks).toEqual([])
    })
})
