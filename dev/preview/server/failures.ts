import type { ErrorRequestHandler } from 'express'
import { TrackerError } from '@/services/device/ballTracker'
import type { ServerFailure } from '../protocol'
import { ForbiddenPathError } from './deviceStorage'

export function describeFailure(error: unknown): ServerFailure {
    return error instanceof TrackerError
        ? { message: error.message, trackerCode: error.code }
        : { message: String(error) }
}

export const sendFailure: ErrorRequestHandler = (error, _request, response, _next) => {
    const status = error instanceof ForbiddenPathError ? 403 : (error.status ?? 500)
    response.status(status).json(describeFailure(error))
}
