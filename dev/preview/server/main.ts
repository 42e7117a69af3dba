import { createServer } from 'node:http'
import { parseArgs } from 'node:util'
import express from 'express'
import { buildHostTracker } from '../../tracker/buildHostTracker'
import { createApi } from './createApi'
import { PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL } from './previewAddress'

const VITE_CONFIG_PATH = 'dev/preview/vite.config.mts'
const BUNDLE_DIRECTORY = '.preview/build'

/** With `isBundled` the pages load faster, but do not follow edits. */
async function startPreview(isBundled: boolean): Promise<void> {
    // Otherwise the first request to the tracker builds it.
    if (process.env.TRACKER_BUILD !== 'lazy') {
        console.log('Building the host tracker…')
        buildHostTracker()
    }

    const vite = await import('vite')
    const app = createApi()
    const server = createServer(app)
    if (isBundled) {
        await vite.build({ configFile: VITE_CONFIG_PATH, logLevel: 'error' })
        app.use(express.static(BUNDLE_DIRECTORY))
    } else {
        const { middlewares } = await vite.createServer({
            configFile: VITE_CONFIG_PATH,
            appType: 'mpa',
            server: { middlewareMode: true, hmr: { server }, cors: false },
        })
        app.use(middlewares)
    }
    server.listen(PREVIEW_PORT, PREVIEW_HOST, () => console.log(`Fivebar preview: ${PREVIEW_URL}`))
}

const { values } = parseArgs({ options: { bundle: { type: 'boolean', default: false } } })
startPreview(values.bundle).catch(error => {
    console.error(error.message)
    process.exit(1)
})
