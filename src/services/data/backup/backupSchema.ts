import { z } from 'zod'
import {
    competitionSchema,
    cornersSchema,
    goalSchema,
    idSchema,
    playerSchema,
    pointSchema,
    setSetupSchema,
    timestampSchema,
} from '@/services/validation'
import { possessionRowSchema } from './possessionRow'

export const BACKUP_FORMAT = 'fivebar-backup'
/** Raise it with any change that an earlier release could not restore. */
export const BACKUP_VERSION = 1

/** What every version of the file starts with. */
export const backupHeaderSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.int().positive(),
})

const rodCoverageSchema = z.object({
    goalie: z.number(),
    defense: z.number(),
    midfield: z.number(),
    attack: z.number(),
})

const doneSetSchema = setSetupSchema.extend({
    id: idSchema,
    recordedAt: timestampSchema,
    status: z.literal('done'),
    recordingId: z.null(),
    failureReason: z.null(),
    startMs: z.number(),
    endMs: z.number(),
    corners: cornersSchema.nullable(),
    calibrationMs: z.number(),
    ballHint: pointSchema.extend({ tMs: z.number() }).nullable(),
    score: z.object({ A: z.int(), B: z.int() }),
    analysisVersion: z.int().nullable(),
    coverage: z
        .object({
            overall: z.number(),
            rods: z.object({ A: rodCoverageSchema, B: rodCoverageSchema }),
        })
        .nullable(),
    breaks: z.array(z.object({ startMs: z.number(), endMs: z.number() })),
})

export const backupSchema = backupHeaderSchema.extend({
    createdAt: timestampSchema,
    players: z.array(playerSchema),
    competitions: z.array(competitionSchema),
    /** Each is checked with `backupRecordSchema`. */
    records: z.array(z.unknown()),
})

export const backupRecordSchema = z.object({
    set: doneSetSchema,
    goals: z.array(goalSchema),
    possessions: z.array(possessionRowSchema),
})
