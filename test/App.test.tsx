import { screen } from '@testing-library/react-native'
import { MIGRATIONS } from '@/services/local/migrations'
import { createFakeServices } from './fakes/createFakeServices'
import { openNewestSet, pressButton, renderApp } from './screens/renderApp'
import { createAnalyzedSet, startTestApp } from './services/data/testApp'

describe('a failed start', () => {
    beforeEach(async () => {
        const services = await createFakeServices()
        jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(
            new Error('SQLITE_FULL'),
        )
        await renderApp({ services })
    })

    test('says that the sets are safe and what to do', async () => {
        expect(await screen.findByText(/still on this phone.*Free up some storage/)).toBeVisible()
    })

    test('opens the app on a retry', async () => {
        await pressButton('Try again')

        expect(await screen.findByText('No sets yet')).toBeVisible()
    })
})

test('a database of a later release asks for an update', async () => {
    const services = await createFakeServices()
    const sql = `PRAGMA user_version = ${MIGRATIONS.length + 1}`
    await services.database.queryRows({ sql, params: [] })

    await renderApp({ services })

    expect(await screen.findByText(/Update the app/)).toBeVisible()
})

describe('a rendering error', () => {
    function throwRenderError(): never {
        throw new Error('injected rendering error')
    }

    beforeEach(async () => {
        // React logs every error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation()
        const app = await startTestApp()
        await createAnalyzedSet(app)
        Object.assign(app.services, { VideoPlayer: throwRenderError })
        await openNewestSet(app)
    })

    afterEach(() => jest.restoreAllMocks())

    test('shows the recovery screen', async () => {
        expect(await screen.findByText(/This screen could not be shown/)).toBeVisible()
    })

    test('leads back to the list with the set', async () => {
        await pressButton('Back to your sets')

        expect(await screen.findByText('2 goals to review')).toBeVisible()
    })
})
