import { expect, scene } from '../support/scene'
import { addPlayerToSlot, choosePlayerForSlot, enterFirstSingles } from '../support/setupForm'
import { createSampleVariant } from '../support/videos'

const LONGEST_NAME = 'Maximiliane Featherstonehaugh-Villanueva'

scene('new set of a fresh install', async ({ app, page, capture }) => {
    await app.start()
    await page.getByRole('button', { name: 'Film your first set' }).click()
    await page.getByRole('button', { name: 'Film set' }).click()
    await capture('new-set-missing-players')
    await page.getByRole('button', { name: 'Red player:' }).click()
    await capture('new-set-empty-roster')
})

scene('new doubles set and relay', async ({ app, page, capture }) => {
    await app.loadSampleSeason()
    await app.start()
    await page.getByRole('button', { name: 'New set' }).click()
    await page.getByRole('radio', { name: '2 vs 2' }).click()
    await choosePlayerForSlot(page, 'Red attack', 'Mara')
    await addPlayerToSlot(page, 'Red defense', LONGEST_NAME)
    await choosePlayerForSlot(page, 'Blue attack', 'Jonas')
    await capture('new-set-doubles')
    await page.getByRole('button', { name: 'Blue defense:' }).click()
    await capture('new-set-player-picker')
    await page.getByRole('button', { name: 'Close' }).click()
    await page.getByRole('button', { name: 'Left team color' }).click()
    await capture('new-set-color-picker')
    await page.getByRole('button', { name: 'Close' }).click()
    await page.getByRole('button', { name: 'Match (optional)' }).click()
    await capture('new-set-match-picker')
    await page.getByRole('button', { name: 'Close' }).click()
    await page.getByRole('radio', { name: 'Relay' }).click()
    await capture('new-set-relay')
    await page.getByRole('button', { name: 'Back' }).click()
    await capture('new-set-discard')
})

scene('import refused', async ({ app, page, capture }) => {
    await app.start()
    await enterFirstSingles(page)
    await app.pickFile(page.getByRole('button', { name: 'Import video' }), createSampleVariant(5))
    await expect(page.getByText('too short')).toBeVisible()
    await capture('import-too-short')
    await page.getByRole('button', { name: 'Close' }).click()
    await app.updateDevice({ isLibraryDenied: true })
    await page.getByRole('button', { name: 'Import video' }).click()
    await capture('import-denied')
})

scene('edit a doubles set', async ({ app, page, capture }) => {
    await app.loadSampleSeason()
    await app.start()
    await page.getByRole('button', { name: /Final · Set 1/ }).click()
    await page.getByRole('button', { name: 'More actions' }).click()
    await page.getByRole('button', { name: 'Edit set' }).click()
    await capture('edit-set')
    await page.getByRole('button', { name: 'Red switched positions' }).click()
    await capture('edit-set-moment-picker')
    await page
        .getByRole('button', { name: /^After/ })
        .first()
        .click()
    await capture('edit-set-switches', () =>
        page.getByRole('button', { name: 'Blue switched positions' }).scrollIntoViewIfNeeded(),
    )
    await page.getByRole('button', { name: 'Date:' }).click()
    await capture('edit-set-date')
})
