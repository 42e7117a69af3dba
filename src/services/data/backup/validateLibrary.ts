import { AppError } from '@/services/appError'
import { countScore } from '@/statistics'
import type { CompetitionKind, SetRecord } from '@/types'
import type { Library } from './library'

function assertIntact(condition: boolean, problem: string): void {
    if (!condition) {
        throw new AppError('backupDamaged', problem)
    }
}

function collectUniqueIds(entities: { id: string }[], listName: string): Set<string> {
    const ids = new Set(entities.map(entity => entity.id))
    assertIntact(ids.size === entities.length, `${listName} repeats an id`)
    return ids
}

/** Checks a set's events against each other and its score. */
export function validateRecord({ set, possessions, goals }: SetRecord): void {
    const possessionIds = collectUniqueIds(possessions, `possessions of set ${set.id}`)
    collectUniqueIds(goals, `goals of set ${set.id}`)
    for (const { id, state, possessionId } of goals) {
        assertIntact(state !== 'pending', `goal ${id} of a done set has state=pending`)
        assertIntact(
            possessionId === null || possessionIds.has(possessionId),
            `goal ${id} has the unknown possessionId=${possessionId}`,
        )
    }
    const { A, B } = countScore(goals)
    assertIntact(
        A === set.score.A && B === set.score.B,
        `the score of set ${set.id} differs from its goals, ${A}:${B}`,
    )
}

/** Checks ids and references between records. A lineup may name a deleted player. */
export function validateLibrary({ players, competitions, records }: Library): void {
    const sets = records.map(record => record.set)
    collectUniqueIds(players, 'players')
    collectUniqueIds(competitions, 'competitions')
    collectUniqueIds(sets, 'sets')

    const kinds = new Map(competitions.map(({ id, kind }) => [id, kind]))
    const assertKind = (id: string | null, kind: CompetitionKind): void =>
        assertIntact(id === null || kinds.get(id) === kind, `no ${kind} has id=${id}`)
    competitions.forEach(competition => assertKind(competition.parentId, 'tournament'))
    sets.forEach(set => assertKind(set.competitionId, 'match'))
}
