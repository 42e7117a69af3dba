import { createReadStream } from 'node:fs'
import type { Locator, Page } from '@playwright/test'
import { VIDEO_DIRECTORY } from '../dev/preview/devicePaths'
import type { AppDriver } from './support/appDriver'
import { openCapture, pressButton, startRecording } from './support/capture'
import { expect, test } from './support/test'
import { createSampleVariant } from './support/videos'

function getSavedDialog(page: Page): Locator {
    return page.getByRole('dialog', { name: 'Set saved' })
}

/** Stops the app. */
function listStoredSets(app: AppDriver) {
    return app.editData(({ repositories }) => repositories.sets.list())
}

test.beforeEach(async ({ app, page }) => {
    await page.clock.install()
    await openCapture(app)
})

test('"Film next set" records another set, here with the sides swapped', async ({ app, page }) => {
    await startRecording(page)
    await pressButton(page, 'Stop')
    await pressButton(page, 'Film next set')

    await pressButton(page, 'Swap sides')
    await startRecording(page)
    await pressButton(page, 'Stop')
    await getSavedDialog(page).waitFor()

    const [first, second] = await listStoredSets(app)
    expect([first.status, second.status]).toEqual(['calibrating', 'calibrating'])
    expect(second.teams.A.segments).toEqual(first.teams.B.segments)
    expect(await app.listVideoFiles()).toHaveLength(2)
})

test('going back after a saved set leads to the list of sets', async ({ page }) => {
    await startRecording(page)
    await pressButton(page, 'Stop')
    await pressButton(page, 'Film next set')

    await pressButton(page, 'Back')

    await expect(page.getByRole('heading', { name: 'Sets' })).toBeVisible()
})

test('running low on storage stops the recording and keeps it', async ({ app, page }) => {
    await startRecording(page)

    await app.updateDevice({ freeBytes: 150e6 })

    await expect(getSavedDialog(page)).toContainText('storage is almost full')
})

test('leaving the app stops the recording and keeps it', async ({ app, page }) => {
    await startRecording(page)

    await app.updateDevice({ isForeground: false })
    await app.updateDevice({ isForeground: true })

    await expect(getSavedDialog(page)).toContainText('Filming was interrupted')
})

test('a recording stops before it is too long to analyze', async ({ page }) => {
    await startRecording(page)

    await page.clock.fastForward('01:59:00')

    await expect(getSavedDialog(page)).toContainText('2 hours long at most')
})

test('going back while filming asks first, and saves', async ({ page }) => {
    await startRecording(page)

    await pressButton(page, 'Back')
    await pressButton(page, 'Stop and save')

    await expect(getSavedDialog(page)).toBeVisible()
})

test('rotating and unfolding do not end a recording', async ({ app, page }) => {
    await startRecording(page)

    await app.setScreenSize('landscape')
    await app.setScreenSize('unfolded')
    await pressButton(page, 'Stop')

    await expect(getSavedDialog(page)).not.toContainText('interrupted')
})

test('a cancelled countdown records nothing', async ({ app, page }) => {
    await pressButton(page, 'Countdown, 3 seconds')
    await pressButton(page, 'Record')

    await pressButton(page, 'Cancel countdown')
    await page.clock.runFor(12_000)

    await expect(page.getByRole('button', { name: 'Record' })).toBeEnabled()
    expect(await app.listVideoFiles()).toEqual([])
})

test('the screen stays awake only while the camera is shown', async ({ app, page }) => {
    await expect.poll(() => app.isKeptAwake()).toBe(true)

    await pressButton(page, 'Back')

    await expect.poll(() => app.isKeptAwake()).toBe(false)
})

test('a failed save keeps the video and can be repeated', async ({ app, page }) => {
    await startRecording(page)
    await app.updateDevice({ failingWrites: 'database' })
    await pressButton(page, 'Stop')
    await expect(page.getByText('Set not saved yet')).toBeVisible()

    await app.updateDevice({ failingWrites: 'none' })
    await pressButton(page, 'Try again')

    await expect(getSavedDialog(page)).toBeVisible()
})

test('a camera that cannot write says so', async ({ app, page }) => {
    await app.updateDevice({ failingWrites: 'files' })

    await pressButton(page, 'Record')

    await expect(page.getByText('Filming could not start')).toBeVisible()
    await expect(page.getByRole('button', { name: 'Record' })).toBeEnabled()
})

test('a recording under 20 seconds is refused, and deleted on request', async ({ app, page }) => {
    const shortVideoPath = createSampleVariant(5)
    const recordingWritten = page.waitForResponse(/copySampleVideo/)
    await startRecording(page)
    await recordingWritten
    const [fileName] = await app.listVideoFiles()
    await app.storage.writeFile(`${VIDEO_DIRECTORY}/${fileName}`, createReadStream(shortVideoPath))

    await pressButton(page, 'Stop')
    await expect(page.getByText('This video is too short')).toBeVisible()
    expect(await app.listVideoFiles()).toEqual([fileName])

    await pressButton(page, 'Delete video')
    await expect.poll(() => app.listVideoFiles()).toEqual([])
})

test('going back from "Calibrate now" leads to the list of sets', async ({ page }) => {
    await startRecording(page)
    await pressButton(page, 'Stop')
    await pressButton(page, 'Calibrate now')
    await expect(page.getByRole('slider', { name: 'Corner 1' })).toBeVisible()

    await pressButton(page, 'Back')

    await expect(page.getByRole('heading', { name: 'Sets' })).toBeVisible()
})
