import { expect, test as baseTest } from '@playwright/test'
import { AppDriver } from './appDriver'

export { expect }

/** Gives each test a phone of its own, and fails the test on an uncaught error in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
    app: async ({ page }, provide) => {
        const pageErrors: string[] = []
        page.on('pageerror', error => pageErrors.push(error.stack ?? error.message))
        const app = new AppDriver(page)
        await app.install()

        await provide(app)

        expect.soft(pageErrors, 'uncaught errors in the page').toEqual([])
        // Closing the page ends its tracking job, which may still have files open.
        await page.close()
        await app.storage.deleteAll()
    },
})
