import { DATABASE_PATH } from '../../dev/preview/devicePaths'
import { expect, scene } from '../support/scene'
import { createBackup, openSettings, pickBackup } from '../support/settings'

scene('settings of a fresh install', async ({ app, page, capture }) => {
    await app.start()
    await openSettings(page)
    await capture('settings-empty')

    await pickBackup(app, 'package.json')
    await expect(page.getByText('Cannot restore this file')).toBeVisible()
    await capture('settings-restore-refused')
    await page.getByRole('button', { name: 'OK' }).click()

    await page.getByRole('button', { name: 'Licenses' }).click()
    await capture('licenses')
    await page.getByRole('button', { name: 'Barlow' }).click()
    await capture('license-text')
})

scene('settings with the sample season', async ({ app, page, capture }) => {
    await app.loadSampleSeason()
    await app.loadSampleSet('review')
    await app.start()
    await openSettings(page)
    const backupPath = await createBackup(page)
    await capture('settings')
    await capture('settings-end', () => page.getByText('Licenses').scrollIntoViewIfNeeded())

    await pickBackup(app, backupPath)
    await expect(page.getByText('Nothing to add')).toBeVisible()
    await capture('settings-restore-nothing')
    await page.getByRole('button', { name: 'OK' }).click()

    await page.getByRole('button', { name: 'Delete all data' }).click()
    await capture('settings-delete-all')
    await page.getByRole('button', { name: 'Delete all', exact: true }).click()

    await pickBackup(app, backupPath)
    await expect(page.getByText('Restore this backup?')).toBeVisible()
    await capture('settings-restore')

    // The preview's writes wait for this lock, which is never released.
    await page.evaluate(name => {
        void navigator.locks.request(name, () => new Promise(() => {}))
    }, DATABASE_PATH)
    await page.getByRole('button', { name: 'Restore', exact: true }).click()
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeDisabled()
    await capture('settings-restoring')
})

scene('a backup whose share result is unknown', async ({ app, page, capture }) => {
    await app.loadSampleSet('done')
    await app.start()
    await openSettings(page)
    await page.getByRole('button', { name: 'Back up now' }).click()
    await page.getByRole('button', { name: 'As on Android' }).click()
    await page.getByText('Did you save the backup?').waitFor()
    await capture('settings-backup-question')
})
