import {
    type AnySQLiteColumn,
    customType,
    foreignKey,
    index,
    integer,
    primaryKey,
    real,
    sqliteTable,
    text,
} from 'drizzle-orm/sqlite-core'
import type { CachedInterval, RodStats } from '@/statistics'
import {
    type BallHint,
    type BySide,
    CAMERA_POSITIONS,
    COMPETITION_KINDS,
    type Corners,
    FAILURE_REASONS,
    GOAL_SOURCES,
    GOAL_STATES,
    GOAL_TYPES,
    type Possession,
    SET_FORMATS,
    SET_STATUSES,
    SIDES,
    TEAM_COLORS,
    type TimeRange,
    type TrackingCoverage,
} from '@/types'

// drizzle's own blob column needs Node's Buffer, which Hermes lacks.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' })

export const players = sqliteTable('players', {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    createdAt: integer('created_at').notNull(),
})

export const competitions = sqliteTable(
    'competitions',
    {
        id: text('id').primaryKey(),
        kind: text('kind', { enum: COMPETITION_KINDS }).notNull(),
        name: text('name').notNull(),
        parentId: text('parent_id').references((): AnySQLiteColumn => competitions.id, {
            onDelete: 'set null',
        }),
        date: integer('date').notNull(),
        format: text('format', { enum: SET_FORMATS }).notNull(),
    },
    table => [index('competitions_parent').on(table.parentId)],
)

export const recordings = sqliteTable('recordings', {
    id: text('id').primaryKey(),
    fileName: text('file_name').notNull().unique(),
    durationMs: real('duration_ms').notNull(),
    fps: real('fps').notNull(),
    widthPx: integer('width_px').notNull(),
    heightPx: integer('height_px').notNull(),
    hasDoneSet: integer('has_done_set', { mode: 'boolean' }).notNull().default(false),
})

/** Videos whose records are gone and whose files may still exist. */
export const pendingFileDeletions = sqliteTable('pending_file_deletions', {
    fileName: text('file_name').primaryKey(),
})

export const sets = sqliteTable(
    'sets',
    {
        id: text('id').primaryKey(),
        competitionId: text('competition_id').references(() => competitions.id, {
            onDelete: 'set null',
        }),
        recordingId: text('recording_id').references(() => recordings.id),
        recordedAt: integer('recorded_at').notNull(),
        status: text('status', { enum: SET_STATUSES }).notNull(),
        format: text('format', { enum: SET_FORMATS }).notNull(),
        cameraPosition: text('camera_position', { enum: CAMERA_POSITIONS }).notNull(),
        goalsPerLeg: integer('goals_per_leg'),
        startMs: real('start_ms').notNull(),
        endMs: real('end_ms').notNull(),
        scoreA: integer('score_a').notNull(),
        scoreB: integer('score_b').notNull(),
        failureReason: text('failure_reason', { enum: FAILURE_REASONS }),
        analysisVersion: integer('analysis_version'),
        calibrationMs: real('calibration_ms').notNull(),
        corners: text('corners', { mode: 'json' }).$type<Corners>(),
        ballHint: text('ball_hint', { mode: 'json' }).$type<BallHint>(),
        coverage: text('coverage', { mode: 'json' }).$type<TrackingCoverage>(),
        breaks: text('breaks', { mode: 'json' }).$type<TimeRange[]>().notNull(),
    },
    table => [
        index('sets_competition').on(table.competitionId, table.recordedAt),
        index('sets_recording').on(table.recordingId),
    ],
)

const referenceSet = (): AnySQLiteColumn => sets.id
const CASCADE = { onDelete: 'cascade' } as const

export const teamSlots = sqliteTable(
    'team_slots',
    {
        setId: text('set_id').notNull().references(referenceSet, CASCADE),
        side: text('side', { enum: SIDES }).notNull(),
        color: text('color', { enum: TEAM_COLORS }).notNull(),
    },
    table => [primaryKey({ columns: [table.setId, table.side] })],
)

/** The player ids are no foreign keys: they outlive a deleted player, who stays distinct. */
export const lineupSegments = sqliteTable(
    'lineup_segments',
    {
        setId: text('set_id').notNull(),
        side: text('side', { enum: SIDES }).notNull(),
        segmentIndex: integer('segment_index').notNull(),
        startMs: real('start_ms'),
        attackPlayerId: text('attack_player_id').notNull(),
        defensePlayerId: text('defense_player_id').notNull(),
    },
    table => [
        primaryKey({ columns: [table.setId, table.side, table.segmentIndex] }),
        foreignKey({
            columns: [table.setId, table.side],
            foreignColumns: [teamSlots.setId, teamSlots.side],
        }).onDelete('cascade'),
        index('lineup_segments_attack_player').on(table.attackPlayerId),
        index('lineup_segments_defense_player').on(table.defensePlayerId),
    ],
)

/** The tracker's output for a set's time range, kept until its review is finished. */
export const tracks = sqliteTable('tracks', {
    setId: text('set_id').primaryKey().references(referenceSet, CASCADE),
    frames: bytes('frames').notNull(),
})

/** One row a set, because possessions are immutable and only ever read together. */
export const possessionLists = sqliteTable('possession_lists', {
    setId: text('set_id').primaryKey().references(referenceSet, CASCADE),
    possessions: text('possessions', { mode: 'json' }).$type<Possession[]>().notNull(),
})

export const goals = sqliteTable(
    'goals',
    {
        setId: text('set_id').notNull().references(referenceSet, CASCADE),
        id: text('id').notNull(),
        tMs: real('t_ms').notNull(),
        team: text('team', { enum: SIDES }).notNull(),
        type: text('type', { enum: GOAL_TYPES }).notNull(),
        source: text('source', { enum: GOAL_SOURCES }).notNull(),
        state: text('state', { enum: GOAL_STATES }).notNull(),
        isOwnGoal: integer('is_own_goal', { mode: 'boolean' }).notNull(),
        confidence: real('confidence'),
        possessionId: text('possession_id'),
    },
    table => [primaryKey({ columns: [table.setId, table.id] })],
)

/** A cache for each done set. It holds no player ids, and can be rebuilt from the events. */
export const setStatistics = sqliteTable('set_statistics', {
    setId: text('set_id').primaryKey().references(referenceSet, CASCADE),
    version: integer('version').notNull(),
    rodStats: text('rod_stats', { mode: 'json' }).$type<BySide<RodStats>>().notNull(),
    intervals: text('intervals', { mode: 'json' }).$type<CachedInterval[]>().notNull(),
})
