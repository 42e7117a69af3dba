import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import type { AppDriver } from './support/appDriver'
import { openSection } from './support/setReport'
import { createBackup, openSettings, pickBackup, saveSharedFiles } from './support/settings'
import { expect, test } from './support/test'

const BACKUP_FIXTURE_PATH = 'test/fixtures/backup-v1.json'
const SECTION_NAMES = ['Attack', 'Midfield', 'Defense', 'Possession', 'Tempo']

function tapButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name, exact: true }).click()
}

async function deleteAllData(page: Page): Promise<void> {
    await tapButton(page, 'Delete all data')
    await tapButton(page, 'Delete all')
    await expect(page.getByText('All data deleted')).toBeVisible()
}

async function restoreBackup(app: AppDriver, path: string): Promise<void> {
    await pickBackup(app, path)
    await tapButton(app.page, 'Restore')
    await expect(app.page.getByText('Backup restored')).toBeVisible()
}

/** A section stays mounted once it has been shown, so the text holds them all. */
async function readSections(page: Page): Promise<string> {
    for (const name of SECTION_NAMES) {
        await openSection(page, name)
    }
    await page.getByText('Usual hold').first().waitFor()
    return page.locator('body').innerText()
}

async function readReportAndProfile(app: AppDriver): Promise<string[]> {
    const { page } = app
    await app.start()
    await page
        .getByRole('button', { name: /\. Done\./ })
        .first()
        .click()
    const report = await readSections(page)
    await tapButton(page, 'Back')
    await page.getByRole('tab', { name: 'Players' }).click()
    await page.getByRole('button', { name: /^Mara Lindqvist/ }).click()
    return [report, await readSections(page)]
}

test('backup, delete all and restore give the same report and profile', async ({ app, page }) => {
    await app.loadSampleSeason()
    const expectedTexts = await readReportAndProfile(app)
    await app.start()
    await openSettings(page)

    const backupPath = await createBackup(page)
    await deleteAllData(page)
    await restoreBackup(app, backupPath)

    expect(await readReportAndProfile(app)).toEqual(expectedTexts)
})

test('a backup shows its date', async ({ app, page }) => {
    await app.loadSampleSet('done')
    await app.start()
    await openSettings(page)
    await expect(page.getByText('No backup yet')).toBeVisible()

    await createBackup(page)

    await expect(page.getByText(/^Last backup \d+ \w+ \d{4}$/)).toBeVisible()
})

test('restored sets appear on Home at once', async ({ app, page }) => {
    await app.start()
    await openSettings(page)

    await restoreBackup(app, BACKUP_FIXTURE_PATH)
    await tapButton(page, 'Back')

    await expect(page.getByRole('button', { name: /\. Done\./ })).toHaveCount(4)
})

test('a second restore has nothing to add', async ({ app, page }) => {
    await app.start()
    await openSettings(page)
    await restoreBackup(app, BACKUP_FIXTURE_PATH)

    await pickBackup(app, BACKUP_FIXTURE_PATH)

    await expect(page.getByText('Nothing to add')).toBeVisible()
})

test('a foreign file is refused with its cause', async ({ app, page }) => {
    await app.start()
    await openSettings(page)

    await pickBackup(app, 'package.json')

    await expect(page.getByText('This file is not a Fivebar backup.')).toBeVisible()
})

test('a failed restore shows a message and keeps its dialog', async ({ app, page }) => {
    await app.start()
    await openSettings(page)
    await pickBackup(app, BACKUP_FIXTURE_PATH)
    await expect(page.getByText('4 sets')).toBeVisible()
    await app.updateDevice({ failingWrites: 'all' })

    await tapButton(page, 'Restore')

    await expect(page.getByText('This could not be saved.')).toBeVisible()
    await expect(page.getByText('4 sets')).toBeVisible()
})

test('deleting all data removes unreviewed sets and their videos', async ({ app, page }) => {
    await app.loadSampleSet('review')
    await app.start()
    await openSettings(page)
    await expect(page.getByText('1 video waiting')).toBeVisible()

    await deleteAllData(page)
    await tapButton(page, 'Back')

    await expect(page.getByText('No sets yet')).toBeVisible()
    expect(await app.listVideoFiles()).toEqual([])
})

test('the export shares sets and possessions as CSV', async ({ app, page }) => {
    await app.loadSampleSet('done')
    await app.start()
    await openSettings(page)

    await page.getByRole('button', { name: /Export for a spreadsheet/ }).click()

    const [setsPath, possessionsPath] = await saveSharedFiles(page)
    expect(await readFile(setsPath, 'utf8')).toContain('Ana,Red,1,Ben,Blue,1')
    expect(await readFile(possessionsPath, 'utf8')).toContain('A,Ana,Attack')
})

test('the chosen theme overrides the system after a restart', async ({ app, page }) => {
    const title = page.getByRole('heading', { name: 'Settings' })
    await app.start()
    await openSettings(page)
    await page.getByRole('radio', { name: 'Light' }).click()
    await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked()

    await app.start()
    await openSettings(page)

    await expect(title).toHaveCSS('color', 'rgb(22, 24, 27)')
})
