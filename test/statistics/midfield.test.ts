import { getPassSuccess, type PassRoute, summarizeMidfield } from '@/statistics'
import { TABLE_WIDTH_MM } from '@/types'
import { countSteps, type Step } from './buildRecord'

const PASS: Step = ['A', 'midfield', 'pass']
const SHOT: Step = ['A', 'attack', 'shot']
const GOAL: Step = ['A', 'attack', 'shot', { goal: {} }]

describe('pass success', () => {
    it.each<[string, number, number, Step, Step]>([
        ['a pass to the attack', 1, 1, PASS, SHOT],
        ['an intercepted pass', 0, 1, PASS, ['B', 'midfield', 'shot']],
        ['a recovered pass', 0, 1, PASS, ['A', 'midfield', 'shot']],
        [
            'a pass before a restart on the attack',
            0,
            1,
            PASS,
            ['A', 'attack', 'shot', { isRestart: true }],
        ],
        ['a shot', 0, 0, ['A', 'midfield', 'shot'], SHOT],
        ['a pass that scores', 0, 0, ['A', 'midfield', 'pass', { goal: {} }], SHOT],
        ['a loss of control', 0, 0, ['A', 'midfield', 'controlLoss'], SHOT],
        [
            'a back pass',
            0,
            0,
            ['A', 'midfield', 'pass', { to: { x: 0.2, y: 0.5 } }],
            ['A', 'defense', 'pass'],
        ],
    ])('of %s is %d of %d', (_name, count, total, step, nextStep) => {
        expect(getPassSuccess(countSteps(step, nextStep))).toEqual({ count, total })
    })
})

it('failed passes are counted by the rod that got them', () => {
    const counts = countSteps(PASS, ['B', 'midfield', 'pass'], PASS, ['B', 'defense', 'pass'], PASS)
    expect(summarizeMidfield(counts).destinations).toEqual({
        opposingMidfield: 1,
        opposingDefense: 1,
        deadBall: 1,
    })
})

describe('the route of a pass', () => {
    function findRoute(fromY: number, toY: number, toX = 0.69): PassRoute {
        const path = { from: { x: 0.44, y: fromY }, to: { x: toX, y: toY } }
        const { routes } = summarizeMidfield(countSteps(['A', 'midfield', 'pass', path], SHOT))
        return routes.wall.total > 0 ? 'wall' : 'lane'
    }

    it.each<[number, PassRoute]>([
        [52, 'wall'],
        [53, 'lane'],
        [TABLE_WIDTH_MM - 53, 'lane'],
        [TABLE_WIDTH_MM - 52, 'wall'],
    ])('at %d mm from the far wall is the %s', (distanceMm, expected) => {
        const y = distanceMm / TABLE_WIDTH_MM
        expect(findRoute(y, y)).toBe(expected)
    })

    it('is judged at the opposing midfield rod, not at the release', () => {
        expect(findRoute(0.03, 0.3)).toBe('lane')
    })

    it('follows the bounce of a ball that meets the wall first', () => {
        expect(findRoute(0.15, 0.02, 0.47)).toBe('lane')
    })
})

it('direct goals are shown with the number of midfield shots', () => {
    const counts = countSteps(
        ['A', 'midfield', 'shot', { goal: {} }],
        ['A', 'midfield', 'shot'],
        GOAL,
    )
    expect(summarizeMidfield(counts).directGoals).toEqual({ count: 1, total: 2 })
})

it('interceptions are the opposing pass attempts that the midfield got', () => {
    const opposingPass: Step = ['B', 'midfield', 'pass']
    const counts = countSteps(opposingPass, PASS, opposingPass, ['B', 'attack', 'shot'], PASS)
    expect(summarizeMidfield(counts).interceptions).toEqual({ count: 1, total: 2 })
})

describe('a goal follows from a pass', () => {
    it('also after a rebound to the attack rod', () => {
        expect(summarizeMidfield(countSteps(PASS, SHOT, GOAL)).goalsAfterPass).toBe(1)
    })

    it('only while no other rod has had the ball', () => {
        const counts = countSteps(PASS, SHOT, ['B', 'defense', 'clearance'], GOAL)
        expect(summarizeMidfield(counts).goalsAfterPass).toBe(0)
    })
})
