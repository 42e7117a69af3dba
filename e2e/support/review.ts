import { expect, type Locator, type Page } from '@playwright/test'
import type { SetRecord, SetStatus } from '@/types'
import type { AppDriver } from './appDriver'
import type { SampleSetOptions } from './sampleSet'

/** The real tracker needs this long for three minutes of video on a busy machine. */
export const ANALYSIS_TIMEOUT_MS = 150_000
/** The scrubber's track is inset by half its thumb. */
const SCRUBBER_INSET = 9

export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true })
}

/** Stores the sample set, starts the app and opens the screen that continues the set. */
export async function openSampleSet(
    app: AppDriver,
    status: SetStatus,
    options?: SampleSetOptions,
): Promise<SetRecord> {
    const record = await app.loadSampleSet(status, options)
    await restartAndOpenSet(app)
    return record
}

export async function restartAndOpenSet(app: AppDriver): Promise<void> {
    await app.start()
    await getButton(app.page, /^Ana/).first().click()
}

export function waitUntilReview(page: Page): Promise<void> {
    return getButton(page, 'Finish review').waitFor({ timeout: ANALYSIS_TIMEOUT_MS })
}

/** Accepts the corners on the Calibration screen, and waits for Goal review. */
export async function analyzeSet(page: Page): Promise<void> {
    await getButton(page, 'Analyze').click({ timeout: ANALYSIS_TIMEOUT_MS })
    await waitUntilReview(page)
}

/** Decides the first pending goal, and waits until the decision shows. */
export async function decideNextGoal(page: Page, decision: 'Confirm' | 'Reject'): Promise<void> {
    const button = getButton(page, new RegExp(`^${decision} goal at`)).first()
    const label = await button.getAttribute('aria-label')
    await button.click()
    await expect(getButton(page, label ?? '')).toBeHidden()
}

export async function confirmAllGoals(page: Page): Promise<void> {
    while (await getButton(page, 'Finish review').isDisabled()) {
        await decideNextGoal(page, 'Confirm')
    }
}

export async function finishReview(page: Page): Promise<void> {
    await getButton(page, 'Finish review').click()
    await getButton(page, 'Finish').click()
    await expect(page.getByRole('dialog')).toBeHidden()
}

export async function chooseMenuItem(page: Page, title: string): Promise<void> {
    await getButton(page, 'More actions').click()
    await page.getByRole('dialog').getByRole('button', { name: title }).click()
}

/** Taps the scrubber at `fraction` of its track. */
export async function scrubTo(page: Page, fraction: number): Promise<void> {
    const scrubber = page.getByRole('slider', { name: 'Video position' })
    const { width, height } = await getBounds(scrubber)
    const x = SCRUBBER_INSET + fraction * (width - 2 * SCRUBBER_INSET)
    await scrubber.click({ position: { x, y: height / 2 } })
}

export async function getBounds(
    locator: Locator,
): Promise<{ x: number; y: number; width: number; height: number }> {
    await locator.waitFor()
    const bounds = await locator.boundingBox()
    if (!bounds) throw new Error(`${locator} has no bounding box`)
    return bounds
}

/** Presses the center of `locator` and moves by `delta` dp, without releasing. */
export async function startDrag(locator: Locator, delta: { x: number; y: number }): Promise<void> {
    const { mouse } = locator.page()
    const { x, y, width, height } = await getBounds(locator)
    await mouse.move(x + width / 2, y + height / 2)
    await mouse.down()
    await mouse.move(x + width / 2 + delta.x, y + height / 2 + delta.y, { steps: 10 })
}

export async function dragBy(locator: Locator, delta: { x: number; y: number }): Promise<void> {
    await startDrag(locator, delta)
    await locator.page().mouse.up()
}

export function getCornerHandle(page: Page, cornerNumber: number): Locator {
    return page.getByRole('slider', { name: `Corner ${cornerNumber}` })
}

export function getVideoTimeMs(page: Page): Promise<number> {
    return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime * 1000)
}
