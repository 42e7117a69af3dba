import { openCapture, pressButton, startRecording } from '../support/capture'
import { expect, scene } from '../support/scene'
import { enterFirstSingles } from '../support/setupForm'

scene('filming a set', async ({ app, page, capture }) => {
    await openCapture(app)
    await expect(page.getByText('Fit the table in the outline')).toBeVisible()
    await capture('capture-ready')

    await app.updateDevice({ freeBytes: 900e6 })
    await startRecording(page)
    await capture('capture-recording')

    await app.updateDevice({ freeBytes: 100e6 })
    await expect(page.getByText('Set saved')).toBeVisible()
    await capture('capture-saved')

    await pressButton(page, 'Film next set')
    await capture('capture-low-storage')
})

scene('the countdown behind a goal', async ({ app, page, capture }) => {
    await app.start()
    await enterFirstSingles(page)
    await page.getByRole('radio', { name: 'Behind a goal' }).click()
    await pressButton(page, 'Film set')
    await pressButton(page, 'Countdown, 3 seconds')

    await pressButton(page, 'Record')
    await capture('capture-countdown', async () => {
        await pressButton(page, 'Cancel countdown')
        await pressButton(page, 'Record')
    })
})

scene('camera permission', async ({ app, page, capture }) => {
    await app.updateDevice({ cameraPermission: 'notAsked' })
    await openCapture(app)
    await capture('capture-permission')

    await pressButton(page, 'Continue')
    await pressButton(page, 'Don’t allow')
    await capture('capture-denied')
})

scene('filming guide', async ({ app, page, capture }) => {
    await app.start()
    await page.getByRole('button', { name: 'Filming guide' }).first().click()
    await capture('guide')

    for (const [index, title] of ['Film in landscape', 'Film at 60 fps'].entries()) {
        await capture(`guide-rules-${index + 1}`, () =>
            page.getByText(title).evaluate(element => element.scrollIntoView()),
        )
    }
})
