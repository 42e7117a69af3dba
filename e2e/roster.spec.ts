import type { Page } from '@playwright/test'
import { playerFactory } from '../test/factories'
import { buildSingles, GOAL_OF_A } from '../test/statistics/profile/buildPlayerSets'
import {
    choosePlayerAction,
    getOpponentRows,
    getRosterRow,
    openPlayersTab,
    openProfile,
} from './support/players'
import { SAMPLE_PLAYERS } from './support/sampleSet'
import { expect, test } from './support/test'

const library = { players: SAMPLE_PLAYERS, records: [buildSingles([GOAL_OF_A])] }

async function submitName(page: Page, name: string, buttonName = 'Add'): Promise<void> {
    await page.getByRole('textbox', { name: 'Name' }).fill(name)
    await page.getByRole('button', { name: buttonName, exact: true }).click()
}

async function confirmDeletion(page: Page, name: string): Promise<void> {
    const dialog = page.getByRole('dialog', { name: `Delete ${name}?` })
    await dialog.getByRole('button', { name: 'Delete player' }).click()
}

test('a player can be created from the empty state', async ({ app, page }) => {
    await openPlayersTab(app)
    await page.getByRole('button', { name: 'Add a player' }).click()

    await submitName(page, '  田中 由紀 ')

    await expect(getRosterRow(page, '田中 由紀')).toContainText('No finished sets yet')
})

test('a name of 41 characters is refused', async ({ app, page }) => {
    await openPlayersTab(app)
    await page.getByRole('button', { name: 'Add a player' }).click()

    await submitName(page, 'x'.repeat(41))

    await expect(page.getByText('Use 40 characters or fewer')).toBeVisible()
})

test('a duplicate name gets a warning and can be saved', async ({ app, page }) => {
    await app.loadLibrary(library)
    await openPlayersTab(app)
    await page.getByRole('button', { name: 'New player' }).click()

    await page.getByRole('textbox', { name: 'Name' }).fill('Ana')
    await expect(page.getByText('Another player has this name')).toBeVisible()

    await page.getByRole('button', { name: 'Add', exact: true }).click()
    await expect(getRosterRow(page, 'Ana')).toHaveCount(2)
})

test('a failed write keeps the typed name', async ({ app, page }) => {
    await openPlayersTab(app)
    await page.getByRole('button', { name: 'Add a player' }).click()
    await app.updateDevice({ failingWrites: 'database' })

    await submitName(page, 'Ana')

    await expect(page.getByText('This could not be saved')).toBeVisible()
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Ana')
})

test("a renamed player has the new name in an opponent's profile", async ({ app, page }) => {
    await app.loadLibrary(library)
    await openPlayersTab(app)

    await choosePlayerAction(page, 'Ben', 'Rename player')
    await submitName(page, 'Benno', 'Save')

    await openProfile(page, 'Ana')
    await expect(getOpponentRows(page, 'Benno')).toBeVisible()
})

test('a deletion names the sets that keep an unknown player', async ({ app, page }) => {
    await app.loadLibrary(library)
    await openPlayersTab(app)

    await choosePlayerAction(page, 'Ben', 'Delete player')
    await expect(page.getByText('1 set will stay and show “Unknown player”')).toBeVisible()
    await expect(page.getByText('Ana vs Ben')).toBeVisible()
    await confirmDeletion(page, 'Ben')

    await openProfile(page, 'Ana')
    await expect(getOpponentRows(page, 'Unknown player')).toBeVisible()
})

test('deleting a player on their profile returns to the roster', async ({ app, page }) => {
    await app.loadLibrary(library)
    await openPlayersTab(app)
    await openProfile(page, 'Ana')

    await choosePlayerAction(page, 'Ana', 'Delete player')
    await confirmDeletion(page, 'Ana')

    await expect(getRosterRow(page, 'Ben')).toBeVisible()
    await expect(getRosterRow(page, 'Ana')).toBeHidden()
})

test('a search finds a name at the end of a long roster', async ({ app, page }) => {
    const players = [...playerFactory.buildList(200), playerFactory.build({ name: 'Zoë' })]
    await app.loadLibrary({ players })
    await openPlayersTab(app)

    await page.getByRole('textbox', { name: 'Search players' }).fill('zoe')

    await expect(getRosterRow(page, '.+')).toHaveText([/Zoë/])
})

test('a search without results offers to add the name', async ({ app, page }) => {
    await app.loadLibrary(library)
    await openPlayersTab(app)
    await page.getByRole('textbox', { name: 'Search players' }).fill('Cy')

    await page.getByRole('button', { name: 'Add this player' }).click()
    await page.getByRole('button', { name: 'Add', exact: true }).click()

    await expect(getRosterRow(page, 'Cy')).toBeVisible()
})
