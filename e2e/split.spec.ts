import type { Page } from '@playwright/test'
import type { AppDriver } from './support/appDriver'
import {
    chooseMenuItem,
    confirmAllGoals,
    decideNextGoal,
    finishReview,
    getButton,
    openSampleSet,
    scrubTo,
} from './support/review'
import { expect, test } from './support/test'

/** Splits the sample, played twice, between its repetitions. Each has a Blue and then a Red goal. */
async function splitVideoOfTwoSets(app: AppDriver, sideChange: 'Yes' | 'No'): Promise<void> {
    const { page } = app
    await openSampleSet(app, 'review', { loopCount: 2 })
    await getButton(page, 'Pause').click()
    await scrubTo(page, 0.5)
    await chooseMenuItem(page, 'Split into two sets')
    await page.getByRole('radio', { name: sideChange }).click()
    await getButton(page, 'Split').click()
    await expect(page.getByText('0 of 2 checked')).toBeVisible()
}

async function reviewSet(page: Page, winner: 'Red' | 'Blue'): Promise<void> {
    await decideNextGoal(page, winner === 'Blue' ? 'Confirm' : 'Reject')
    await decideNextGoal(page, winner === 'Red' ? 'Confirm' : 'Reject')
    await finishReview(page)
}

test('two sets with a side change are split and reviewed to the right match score', async ({
    app,
    page,
}) => {
    await splitVideoOfTwoSets(app, 'Yes')

    // Ana wins the first set with Red, and the second with Blue.
    await reviewSet(page, 'Red')
    await getButton(page, 'Review next set').click()
    await reviewSet(page, 'Blue')

    await app.start()
    await page.getByRole('tab', { name: 'Matches' }).click()
    await expect(page.getByRole('button', { name: /Ana 2, Ben 0/ })).toBeVisible()
})

test('the video goes with its last set, as each warning says', async ({ app, page }) => {
    await splitVideoOfTwoSets(app, 'No')

    await confirmAllGoals(page)
    await getButton(page, 'Finish review').click()
    await expect(page.getByText('The video stays until its last set is done')).toBeVisible()
    await getButton(page, 'Finish').click()
    await getButton(page, 'Review next set').click()
    expect(await app.listVideoFiles()).toHaveLength(1)

    await confirmAllGoals(page)
    await getButton(page, 'Finish review').click()
    await expect(page.getByText('The video will be deleted')).toBeVisible()
    await getButton(page, 'Finish').click()
    await expect.poll(() => app.listVideoFiles()).toEqual([])
})

test('play after a winning score is suggested as a split', async ({ app, page }) => {
    await openSampleSet(app, 'review', {
        loopCount: 5,
        editGoals: goals =>
            goals.map((goal, index) => ({
                ...goal,
                team: 'A',
                state: index < 5 ? 'confirmed' : 'pending',
            })),
    })
    await expect(page.getByText('after a winning score of 5–0')).toBeVisible()

    await getButton(page, 'Split here').click()

    await expect(page.getByText('Did the teams change sides?')).toBeVisible()
})
