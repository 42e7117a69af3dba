import { act, screen } from '@testing-library/react-native'
import type { VideoPickResult } from '@/services/device/picker'
import { buildTeams, playerFactory, setupFactory } from '../../factories'
import { startTestApp } from '../../services/data/testApp'
import { pressButton, renderApp } from '../renderApp'

test('an import that ends after the user has left adds its set without opening it', async () => {
    const app = await startTestApp()
    const { players, preferences, commit } = app.repositories
    const [ana, ben] = playerFactory.buildList(2)
    await commit([ana, ben].map(players.prepareSave))
    await preferences.save({
        lastSetup: setupFactory.build({ teams: buildTeams([ana.id], [ben.id]) }),
    })
    let finishPick: (result: VideoPickResult) => void
    jest.spyOn(app.services.picker, 'pickVideo').mockReturnValue(
        new Promise(resolve => (finishPick = resolve)),
    )
    await renderApp(app)
    await pressButton('Film your first set')
    await pressButton('Import video')
    await pressButton('Back')

    await act(async () => finishPick(app.services.picker.queueVideo()))

    expect(await screen.findByRole('button', { name: /Ready to calibrate/ })).toBeVisible()
})
