import type { Router } from 'express'
import { loadSampleSeason } from '../../sampleSeason/loadSampleSeason'
import { addProcedure, createDeviceRouter, getStorage } from './deviceRouter'
import { editDeviceData } from './editDeviceData'

export function createFileRoutes(): Router {
    const router = createDeviceRouter()

    // sendFile answers range requests, which a video element needs for seeking.
    router.get('/content/*segments', (request, response) => {
        const hostPath = getStorage(request).resolvePath(request.params.segments.join('/'))
        response.sendFile(hostPath, { dotfiles: 'allow' })
    })
    router.put('/content/*segments', async (request, response) => {
        await getStorage(request).writeFile(request.params.segments.join('/'), request)
        response.end()
    })

    addProcedure(router, 'createDirectories', storage => storage.createDirectories())
    addProcedure(router, 'listFiles', (storage, directory: string) => storage.listFiles(directory))
    addProcedure(router, 'hasFile', (storage, path: string) => storage.hasFile(path))
    addProcedure(router, 'moveFile', (storage, sourcePath: string, destinationPath: string) =>
        storage.moveFile(sourcePath, destinationPath),
    )
    addProcedure(router, 'deleteFile', (storage, path: string) => storage.deleteFile(path))
    addProcedure(router, 'copySampleVideo', (storage, path: string) =>
        storage.copySampleVideo(path),
    )
    addProcedure(router, 'loadSampleSeason', storage => editDeviceData(storage, loadSampleSeason))
    addProcedure(router, 'deleteAll', storage => storage.deleteAll())

    return router
}
