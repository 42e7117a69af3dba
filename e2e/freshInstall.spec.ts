import { expect, test } from './support/test'

test('acceptance 1: a fresh install shows the empty state and asks for no sign-in', async ({
    app,
    page,
}) => {
    await app.start()

    await page.getByRole('tab', { name: 'Sets' }).click()

    await expect(page.getByText('No sets yet')).toBeVisible()
    await expect(page.getByText(/sign[ -]?(in|up)|log[ -]?in|password/i)).toHaveCount(0)
    await expect(page.getByRole('textbox')).toHaveCount(0)
})
