import { act, screen } from '@testing-library/react-native'
import type { VideoPickResult } from '@/services/device/picker'
import { startTestApp } from '../../services/data/testApp'
import { openNewSetForm, pressButton } from '../renderApp'

test('an import that ends after the user has left adds its set without opening it', async () => {
    const app = await startTestApp()
    let finishPick: (result: VideoPickResult) => void
    jest.spyOn(app.services.picker, 'pickVideo').mockReturnValue(
        new Promise(resolve => (finishPick = resolve)),
    )
    await openNewSetForm(app)
    await pressButton('Import video')
    await pressButton('Back')

    await act(async () => finishPick(app.services.picker.queueVideo()))

    expect(await screen.findByRole('button', { name: /Ready to calibrate/ })).toBeVisible()
})
