import { openCapture, pressButton } from './support/capture'
import { expect, test } from './support/test'

test('acceptance 2: a denied camera is explained, with a settings link', async ({ app, page }) => {
    await app.updateDevice({ cameraPermission: 'blocked' })

    await openCapture(app)

    await expect(page.getByText('Fivebar needs the camera to film your set')).toBeVisible()
    await pressButton(page, 'Open settings')
    await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible()
})

test('a refused request can be repeated', async ({ app, page }) => {
    await app.updateDevice({ cameraPermission: 'notAsked' })
    await openCapture(app)
    await pressButton(page, 'Continue')
    await pressButton(page, 'Don’t allow')

    await pressButton(page, 'Allow camera')
    await pressButton(page, 'Allow')

    await expect(page.getByRole('button', { name: 'Record' })).toBeEnabled()
})

test('access granted in the settings applies on return', async ({ app, page }) => {
    await app.updateDevice({ cameraPermission: 'blocked' })
    await openCapture(app)
    await expect(page.getByText('Camera access is off')).toBeVisible()

    await app.updateDevice({ isForeground: false, cameraPermission: 'granted' })
    await app.updateDevice({ isForeground: true })

    await expect(page.getByRole('button', { name: 'Record' })).toBeEnabled()
})

test('a device without a camera offers the import', async ({ app, page }) => {
    await app.updateDevice({ hasCamera: false })

    await openCapture(app)

    await expect(page.getByText('No camera found')).toBeVisible()
    await expect(page.getByRole('button', { name: 'Import video' })).toBeEnabled()
})

test('denied library access is explained, with a settings link', async ({ app, page }) => {
    await app.updateDevice({ isLibraryDenied: true })
    await openCapture(app)

    await pressButton(page, 'Import video')

    const dialog = page.getByRole('dialog', { name: 'Allow access to your videos' })
    await expect(dialog.getByRole('button', { name: 'Open settings' })).toBeVisible()
})

test('under 500 MB, recording is blocked until storage is freed', async ({ app, page }) => {
    await app.updateDevice({ freeBytes: 499e6 })
    await openCapture(app)
    await expect(page.getByText('Not enough storage')).toBeVisible()
    await expect(page.getByRole('button', { name: 'Record' })).toBeHidden()

    await app.updateDevice({ freeBytes: 500e6 })

    await expect(page.getByRole('button', { name: 'Record' })).toBeEnabled()
})

test('the low-storage message leads to the list of sets', async ({ app, page }) => {
    await app.updateDevice({ freeBytes: 100e6 })
    await openCapture(app)

    await pressButton(page, 'Go to your sets')

    await expect(page.getByRole('heading', { name: 'Sets', exact: true })).toBeVisible()
})
