import type { Locator, Page } from '@playwright/test'
import type { SetRecord } from '@/types'
import { playerFactory } from '../test/factories'
import { repeatSteps } from '../test/statistics/buildRecord'
import {
    buildAttacks,
    buildDoubles,
    buildRelay,
    buildSingles,
    GOAL_OF_A,
    GOAL_OF_B,
} from '../test/statistics/profile/buildPlayerSets'
import { choosePeriod, getOpponentRows, openPlayersTab, openProfile } from './support/players'
import { chooseMenuItem } from './support/review'
import { expect, test } from './support/test'

const players = ['Ana', 'Ben', 'Cy', 'Di'].map(name =>
    playerFactory.build({ id: name.toLowerCase(), name }),
)

/** Ana scores `goalCount` goals from twice as many balls. */
function buildResult(goalCount: number, concededCount: number, opponentId = 'ben'): SetRecord {
    const steps = [
        ...buildAttacks(goalCount, 2 * goalCount),
        ...repeatSteps(concededCount, GOAL_OF_B),
    ]
    return buildSingles(steps, opponentId)
}

function getConversion(page: Page): Locator {
    return page.getByRole('button', { name: /^Conversion:/ })
}

async function goBack(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'Back', exact: true }).click()
}

test('check 9: the opponent row shows two sets and the summed goals', async ({ app, page }) => {
    await app.loadLibrary({ players, records: [buildResult(5, 3), buildResult(2, 5)] })
    await openPlayersTab(app)

    await openProfile(page, 'Ana')

    const row = getOpponentRows(page, 'Ben')
    await expect(row.getByText('2', { exact: true })).toBeVisible()
    await expect(row.getByText('7–8')).toBeVisible()
    await expect(row.getByText('7 of 14')).toBeVisible()
})

test('a column title sorts the opponents', async ({ app, page }) => {
    const records = [buildResult(1, 5), buildResult(1, 5), buildResult(5, 0, 'cy')]
    await app.loadLibrary({ players, records })
    await openPlayersTab(app)
    await openProfile(page, 'Ana')
    await expect(getOpponentRows(page)).toHaveText([/^Ben/, /^Cy/])

    await page.getByRole('button', { name: 'Sort by goal difference' }).click()

    await expect(getOpponentRows(page)).toHaveText([/^Cy/, /^Ben/])
})

test('the head-to-head keeps the format filter of the profile', async ({ app, page }) => {
    await app.loadLibrary({ players, records: [buildResult(5, 3), buildDoubles([GOAL_OF_B])] })
    await openPlayersTab(app)
    await openProfile(page, 'Ana')
    await page.getByRole('radio', { name: 'Singles' }).click()

    await getOpponentRows(page, 'Ben').click()

    await expect(page.getByRole('button', { name: 'Goals: Ana 5; Ben 3' })).toBeVisible()
})

test('scouting gives no advice on a small sample', async ({ app, page }) => {
    await app.loadLibrary({ players, records: [buildResult(5, 3)] })
    await openPlayersTab(app)
    await openProfile(page, 'Ana')

    await getOpponentRows(page, 'Ben').click()

    await expect(page.getByText('Small sample: 3 shots, 6 needed.')).toBeVisible()
    await expect(page.getByText(/^Shoots at/)).toBeHidden()
})

test('scouting names a habit that the sample supports', async ({ app, page }) => {
    await app.loadLibrary({ players, records: [buildResult(5, 3)] })
    await openPlayersTab(app)
    await openProfile(page, 'Ben')

    await getOpponentRows(page, 'Ana').click()

    await expect(page.getByText('Shoots at the middle')).toBeVisible()
})

test('the head-to-head leads to the profile of the opponent and back', async ({ app, page }) => {
    await app.loadLibrary({ players, records: [buildResult(5, 3)] })
    await openPlayersTab(app)
    await openProfile(page, 'Ana')
    await getOpponentRows(page, 'Ben').click()

    await page.getByRole('button', { name: 'Profile of Ben' }).click()
    await expect(getOpponentRows(page, 'Ana')).toBeVisible()

    await goBack(page)
    await expect(page.getByRole('heading', { name: 'Head to head' })).toBeVisible()
})

test('a period without sets offers to show all sets', async ({ app, page }) => {
    const oldSet = buildSingles([GOAL_OF_A], 'ben', { recordedAt: Date.UTC(2020, 0, 1) })
    await app.loadLibrary({ players, records: [oldSet] })
    await openPlayersTab(app)
    await openProfile(page, 'Ana')

    await choosePeriod(page, 'Last 30 days')
    await page.getByRole('button', { name: 'Show all sets' }).click()

    await expect(getOpponentRows(page, 'Ben')).toBeVisible()
})

test('the trend shows the chosen statistic of the tapped date', async ({ app, page }) => {
    const records = [GOAL_OF_B, GOAL_OF_A].map((goal, index) =>
        buildSingles([goal], 'ben', { recordedAt: Date.UTC(2020, 0, 10 + index, 12) }),
    )
    await app.loadLibrary({ players, records })
    await openPlayersTab(app)
    await openProfile(page, 'Ana')

    await page.getByRole('button', { name: 'Trend of: Conversion' }).click()
    await page.getByRole('dialog').getByRole('button', { name: 'Sets won' }).click()
    await page.getByRole('button', { name: /^10 Jan 2020:/ }).click()

    await expect(page.getByText('0 of 1 · 10 Jan 2020')).toBeVisible()
})

test("a switch entered in Edit set moves statistics to the partner's profile", async ({
    app,
    page,
}) => {
    await app.loadLibrary({
        players,
        records: [buildDoubles([...buildAttacks(1, 2), ...buildAttacks(4, 5)])],
    })
    await openPlayersTab(app)
    await openProfile(page, 'Ana')
    await expect(getConversion(page)).toContainText('5 of 7')

    await page.getByRole('button', { name: /^Won 5–0/ }).click()
    await chooseMenuItem(page, 'Edit set')
    await page.getByRole('button', { name: 'Red switched positions' }).click()
    await page.getByRole('button', { name: 'After 1–0' }).click()
    await page.getByRole('button', { name: 'Save' }).click()
    await page.getByRole('heading', { name: 'Edit set' }).waitFor({ state: 'hidden' })
    await goBack(page)

    await expect(getConversion(page)).toContainText('1 of 2')
    await goBack(page)
    await openProfile(page, 'Cy')
    await expect(getConversion(page)).toContainText('4 of 5')
})

test('a four-leg relay counts for the opponents of the same legs', async ({ app, page }) => {
    const steps = [2, 3, 4, 5].flatMap(ballCount => buildAttacks(2, ballCount))
    const relay = buildRelay(steps, ['ana', 'cy', 'cy', 'ana'], ['ben', 'ben', 'di', 'di'])
    await app.loadLibrary({ players, records: [relay] })
    await openPlayersTab(app)

    await openProfile(page, 'Ana')

    await expect(getOpponentRows(page)).toHaveText([/^Ben.*2 of 2/, /^Di.*2 of 5/])
})
