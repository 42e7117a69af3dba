import type { Locator } from '@playwright/test'
import { openPlayersTab, openProfile } from './support/players'
import { confirmAllGoals, getBounds, getButton, openSampleSet } from './support/review'
import { openSettings } from './support/settings'
import { expect, test } from './support/test'

const TAP_INTERVAL_MS = 100
/** Long enough for a wrongly pressed control to take effect. */
const SETTLE_MS = 500

/** The second tap goes to whatever the first one has put under the finger. */
async function doubleTap(target: Locator): Promise<void> {
    const page = target.page()
    await target.click({ trial: true })
    const { x, y, width, height } = await getBounds(target)
    await page.mouse.click(x + width / 2, y + height / 2)
    await page.waitForTimeout(TAP_INTERVAL_MS)
    await page.mouse.click(x + width / 2, y + height / 2)
    await page.waitForTimeout(SETTLE_MS)
}

test('a double tap on Back goes back one screen', async ({ app, page }) => {
    await app.start()
    await openSettings(page)
    await page.getByRole('button', { name: /licenses/i }).click()

    await doubleTap(getButton(page, 'Back'))

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
})

test('a double tap on a menu button leaves the menu open', async ({ app, page }) => {
    await openSampleSet(app, 'done')

    await doubleTap(getButton(page, 'More actions'))

    await expect(page.getByRole('dialog')).toBeVisible()
})

test("a double tap on a sheet's backdrop does not press the button under it", async ({
    app,
    page,
}) => {
    await app.loadSampleSet('done')
    await openPlayersTab(app)
    await openProfile(page, 'Ana')
    const { x, y, width, height } = await getBounds(getButton(page, 'Back'))
    await getButton(page, /^Period:/).click()
    await page.getByRole('dialog').waitFor()

    await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: TAP_INTERVAL_MS / 2 })
    await page.waitForTimeout(SETTLE_MS)

    await expect(getButton(page, /^Period:/)).toBeVisible()
})

test('a double tap on Finish review does not press Finish, which lies over it in landscape', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 640, height: 360 })
    await openSampleSet(app, 'review')
    await confirmAllGoals(page)

    await doubleTap(getButton(page, 'Finish review'))

    await expect(page.getByRole('dialog', { name: 'Finish review?' })).toBeVisible()
})
