import { openCapture, pressButton } from './support/capture'
import { expect, test } from './support/test'

test('Capture links to the guide, which states every rule', async ({ app, page }) => {
    await openCapture(app)

    await pressButton(page, 'Filming guide')

    for (const name of [
        'Overhead',
        'Behind a goal',
        'Get the whole table in',
        'Film in landscape',
        'Keep the phone steady',
        'Light it evenly',
        'Film at 60 fps',
        'No hands over the lens',
    ]) {
        await expect(page.getByRole('heading', { name })).toBeVisible()
    }
})
