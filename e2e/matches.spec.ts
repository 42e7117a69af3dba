import type { Page } from '@playwright/test'
import type { SetRecord } from '@/types'
import { buildTeams, competitionFactory, gameSetFactory, goalFactory } from '../test/factories'
import { chooseMenuItem } from './support/review'
import { SAMPLE_PLAYERS } from './support/sampleSet'
import { expect, test } from './support/test'

const cup = competitionFactory.build({ id: 'cup', kind: 'tournament', name: 'Spring Cup' })
const final = competitionFactory.build({ id: 'final', kind: 'match', name: 'Final' })

function buildSet(
    [playerA, playerB]: string[],
    [scoreA, scoreB]: number[],
    competitionId: string | null = final.id,
): SetRecord {
    const teams = buildTeams([playerA], [playerB])
    return {
        set: gameSetFactory.build({ competitionId, teams, endMs: 10_000_000 }),
        possessions: [],
        goals: [
            ...goalFactory.buildList(scoreA, { team: 'A' }),
            ...goalFactory.buildList(scoreB, { team: 'B' }),
        ],
    }
}

/** Ana wins 3–2, and the players change sides after every set. */
const bestOfFive = [
    buildSet(['ana', 'ben'], [5, 3]),
    buildSet(['ben', 'ana'], [5, 2]),
    buildSet(['ana', 'ben'], [4, 5]),
    buildSet(['ben', 'ana'], [1, 5]),
    buildSet(['ana', 'ben'], [5, 0]),
]
const matchLibrary = { players: SAMPLE_PLAYERS, competitions: [final], records: bestOfFive }
const tournamentLibrary = { ...matchLibrary, competitions: [cup, { ...final, parentId: cup.id }] }

async function openCompetition(page: Page, name: string): Promise<void> {
    await page.getByRole('tab', { name: 'Matches' }).click()
    await page.getByRole('button', { name: new RegExp(`^${name}\\.`) }).click()
}

test('a new match can be created from the empty state', async ({ app, page }) => {
    await app.start()
    await page.getByRole('tab', { name: 'Matches' }).click()
    await expect(page.getByText('Group your sets into matches')).toBeVisible()

    await page.getByRole('button', { name: 'New match' }).click()
    await page.getByRole('textbox', { name: 'Name' }).fill('Club night')
    await page.getByRole('button', { name: 'Create match' }).click()

    await expect(page.getByRole('heading', { name: 'Club night' })).toBeVisible()
})

test('a tap on a day of the calendar sets the date', async ({ app, page }) => {
    await page.clock.install({ time: Date.UTC(2026, 2, 20) })
    await app.start()
    await page.getByRole('tab', { name: 'Matches' }).click()
    await page.getByRole('button', { name: 'New match' }).click()

    await page.getByRole('button', { name: 'Date:' }).click()
    await page.getByTestId('react-native-paper-dates-day-2026-2-14').click()

    await expect(page.getByRole('button', { name: 'Date: 14 Mar 2026' })).toBeVisible()
})

test('a failed write keeps the typed name', async ({ app, page }) => {
    await app.start()
    await page.getByRole('tab', { name: 'Matches' }).click()
    await page.getByRole('button', { name: 'New tournament' }).click()
    await page.getByRole('textbox', { name: 'Name' }).fill('Spring Cup')
    await app.updateDevice({ failingWrites: 'all' })

    await page.getByRole('button', { name: 'Create tournament' }).click()

    await expect(page.getByText('could not be saved')).toBeVisible()
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Spring Cup')
})

test('a best-of-five with side changes goes to the right player', async ({ app, page }) => {
    await app.loadLibrary(matchLibrary)
    await app.start()

    await openCompetition(page, 'Final')

    await expect(page.getByRole('group', { name: 'Score: Ana 3, Ben 2' })).toBeVisible()
    await expect(
        page.getByText('Goals 21–14 (5–3, 2–5, 4–5, 5–1, 5–0)').filter({ visible: true }).last(),
    ).toBeVisible()
})

test('the next set keeps the teams on their changed sides', async ({ app, page }) => {
    await app.loadLibrary(matchLibrary)
    await app.start()
    await openCompetition(page, 'Final')

    await page.getByRole('button', { name: 'Next set' }).click()
    await page.getByRole('button', { name: 'Changed sides' }).click()

    await expect(page.getByRole('button', { name: 'Red player: Ben' })).toBeVisible()
    await expect(page.getByRole('button', { name: 'Match (optional): Final' })).toBeVisible()
})

test('an unreviewed set shows as pending', async ({ app, page }) => {
    await app.loadLibrary(matchLibrary)
    await app.loadSampleSet('review', { set: { competitionId: final.id } })
    await app.start()

    await page.getByRole('tab', { name: 'Matches' }).click()

    await expect(page.getByRole('button', { name: 'Ana 3, Ben 2. 1 set pending' })).toBeVisible()
})

test('deleting an unreviewed set returns to its match', async ({ app, page }) => {
    await app.loadLibrary({ ...matchLibrary, records: [] })
    await app.loadSampleSet('review', { set: { competitionId: final.id } })
    await app.start()
    await openCompetition(page, 'Final')
    await page.getByRole('button', { name: /goals to review/ }).click()

    await chooseMenuItem(page, 'Delete set')
    await page.getByRole('button', { name: 'Delete set' }).click()

    await expect(page.getByRole('heading', { name: 'Final' })).toBeVisible()
})

test('a shared match names its teams and sets won', async ({ app, page }) => {
    await app.loadLibrary(matchLibrary)
    await app.start()
    await openCompetition(page, 'Final')

    await page.getByRole('button', { name: 'Share' }).click()

    await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText('Ana 3–2 Ben')
})

test('a match can be renamed', async ({ app, page }) => {
    await app.loadLibrary(matchLibrary)
    await app.start()
    await openCompetition(page, 'Final')

    await chooseMenuItem(page, 'Edit match')
    await page.getByRole('textbox', { name: 'Name' }).fill('Grand final')
    await page.getByRole('button', { name: 'Save' }).click()

    await expect(page.getByRole('heading', { name: 'Grand final' })).toBeVisible()
})

test('an added set counts for the match', async ({ app, page }) => {
    const records = [...bestOfFive, buildSet(['ben', 'ana'], [6, 7], null)]
    await app.loadLibrary({ ...matchLibrary, records })
    await app.start()
    await openCompetition(page, 'Final')

    await chooseMenuItem(page, 'Add or remove sets')
    await page.getByRole('checkbox', { name: '6–7' }).click()
    await page.getByRole('button', { name: 'Back' }).click()

    await expect(page.getByRole('group', { name: 'Score: Ana 4, Ben 2' })).toBeVisible()
})

test('a removed set no longer counts for the match', async ({ app, page }) => {
    await app.loadLibrary(matchLibrary)
    await app.start()
    await openCompetition(page, 'Final')

    await chooseMenuItem(page, 'Add or remove sets')
    await page.getByRole('checkbox', { name: '5–0' }).click()
    await page.getByRole('button', { name: 'Back' }).click()

    await expect(page.getByRole('group', { name: 'Score: Ana 2, Ben 2' })).toBeVisible()
})

test('a match that is put in a tournament enters its standings', async ({ app, page }) => {
    await app.loadLibrary({ ...matchLibrary, competitions: [cup, final] })
    await app.start()
    await openCompetition(page, 'Spring Cup')

    await page.getByRole('button', { name: 'Add existing matches' }).click()
    await page.getByRole('checkbox', { name: 'Final' }).click()
    await page.getByRole('button', { name: 'Back' }).click()

    await expect(page.getByRole('group', { name: '1. Ana: 1 win, goals 21–14' })).toBeVisible()
})

test('deleting a match keeps its sets', async ({ app, page }) => {
    await app.loadLibrary(matchLibrary)
    await app.start()
    await openCompetition(page, 'Final')

    await chooseMenuItem(page, 'Delete match')
    await page.getByRole('button', { name: 'Delete match' }).click()

    await expect(page.getByText('Group your sets into matches')).toBeVisible()
    await page.getByRole('tab', { name: 'Sets' }).click()
    await expect(page.getByRole('button', { name: /Done\..*1 vs 1/ })).toHaveCount(5)
})

test('deleting a tournament keeps its matches', async ({ app, page }) => {
    await app.loadLibrary(tournamentLibrary)
    await app.start()
    await openCompetition(page, 'Spring Cup')

    await chooseMenuItem(page, 'Delete tournament')
    await page.getByRole('button', { name: 'Delete tournament' }).click()

    await expect(page.getByRole('button', { name: /^Spring Cup/ })).toHaveCount(0)
    await expect(page.getByRole('button', { name: 'Final. Ana 3, Ben 2' })).toBeVisible()
})

test('a tap beside a dialog dismisses it', async ({ app, page }) => {
    await app.loadLibrary(matchLibrary)
    await app.start()
    await openCompetition(page, 'Final')
    await page.getByRole('button', { name: 'Next set' }).click()
    await page.getByRole('dialog').waitFor()

    await page.mouse.click(5, 100)

    await expect(page.getByRole('dialog')).toBeHidden()
})
