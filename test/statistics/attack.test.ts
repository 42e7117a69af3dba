import { getRodStats, type GoalPart, summarizeAttack } from '@/statistics'
import type { Side } from '@/types'
import { countSteps, deriveSteps, type Step } from './buildRecord'

const SAVE: Step = ['B', 'goalie', 'clearance']

it('conversion divides the attack goals by all attack possessions', () => {
    const counts = countSteps(
        ['A', 'attack', 'shot', { goal: {} }],
        ['A', 'midfield', 'shot', { goal: {} }],
        ['A', 'attack', 'controlLoss'],
        SAVE,
        ['A', 'attack', 'shot'],
    )
    expect(summarizeAttack(counts).conversion).toEqual({ count: 1, total: 3 })
})

it('0 of 0 is no conversion, not a conversion of zero', () => {
    expect(getRodStats(countSteps()).attackConversion).toBeNull()
})

it('a shot is blocked when it stops before the end line', () => {
    const counts = countSteps(['A', 'attack', 'shot', { to: { x: 0.93, y: 0.5 } }], SAVE, [
        'A',
        'attack',
        'shot',
        { to: { x: 0.985, y: 0.2 } },
    ])
    expect(summarizeAttack(counts).blockedShots).toEqual({ count: 1, total: 2 })
})

it('a ball is lost without a shot only when the opponent gets it', () => {
    const counts = countSteps(
        ['A', 'attack', 'controlLoss'],
        ['A', 'attack', 'controlLoss'],
        SAVE,
        ['A', 'attack', 'shot'],
        SAVE,
    )
    expect(summarizeAttack(counts).lostWithoutShot).toEqual({ count: 1, total: 3 })
})

describe.each<Side>(['A', 'B'])('in the view of team %s', side => {
    it.each<[number, GoalPart]>([
        [0.1, 'far'],
        [0.44, 'far'],
        [0.46, 'middle'],
        [0.54, 'middle'],
        [0.56, 'near'],
    ])('a goal at y = %d is in the %s part', (y, part) => {
        const { counts } = deriveSteps([side, 'attack', 'shot', { to: { x: 1, y }, goal: {} }])
        expect(summarizeAttack(counts[side]).goalParts[part]).toEqual({ count: 1, total: 1 })
    })
})

it('a blocked shot is mapped to where it was heading', () => {
    const counts = countSteps([
        'A',
        'attack',
        'shot',
        { from: { x: 0.7, y: 0.5 }, to: { x: 0.8, y: 0.53 } },
    ])
    expect(summarizeAttack(counts).marks).toEqual([[70, 50, 100, 59, 0]])
})
