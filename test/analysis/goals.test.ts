import { buildAttack, CENTER_Y_MM, listRods, ROD_MM, TrackBuilder } from './trackBuilder'

const IN_GOAL_MM = 1230
const END_WALL_MM = 1182
const ABSENT = { visibility: 'absent' } as const
const HIDDEN = { visibility: 'hidden' } as const

/** Team B serves and passes. */
function addServe(builder: TrackBuilder): TrackBuilder {
    return builder.restartAt(ROD_MM.midfieldB).holdAndPassTo(ROD_MM.attackB)
}

function buildShot(): TrackBuilder {
    return buildAttack().playTo(1200, 8)
}

function buildInAndOut(): TrackBuilder {
    return buildAttack().playTo(IN_GOAL_MM, 8).moveTo(400, 500, 1.5)
}

describe('a normal goal', () => {
    it('is a pending candidate that names the scoring possession', () => {
        const { goals, possessions } = addServe(buildShot()).analyze()
        expect(goals).toEqual([
            {
                id: expect.any(String),
                tMs: expect.closeTo(2147, -2),
                team: 'A',
                type: 'normal',
                source: 'detected',
                state: 'pending',
                isOwnGoal: false,
                confidence: expect.closeTo(1, 1),
                possessionId: possessions[1].id,
            },
        ])
    })

    it.each([20, 30, 60, 120])('is found at %i fps', fps => {
        expect(addServe(buildShot()).analyze(fps).goals).toMatchObject([{ team: 'A' }])
    })

    it('is found when the shot vanishes a tenth of the table before the line', () => {
        expect(addServe(buildAttack().playTo(1080, 5)).analyze().goals).toHaveLength(1)
    })

    it('is found, with a low confidence, when no frame shows the shot', () => {
        const { goals } = addServe(buildAttack()).analyze()
        expect(goals).toMatchObject([{ team: 'A' }])
        expect(goals[0].confidence).toBeLessThan(0.7)
    })

    it('is timed by the rods when the ball is hidden before an unseen shot', () => {
        const { goals } = addServe(buildAttack().wait(2300, ABSENT)).analyze()
        expect(goals[0].tMs).toBeCloseTo(3600, -2)
    })

    it('is found when the last shot of the video is not seen', () => {
        const builder = buildAttack().wait(2000, { ...ABSENT, hasActiveRods: false })
        expect(builder.analyze().goals).toMatchObject([{ team: 'A' }])
    })

    it('is found when the video ends right after it', () => {
        expect(buildShot().wait(300, ABSENT).analyze().goals).toHaveLength(1)
    })

    it('is found when play restarts from the defense', () => {
        const builder = buildShot().restartAt(ROD_MM.defenseB).holdAndPassTo(ROD_MM.midfieldB)
        expect(builder.analyze().goals).toHaveLength(1)
    })

    it('is found when the goalie restarts while the rods keep moving', () => {
        const builder = buildShot().moveTo(ROD_MM.goalieB, CENTER_Y_MM, 0.015, ABSENT)
        expect(builder.holdAndPassTo(ROD_MM.midfieldB).analyze().goals).toHaveLength(1)
    })

    it('is timed at the line when the ball stays visible inside the goal', () => {
        const builder = buildAttack().playTo(1215, 0.5).moveTo(1215, 400, 0.04)
        expect(addServe(builder).analyze().goals).toMatchObject([
            { type: 'normal', tMs: expect.closeTo(2850, -3) },
        ])
    })

    it('makes a slow release a shot that ends on the goal line', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(1000).moveTo(1200, 400, 1)
        expect(addServe(builder).analyze().possessions[0]).toMatchObject({
            releaseType: 'shot',
            endPosition: { x: 1, y: expect.closeTo(400 / 680, 2) },
        })
    })

    it('goes to the rod of a first-time strike', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(1000).playTo(ROD_MM.attackA, 1.5)
        const { goals, possessions } = addServe(builder.playTo(1200, 3.5)).analyze()
        expect(possessions[1]).toMatchObject({ id: goals[0].possessionId, rod: 'attack' })
    })

    it("stays the shooter's after a deflection", () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA).wait(1000)
        builder.moveTo(ROD_MM.defenseB, 250, 7).moveTo(1200, CENTER_Y_MM, 4)
        const { goals, possessions } = addServe(builder).analyze()
        expect(goals[0]).toMatchObject({ isOwnGoal: false, possessionId: possessions[0].id })
    })

    it('is no own goal when the ball trickles in off the goalie', () => {
        const builder = buildAttack().moveTo(1110, 300, 5).moveTo(1200, 400, 0.2)
        const analysis = addServe(builder).analyze()
        expect(analysis.goals).toMatchObject([{ isOwnGoal: false }])
        expect(listRods(analysis)).not.toContain('B goalie')
    })

    it("is an own goal when it comes from the conceding team's rod", () => {
        const builder = new TrackBuilder(ROD_MM.defenseB).wait(1000).playTo(1200, 1)
        const { goals, possessions } = addServe(builder).analyze()
        expect(goals).toMatchObject([
            { team: 'A', isOwnGoal: true, possessionId: possessions[0].id },
        ])
    })
})

describe('an in-and-out goal', () => {
    it.each([20, 30, 60, 120])(
        'is a rebound from the goal after which play stops, at %i fps',
        fps => {
            expect(addServe(buildInAndOut()).analyze(fps).goals).toMatchObject([
                { team: 'A', type: 'inOut', tMs: expect.closeTo(2150, -2) },
            ])
        },
    )

    it('is found when a player stops the ball before taking it', () => {
        expect(addServe(buildInAndOut().wait(1000)).analyze().goals).toHaveLength(1)
    })

    it('is found when the video ends before the serve', () => {
        const builder = buildInAndOut().wait(800, { ...ABSENT, hasActiveRods: false })
        expect(builder.analyze().goals).toMatchObject([{ type: 'inOut' }])
    })

    it('is not taken for a goal at the other end, where the ball rebounds next', () => {
        const builder = buildAttack().playTo(END_WALL_MM, 12).playTo(18, 5).playTo(500, 1)
        expect(addServe(builder).analyze().goals).toMatchObject([{ team: 'A', type: 'inOut' }])
    })

    it('separates the rolling ball from a serve on the same rod', () => {
        const builder = buildAttack().playTo(IN_GOAL_MM, 8).moveTo(700, 220, 1).wait(300)
        const { possessions } = addServe(builder).analyze()
        expect(possessions.at(-2)).toMatchObject({ rod: 'midfield', isRestart: true })
    })
})

describe('no goal is proposed', () => {
    it('for a post rebound after which play goes on', () => {
        const builder = buildAttack().moveTo(END_WALL_MM, 440, 8).moveTo(ROD_MM.defenseA, 100, 3)
        expect(builder.holdAndPassTo(ROD_MM.midfieldA).analyze().goals).toEqual([])
    })

    it('for a rebound beside the goal after which play stops', () => {
        const builder = buildAttack().moveTo(END_WALL_MM, 560, 8).moveTo(500, 620, 1.5)
        expect(addServe(builder).analyze().goals).toEqual([])
    })

    it('for a ball that hides behind the goalie', () => {
        const builder = buildAttack().playTo(1100, 6).playTo(1160, 1, HIDDEN).wait(2500, HIDDEN)
        const analysis = builder.holdAndPassTo(ROD_MM.midfieldB).analyze()
        expect(analysis.goals).toEqual([])
        expect(listRods(analysis)).toEqual(['A midfield', 'A attack', 'B goalie', 'B midfield'])
    })

    it('for a shot that is deflected off the table', () => {
        const builder = buildAttack().playTo(950, 7).moveTo(920, 460, 2.5)
        expect(addServe(builder).analyze().goals).toEqual([])
    })

    it('for a shot whose flight over the side wall is reported as estimates', () => {
        const builder = buildAttack().playTo(950, 7, HIDDEN).moveTo(880, -60, 2.5, HIDDEN)
        expect(addServe(builder).analyze().goals).toEqual([])
    })

    it('for a post rebound when a later shot leaves the table', () => {
        const builder = buildAttack().moveTo(END_WALL_MM, 440, 8).moveTo(ROD_MM.attackA, 300, 2)
        builder.wait(1000).playTo(950, 7).moveTo(920, 680, 2.5)
        expect(addServe(builder).analyze().goals).toEqual([])
    })

    it('for a video that ends with the ball on the attack rod', () => {
        expect(buildAttack().analyze().goals).toEqual([])
    })
})
