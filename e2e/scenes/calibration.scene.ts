import {
    ANALYSIS_TIMEOUT_MS,
    analyzeSet,
    chooseMenuItem,
    dragBy,
    getButton,
    getCornerHandle,
    openSampleSet,
    restartAndOpenSet,
    scrubTo,
    startDrag,
} from '../support/review'
import { expect, scene } from '../support/scene'
import { enterFirstSingles } from '../support/setupForm'
import { createSampleVariant } from '../support/videos'

scene('calibration', async ({ app, page, capture }) => {
    await openSampleSet(app, 'calibrating')
    await expect(getButton(page, 'Analyze')).toBeEnabled({ timeout: ANALYSIS_TIMEOUT_MS })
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

scene('a video filmed upright', async ({ app, page, capture }) => {
    const videoPath = createSampleVariant(21, [
        '-vf',
        'transpose=1',
        '-r',
        '30',
        '-preset',
        'ultrafast',
    ])
    await app.start()
    await enterFirstSingles(page)
    await app.pickFile(getButton(page, 'Import video'), videoPath)
    await expect(getButton(page, 'Analyze')).toBeEnabled({ timeout: ANALYSIS_TIMEOUT_MS })
    await getButton(page, 'Swap goals').click()
    // A press without a move shows the magnifier and leaves the corner where it is.
    await capture('calibration-magnifier', async () => {
        await page.mouse.up()
        await startDrag(getCornerHandle(page, 1), { x: 0, y: 0 })
    })
    await page.mouse.up()
    await analyzeSet(page)
    await capture('review-upright-video')
})
