import { getClearances, getShotsStopped, summarizeDefense, summarizePossession } from '@/statistics'
import { countSteps, type Step } from './buildRecord'

const CLEARANCE: Step = ['A', 'defense', 'clearance']

it('clearances are split by where they ended', () => {
    const counts = countSteps(
        CLEARANCE,
        ['A', 'midfield', 'pass'],
        ['A', 'goalie', 'shot'],
        ['A', 'attack', 'shot'],
        CLEARANCE,
        ['B', 'attack', 'shot'],
        ['A', 'defense', 'shot'],
        ['B', 'goalie', 'pass'],
    )
    expect(getClearances(counts)).toEqual({
        total: 4,
        toMidfield: 1,
        toAttack: 1,
        intercepted: 2,
        interceptedBy: { attack: 1, midfield: 0, defense: 0, goalie: 1 },
        cameBack: 0,
    })
})

it.each<[string, Step, Step]>([
    [
        'a ball from goalie to defense',
        ['A', 'goalie', 'clearance', { to: { x: 0.19, y: 0.5 } }],
        ['A', 'defense', 'pass'],
    ],
    ['a loss of control', ['A', 'defense', 'controlLoss'], ['B', 'attack', 'shot']],
    [
        'a ball played backward',
        ['A', 'defense', 'shot', { to: { x: 0, y: 0.1 } }],
        ['B', 'attack', 'shot'],
    ],
    ['a ball before a restart', CLEARANCE, ['A', 'midfield', 'pass', { isRestart: true }]],
    ['a goal', ['A', 'defense', 'shot', { goal: {} }], ['B', 'midfield', 'pass']],
])('%s is no clearance', (_name, step, nextStep) => {
    expect(getClearances(countSteps(step, nextStep))).toMatchObject({ total: 0, cameBack: 0 })
})

it('a ball that comes straight back is listed beside the clearances', () => {
    const counts = countSteps(['A', 'goalie', 'clearance'], ['A', 'defense', 'pass'])
    expect(getClearances(counts)).toMatchObject({ total: 0, cameBack: 1 })
})

it('goals from the back pool the goalie and the defense', () => {
    const counts = countSteps(['A', 'goalie', 'shot', { goal: {} }], ['A', 'defense', 'shot'])
    expect(summarizeDefense(counts).goalsFromBack).toEqual({ count: 1, total: 2 })
})

it('shots stopped leave out the shots that never reached the defense', () => {
    const counts = countSteps(
        ['B', 'midfield', 'shot', { to: { x: 0.56, y: 0.5 } }],
        ['B', 'midfield', 'shot', { to: { x: 0.81, y: 0.5 } }],
        ['B', 'attack', 'shot', { goal: {} }],
    )
    expect(getShotsStopped(counts)).toEqual({ count: 1, total: 2 })
})

it('a rod counts its balls, their time, how they came and where they were lost to', () => {
    const counts = countSteps(
        ['A', 'defense', 'clearance', { waitMs: 2000 }],
        ['B', 'attack', 'shot'],
        ['A', 'defense', 'clearance', { waitMs: 500 }],
        ['A', 'midfield', 'pass'],
    )
    expect(summarizePossession(counts).rods.defense).toEqual({
        played: 2,
        lost: 1,
        heldMs: 2500,
        origins: { serve: 1, block: 1 },
        losses: { opposingAttack: 1 },
    })
})
