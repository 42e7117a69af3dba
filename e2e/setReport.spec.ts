import type { Locator, Page } from '@playwright/test'
import type { SetRecord } from '@/types'
import { SCREEN_SIZES } from '../dev/preview/screenSizes'
import { buildTeams } from '../test/factories'
import { buildRecord, type Step } from '../test/statistics/buildRecord'
import type { AppDriver } from './support/appDriver'
import { SAMPLE_PLAYERS } from './support/sampleSet'
import { openReport, openSection, selectSampleSet } from './support/setReport'
import { expect, test } from './support/test'

const HINGE_GUTTER = 48
/** In millimeters of the table drawing: a ball beyond it is in Blue's goal. */
const GOAL_LINE_X = 1150

/** Red scores from the attack and from midfield, Blue from the attack. */
const THREE_GOALS: Step[] = [
    ['A', 'midfield', 'pass'],
    ['A', 'attack', 'shot', { goal: {} }],
    ['B', 'midfield', 'pass'],
    ['B', 'attack', 'shot', { goal: {} }],
    ['A', 'midfield', 'shot', { goal: {} }],
]

async function openSteps(
    app: AppDriver,
    steps: Step[],
    set: Partial<SetRecord['set']> = {},
): Promise<void> {
    const record = buildRecord(steps, { teams: buildTeams(['ana'], ['ben']), ...set })
    await app.loadLibrary({ players: SAMPLE_PLAYERS, records: [record] })
    await openReport(app)
}

/** The first number in the screen-reader label of each match. */
async function readCounts(locator: Locator): Promise<number[]> {
    await locator.first().waitFor()
    const labels = await locator.evaluateAll(elements => elements.map(({ ariaLabel }) => ariaLabel))
    return labels.map(label => Number(label?.match(/\d+/)?.[0]))
}

async function readBallX(page: Page): Promise<number> {
    const ball = page
        .getByRole('img', { name: /^Replay/ })
        .locator('circle')
        .last()
    return Number(await ball.getAttribute('cx'))
}

function getFigure(page: Page, label: string): Locator {
    return page.getByRole('button', { name: new RegExp(`^${label}:`) })
}

test('check 7: the three clearance destinations sum to the total', async ({ app, page }) => {
    await app.loadLibrary(selectSampleSet(({ set }) => set.format === 'relay'))
    await openReport(app)
    await openSection(page, 'Defense')

    const totals = await readCounts(page.getByLabel(/clearances in total/))
    const toMidfield = await readCounts(getFigure(page, 'To own midfield'))
    const toAttack = await readCounts(getFigure(page, 'To own attack'))
    const intercepted = await readCounts(getFigure(page, 'Intercepted'))
    expect(Math.min(...toMidfield, ...toAttack, ...intercepted)).toBeGreaterThan(0)
    expect([0, 1].map(team => toMidfield[team] + toAttack[team] + intercepted[team])).toEqual(
        totals,
    )
})

test.describe('with ten shots after about 1.2 s', () => {
    const waitsMs = [1100, 1300, 1150, 1250, 1200, 1120, 1280, 1180, 1220, 1200]

    test.beforeEach(({ app }) =>
        openSteps(
            app,
            waitsMs.map((waitMs): Step => ['A', 'attack', 'shot', { waitMs }]),
        ),
    )

    test('check 8: Tempo shows the regularity warning', async ({ page }) => {
        await openSection(page, 'Tempo')
        await expect(page.getByText('Shot tempo is readable', { exact: true })).toBeInViewport()
        await expect(getFigure(page, 'Usual wait').first()).toContainText('1.2 s')
    })

    test('the Overview shows the warning too', async ({ page }) => {
        await expect(page.getByText('Red: shot tempo is readable')).toBeInViewport()
    })
})

test.describe('a done set', () => {
    test.beforeEach(({ app }) => openSteps(app, THREE_GOALS))

    test('check 10: Share opens the sheet with an image and the score', async ({ page }) => {
        await page.getByRole('button', { name: 'Share' }).click()
        const sheet = page.getByRole('dialog', { name: 'Share sheet' })
        await expect(sheet).toContainText('Ana (Red) 2–1 Ben (Blue)')
        await expect(page.getByTestId('share-card')).toContainText(/Ana.*2\s–\s1.*Ben/)
        const image = sheet.getByRole('img', { name: 'Shared image' })
        await expect
            .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
            .toBeGreaterThan(1000)
    })

    test('cancelling the share sheet is no error', async ({ page }) => {
        await page.getByRole('button', { name: 'Share' }).dblclick()
        await page.getByRole('button', { name: 'Cancel' }).click()
        await expect(page.getByTestId('share-card')).toBeHidden()
        await expect(page.getByRole('dialog')).toHaveCount(0)
        await expect(page.getByText(/could not be shared/)).toBeHidden()
    })

    test('a share image that cannot be written gets a message', async ({ app, page }) => {
        await app.updateDevice({ failingWrites: 'files' })
        await page.getByRole('button', { name: 'Share' }).click()
        await expect(page.getByText(/could not be shared/)).toBeVisible()
    })

    test('check 12: unfolded, the report shows the teams side by side', async ({ app, page }) => {
        await app.setScreenSize('unfolded')
        const hingeX = SCREEN_SIZES.unfolded.width / 2
        const rodMaps = page.getByRole('img', { name: /^Balls on each rod/ })
        await expect(rodMaps).toHaveCount(2)

        for (const [left, right] of [
            [
                page.getByRole('group', { name: 'Ana (Red): 2' }),
                page.getByRole('group', { name: 'Ben (Blue): 1' }),
            ],
            [rodMaps.and(page.getByLabel('Red:')), rodMaps.and(page.getByLabel('Blue:'))],
        ]) {
            await expect(async () => {
                const [leftBox, rightBox] = [await left.boundingBox(), await right.boundingBox()]
                expect(leftBox!.x + leftBox!.width).toBeLessThanOrEqual(hingeX - HINGE_GUTTER / 2)
                expect(rightBox!.x).toBeGreaterThanOrEqual(hingeX + HINGE_GUTTER / 2)
                expect(rightBox!.y).toBe(leftBox!.y)
            }).toPass()
        }
    })

    test('unfolding keeps the section and its filter', async ({ app, page }) => {
        await openSection(page, 'Tempo')
        await page.getByRole('radio', { name: 'Midfield passes' }).click()
        await app.setScreenSize('unfolded')
        await expect(page.getByRole('group', { name: 'Ana (Red): 2' })).toBeVisible()
        await expect(page.getByRole('radio', { name: 'Midfield passes' })).toBeChecked()
        await expect(page.getByRole('radio', { name: 'Midfield passes' })).toBeInViewport()
    })

    test('tapping a figure explains it', async ({ page }) => {
        await getFigure(page, 'Conversion').click()
        await expect(page.getByRole('dialog', { name: 'Conversion' })).toContainText(
            'Goals from the attack rod',
        )
    })

    test('a goal is replayed ball by ball', async ({ page }) => {
        await openSection(page, 'Rallies')
        await page.getByRole('button', { name: /^Red goal from the attack, 1–0/ }).click()
        const sheet = page.getByRole('dialog')
        await expect(sheet).toContainText(/Pass to own attack.*Shot, goal/)
        await expect.poll(() => readBallX(page)).toBeGreaterThan(GOAL_LINE_X)

        await sheet.getByRole('button', { name: 'Next' }).click()
        await expect(sheet).toContainText('1–1 · Blue goal from the attack')
    })

    test('with Reduce Motion a replay opens at its end, and plays on request', async ({
        app,
        page,
    }) => {
        await page.emulateMedia({ reducedMotion: 'reduce' })
        await openReport(app)
        await openSection(page, 'Rallies')
        await page.getByRole('button', { name: /^Red goal from the attack/ }).click()
        await expect.poll(() => readBallX(page)).toBeGreaterThan(0)
        expect(await readBallX(page)).toBeGreaterThan(GOAL_LINE_X)

        await page.getByRole('button', { name: 'Play again' }).click()
        await expect.poll(() => readBallX(page)).toBeLessThan(GOAL_LINE_X)
    })

    test('deleting asks first, then returns to the list', async ({ page }) => {
        await page.getByRole('button', { name: 'More actions' }).click()
        await page.getByRole('button', { name: 'Delete set' }).click()
        const dialog = page.getByRole('dialog', { name: 'Delete this set?' })
        await expect(dialog).toContainText('Ana 2–1 Ben')
        await dialog.getByRole('button', { name: 'Delete set' }).click()
        await expect(page.getByText('No sets yet')).toBeVisible()
    })
})

test('a set without tracking says that it has no rod statistics', async ({ app, page }) => {
    await openSteps(app, THREE_GOALS, { analysisVersion: null, coverage: null })
    await expect(page.getByText('No rod statistics for this set')).toBeVisible()
    await expect(page.getByRole('tab')).toHaveText([/Overview/, /Goals/])
})

test('poor tracking is named with the rod it affects', async ({ app, page }) => {
    const rods = { goalie: 1, defense: 1, midfield: 1, attack: 1 }
    const coverage = { overall: 0.55, rods: { A: rods, B: { ...rods, goalie: 0.2 } } }
    await openSteps(app, THREE_GOALS, { coverage })
    await expect(page.getByText(/55% of the time, and least at Blue’s goalie/)).toBeVisible()
})

test('a relay lists its legs with their goals', async ({ app, page }) => {
    const { A, B } = buildTeams(['ana'], ['ben'])
    const teams = {
        A: { ...A, segments: [...A.segments, ...A.segments] },
        B: { ...B, segments: [...B.segments, ...B.segments] },
    }
    await openSteps(app, THREE_GOALS, { format: 'relay', goalsPerLeg: 1, teams })
    const legs = page.getByRole('group').filter({ hasText: /^Leg \d/ })
    await expect(legs).toHaveText([/Total 1–0.*Ana.*1Ben.*0$/, /Total 2–1.*Ana.*1Ben.*1$/])
})
