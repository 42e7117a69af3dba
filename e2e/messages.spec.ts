import { getButton } from './support/review'
import { expect, test } from './support/test'

/** Longer than a message is protected from dismissal, and much shorter than its timeout. */
const READING_TIME_MS = 1000

test.beforeEach(async ({ app, page }) => {
    await app.start()
    await getButton(page, 'Film your first set').click()
    await getButton(page, 'Film set').click()
    await page.getByRole('alert').waitFor()
    await page.waitForTimeout(READING_TIME_MS)
})

test('a message goes when a sheet opens', async ({ page }) => {
    await page.getByRole('button', { name: 'Red player:' }).click()

    await expect(page.getByRole('alert')).toBeHidden({ timeout: READING_TIME_MS })
})

test('a message does not follow to another screen', async ({ page }) => {
    await getButton(page, 'Back').click()

    await expect(page.getByRole('alert')).toBeHidden({ timeout: READING_TIME_MS })
})
