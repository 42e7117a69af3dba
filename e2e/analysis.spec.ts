import type { Page } from '@playwright/test'
import type { AppDriver } from './support/appDriver'
import {
    ANALYSIS_TIMEOUT_MS,
    finishReview,
    getButton,
    getCornerHandle,
    openSampleSet,
    restartAndOpenSet,
    scrubTo,
    waitUntilReview,
} from './support/review'
import { enterFirstSingles } from './support/setupForm'
import { expect, test } from './support/test'
import { createSampleVariant, createThreeMinuteVideo } from './support/videos'

/** Several of the tracker's progress intervals. */
const PAUSE_OBSERVATION_MS = 1500
/** Repeats the sample's first frame, so that no ball is ever in play. */
const FROZEN_VIDEO_OPTIONS = [
    '-vf',
    'trim=end_frame=1,loop=-1:1,setpts=N/30/TB',
    '-r',
    '30',
    '-preset',
    'ultrafast',
]

async function importVideo(app: AppDriver, videoPath: string): Promise<void> {
    await app.start()
    await enterFirstSingles(app.page)
    await app.pickFile(getButton(app.page, 'Import video'), videoPath)
}

function getFrameCountText(page: Page): Promise<string> {
    return page.getByText(/ frames$/).innerText()
}

/** Opens a set that is to be analyzed, and waits for its first frames. */
async function startAnalysis(app: AppDriver, loopCount: number): Promise<void> {
    await openSampleSet(app, 'analyzing', { loopCount })
    await expect(app.page.getByText(/^[1-9][\d,]* of .* frames$/)).toBeVisible({
        timeout: ANALYSIS_TIMEOUT_MS,
    })
}

test('acceptance 3: a 3-minute video is analyzed to 100% and its goals are listed with their types', async ({
    app,
    page,
}) => {
    await importVideo(app, createThreeMinuteVideo())

    await getButton(page, 'Analyze').click()

    // The full ring shows only briefly, so it is polled on every frame.
    await page.waitForFunction(
        () => document.querySelector('[role=progressbar][aria-valuenow="100"]'),
        null,
        { timeout: ANALYSIS_TIMEOUT_MS },
    )
    await waitUntilReview(page)
    await expect(page.getByText(/^0 of \d+ checked$/)).toBeVisible()
    await expect(getButton(page, /^Play 00:3[45], Blue, Normal/)).toBeVisible()
    await expect(getButton(page, /^Play 00:42, Red, In-and-out/)).toBeVisible()
})

test('analysis pauses on leaving the app and resumes on return', async ({ app, page }) => {
    await startAnalysis(app, 2)

    await app.updateDevice({ isForeground: false })
    await expect(page.getByText('Paused', { exact: true })).toBeVisible()
    await page.waitForTimeout(PAUSE_OBSERVATION_MS)
    const pausedText = await getFrameCountText(page)
    await page.waitForTimeout(PAUSE_OBSERVATION_MS)
    expect(await getFrameCountText(page)).toBe(pausedText)
    await app.updateDevice({ isForeground: true })

    await waitUntilReview(page)
})

test('Cancel returns to Calibration and keeps the video', async ({ app, page }) => {
    await startAnalysis(app, 4)

    await getButton(page, 'Cancel').click()

    await expect(getCornerHandle(page, 1)).toBeVisible()
    expect(await app.listVideoFiles()).toHaveLength(1)
})

test('the phone stays awake only during analysis', async ({ app, page }) => {
    await startAnalysis(app, 4)
    expect(await app.isKeptAwake()).toBe(true)

    await getButton(page, 'Cancel').click()

    await expect.poll(() => app.isKeptAwake()).toBe(false)
})

test('a set whose analysis was killed resumes when it is opened', async ({ app, page }) => {
    await startAnalysis(app, 2)

    await restartAndOpenSet(app)

    await waitUntilReview(page)
})

test('a video without a ball fails, and its goals can be entered by hand', async ({
    app,
    page,
}) => {
    await importVideo(app, createSampleVariant(21, FROZEN_VIDEO_OPTIONS))
    await getButton(page, 'Analyze').click()
    await expect(page.getByText('The ball was not found')).toBeVisible({
        timeout: ANALYSIS_TIMEOUT_MS,
    })

    await page.getByRole('button', { name: 'Enter the goals by hand' }).click()
    await expect(page.getByText('not for rod statistics')).toBeVisible()
    await waitUntilReview(page)
    await scrubTo(page, 0.5)
    await getButton(page, 'Add goal').click()
    await page.getByRole('radio', { name: 'Red' }).click()
    await getButton(page, 'Save goal').click()
    await finishReview(page)

    await app.start()
    await expect(getButton(page, /^Ana 1, Ben 0\. Done/)).toBeVisible()
})

test('a tapped ball is stored with its frame for the next analysis', async ({ app, page }) => {
    const { set } = await openSampleSet(app, 'failed')

    await page.getByRole('button', { name: 'Tap the ball and analyze again' }).click()
    await getButton(page, 'Mark the ball').click()
    await getButton(page, 'Analyze again').click()
    await page.getByRole('progressbar').waitFor()

    const savedSet = await app.editData(({ repositories }) => repositories.sets.load(set.id))
    expect(savedSet?.ballHint).toEqual({
        tMs: 22_500,
        x: expect.closeTo(0.5, 1),
        y: expect.closeTo(0.5, 1),
    })
})
