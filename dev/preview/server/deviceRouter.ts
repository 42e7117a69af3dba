import express, { type Request, type Router } from 'express'
import { DeviceStorage } from './deviceStorage'

type DeviceParams = { deviceId: string }

/** A router to be mounted under a path with a `deviceId` parameter. */
export function createDeviceRouter(): Router {
    return express.Router({ mergeParams: true })
}

export function getStorage(request: Request): DeviceStorage {
    return new DeviceStorage((request.params as DeviceParams).deviceId)
}

/** Serves `handler` at POST /`name`. The body is its argument array, the response its result. */
export function addProcedure<Arguments extends unknown[]>(
    router: Router,
    name: string,
    handler: (storage: DeviceStorage, ...procedureArguments: Arguments) => unknown,
): void {
    router.post(`/${name}`, express.json(), async (request, response) => {
        const procedureArguments: Arguments = request.body
        response.json((await handler(getStorage(request), ...procedureArguments)) ?? null)
    })
}
