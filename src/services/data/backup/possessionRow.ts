import { z } from 'zod'
import { idSchema } from '@/services/validation'
import { type Possession, RELEASE_TYPES, RODS, SIDES } from '@/types'

const numberSchema = z.number()

/** A possession without its field names, which would more than double the size of a backup. */
export const possessionRowSchema = z.tuple([
    idSchema,
    z.enum(SIDES),
    z.enum(RODS),
    z.enum(RELEASE_TYPES),
    z.boolean(), // isRestart
    numberSchema, // startMs
    numberSchema, // endMs
    numberSchema.nullable(), // tempoStartMs
    numberSchema.nullable(), // lastStationaryAtMs
    numberSchema, // startPosition
    numberSchema,
    numberSchema, // releasePosition
    numberSchema,
    numberSchema, // releaseVelocityMps
    numberSchema,
    numberSchema, // endPosition
    numberSchema,
    numberSchema, // trackedFraction
])
export type PossessionRow = z.infer<typeof possessionRowSchema>

export function encodePossession(possession: Possession): PossessionRow {
    return [
        possession.id,
        possession.team,
        possession.rod,
        possession.releaseType,
        possession.isRestart,
        possession.startMs,
        possession.endMs,
        possession.tempoStartMs,
        possession.lastStationaryAtMs,
        possession.startPosition.x,
        possession.startPosition.y,
        possession.releasePosition.x,
        possession.releasePosition.y,
        possession.releaseVelocityMps.x,
        possession.releaseVelocityMps.y,
        possession.endPosition.x,
        possession.endPosition.y,
        possession.trackedFraction,
    ]
}

export function decodePossession(row: PossessionRow): Possession {
    return {
        id: row[0],
        team: row[1],
        rod: row[2],
        releaseType: row[3],
        isRestart: row[4],
        startMs: row[5],
        endMs: row[6],
        tempoStartMs: row[7],
        lastStationaryAtMs: row[8],
        startPosition: { x: row[9], y: row[10] },
        releasePosition: { x: row[11], y: row[12] },
        releaseVelocityMps: { x: row[13], y: row[14] },
        endPosition: { x: row[15], y: row[16] },
        trackedFraction: row[17],
    }
}
