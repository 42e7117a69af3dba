import { and, count, eq, getTableColumns, inArray } from 'drizzle-orm'
import omit from 'lodash/omit'
import {
    createDelete,
    createUpsert,
    type Database,
    prepareWrite,
    type Write,
} from '@/services/local/database'
import { readRows } from '@/services/local/readRows'
import { goals, possessionLists, sets } from '@/services/local/schema'
import type { Goal, Possession, SetRecord } from '@/types'

export type SetEvents = Pick<SetRecord, 'possessions' | 'goals'>

/** Lists are in time order. */
export interface EventRepository {
    load(setId: string): Promise<SetEvents>
    /** By set id, for every set that has been in review. */
    list(): Promise<Map<string, SetEvents>>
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
    const prepareDeleteGoals = createDelete(database, goals.setId)

    const listGoals = (setId: string): Promise<Goal[]> =>
        readRows(
            GOAL_FIELDS,
            database
                .select(GOAL_FIELDS)
                .from(goals)
                .where(eq(goals.setId, setId))
                .orderBy(goals.tMs, goals.id),
        )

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
        async list() {
            const lists = await database.select().from(possessionLists)
            const events = new Map<string, SetEvents>(
                lists.map(({ setId, possessions }) => [setId, { possessions, goals: [] }]),
            )
            const query = database.select().from(goals).orderBy(goals.tMs, goals.id)
            for (const { setId, ...goal } of await readRows(getTableColumns(goals), query)) {
                events.get(setId)?.goals.push(goal)
            }
            return events
        },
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
            ...prepareDeleteGoals(setId),
            ...events.goals.flatMap(goal => prepareUpsertGoal({ ...goal, setId })),
        ],
        prepareSaveGoal: (setId, goal) => prepareUpsertGoal({ ...goal, setId }),
        prepareDeleteGoal: (setId, goalId) =>
            prepareWrite(
                database.delete(goals).where(and(eq(goals.setId, setId), eq(goals.id, goalId))),
            ),
    }
}
