import { type Finding, listFindings, selectKeyFindings } from '@/statistics'
import type { Side } from '@/types'
import { deriveSteps, repeatSteps, type Step } from './buildRecord'

function buildPasses(side: Side, completedCount: number, failedCount: number, y = 0.5): Step[] {
    const path = { from: { x: 0.44, y }, to: { x: 0.69, y } }
    const pass: Step = [side, 'midfield', 'pass', { ...path, isRestart: true }]
    return [
        ...repeatSteps(completedCount, pass, [side, 'attack', 'controlLoss']),
        ...repeatSteps(failedCount, pass),
    ]
}

function listMidfieldFindings(...steps: Step[]): Finding[] {
    const { counts } = deriveSteps(...steps)
    return listFindings([counts.A, counts.B]).filter(({ topic }) => topic === 'midfield')
}

it('a set without events has no findings', () => {
    const { counts } = deriveSteps()
    expect(listFindings([counts.A, counts.B])).toEqual([])
})

it('a comparison of the teams cites the counts of both', () => {
    expect(
        listMidfieldFindings(...buildPasses('A', 5, 8), ...buildPasses('B', 8, 4)),
    ).toMatchObject([
        {
            kind: 'betterPassing',
            subjectIndex: 1,
            rate: { count: 8, total: 12 },
            comparedRate: { count: 5, total: 13 },
        },
    ])
})

it.each([
    [5, []],
    [6, ['highPassSuccess']],
])('%d completed passes of as many give the findings %j', (passCount, expected) => {
    const findings = listMidfieldFindings(...buildPasses('A', passCount, 0))
    expect(findings.map(({ kind }) => kind)).toEqual(expected)
})

it('a difference that chance explains is no finding', () => {
    expect(listMidfieldFindings(...buildPasses('A', 4, 2), ...buildPasses('B', 3, 3))).toEqual([])
})

it('a small difference is no finding in a large sample either', () => {
    expect(
        listMidfieldFindings(...buildPasses('A', 110, 90), ...buildPasses('B', 90, 110)),
    ).toEqual([])
})

it('the wall is compared with the lane', () => {
    const findings = listMidfieldFindings(
        ...buildPasses('A', 5, 1, 0.03),
        ...buildPasses('A', 1, 5),
    )
    expect(findings.map(({ kind }) => kind)).toEqual(['betterWallPass'])
})

it.each([
    [4, 1, []],
    [9, 2, ['nearShooter']],
])('%d shots at the near part and %d at each other give %j', (nearCount, otherCount, expected) => {
    const buildShot = (y: number): Step => ['A', 'attack', 'shot', { to: { x: 1, y } }]
    const { counts } = deriveSteps(
        ...repeatSteps(nearCount, buildShot(0.62)),
        ...repeatSteps(otherCount, buildShot(0.5), buildShot(0.38)),
    )
    const kinds = listFindings([counts.A]).map(({ kind }) => kind)
    expect(kinds.filter(kind => kind.endsWith('Shooter'))).toEqual(expected)
})

it('key findings cover each topic before they repeat one', () => {
    const { counts } = deriveSteps(
        ...repeatSteps(20, ['A', 'attack', 'shot', { goal: {} }]),
        ...repeatSteps(6, ['A', 'defense', 'clearance'], ['A', 'midfield', 'controlLoss']),
    )
    const findings = selectKeyFindings(listFindings([counts.A]), 3)
    expect(findings.map(({ topic }) => topic)).toEqual(['attack', 'defense', 'attack'])
})
