import type { Counts, RodCounts } from '@/statistics'
import { createRodCounts } from '@/statistics/counts/pooling'
import { buildScouting } from '@/statistics/profile'

function buildCounts(rod: 'attack' | 'midfield', totals: RodCounts['totals']): Counts {
    return { [rod]: { ...createRodCounts(), totals } }
}

it('names the part of the goal that most shots go to', () => {
    const counts = buildCounts('attack', { nearShots: 2, middleShots: 2, farShots: 8 })

    expect(buildScouting(counts).shots.favorite).toBe('far')
})

it('names no favorite on a small sample', () => {
    expect(buildScouting(buildCounts('attack', { farShots: 5 })).shots.favorite).toBeNull()
})

it('names no favorite when two parts are level', () => {
    const counts = buildCounts('attack', { nearShots: 30, farShots: 30 })

    expect(buildScouting(counts).shots.favorite).toBeNull()
})

it('names the route that most passes take', () => {
    const counts = buildCounts('midfield', { wallPasses: 16, lanePasses: 4 })

    expect(buildScouting(counts).passes.favorite).toBe('wall')
})

it('names a moderate preference on a large sample', () => {
    const counts = buildCounts('midfield', { wallPasses: 40, lanePasses: 60 })

    expect(buildScouting(counts).passes.favorite).toBe('lane')
})

it('names no route on a narrow majority', () => {
    const counts = buildCounts('midfield', { wallPasses: 11, lanePasses: 9 })

    expect(buildScouting(counts).passes.favorite).toBeNull()
})
