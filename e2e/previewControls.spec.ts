import type { FrameLocator, Page } from '@playwright/test'
import { getButton } from './support/review'
import { expect, test } from './support/test'

// Without an emulated color scheme, the frame follows the theme control.
test.use({ viewport: { width: 1400, height: 950 }, colorScheme: null })

function getAppFrame(page: Page): FrameLocator {
    return page.frameLocator('iframe')
}

function pressControl(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name, exact: true }).click()
}

test('the sample season replaces the empty state', async ({ app: { page } }) => {
    await page.goto('/')

    await pressControl(page, 'Load sample season')

    await expect(getAppFrame(page).getByText(/Mara/).first()).toBeVisible()
})

test('a fresh install removes the stored sets', async ({ app, page }) => {
    await app.loadSampleSet('review')
    await page.goto('/')
    await expect(getAppFrame(page).getByText('Ana').first()).toBeVisible()

    await pressControl(page, 'Fresh install')

    await expect(getAppFrame(page).getByText('No sets yet')).toBeVisible()
})

test("the theme control sets the app's system theme", async ({ app: { page } }) => {
    const prefersDarkTheme = (): Promise<boolean> =>
        getAppFrame(page)
            .locator('body')
            .evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches)
    await page.goto('/')
    await expect.poll(prefersDarkTheme).toBe(true)

    await pressControl(page, 'Light')

    await expect.poll(prefersDarkTheme).toBe(false)
})

test('a list under another screen stays virtualized, as on a phone', async ({ app, page }) => {
    await app.loadSampleSeason()
    await app.start()

    await getButton(page, /Done\./)
        .first()
        .click()
    await page.getByRole('img').first().waitFor()

    // The season has 72 sets.
    expect(await page.locator('[aria-label*=". Done."]').count()).toBeLessThan(30)
})
