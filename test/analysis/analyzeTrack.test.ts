import * as fc from 'fast-check'
import { Track } from '@/analysis'
import { OPPOSING_SIDE, TABLE_WIDTH_MM } from '@/types'
import truth from '../../dev/sample/sample-set.truth.json'
import { createSampleTrack } from '../../dev/sample/sampleTrack'
import { analyzeWithSequentialIds, TrackBuilder } from './trackBuilder'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 }

const legArbitrary = fc.record({
    xMm: fc.integer({ min: -40, max: 1240 }),
    yMm: fc.integer({ min: 0, max: TABLE_WIDTH_MM }),
    speedMps: fc.constantFrom(0.3, 1, 3, 10),
    waitMs: fc.constantFrom(1, 100, 400, 1500),
    visibility: fc.constantFrom('seen', 'seen', 'seen', 'hidden', 'absent'),
})

const trackArbitrary = fc
    .tuple(fc.array(legArbitrary, { minLength: 1, maxLength: 15 }), fc.constantFrom(20, 30, 120))
    .map(([legs, fps]) => {
        const builder = new TrackBuilder(600)
        for (const { xMm, yMm, speedMps, waitMs, visibility } of legs) {
            builder.moveTo(xMm, yMm, speedMps).wait(waitMs, { visibility })
        }
        return builder.build(fps)
    })

describe("the sample's exact track", () => {
    const track = createSampleTrack()
    const { goals, possessions } = analyzeWithSequentialIds(track)

    it('gives its labelled goals', () => {
        expect(goals).toMatchObject(
            truth.goals.map(({ tMs, team, type }) => ({
                tMs: expect.closeTo(tMs, -2),
                team,
                type,
            })),
        )
    })

    it('gives its labelled possessions', () => {
        expect(possessions).toMatchObject(
            truth.possessions.map(({ team, rod, endMs, releaseType }) => ({
                team,
                rod,
                endMs: expect.closeTo(endMs, -2),
                releaseType,
            })),
        )
    })

    it('swaps the teams when the table is turned by 180 degrees', () => {
        const frames = track
            .listFrames()
            .map(frame => ({ ...frame, x: 1 - frame.x, y: 1 - frame.y }))
        expect(analyzeWithSequentialIds(Track.fromFrames(frames))).toMatchObject({
            goals: goals.map(({ team, type }) => ({ team: OPPOSING_SIDE[team], type })),
            possessions: possessions.map(({ team, rod }) => ({ team: OPPOSING_SIDE[team], rod })),
        })
    })

    it('gives the same goals in each repetition of a loop', () => {
        const frames = [0, truth.durationMs].flatMap(offsetMs =>
            track.listFrames().map(frame => ({ ...frame, tMs: frame.tMs + offsetMs })),
        )
        expect(analyzeWithSequentialIds(Track.fromFrames(frames)).goals).toMatchObject(
            [...goals, ...goals].map(({ team, type }) => ({ team, type })),
        )
    })
})

describe('any track', () => {
    it('gives possessions in time order that do not overlap', () => {
        fc.assert(
            fc.property(trackArbitrary, track => {
                const { possessions } = analyzeWithSequentialIds(track)
                const timesMs = possessions.flatMap(({ startMs, endMs }) => [startMs, endMs])
                expect(timesMs).toEqual([...timesMs].sort((left, right) => left - right))
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('gives a result that JSON preserves, so without NaN or Infinity', () => {
        fc.assert(
            fc.property(trackArbitrary, track => {
                const analysis = analyzeWithSequentialIds(track)
                expect(JSON.parse(JSON.stringify(analysis))).toEqual(analysis)
            }),
            PROPERTY_OPTIONS,
        )
    })
})
