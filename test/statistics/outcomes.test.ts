import type { PossessionOutcome } from '@/types'
import { deriveSteps, type Step } from './buildRecord'

describe('the outcome of a possession', () => {
    const cases: [string, PossessionOutcome | null, Step, Step][] = [
        ['that scores', 'goal', ['A', 'attack', 'shot', { goal: {} }], ['B', 'midfield', 'pass']],
        [
            'whose goal is rejected',
            'shotMissed',
            ['A', 'attack', 'shot', { goal: { state: 'rejected' } }],
            ['B', 'goalie', 'pass'],
        ],
        [
            'that ends in an own goal',
            'lost',
            ['A', 'goalie', 'controlLoss', { goal: { team: 'B', isOwnGoal: true } }],
            ['A', 'midfield', 'pass'],
        ],
        ['before one of the opponent', 'lost', ['A', 'attack', 'shot'], ['B', 'goalie', 'pass']],
        [
            'whose shot the team gets back',
            'shotMissed',
            ['A', 'attack', 'shot'],
            ['A', 'midfield', 'pass'],
        ],
        [
            'from defense to own midfield',
            'clearance',
            ['A', 'defense', 'clearance'],
            ['A', 'midfield', 'pass'],
        ],
        ['from goalie to own defense', 'pass', ['A', 'goalie', 'pass'], ['A', 'defense', 'pass']],
        ['from midfield to own attack', 'pass', ['A', 'midfield', 'pass'], ['A', 'attack', 'shot']],
        [
            'before a restart of its team',
            null,
            ['A', 'midfield', 'pass'],
            ['A', 'attack', 'shot', { isRestart: true }],
        ],
    ]

    it.each(cases)('%s is %s', (_name, expected, step, nextStep) => {
        expect(deriveSteps(step, nextStep).possessions[0].outcome).toBe(expected)
    })

    it('is null when no possession follows', () => {
        expect(deriveSteps(['A', 'attack', 'shot']).possessions[0].outcome).toBeNull()
    })
})

it('the target rod is that of the next possession within the rally', () => {
    const { possessions } = deriveSteps(
        ['A', 'midfield', 'pass'],
        ['B', 'defense', 'clearance'],
        ['A', 'midfield', 'pass', { isRestart: true }],
    )
    expect(possessions.map(({ targetRod }) => targetRod)).toEqual(['defense', null, null])
})

it('a release that scores is a shot', () => {
    const { possessions } = deriveSteps(['A', 'midfield', 'pass', { goal: {} }])
    expect(possessions[0].releaseType).toBe('shot')
})

it('the origin of a ball follows from the release before it', () => {
    const { possessions } = deriveSteps(
        ['A', 'midfield', 'pass'],
        ['A', 'attack', 'shot'],
        ['A', 'attack', 'shot'],
        ['B', 'goalie', 'clearance'],
        ['A', 'attack', 'controlLoss'],
        ['B', 'defense', 'clearance'],
        ['A', 'midfield', 'pass', { isRestart: true }],
    )
    expect(possessions.map(({ origin }) => origin)).toEqual([
        'serve',
        'teammate',
        'rebound',
        'block',
        'interception',
        'looseBall',
        'serve',
    ])
})

describe('after a goal', () => {
    const listRods = (...steps: Step[]): string[] =>
        deriveSteps(...steps).possessions.map(({ rod }) => rod)

    it('nothing counts until the restart', () => {
        const rods = listRods(
            ['A', 'attack', 'shot', { goal: {} }],
            ['B', 'goalie', 'pass', { isRestart: false }],
            ['B', 'midfield', 'pass', { isRestart: true }],
        )
        expect(rods).toEqual(['attack', 'midfield'])
    })

    it('play counts again after 5 s without a restart', () => {
        const rods = listRods(
            ['A', 'attack', 'shot', { goal: {} }],
            ['B', 'goalie', 'pass', { isRestart: false, waitMs: 4100 }],
            ['B', 'defense', 'pass'],
        )
        expect(rods).toEqual(['attack', 'defense'])
    })

    it('that is rejected, play goes on in the same rally', () => {
        const { rallies } = deriveSteps(
            ['A', 'attack', 'shot', { goal: { state: 'rejected' } }],
            ['B', 'goalie', 'pass'],
        )
        expect(rallies.map(({ possessions }) => possessions.length)).toEqual([2])
    })
})
