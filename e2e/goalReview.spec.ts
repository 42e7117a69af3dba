import type { Locator, Page } from '@playwright/test'
import { SAMPLE_FPS } from '../dev/sample/sampleTrack'
import {
    confirmAllGoals,
    decideNextGoal,
    finishReview,
    getBounds,
    getButton,
    getVideoTimeMs,
    openSampleSet,
    restartAndOpenSet,
    scrubTo,
} from './support/review'
import { expect, test } from './support/test'

function expectScore(page: Page, score: string): Promise<void> {
    return expect(page.getByTestId('score-panel')).toHaveAccessibleName(new RegExp(`: ${score}\\.`))
}

async function readReport(page: Page): Promise<string> {
    await page.getByRole('tab', { name: 'Overview' }).waitFor()
    await expect(page.getByText('Head to head')).toBeVisible()
    return page.locator('body').ariaSnapshot()
}

/** Every visible control whose area includes the middle of the display's width. */
async function listControlsOnHinge(page: Page): Promise<string[]> {
    const hingeX = (page.viewportSize()?.width ?? 0) / 2
    const controls: Locator = page.getByRole('button').or(page.getByRole('slider'))
    return controls.evaluateAll(
        (elements, x) =>
            elements
                .filter(element => {
                    const { left, right } = element.getBoundingClientRect()
                    return left < x && x < right
                })
                .map(element => element.ariaLabel ?? ''),
        hingeX,
    )
}

test('acceptance 4: rejecting a goal lowers the score and the attack conversion', async ({
    app,
    page,
}) => {
    await openSampleSet(app, 'review')
    await expectScore(page, 'Red 1, Blue 1')
    await expect(page.getByTestId('conversion-B')).toHaveText(/^[1-9]\d*%1 of \d+$/)

    await getButton(page, 'Reject goal at 00:35').click()

    await expectScore(page, 'Red 1, Blue 0')
    await expect(page.getByTestId('conversion-B')).toHaveText(/^0%0 of \d+$/)
})

test('acceptance 5: a goal added at 01:12 is manual and confirmed, and raises the score', async ({
    app,
    page,
}) => {
    await openSampleSet(app, 'review', { loopCount: 2 })
    await expectScore(page, 'Red 2, Blue 2')
    await getButton(page, 'Pause').click()
    await scrubTo(page, 72.5 / 90)

    await getButton(page, 'Add goal').click()
    await page.getByRole('radio', { name: 'Blue' }).click()
    await getButton(page, 'Save goal').click()

    const row = page.getByTestId('goal-row').filter({ hasText: '01:12' })
    await expect(row).toContainText(/Blue.*Manual.*Confirmed/)
    await expectScore(page, 'Red 2, Blue 3')
})

test('acceptance 6: finishing deletes the video, and the report is the same after a restart', async ({
    app,
    page,
}) => {
    await openSampleSet(app, 'review')
    await confirmAllGoals(page)
    expect(await app.listVideoFiles()).toHaveLength(1)

    await finishReview(page)
    const report = await readReport(page)
    expect(await app.listVideoFiles()).toEqual([])
    await restartAndOpenSet(app)

    await expect.poll(() => readReport(page)).toBe(report)
})

test('acceptance 12: unfolded, the review video spans both panes', async ({ app, page }) => {
    await app.setScreenSize('unfolded')
    await openSampleSet(app, 'review')

    const video = await getBounds(page.locator('video'))

    expect(video).toMatchObject({ x: 0, width: page.viewportSize()?.width })
})

test('unfolded, no control is on the hinge', async ({ app, page }) => {
    await app.setScreenSize('unfolded')
    await openSampleSet(app, 'review')
    await getButton(page, 'Pause').click()

    expect(await listControlsOnHinge(page)).toEqual([])
})

test('a goal plays from 5 s before it to 2 s after it', async ({ app, page }) => {
    const { goals } = await openSampleSet(app, 'review')

    await getButton(page, /^Play 00:42/).click()

    await expect.poll(() => getVideoTimeMs(page), { intervals: [20] }).toBeGreaterThan(37_000)
    expect(await getVideoTimeMs(page)).toBeLessThan(goals[1].tMs)
    await getButton(page, 'Play on').waitFor()
    expect((await getVideoTimeMs(page)) - goals[1].tMs).toBeGreaterThanOrEqual(2000)
})

test('a frame step moves the video by one frame', async ({ app, page }) => {
    await openSampleSet(app, 'review')
    await getButton(page, 'Pause').click()
    await getButton(page, 'Next frame').click()
    const startMs = await getVideoTimeMs(page)

    await getButton(page, 'Next frame').click()

    expect((await getVideoTimeMs(page)) - startMs).toBeCloseTo(1000 / SAMPLE_FPS, 1)
})

test('ten goals take ten taps, without scrolling', async ({ app, page }) => {
    await openSampleSet(app, 'review', { loopCount: 5 })

    for (let tapCount = 1; tapCount <= 10; tapCount++) {
        const selectedRow = page.getByTestId('goal-row').filter({ hasText: 'Edit' })
        const button = selectedRow.getByRole('button', { name: /^Confirm goal/ })
        await expect(button).toBeInViewport({ ratio: 1 })
        await button.click()
        await expect(page.getByText(`${tapCount} of 10 checked`)).toBeVisible()
    }

    await expect(getButton(page, 'Finish review')).toBeEnabled()
})

test('an edited goal far down the list is in view after saving', async ({ app, page }) => {
    await openSampleSet(app, 'review', {
        loopCount: 5,
        editGoals: goals =>
            goals.map((goal, index) => (index < 8 ? { ...goal, state: 'confirmed' } : goal)),
    })

    await getButton(page, 'Edit goal').click()
    await getButton(page, 'Save goal').click()

    await expect(getButton(page, 'Confirm goal at 03:35')).toBeInViewport({ ratio: 1 })
})

test('a double tap on Confirm decides one goal', async ({ app, page }) => {
    await openSampleSet(app, 'review', { loopCount: 2 })

    await getButton(page, 'Confirm goal at 00:35').dblclick({ delay: 60 })

    await expect(page.getByText('1 of 4 checked')).toBeVisible()
    await restartAndOpenSet(app)
    await expect(page.getByText('1 of 4 checked')).toBeVisible()
})

test('rotating and unfolding keep the video position and a goal being added', async ({
    app,
    page,
}) => {
    await openSampleSet(app, 'review')
    await getButton(page, 'Add goal').click()
    await page.getByRole('radio', { name: 'Blue' }).click()
    await getButton(page, '1 second later').click()
    const videoMs = await getVideoTimeMs(page)

    await app.setScreenSize('landscape')
    await app.setScreenSize('unfolded')

    await expect(page.getByRole('radio', { name: 'Blue' })).toBeChecked()
    expect(await getVideoTimeMs(page)).toBe(videoMs)
})

test('the score check lists a rejected true goal, and one tap restores it', async ({
    app,
    page,
}) => {
    await openSampleSet(app, 'review')
    await decideNextGoal(page, 'Reject')
    await decideNextGoal(page, 'Confirm')
    await expect(page.getByTestId('restart-row')).toContainText(
        /00:35.*Blue.*You rejected this goal/,
    )

    await getButton(page, 'Goal at 00:35').click()

    await expectScore(page, 'Red 1, Blue 1')
    await expect(page.getByText('Score check')).toBeHidden()
})

test('the score check proposes a goal that analysis missed', async ({ app, page }) => {
    await openSampleSet(app, 'review', { editGoals: goals => goals.slice(1) })
    await confirmAllGoals(page)

    await getButton(page, /^Goal at 00:3[45]$/).click()

    await expectScore(page, 'Red 1, Blue 1')
    await expect(page.getByTestId('conversion-B')).toContainText('1 of')
})

test('a review without its video can be finished', async ({ app, page }) => {
    await app.loadSampleSet('review')
    await app.deleteVideoFiles()
    await restartAndOpenSet(app)
    await expect(page.getByText('The video is missing')).toBeVisible()

    await confirmAllGoals(page)
    await finishReview(page)

    await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible()
})
