import { carryOverDecisions } from '@/services/data/analysis/carryOverDecisions'
import { goalFactory } from '../../factories'

describe('carryOverDecisions', () => {
    const range = { startMs: 0, endMs: 60_000 }
    const candidate = goalFactory.build({ tMs: 10_400, state: 'pending', possessionId: 'new' })

    it('links an edited goal to the possession of the matching candidate', () => {
        const edited = goalFactory.build({ tMs: 10_000, team: 'B', isOwnGoal: true })

        expect(carryOverDecisions([edited], [candidate], range)).toEqual([
            { ...edited, possessionId: 'new' },
        ])
    })

    it('keeps a rejection', () => {
        const rejected = goalFactory.build({ tMs: 10_000, state: 'rejected' })

        expect(carryOverDecisions([rejected], [candidate], range)).toMatchObject([
            { state: 'rejected' },
        ])
    })

    it('does not propose a goal that was added manually', () => {
        const manual = goalFactory.build({ tMs: 11_000, source: 'manual', confidence: null })

        expect(carryOverDecisions([manual], [candidate], range)).toEqual([manual])
    })

    it('keeps a confirmed goal that is no longer detected as a manual one', () => {
        const confirmed = goalFactory.build({ tMs: 30_000, possessionId: 'old' })

        expect(carryOverDecisions([confirmed], [candidate], range)).toEqual([
            candidate,
            { ...confirmed, source: 'manual', confidence: null, possessionId: null },
        ])
    })

    it('drops a goal that was trimmed away', () => {
        expect(carryOverDecisions([goalFactory.build({ tMs: 70_000 })], [], range)).toEqual([])
    })
})
