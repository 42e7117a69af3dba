import { act, render, screen, userEvent } from '@testing-library/react-native'
import { App } from '@/App'
import { INPUT_LOCK_MS } from '@/hooks/useInputLock'
import { buildTeams, playerFactory, setupFactory } from '../factories'
import type { TestApp } from '../services/data/testApp'

type ButtonName = string | RegExp

afterEach(() => jest.useRealTimers())

/** Lets any input lock expire. */
export async function waitUntilUnlocked(): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(INPUT_LOCK_MS))
}

/** Waits for the button to be enabled, presses it, and lets any input lock expire. */
export async function pressButton(name: ButtonName): Promise<void> {
    await userEvent.press(await screen.findByRole('button', { name, disabled: false }))
    await waitUntilUnlocked()
}

export async function pressRadio(name: ButtonName): Promise<void> {
    await userEvent.press(await screen.findByRole('radio', { name }))
}

/** Taps outside the open dialog or sheet. */
export async function pressBackdrop(): Promise<void> {
    await userEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }))
}

/** Starts the whole app on the services of a test app. */
export async function renderApp({ services }: Pick<TestApp, 'services'>): Promise<void> {
    // The store's cache timers would outlive the test, and a busy machine would hit the timeouts.
    jest.useFakeTimers()
    await render(<App services={services} />)
}

export async function openNewestSet(app: TestApp): Promise<void> {
    await renderApp(app)
    const [card] = await screen.findAllByRole('button', { name: /Unknown player/ })
    await userEvent.press(card)
}

/** Opens New set with both players of a singles set already chosen. */
export async function openNewSetForm(app: TestApp): Promise<void> {
    const { players, preferences, commit } = app.repositories
    const [ana, ben] = playerFactory.buildList(2)
    await commit([ana, ben].map(players.prepareSave))
    await preferences.save({
        lastSetup: setupFactory.build({ teams: buildTeams([ana.id], [ben.id]) }),
    })
    await renderApp(app)
    await pressButton('Film your first set')
}
