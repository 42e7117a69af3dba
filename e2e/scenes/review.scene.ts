import { buildTeams, playerFactory } from '../../test/factories'
import {
    chooseMenuItem,
    confirmAllGoals,
    decideNextGoal,
    finishReview,
    getButton,
    openSampleSet,
    restartAndOpenSet,
    scrubTo,
} from '../support/review'
import { scene } from '../support/scene'

const PARTNERS = [
    playerFactory.build({ id: 'max', name: 'Maximiliane Featherstonehaugh-Villanueva' }),
    playerFactory.build({ id: 'theo', name: 'Theo' }),
]

scene('goal review', async ({ app, page, capture }) => {
    await openSampleSet(app, 'review', { loopCount: 4 })
    await decideNextGoal(page, 'Confirm')
    await decideNextGoal(page, 'Reject')
    await getButton(page, 'Play on').waitFor()
    await capture('review')
    await getButton(page, 'Full screen').click()
    await capture('review-full-screen')
    await getButton(page, 'Exit full screen').click()
    await page.getByTestId('score-panel').click()
    await capture('review-statistics')
    await getButton(page, 'Close').click()
    await getButton(page, 'Add goal').click()
    await page.getByRole('radio', { name: 'Blue' }).click()
    await capture('review-add-goal')
})

scene('score check and finish', async ({ app, page, capture }) => {
    await openSampleSet(app, 'review', { loopCount: 2 })
    await decideNextGoal(page, 'Reject')
    await confirmAllGoals(page)
    await capture('review-score-check')
    await getButton(page, 'Finish review').click()
    await capture('review-finish')
})

scene('split of a doubles video', async ({ app, page, capture }) => {
    await app.loadLibrary({ players: PARTNERS })
    await openSampleSet(app, 'review', {
        loopCount: 2,
        set: { format: '2v2', teams: buildTeams(['ana', 'max'], ['ben', 'theo']) },
        editGoals: goals =>
            [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(index => ({
                ...goals[1],
                id: `goal-${index}`,
                tMs: 5000 + 8000 * index,
                state: index < 5 ? 'confirmed' : 'pending',
            })),
    })
    await scrubTo(page, 0.52)
    await chooseMenuItem(page, 'Red switched positions')
    await capture('review-split-suggestion')
    await getButton(page, 'Split here').click()
    await page.getByRole('radio', { name: 'Yes' }).click()
    await capture('review-split')
    await getButton(page, 'Split').click()
    await page.getByText('5 of 5').waitFor()
    await page.getByRole('alert').waitFor({ state: 'hidden' })
    await finishReview(page)
    await capture('review-next-set')
})

scene('relay review', async ({ app, page, capture }) => {
    await app.loadLibrary({ players: PARTNERS })
    const teams = buildTeams(['ana'], ['ben'])
    teams.A.segments.push({ startMs: null, attackPlayerId: 'max', defensePlayerId: 'max' })
    teams.B.segments.push({ startMs: null, attackPlayerId: 'theo', defensePlayerId: 'theo' })
    await openSampleSet(app, 'review', {
        loopCount: 2,
        set: { format: 'relay', goalsPerLeg: 1, teams },
    })
    await capture('review-relay')
    await getButton(page, 'More actions').click()
    await capture('review-menu')
})

scene('review by hand, without the video', async ({ app, page, capture }) => {
    await app.loadSampleSet('failed')
    await app.deleteVideoFiles()
    await restartAndOpenSet(app)
    await page.getByRole('button', { name: 'Enter the goals by hand' }).click()
    await page.getByText('No goals yet').waitFor()
    await capture('review-manual-missing-video')
})
