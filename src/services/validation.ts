import { z } from 'zod'
import {
    CAMERA_POSITIONS,
    COMPETITION_KINDS,
    GOAL_SOURCES,
    GOAL_STATES,
    GOAL_TYPES,
    MAX_COMPETITION_NAME_LENGTH,
    MAX_PLAYER_NAME_LENGTH,
    SET_FORMATS,
    SIDES,
    TEAM_COLORS,
} from '@/types'
import { listPlayerIds } from '@/utils/playerNames'

// Forms, use cases and the restore of a backup share these rules. Messages are shown in forms.

export const idSchema = z.string().min(1)

/** Epoch milliseconds within the range of `Date`. */
export const timestampSchema = z.int().min(-8.64e15).max(8.64e15)

/** Counts code points, so that a character outside the basic plane counts once. */
function createNameSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .min(1, 'Enter a name')
        .refine(name => [...name].length <= maxLength, `Use ${maxLength} characters or fewer`)
}

export const playerNameSchema = createNameSchema(MAX_PLAYER_NAME_LENGTH)
export const competitionNameSchema = createNameSchema(MAX_COMPETITION_NAME_LENGTH)

export const playerSchema = z.object({
    id: idSchema,
    name: playerNameSchema,
    createdAt: timestampSchema,
})

export const competitionFormSchema = z
    .object({
        kind: z.enum(COMPETITION_KINDS),
        name: competitionNameSchema,
        parentId: idSchema.nullable(),
        date: timestampSchema,
        format: z.enum(SET_FORMATS),
    })
    .refine(
        ({ kind, parentId }) => kind === 'match' || parentId === null,
        'Only a match can be in a tournament',
    )

export const competitionSchema = competitionFormSchema.safeExtend({ id: idSchema })

export const pointSchema = z.object({ x: z.number(), y: z.number() })
export const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema])

const teamSlotSchema = z.object({
    color: z.enum(TEAM_COLORS),
    segments: z
        .array(
            z.object({
                startMs: z.number().nullable(),
                attackPlayerId: idSchema,
                defensePlayerId: idSchema,
            }),
        )
        .min(1),
})

export const setSetupSchema = z.object({
    competitionId: idSchema.nullable(),
    format: z.enum(SET_FORMATS),
    cameraPosition: z.enum(CAMERA_POSITIONS),
    goalsPerLeg: z.int().positive().nullable(),
    teams: z.object({ A: teamSlotSchema, B: teamSlotSchema }).refine(({ A, B }) => {
        const opponentIds = new Set(listPlayerIds(B.segments))
        return !listPlayerIds(A.segments).some(id => opponentIds.has(id))
    }, 'A player cannot be on both teams'),
})

export const goalSchema = z.object({
    id: idSchema,
    tMs: z.number(),
    team: z.enum(SIDES),
    type: z.enum(GOAL_TYPES),
    source: z.enum(GOAL_SOURCES),
    state: z.enum(GOAL_STATES),
    isOwnGoal: z.boolean(),
    confidence: z.number().nullable(),
    possessionId: idSchema.nullable(),
})
