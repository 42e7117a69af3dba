import { createReadStream } from 'node:fs'
import { VIDEO_DIRECTORY } from '../../dev/preview/devicePaths'
import { openCapture, pressButton, startRecording } from '../support/capture'
import { openPlayersTab } from '../support/players'
import { chooseMenuItem } from '../support/review'
import { scene } from '../support/scene'
import { openReport } from '../support/setReport'
import { SAMPLE_VIDEO_PATH } from '../support/videos'

const MESSAGE_FADE_IN_MS = 600

scene('a failed start', async ({ app, page, capture }) => {
    await app.updateDevice({ failingWrites: 'database' })
    await app.start()
    await page.getByText('Fivebar could not start').waitFor()
    await capture('start-failed')
})

scene('a failed write in a form', async ({ app, page, capture }) => {
    await openPlayersTab(app)
    await pressButton(page, 'Add a player')
    await page.getByRole('textbox', { name: 'Name' }).fill('Ana')
    await app.updateDevice({ failingWrites: 'database' })
    await pressButton(page, 'Add')
    await page.getByText('This could not be saved').waitFor()
    await capture('write-failed-form')
})

scene('a failed write under a dialog', async ({ app, page, capture }) => {
    await app.loadSampleSet('done')
    await openReport(app)
    await chooseMenuItem(page, 'Delete set')
    await app.updateDevice({ failingWrites: 'database' })
    // The message times out, so each image repeats the write.
    await capture('write-failed-message', async () => {
        await page.getByRole('dialog').getByRole('button', { name: 'Delete set' }).click()
        await page.waitForTimeout(MESSAGE_FADE_IN_MS)
    })
})

scene('a recovered video', async ({ app, page, capture }) => {
    await app.loadSampleSet('done')
    const video = createReadStream(SAMPLE_VIDEO_PATH)
    await app.storage.writeFile(`${VIDEO_DIRECTORY}/recovered.mp4`, video)
    await app.start()
    await page.getByText('Recovered video').waitFor()
    await capture('recovered-video')
    await pressButton(page, 'Delete')
    await capture('recovered-video-delete')
    await pressButton(page, 'Cancel')
    await pressButton(page, 'Make it a set')
    await capture('recovered-video-setup')
})

scene('a recording that is left, and one that is not saved', async ({ app, page, capture }) => {
    await openCapture(app)
    await startRecording(page)
    await pressButton(page, 'Back')
    await page.getByText('Stop filming?').waitFor()
    await capture('capture-leave')
    await pressButton(page, 'Keep filming')
    await app.updateDevice({ failingWrites: 'database' })
    await pressButton(page, 'Stop')
    await page.getByText('Set not saved yet').waitFor()
    await capture('capture-not-saved')
})

scene('a phone without a camera', async ({ app, capture }) => {
    await app.updateDevice({ hasCamera: false })
    await openCapture(app)
    await capture('capture-no-camera')
})

scene('a rendering error', async ({ app, page, capture }) => {
    await app.loadSampleSet('done')
    // The report cannot be derived from a list that holds null.
    await app.editData(({ services }) =>
        services.database.executeBatch([
            { sql: "UPDATE possession_lists SET possessions = '[null]'", params: [] },
        ]),
    )
    await app.start()
    await page.getByRole('button', { name: /\. Done\./ }).click()
    await page.getByText('This screen could not be shown').waitFor()
    await capture('rendering-error')
})
