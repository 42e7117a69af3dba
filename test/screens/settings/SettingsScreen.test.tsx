import { screen } from '@testing-library/react-native'
import { createPlayer } from '@/services/data/players/createPlayer'
import { startTestApp } from '../../services/data/testApp'
import { pressBackdrop, pressButton, renderApp } from '../renderApp'

const QUESTION = 'Did you save the backup?'

async function backUpWithUnknownResult(): Promise<void> {
    const app = await startTestApp()
    await createPlayer(app, { name: 'Ana' })
    app.services.sharing.result = 'unknown'
    await renderApp(app)
    await pressButton('Settings')
    await pressButton('Back up now')
    await screen.findByText(QUESTION)
}

test('a backup with an unknown share result counts once the user confirms it', async () => {
    await backUpWithUnknownResult()

    await pressButton('Yes, saved')

    expect(await screen.findByText(/^Last backup/)).toBeVisible()
})

test('a tap beside the question dismisses it and records no backup', async () => {
    await backUpWithUnknownResult()

    await pressBackdrop()

    expect(screen.queryByText(QUESTION)).toBeNull()
    expect(screen.getByText('No backup yet')).toBeVisible()
})
