import { eq, getTableColumns, sql } from 'drizzle-orm'
import pick from 'lodash/pick'
import {
    createDelete,
    createUpsert,
    type Database,
    prepareWrite,
    type Write,
} from '@/services/local/database'
import { readRows } from '@/services/local/readRows'
import { lineupSegments, sets, teamSlots } from '@/services/local/schema'
import { type BySide, type GameSet, SIDES, type TeamSlot } from '@/types'
import { buildSetCondition, type SetFilter } from './setFilter'

const SUMMARY_KEYS = [
    'id',
    'competitionId',
    'recordedAt',
    'status',
    'format',
    'goalsPerLeg',
    'startMs',
    'endMs',
    'analysisVersion',
] as const

/** What lists need of a set, without its calibration and tracking details. */
export type SetSummary = Pick<GameSet, (typeof SUMMARY_KEYS)[number] | 'teams' | 'score'>

/** Lists start with the oldest set, which is the playing order within a match. */
export interface SetRepository {
    load(id: string): Promise<GameSet | undefined>
    list(filter?: SetFilter): Promise<GameSet[]>
    listSummaries(filter?: SetFilter): Promise<SetSummary[]>
    listIds(filter?: SetFilter): Promise<string[]>
    prepareSave(set: GameSet): Write
    prepareSaveScore(id: string, score: BySide<number>): Write
    /** Both also delete the teams, track, events and statistics. */
    prepareDelete(id: string): Write
    prepareDeleteAll(): Write
}

/** Reads both teams with their segments as one JSON value, so that a set takes one row. */
const TEAMS_FIELD = sql<BySide<TeamSlot>>`(
    select json_group_object(slot.side, json_object('color', slot.color, 'segments', json((
        select json_group_array(json_object(
            'startMs', segment.start_ms,
            'attackPlayerId', segment.attack_player_id,
            'defensePlayerId', segment.defense_player_id
        ) order by segment.segment_index)
        from lineup_segments segment
        where segment.set_id = slot.set_id and segment.side = slot.side))))
    from team_slots slot where slot.set_id = sets.id
)`

const { scoreA, scoreB, ...SET_COLUMNS } = getTableColumns(sets)
const JSON_FIELDS = {
    teams: TEAMS_FIELD,
    score: sql<BySide<number>>`json_object('A', ${scoreA}, 'B', ${scoreB})`,
}
const SET_FIELDS = { ...SET_COLUMNS, ...JSON_FIELDS }
const SUMMARY_FIELDS = { ...pick(SET_COLUMNS, SUMMARY_KEYS), ...JSON_FIELDS }
const PLAYING_ORDER = [sets.recordedAt, sets.startMs, sets.id]

export function createSetRepository(database: Database): SetRepository {
    const prepareUpsertSet = createUpsert(database, sets)
    const prepareUpsertSlot = createUpsert(database, teamSlots)
    const prepareUpsertSegment = createUpsert(database, lineupSegments)
    const prepareDeleteSlots = createDelete(database, teamSlots.setId)

    const list = (filter: SetFilter = {}): Promise<GameSet[]> =>
        readRows(
            SET_FIELDS,
            database
                .select(SET_FIELDS)
                .from(sets)
                .where(buildSetCondition(filter))
                .orderBy(...PLAYING_ORDER),
        )

    const prepareSaveTeams = ({ id: setId, teams }: GameSet): Write => [
        ...prepareDeleteSlots(setId),
        ...SIDES.flatMap(side => [
            ...prepareUpsertSlot({ setId, side, color: teams[side].color }),
            ...teams[side].segments.flatMap((segment, segmentIndex) =>
                prepareUpsertSegment({ ...segment, setId, side, segmentIndex }),
            ),
        ]),
    ]

    return {
        load: async id => (await list({ id })).at(0),
        list,
        listSummaries: (filter = {}) =>
            readRows(
                SUMMARY_FIELDS,
                database
                    .select(SUMMARY_FIELDS)
                    .from(sets)
                    .where(buildSetCondition(filter))
                    .orderBy(...PLAYING_ORDER),
            ),
        async listIds(filter = {}) {
            const rows = await database
                .select({ id: sets.id })
                .from(sets)
                .where(buildSetCondition(filter))
                .orderBy(...PLAYING_ORDER)
            return rows.map(row => row.id)
        },
        prepareSave: set => [
            ...prepareUpsertSet({ ...set, scoreA: set.score.A, scoreB: set.score.B }),
            ...prepareSaveTeams(set),
        ],
        prepareSaveScore: (id, score) =>
            prepareWrite(
                database
                    .update(sets)
                    .set({ scoreA: score.A, scoreB: score.B })
                    .where(eq(sets.id, id)),
            ),
        prepareDelete: createDelete(database, sets.id),
        prepareDeleteAll: () => prepareWrite(database.delete(sets)),
    }
}
