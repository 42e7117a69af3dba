import type { Page } from '@playwright/test'
import { MAX_PLAYER_NAME_LENGTH } from '@/types'
import { scene } from '../support/scene'
import { scrollToHeading } from '../support/scrolling'
import { openReport, openSection, selectSampleSet } from '../support/setReport'

const SECTIONS = ['Overview', 'Attack', 'Midfield', 'Defense', 'Possession', 'Tempo', 'Rallies']

async function captureSections(
    page: Page,
    capture: (name: string) => Promise<void>,
    prefix: string,
): Promise<void> {
    for (const section of SECTIONS) {
        await openSection(page, section)
        await capture(`${prefix}-${section.toLowerCase()}`)
    }
}

scene('report of a doubles set', async ({ app, page, capture }) => {
    await app.loadLibrary(selectSampleSet(({ set }) => set.format === '2v2'))
    await openReport(app)
    await captureSections(page, capture, 'report')
    await page
        .getByRole('button', { name: /goal from the/ })
        .first()
        .click()
    await capture('report-replay')
})

scene('charts of a doubles set', async ({ app, page, capture }) => {
    await app.loadLibrary(selectSampleSet(({ set }) => set.format === '2v2'))
    await openReport(app)
    await capture('report-score-course', () => scrollToHeading(page, 'How the score went'))
    await openSection(page, 'Attack')
    await capture('report-shot-map', () => scrollToHeading(page, 'Shot map'))
    await openSection(page, 'Midfield')
    await capture('report-pass-map', () => scrollToHeading(page, 'Pass map'))
    await capture('report-funnel', () => scrollToHeading(page, 'From midfield to goal'))
})

scene('report of a relay with the longest names', async ({ app, page, capture }) => {
    const library = selectSampleSet(({ set }) => set.format === 'relay')
    const players = library.players.map(player => ({
        ...player,
        name: `${player.name} Wolfeschlegelsteinhausenbergerdorff`.slice(0, MAX_PLAYER_NAME_LENGTH),
    }))
    await app.loadLibrary({ ...library, players })
    await openReport(app)
    await capture('report-relay-legs', () => page.getByText('Leg 3').scrollIntoViewIfNeeded())
    await captureSections(page, capture, 'report-relay')
})

scene('report of a set without events', async ({ app, page, capture }) => {
    const library = selectSampleSet(() => true)
    const records = library.records.map(({ set }) => ({ set, possessions: [], goals: [] }))
    await app.loadLibrary({ ...library, records })
    await openReport(app)
    await captureSections(page, capture, 'report-empty')
})

scene('report of a set without tracking', async ({ app, page, capture }) => {
    await app.loadLibrary(selectSampleSet(({ set }) => set.analysisVersion === null))
    await openReport(app)
    await capture('report-untracked')
    await openSection(page, 'Goals')
    await capture('report-untracked-goals')
})

scene('explanation, deletion and sharing', async ({ app, page, capture }) => {
    await app.loadLibrary(selectSampleSet(({ set }) => set.format === '2v2'))
    await openReport(app)
    await page.getByRole('button', { name: /^Conversion/ }).click()
    await capture('report-explanation')
    await openReport(app)
    await page.getByRole('button', { name: 'More actions' }).click()
    await capture('report-menu')
    await page.getByRole('button', { name: 'Delete set' }).click()
    await capture('report-delete')
    await page.getByRole('button', { name: 'Cancel' }).click()
    await page.getByRole('button', { name: 'Share' }).click()
    await page.getByRole('dialog', { name: 'Share sheet' }).waitFor()
    await capture('report-share')
})
