import type { Page } from '@playwright/test'
import type { AppDriver } from './appDriver'

export async function openSettings(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'Settings' }).click()
}

/** Saves the files in the open share sheet, closes it, and returns their temporary paths. */
export async function saveSharedFiles(page: Page): Promise<string[]> {
    const shareSheet = page.getByRole('dialog', { name: 'Share sheet' })
    await shareSheet.waitFor()
    const paths: string[] = []
    for (const link of await shareSheet.getByRole('link').all()) {
        const [download] = await Promise.all([page.waitForEvent('download'), link.click()])
        paths.push(await download.path())
    }
    await shareSheet.getByRole('button', { name: 'Done' }).click()
    return paths
}

export async function createBackup(page: Page): Promise<string> {
    await page.getByRole('button', { name: 'Back up now' }).click()
    return (await saveSharedFiles(page))[0]
}

export function pickBackup(app: AppDriver, path: string): Promise<void> {
    return app.pickFile(app.page.getByRole('button', { name: 'Restore a backup' }), path)
}
