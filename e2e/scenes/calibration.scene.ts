import {
    chooseMenuItem,
    dragBy,
    getButton,
    getCornerHandle,
    openSampleSet,
    restartAndOpenSet,
    scrubTo,
} from '../support/review'
import { expect, scene } from '../support/scene'

scene('calibration', async ({ app, page, capture }) => {
    await openSampleSet(app, 'calibrating')
    await expect(getButton(page, 'Analyze')).toBeEnabled({ timeout: 120_000 })
    await capture('calibration')
    await scrubTo(page, 0.2)
    await getButton(page, 'Start here').click()
    await dragBy(getCornerHandle(page, 1), { x: 290, y: 80 })
    await capture('calibration-crossed', async () => {
        const trimButton = getButton(page, 'Choose a frame or trim')
        if (await getButton(page, 'Start here').isHidden()) await trimButton.click()
    })
    await chooseMenuItem(page, 'Delete set')
    await capture('calibration-delete')
})

scene('calibration without its video', async ({ app, page, capture }) => {
    await app.loadSampleSet('calibrating')
    await app.deleteVideoFiles()
    await restartAndOpenSet(app)
    await page.getByText('The video is missing').waitFor()
    await capture('calibration-missing-video')
})
