import { screen, userEvent } from '@testing-library/react-native'
import { startTestApp } from '../../services/data/testApp'
import { openNewSetForm, pressButton } from '../renderApp'

test('a double tap on Record leaves the countdown running', async () => {
    await openNewSetForm(await startTestApp())
    await pressButton('Film set')
    const recordButton = await screen.findByRole('button', { name: 'Record', disabled: false })

    await userEvent.press(recordButton)
    await userEvent.press(recordButton)

    expect(screen.getByRole('button', { name: 'Cancel countdown' })).toBeOnTheScreen()
})
