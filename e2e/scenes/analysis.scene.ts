import { ANALYSIS_TIMEOUT_MS, getButton, openSampleSet } from '../support/review'
import { expect, scene } from '../support/scene'

scene('analysis in progress', async ({ app, page, capture }) => {
    await openSampleSet(app, 'analyzing', { loopCount: 2 })
    await expect(page.getByText(/^[3-9]\d%$/)).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS })
    // Pausing holds the progress still while every size is captured.
    await app.updateDevice({ isForeground: false })
    await capture('analysis-paused')
    await getButton(page, 'Back').click()
    await capture('analysis-stop')
})

scene('analysis failed', async ({ app, page, capture }) => {
    await openSampleSet(app, 'failed')
    await capture('analysis-failed')
    await page.getByRole('button', { name: 'Tap the ball and analyze again' }).click()
    await getButton(page, 'Mark the ball').click({ timeout: ANALYSIS_TIMEOUT_MS })
    await capture('analysis-ball-hint')
})
