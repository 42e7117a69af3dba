import type { Page } from '@playwright/test'
import { MAX_PLAYER_NAME_LENGTH } from '@/types'
import { generateSeason } from '../../dev/sampleSeason/generateSeason'
import {
    choosePeriod,
    choosePlayerAction,
    getOpponentRows,
    openPlayersTab,
    openProfile,
} from '../support/players'
import { scene } from '../support/scene'
import { scrollToHeading } from '../support/scrolling'
import { openSection, selectSampleSet } from '../support/setReport'

const MAIN_PLAYER = 'Mara Lindqvist'

async function openFirstProfileWithSets(page: Page): Promise<void> {
    await page
        .getByRole('button', { name: /\. 1 set · / })
        .first()
        .click()
}

scene('roster without players', async ({ app, page, capture }) => {
    await openPlayersTab(app)
    await capture('players-empty')
    await page.getByRole('button', { name: 'Add a player' }).click()
    await page.getByRole('button', { name: 'Add', exact: true }).click()
    await capture('players-new-error')
    await page.getByRole('textbox', { name: 'Name' }).fill('Ana')
    await page.getByRole('button', { name: 'Add', exact: true }).click()
    await openProfile(page, 'Ana')
    await capture('profile-empty')
})

scene('roster of the sample season', async ({ app, page, capture }) => {
    await app.loadSampleSeason()
    await openPlayersTab(app)
    await capture('players')
    await page.getByRole('textbox', { name: 'Search players' }).fill('Mara')
    await choosePlayerAction(page, MAIN_PLAYER, 'Delete player')
    await capture('players-delete')
    await page.getByRole('button', { name: 'Cancel' }).click()
    await page.getByRole('textbox', { name: 'Search players' }).fill('Zoe')
    await capture('players-no-result')
    await page.getByRole('button', { name: 'New player' }).click()
    await page.getByRole('textbox', { name: 'Name' }).fill(MAIN_PLAYER)
    await capture('players-duplicate')
})

scene('profile overview', async ({ app, page, capture }) => {
    await app.loadSampleSeason()
    await openPlayersTab(app)
    await openProfile(page, MAIN_PLAYER)
    await capture('profile')
    await capture('profile-opponents', () => scrollToHeading(page, 'Against opponents'))
    await capture('profile-sets', () => scrollToHeading(page, 'Recent sets'))
})

scene('profile sections and pickers', async ({ app, page, capture }) => {
    await app.loadSampleSeason()
    await openPlayersTab(app)
    await openProfile(page, MAIN_PLAYER)
    await page.getByRole('button', { name: /^Trend of/ }).click()
    await capture('profile-statistic')
    await page.getByRole('button', { name: 'Close' }).click()
    for (const section of ['Attack', 'Midfield', 'Defense', 'Possession', 'Tempo']) {
        await openSection(page, section)
        await capture(`profile-${section.toLowerCase()}`)
    }
    await page.getByRole('radio', { name: 'Singles' }).click()
    await choosePeriod(page, 'Last 7 days')
    await capture('profile-filtered')
    await page.getByRole('button', { name: /^Period:/ }).click()
    await capture('profile-period')
})

scene('head to head', async ({ app, page, capture }) => {
    await app.loadSampleSeason()
    await openPlayersTab(app)
    await openProfile(page, MAIN_PLAYER)
    await getOpponentRows(page).first().click()
    await capture('head-to-head')
    await capture('head-to-head-scouting', () => scrollToHeading(page, /^Scouting/))
    await capture('head-to-head-levels', () => scrollToHeading(page, MAIN_PLAYER))
    await openSection(page, 'Midfield')
    await capture('head-to-head-midfield')
})

scene('the longest names', async ({ app, page, capture }) => {
    const season = generateSeason({ seed: 1, playerCount: 8, setCount: 200, endAt: Date.now() })
    const players = season.players.map(player => ({
        ...player,
        name: `${player.name} Wolfeschlegelsteinhausenbergerdorff`.slice(0, MAX_PLAYER_NAME_LENGTH),
    }))
    await app.loadLibrary({ ...season, players })
    await openPlayersTab(app)
    await capture('players-long')
    await openProfile(page, players[0].name)
    await capture('profile-long', () => scrollToHeading(page, 'Against opponents'))
    await getOpponentRows(page).first().click()
    await capture('head-to-head-long', () => scrollToHeading(page, /^Scouting/))
})

scene('a single set', async ({ app, page, capture }) => {
    await app.loadLibrary(selectSampleSet(({ set }) => set.format === '2v2'))
    await openPlayersTab(app)
    await openFirstProfileWithSets(page)
    await capture('profile-single-set')
    await getOpponentRows(page).first().click()
    await capture('head-to-head-single-set')
})

scene('a set without tracking', async ({ app, page, capture }) => {
    await app.loadLibrary(selectSampleSet(({ set }) => set.analysisVersion === null))
    await openPlayersTab(app)
    await openFirstProfileWithSets(page)
    await capture('profile-untracked')
    await getOpponentRows(page).first().click()
    await capture('head-to-head-untracked')
})
