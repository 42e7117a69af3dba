import type { Page } from '@playwright/test'
import type { AppDriver } from './appDriver'
import { getButton } from './review'
import { enterFirstSingles } from './setupForm'

export function pressButton(page: Page, name: string): Promise<void> {
    return getButton(page, name).click()
}

/** Starts a fresh install and opens Capture for Ana against Ben. */
export async function openCapture(app: AppDriver): Promise<void> {
    await app.start()
    await enterFirstSingles(app.page)
    await pressButton(app.page, 'Film set')
}

/** Presses Record and waits for the countdown to end. */
export async function startRecording(page: Page): Promise<void> {
    await pressButton(page, 'Record')
    await page.getByRole('timer').waitFor()
}
