import type { Page } from '@playwright/test'
import type { SetRecord } from '@/types'
import { generateSeason } from '../../dev/sampleSeason/generateSeason'
import type { AppDriver, Library } from './appDriver'

/** The sample season's players and matches with only the first set that `isSelected` accepts. */
export function selectSampleSet(isSelected: (record: SetRecord) => boolean): Required<Library> {
    const season = generateSeason({ seed: 1, playerCount: 8, setCount: 30, endAt: Date.now() })
    return { ...season, records: season.records.filter(isSelected).slice(0, 1) }
}

/** Starts the app and opens the report of its only done set. */
export async function openReport(app: AppDriver): Promise<void> {
    await app.start()
    await app.page.getByRole('button', { name: /\. Done\./ }).click()
    await app.page.getByRole('tab', { name: 'Overview' }).waitFor()
}

export async function openSection(page: Page, name: string): Promise<void> {
    await page.getByRole('tab', { name }).click()
    await page.getByRole('tab', { name, selected: true }).waitFor()
}
