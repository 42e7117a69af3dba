import { SET_STATUSES } from '@/types'
import { expect, scene } from '../support/scene'

scene('home of a fresh install', async ({ app, page, capture }) => {
    await app.start()
    await expect(page.getByText('No sets yet')).toBeVisible()
    await capture('home-empty')
})

scene('home with a set in each status', async ({ app, capture }) => {
    for (const status of SET_STATUSES) {
        await app.loadSampleSet(status)
    }
    await app.start()
    await capture('home-statuses')
})

scene('home with the sample season', async ({ app, capture }) => {
    await app.loadSampleSeason()
    await app.start()
    await capture('home-season')
})
