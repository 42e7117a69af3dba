import { buildAttack, listRods, ROD_MM, type TrackBuilder } from './trackBuilder'

/** Fast enough to fall between two frames. */
const JUMP_SPEED_MPS = 10_000

function addSighting(builder: TrackBuilder, xMm: number, yMm: number): TrackBuilder {
    return builder.moveTo(xMm, yMm, JUMP_SPEED_MPS, { visibility: 'absent' })
}

function addGoalAndSighting(xMm: number, yMm: number): TrackBuilder {
    return addSighting(buildAttack().playTo(1215, 3), xMm, yMm)
}

describe('a false sighting', () => {
    it('far from a held ball does not interrupt the possession', () => {
        const builder = addSighting(buildAttack(), 100, 500).wait(100)
        addSighting(builder, ROD_MM.attackA, 340).wait(500)
        expect(listRods(builder.analyze())).toEqual(['A midfield', 'A attack'])
    })

    it('of a static spot while the ball is in the goal is no possession', () => {
        const builder = addGoalAndSighting(ROD_MM.defenseA, 20).wait(4000)
        expect(builder.analyze()).toMatchObject({
            goals: [{ type: 'normal' }],
            possessions: { length: 2 },
        })
    })

    it('of a figure that slides along its rod does not make a goal an in-and-out', () => {
        const builder = addGoalAndSighting(ROD_MM.goalieB, 100).moveTo(ROD_MM.goalieB, 300, 0.4)
        expect(
            builder.restartAt(ROD_MM.midfieldB).holdAndPassTo(ROD_MM.attackB).analyze().goals,
        ).toMatchObject([{ type: 'normal' }])
    })

    it('that leaves the goal after a slow ball does not make it an in-and-out', () => {
        const builder = buildAttack()
            .playTo(1220, 1.4)
            .moveTo(1080, 60, 3)
            .restartAt(ROD_MM.midfieldB)
        expect(builder.holdAndPassTo(ROD_MM.attackB).analyze().goals).toMatchObject([
            { type: 'normal' },
        ])
    })

    it('at the other goal, out of reach of any shot, does not take the goal', () => {
        const builder = addGoalAndSighting(20, 340).wait(30).restartAt(ROD_MM.midfieldB)
        expect(builder.holdAndPassTo(ROD_MM.attackB).analyze().goals).toMatchObject([{ team: 'A' }])
    })

    it('that stays in the goal area does not make a goal an in-and-out', () => {
        const builder = buildAttack().playTo(1225, 8).playTo(1095, 1.4).restartAt(ROD_MM.midfieldB)
        expect(builder.holdAndPassTo(ROD_MM.attackB).analyze().goals).toMatchObject([
            { type: 'normal' },
        ])
    })

    it('that moves like a ball does not hide the goal before it', () => {
        const builder = addGoalAndSighting(ROD_MM.attackB, 100)
            .wait(1500)
            .playTo(ROD_MM.midfieldB, 0.3)
        expect(builder.wait(1000).analyze().goals).toMatchObject([{ team: 'A', type: 'normal' }])
    })
})
