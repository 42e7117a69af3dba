import { readFileSync } from 'node:fs'
import { z } from 'zod'
import { orderCornersClockwise, validateCorners } from '@/analysis'
import { CAMERA_POSITIONS, type Calibration } from '@/types'
import { describeError } from './command'

const pointSchema = z.object({ x: z.number(), y: z.number() })
const calibrationSchema = z.object({
    cameraPosition: z.enum(CAMERA_POSITIONS),
    corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
})

const CORNER_FAULTS = {
    crossed: 'corners must form a convex outline whose edges do not cross',
    tooSmall: 'corners enclose too little of the frame; they are fractions of its size',
}

function parseCalibration(text: string, aspectRatio: number): Calibration {
    const result = calibrationSchema.safeParse(JSON.parse(text))
    if (!result.success) {
        throw new Error(z.prettifyError(result.error))
    }
    const { cameraPosition, corners } = result.data
    const validity = validateCorners(corners, aspectRatio)
    if (validity !== 'ok') {
        throw new Error(CORNER_FAULTS[validity])
    }
    return { cameraPosition, corners: orderCornersClockwise(corners) }
}

/** `aspectRatio` is the displayed frame's width divided by its height. */
export function readCalibrationFile(filePath: string, aspectRatio: number): Calibration {
    try {
        return parseCalibration(readFileSync(filePath, 'utf8'), aspectRatio)
    } catch (error) {
        throw new Error(`cannot use the calibration file ${filePath}: ${describeError(error)}`)
    }
}
