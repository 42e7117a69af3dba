import { screen, userEvent } from '@testing-library/react-native'
import { startTestApp } from '../../services/data/testApp'
import { pressBackdrop, pressButton, renderApp } from '../renderApp'

beforeEach(async () => {
    await renderApp(await startTestApp())
    await userEvent.press(await screen.findByText('Players'))
    await pressButton('Add a player')
})

test('a tap outside the name dialog closes it while it is empty', async () => {
    await pressBackdrop()

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen()
})

test('a tap outside the name dialog asks before it discards a typed name', async () => {
    await userEvent.type(screen.getByLabelText('Name'), 'Ana', { skipBlur: true })

    await pressBackdrop()
    await pressButton('Keep editing')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana')
})
