import type { Locator, Page } from '@playwright/test'
import type { AppDriver } from './appDriver'

export async function openPlayersTab(app: AppDriver): Promise<void> {
    await app.start()
    await app.page.getByRole('tab', { name: 'Players' }).click()
}

/** Needs the Players tab. */
export async function openProfile(page: Page, name: string): Promise<void> {
    await getRosterRow(page, name).click()
    await page.getByRole('heading', { name }).first().waitFor()
}

export function getRosterRow(page: Page, name: string): Locator {
    return page.getByRole('button', { name: new RegExp(`^${name}\\. `) })
}

export function getOpponentRows(page: Page, name = '.+'): Locator {
    return page.getByRole('button', { name: new RegExp(`^${name}: \\d+ sets?, goals`) })
}

export async function choosePlayerAction(page: Page, name: string, action: string): Promise<void> {
    await page.getByRole('button', { name: `More actions for ${name}` }).click()
    await page.getByRole('button', { name: action }).click()
}

export async function choosePeriod(page: Page, period: string): Promise<void> {
    await page.getByRole('button', { name: /^Period:/ }).click()
    await page.getByRole('dialog').getByRole('button', { name: period }).click()
}
