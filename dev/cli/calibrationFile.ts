import { readFileSync } from 'node:fs'
import { orderCornersClockwise, validateCorners } from '@/analysis'
import { type Calibration, CAMERA_POSITIONS } from '@/types'
import { describeError } from './command'

const CORNER_FAULTS = {
    crossed: 'corners must form a convex outline whose edges do not cross',
    tooSmall: 'corners enclose too little of the frame; they are fractions of its size',
}

// Checked without zod, whose import would add a quarter to the command's start-up time.
function hasCalibrationShape(value: Partial<Calibration> | null): value is Calibration {
    return (
        CAMERA_POSITIONS.some(position => position === value?.cameraPosition) &&
        Array.isArray(value?.corners) &&
        value.corners.length === 4 &&
        value.corners.every(corner => Number.isFinite(corner?.x) && Number.isFinite(corner?.y))
    )
}

function parseCalibration(text: string, aspectRatio: number): Calibration {
    const calibration = JSON.parse(text)
    if (!hasCalibrationShape(calibration)) {
        throw new Error(
            `expected cameraPosition (${CAMERA_POSITIONS.join(' or ')}) and four corners with x and y`,
        )
    }
    const { cameraPosition, corners } = calibration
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
