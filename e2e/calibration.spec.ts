import type { Page } from '@playwright/test'
import type { GameSet } from '@/types'
import { SAMPLE_CORNERS } from '../dev/sample/sampleTrack'
import type { AppDriver } from './support/appDriver'
import {
    chooseMenuItem,
    dragBy,
    getBounds,
    getButton,
    getCornerHandle,
    openSampleSet,
    scrubTo,
    startDrag,
} from './support/review'
import { expect, test } from './support/test'

async function openCalibratedSet(app: AppDriver): Promise<GameSet> {
    const { set } = await openSampleSet(app, 'calibrating', { set: { corners: SAMPLE_CORNERS } })
    await getCornerHandle(app.page, 1).waitFor()
    return set
}

/** Taps Analyze, stops the app and returns the set as it was stored. */
async function saveCalibration(app: AppDriver, { id }: GameSet): Promise<GameSet | undefined> {
    await getButton(app.page, 'Analyze').click()
    await app.page.getByRole('progressbar').waitFor()
    return app.editData(({ repositories }) => repositories.sets.load(id))
}

function getCornerPosition(page: Page, cornerNumber: number): Promise<string | null> {
    return getCornerHandle(page, cornerNumber).getAttribute('aria-valuetext')
}

test('a dragged handle moves its corner by the same share of the frame', async ({ app, page }) => {
    const set = await openCalibratedSet(app)
    const frame = await getBounds(page.getByTestId('frame-image'))

    await dragBy(getCornerHandle(page, 1), { x: 0.1 * frame.width, y: 0.05 * frame.height })

    const corners = (await saveCalibration(app, set))?.corners
    expect(corners?.[0].x).toBeCloseTo(SAMPLE_CORNERS[0].x + 0.1, 1)
    expect(corners?.[0].y).toBeCloseTo(SAMPLE_CORNERS[0].y + 0.05, 1)
    expect(corners?.slice(1)).toEqual(SAMPLE_CORNERS.slice(1))
})

test('the magnifier shows only while a handle is held', async ({ app, page }) => {
    await openCalibratedSet(app)
    const magnifier = page.getByTestId('magnifier')

    await startDrag(getCornerHandle(page, 2), { x: 5, y: 5 })
    await expect(magnifier).toHaveCSS('opacity', '1')
    await page.mouse.up()

    await expect(magnifier).toHaveCSS('opacity', '0')
})

test('a handle dropped past the edge of the frame stays on the screen', async ({ app, page }) => {
    await openCalibratedSet(app)

    await dragBy(getCornerHandle(page, 1), { x: 0, y: -70 })

    await expect(getCornerHandle(page, 1)).toHaveAttribute('aria-valuetext', /-\d+% from the top/)
    await expect(getCornerHandle(page, 1)).toBeInViewport({ ratio: 1 })
    await expect(getButton(page, 'Analyze')).toBeEnabled()
})

test('sliding a close-up moves its corner the other way, in finer steps', async ({ app, page }) => {
    const set = await openCalibratedSet(app)

    await dragBy(page.getByTestId('close-up-0'), { x: 24, y: 0 })

    const corners = (await saveCalibration(app, set))?.corners
    expect(corners?.[0].x).toBeCloseTo(SAMPLE_CORNERS[0].x - 0.02, 2)
})

test('a crossed outline is refused', async ({ app, page }) => {
    await openCalibratedSet(app)

    await dragBy(getCornerHandle(page, 1), { x: 290, y: 80 })

    await expect(page.getByText('The outline is crossed')).toBeVisible()
    await expect(getButton(page, 'Analyze')).toBeDisabled()
})

test('the trimmed start and the chosen frame are stored', async ({ app, page }) => {
    const set = await openCalibratedSet(app)

    await scrubTo(page, 0.25)
    await getButton(page, 'Start here').click()
    await expect(page.getByText('00:11–00:45')).toBeVisible()

    const savedSet = await saveCalibration(app, set)
    expect(savedSet?.startMs).toBeGreaterThan(11_000)
    expect(savedSet?.calibrationMs).toBe(savedSet?.startMs)
})

test('a trim to less than 20 seconds is refused', async ({ app, page }) => {
    await openCalibratedSet(app)

    await scrubTo(page, 0.25)
    await getButton(page, 'End here').click()

    await expect(page.getByText('Keep at least 20 seconds')).toBeVisible()
    await expect(page.getByText('00:00–00:45')).toBeVisible()
})

test('unfolding keeps a moved corner', async ({ app, page }) => {
    await openCalibratedSet(app)
    const initialPosition = await getCornerPosition(page, 1)
    await dragBy(getCornerHandle(page, 1), { x: 20, y: 20 })
    await expect.poll(() => getCornerPosition(page, 1)).not.toBe(initialPosition)
    const movedPosition = await getCornerPosition(page, 1)

    await app.setScreenSize('unfolded')

    await expect(page.getByRole('heading', { name: 'Calibration' })).toBeHidden()
    expect(await getCornerPosition(page, 1)).toBe(movedPosition)
})

test('unfolded, the frame fills the display', async ({ app, page }) => {
    await app.setScreenSize('unfolded')
    await openCalibratedSet(app)

    const frame = await getBounds(page.getByTestId('frame-image'))

    expect(frame.width).toBe(page.viewportSize()?.width)
})

test('deleting the set removes its video', async ({ app, page }) => {
    await openCalibratedSet(app)

    await chooseMenuItem(page, 'Delete set')
    await page.getByRole('dialog', { name: 'Delete this set?' }).getByText('Delete set').click()

    await expect(page.getByText('No sets yet')).toBeVisible()
    expect(await app.listVideoFiles()).toEqual([])
})
