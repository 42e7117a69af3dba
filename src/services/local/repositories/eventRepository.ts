import { and, count, eq, getTableColumns, inArray } from 'drizzle-orm'
import omit from 'lodash/omit'
import { createUpsert, type Database, prepareWrite, type Write } from '../database'
import { goals, possessionLists, sets } from '../schema'
import type { Goal, Possession, SetRecord } from '@/types'

export type SetEvents = Pick<SetRecord, 'possessions' | 'goals'>

/** Lists are in time order. */
export interface EventRepository {
    load(setId: string): Promise<SetEvents>
    listGoals(setId: string): Promise<Goal[]>
    /** By set id, for the sets in review. */
    countPendingGoals(): Promise<Map<string, number>>
    /** Replaces all possessions and goals of the set. */
    prepareSave(setId: string, events: SetEvents): Write
    prepareSaveGoal(setId: string, goal: Goal): Write
    prepareDeleteGoal(setId: string, goalId: string): Write
}

const GOAL_FIELDS = omit(getTableColumns(goals), 'setId')

export function createEventRepository(database: Database): EventRepository {
    const prepareUpsertGoal = createUpsert(database, goals)
    const prepareUpsertPossessions = createUpsert(database, possessionLists)

    const listGoals = (setId: string): Promise<Goal[]> =>
        database
            .select(GOAL_FIELDS)
            .from(goals)
            .where(eq(goals.setId, setId))
            .orderBy(goals.tMs, goals.id)

    async function listPossessions(setId: string): Promise<Possession[]> {
        const rows = await database
            .select()
            .from(possessionLists)
            .where(eq(possessionLists.setId, setId))
        return rows.at(0)?.possessions ?? []
    }

    return {
        load: async setId => ({
            possessions: await listPossessions(setId),
            goals: await listGoals(setId),
        }),
        listGoals,
        async countPendingGoals() {
            const reviewSetIds = database
                .select({ id: sets.id })
                .from(sets)
                .where(eq(sets.status, 'review'))
            const rows = await database
                .select({ setId: goals.setId, goalCount: count() })
                .from(goals)
                .where(and(inArray(goals.setId, reviewSetIds), eq(goals.state, 'pending')))
                .groupBy(goals.setId)
            return new Map(rows.map(row => [row.setId, row.goalCount]))
        },
        prepareSave: (setId, events) => [
            ...prepareUpsertPossessions({ setId, possessions: events.possessions }),
            ...prepareWrite(database.delete(goals).where(eq(goals.setId, setId))),
            ...events.goals.flatMap(goal => prepareUpsertGoal({ ...goal, setId })),
        ],
        prepareSaveGoal: (setId, goal) => prepareUpsertGoal({ ...goal, setId }),
        prepareDeleteGoal: (setId, goalId) =>
            prepareWrite(
                database.delete(goals).where(and(eq(goals.setId, setId), eq(goals.id, goalId))),
            ),
    }
}
