import { createReadStream } from 'node:fs'
import type { Page } from '@playwright/test'
import { VIDEO_DIRECTORY } from '../dev/preview/devicePaths'
import { chooseMenuItem, getButton } from './support/review'
import { addPlayerToSlot, choosePlayerForSlot, enterFirstSingles } from './support/setupForm'
import { expect, test } from './support/test'
import { createSampleVariant, SAMPLE_VIDEO_PATH } from './support/videos'

async function openEditSet(page: Page): Promise<void> {
    await page.getByRole('button', { name: /Done\./ }).click()
    await chooseMenuItem(page, 'Edit set')
}

test('a set needs its players', async ({ app, page }) => {
    await app.start()
    await page.getByRole('button', { name: 'Film your first set' }).click()

    await page.getByRole('button', { name: 'Film set' }).click()

    await expect(page.getByText('Choose a player for every position.')).toBeVisible()
})

test('the last choices are remembered after a restart', async ({ app, page }) => {
    await app.start()
    await enterFirstSingles(page)
    await page.getByRole('radio', { name: 'Behind a goal' }).click()
    await app.pickFile(getButton(page, 'Import video'), SAMPLE_VIDEO_PATH)
    await getButton(page, 'Analyze').waitFor()

    await app.start()
    await page.getByRole('button', { name: 'New set' }).click()

    await expect(page.getByRole('button', { name: 'Blue player: Ben' })).toBeVisible()
    await expect(page.getByRole('radio', { name: 'Behind a goal' })).toBeChecked()
})

test('a video under 20 seconds is refused with a link to the guide', async ({ app, page }) => {
    await app.start()
    await enterFirstSingles(page)

    await app.pickFile(getButton(page, 'Import video'), createSampleVariant(5))

    await expect(page.getByText('This video is too short')).toBeVisible()
    await page.getByRole('dialog').getByRole('button', { name: 'Filming guide' }).click()
    await expect(page.getByRole('heading', { name: 'Filming guide' })).toBeVisible()
})

test('denied library access links to the system settings', async ({ app, page }) => {
    await app.updateDevice({ isLibraryDenied: true })
    await app.start()
    await enterFirstSingles(page)

    await getButton(page, 'Import video').click()
    await page.getByRole('button', { name: 'Open settings' }).click()

    await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible()
})

test('a video that belongs to no set is offered back', async ({ app, page }) => {
    await app.storage.writeFile(`${VIDEO_DIRECTORY}/lost.mp4`, createReadStream(SAMPLE_VIDEO_PATH))
    await app.start()

    await page.getByRole('button', { name: 'Make it a set' }).click()
    await addPlayerToSlot(page, 'Red player', 'Ana')
    await addPlayerToSlot(page, 'Blue player', 'Ben')
    await page.getByRole('button', { name: 'Use recovered video' }).click()

    await expect(getButton(page, 'Analyze')).toBeVisible()
})

test('swapping the sides gives each team the other’s goals', async ({ app, page }) => {
    await app.loadSampleSet('done', { editGoals: goals => goals.filter(goal => goal.team === 'A') })
    await app.start()
    await openEditSet(page)

    await page.getByRole('button', { name: 'Swap sides' }).click()
    await page.getByRole('button', { name: 'Save' }).click()

    await expect(page.getByRole('group', { name: /Ben \(Red\) 1, Ana \(Blue\) 0/ })).toBeVisible()
})

test('going back with an unsaved edit asks first', async ({ app, page }) => {
    await app.loadSampleSet('done')
    await app.start()
    await openEditSet(page)
    await page.getByRole('button', { name: 'Swap sides' }).click()

    await page.getByRole('button', { name: 'Back' }).click()
    await page.getByRole('button', { name: 'Keep editing' }).click()

    await expect(page.getByRole('button', { name: 'Red player: Ben' })).toBeVisible()
})

test('a four-leg relay gives each leg the goals up to its score', async ({ app, page }) => {
    // Each of the four repetitions has a goal for Blue and then one for Red.
    await app.loadSampleSet('done', { loopCount: 4 })
    await app.start()
    await openEditSet(page)
    await page.getByRole('radio', { name: 'Relay' }).click()
    for (let goalsPerLeg = 10; goalsPerLeg > 1; goalsPerLeg -= 1) {
        await page.getByRole('button', { name: 'Goals per leg: decrease' }).click()
    }
    await page.getByRole('button', { name: 'Add a leg' }).click()
    await page.getByRole('button', { name: 'Add a leg' }).click()
    await addPlayerToSlot(page, 'Red attack, leg 2', 'Cleo')
    await addPlayerToSlot(page, 'Blue attack, leg 2', 'Dan')
    for (const leg of [3, 4]) {
        await choosePlayerForSlot(page, `Red attack, leg ${leg}`, leg === 3 ? 'Ana' : 'Cleo')
        await choosePlayerForSlot(page, `Blue attack, leg ${leg}`, 'Ben')
    }

    await page.getByRole('button', { name: 'Save' }).click()

    const legs = page.getByRole('group').filter({ hasText: /^Leg \d/ })
    await expect(legs).toHaveText([
        /Total 0–1Ana.*Ben/,
        /Total 1–2Cleo.*Dan/,
        /Total 2–3Ana.*Ben/,
        /Total 4–4Cleo.*Ben/,
    ])
})
