import express, { type Express, type RequestHandler } from 'express'
import { sendFailure } from './failures'
import { createFileRoutes } from './fileRoutes'
import { createTrackerRoutes } from './trackerRoutes'

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1']
const FOREIGN_FETCH_SITES = ['cross-site', 'same-site']

/** The Host check stops DNS rebinding; the other two stop requests from another origin's page. */
const refuseForeignRequest: RequestHandler = (request, response, next) => {
    const origin = request.get('origin')
    const isForeign =
        !LOOPBACK_HOSTNAMES.includes(request.hostname) ||
        (origin !== undefined && origin !== `http://${request.host}`) ||
        FOREIGN_FETCH_SITES.includes(request.get('sec-fetch-site') ?? '')
    if (isForeign) {
        response.status(403).json({ message: `refused host=${request.host} origin=${origin}` })
        return
    }
    next()
}

/** The HTTP interface behind the stand-ins for files and ball tracking. */
export function createApi(): Express {
    return express().use(
        '/devices/:deviceId',
        refuseForeignRequest,
        createFileRoutes(),
        createTrackerRoutes(),
        sendFailure,
    )
}
