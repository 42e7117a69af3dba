import { buildAttack, CENTER_Y_MM, listRods, ROD_MM, TrackBuilder } from './trackBuilder'

const HIDDEN = { visibility: 'hidden' } as const

describe('a possession', () => {
    it('belongs to the rod of its zone', () => {
        const builder = new TrackBuilder(ROD_MM.goalieA).wait(500)
        Object.values(ROD_MM)
            .slice(1)
            .forEach(xMm => builder.playTo(xMm, 2).wait(500))
        expect(listRods(builder.analyze())).toEqual([
            'A goalie',
            'A defense',
            'B attack',
            'A midfield',
            'B midfield',
            'A attack',
            'B defense',
            'B goalie',
        ])
    })

    it.each([20, 30, 60, 120])('runs from the catch to the release at %i fps', fps => {
        const { startMs, endMs } = buildAttack().playTo(ROD_MM.goalieB, 3).wait(500).analyze(fps)
            .possessions[1]
        expect(Math.abs(startMs - 1100)).toBeLessThanOrEqual(25)
        expect(Math.abs(endMs - 2100)).toBeLessThanOrEqual(25)
    })

    it.each([
        [100, ['A midfield', 'B defense']],
        [200, ['A midfield', 'A attack', 'B defense']],
    ])('needs 150 ms: a stop of %i ms gives %j', (durationMs, expectedRods) => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(1000).playTo(ROD_MM.attackA, 3)
        builder.wait(durationMs).playTo(ROD_MM.defenseB, 2).wait(1000)
        expect(listRods(builder.analyze())).toEqual(expectedRods)
    })

    it('is not given to the rods that a slow ball rolls past', () => {
        const builder = new TrackBuilder(ROD_MM.defenseA).holdAndPassTo(ROD_MM.defenseB, 0.2)
        expect(listRods(builder.analyze())).toEqual(['A defense', 'B defense'])
    })

    it('is not given to a rod that a ball creeps past', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).holdAndPassTo(ROD_MM.attackA, 0.02)
        expect(listRods(builder.analyze())).not.toContain('B midfield')
    })

    it('is not given for a slow bounce off the end wall', () => {
        const builder = new TrackBuilder(ROD_MM.attackA, 100).wait(1000).playTo(1182, 0.5)
        builder.playTo(ROD_MM.defenseB, 0.3).wait(1000)
        expect(listRods(builder.analyze())).toEqual(['A attack', 'B defense'])
    })

    it('continues through fast dribbling along the rod', () => {
        const builder = buildAttack().moveTo(ROD_MM.attackA, 60, 3).moveTo(ROD_MM.attackA, 620, 3)
        expect(listRods(builder.wait(500).analyze())).toEqual(['A midfield', 'A attack'])
    })

    it('continues while the ball is up to 20 mm past the zone border', () => {
        const builder = buildAttack().playTo(915, 0.3).wait(1000).playTo(ROD_MM.attackA, 0.3)
        expect(listRods(builder.wait(500).analyze())).toEqual(['A midfield', 'A attack'])
    })

    it('continues when a hidden ball reappears on the same rod', () => {
        const builder = buildAttack().wait(2000, HIDDEN).wait(500)
        expect(listRods(builder.analyze())).toEqual(['A midfield', 'A attack'])
    })

    it('starts at the catch when the ball is hidden from then on', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(1000).playTo(790, 2)
        builder.playTo(ROD_MM.attackA, 2, HIDDEN).wait(700, HIDDEN).wait(500)
        expect(builder.analyze().possessions[1].startMs).toBeCloseTo(1150, -2)
    })

    it('ends at the release when the ball is hidden until then', () => {
        const builder = buildAttack().wait(700, HIDDEN).playTo(ROD_MM.goalieB, 3).wait(500)
        expect(builder.analyze().possessions[1].endMs).toBeCloseTo(2800, -2)
    })

    it('is found when the ball is hidden from before the catch until after the release', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(1000).playTo(780, 2)
        builder.playTo(ROD_MM.attackA, 2, HIDDEN).wait(800, HIDDEN).playTo(880, 6, HIDDEN)
        const analysis = builder.playTo(ROD_MM.goalieB, 6).wait(500).analyze()
        expect(listRods(analysis)).toEqual(['A midfield', 'A attack', 'B goalie'])
    })

    it('goes to the rod that hides an intercepted pass and plays it back unseen', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(1000).playTo(610, 2)
        builder.playTo(ROD_MM.midfieldB, 2, HIDDEN).wait(700, HIDDEN)
        builder.playTo(ROD_MM.midfieldA, 2, HIDDEN).wait(500).moveTo(ROD_MM.midfieldA, 100, 0.5)
        expect(listRods(builder.analyze())).toEqual(['A midfield', 'B midfield', 'A midfield'])
    })

    it('is not given for a ball that rolls on while hidden', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(1000).playTo(760, 0.4)
        builder.playTo(900, 0.4, HIDDEN).playTo(ROD_MM.goalieB, 0.4).wait(500)
        expect(listRods(builder.analyze())).toEqual(['A midfield', 'B goalie'])
    })

    it('stores the share of its frames in which the ball was seen', () => {
        const builder = buildAttack().wait(2000, HIDDEN).wait(1000)
        expect(builder.analyze().possessions[1].trackedFraction).toBeCloseTo(0.5, 1)
    })

    it('stores where it started, was released and ended', () => {
        const builder = buildAttack().moveTo(840, 170, 0.5).wait(300).playTo(1110, 6)
        expect(builder.playTo(ROD_MM.attackB, 2).wait(500).analyze().possessions[1]).toMatchObject({
            startPosition: { x: expect.closeTo(0.6875, 2), y: 0.5 },
            releasePosition: { x: 0.7, y: 0.25 },
            releaseVelocityMps: { x: expect.closeTo(6, 1), y: 0 },
            endPosition: { x: expect.closeTo(0.925, 1), y: 0.25 },
        })
    })

    it('stores when the ball last came to rest', () => {
        const builder = buildAttack().moveTo(ROD_MM.attackA, 240, 0.5).wait(600)
        builder.moveTo(ROD_MM.attackA, CENTER_Y_MM, 2).playTo(ROD_MM.goalieB, 8).wait(500)
        expect(builder.analyze().possessions[1].lastStationaryAtMs).toBeCloseTo(2300, -2)
    })
})

describe('a time-out', () => {
    const analysis = buildAttack().wait(8000, { hasActiveRods: false }).wait(1000).analyze()

    it('that resumes on the same rod does not end the possession', () => {
        expect(listRods(analysis)).toEqual(['A midfield', 'A attack'])
    })

    it('gives no tempo sample', () => {
        expect(analysis.possessions[1].tempoStartMs).toBeNull()
    })
})

describe('a restart', () => {
    it('marks the first possession after a dead ball, and no other', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA, 60).holdAndPassTo(ROD_MM.attackA)
        builder.restartAt(ROD_MM.defenseB).holdAndPassTo(ROD_MM.midfieldB)
        const { possessions } = builder.analyze()
        expect(possessions.map(({ isRestart }) => isRestart)).toEqual([true, false, true, false])
    })

    it('starts when the hand lets go of a placed ball', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA)
            .wait(200)
            .wait(600, { visibility: 'absent' })
        expect(builder.holdAndPassTo(ROD_MM.attackA).analyze().possessions[0].startMs).toBe(800)
    })

    it('is timed from the first touch of a placed ball', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(2000)
        builder.moveTo(ROD_MM.midfieldA, 100, 0.5).holdAndPassTo(ROD_MM.attackA)
        expect(builder.analyze().possessions[0].tempoStartMs).toBeCloseTo(2000, -2)
    })

    it('is timed from the stop of a ball that is rolled in', () => {
        const builder = new TrackBuilder(560, 20).moveTo(560, 662, 0.642).moveTo(560, 462, 0.4)
        const { possessions } = builder.holdAndPassTo(ROD_MM.attackA).analyze()
        expect(possessions[0].tempoStartMs).toBeCloseTo(1500, -2)
    })
})

describe('a first-time strike', () => {
    function buildStrike(speedMps: number): TrackBuilder {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(1000).playTo(ROD_MM.attackA, 2)
        return builder.playTo(ROD_MM.goalieB, speedMps).wait(1000)
    }

    it('that is a clear shot is a possession without a tempo sample', () => {
        expect(buildStrike(7).analyze().possessions[1]).toMatchObject({
            rod: 'attack',
            releaseType: 'shot',
            tempoStartMs: null,
        })
    })

    it('that is slower than a shot is no possession', () => {
        expect(listRods(buildStrike(3.5).analyze())).toEqual(['A midfield', 'B goalie'])
    })

    it('is not found in a fast rebound off the end wall', () => {
        const builder = buildAttack().playTo(1182, 12).playTo(ROD_MM.defenseA, 6).wait(1000)
        expect(listRods(builder.analyze())).toEqual(['A midfield', 'A attack', 'A defense'])
    })
})
