import { act, renderHook } from '@testing-library/react-native'
import type { JSX, PropsWithChildren } from 'react'
import { type Action, useAction } from '@/hooks/useAction'
import { MessageContext } from '@/hooks/useMessage'
import { getErrorMessage } from '@/store'

const WRITE_ERROR = { code: 'writeFailed' }
const showMessage = jest.fn()

beforeEach(() => showMessage.mockClear())

function MessageWrapper({ children }: PropsWithChildren): JSX.Element {
    return <MessageContext value={showMessage}>{children}</MessageContext>
}

async function renderAction(
    perform: () => Promise<unknown>,
    onError?: (error: unknown) => void,
): Promise<{ current: Action<[]> }> {
    const { result } = await renderHook(() => useAction(perform, onError), {
        wrapper: MessageWrapper,
    })
    return result
}

test('two taps before the next render act once', async () => {
    const perform = jest.fn().mockResolvedValue(null)
    const { run } = (await renderAction(perform)).current

    await act(async () => {
        run()
        run()
    })

    expect(perform).toHaveBeenCalledTimes(1)
})

test('a pending action is reported as running', async () => {
    const action = await renderAction(() => new Promise(jest.fn()))

    await act(async () => {
        action.current.run()
    })

    expect(action.current.isRunning).toBe(true)
})

test('a failure is shown as a message', async () => {
    const action = await renderAction(() => Promise.reject(WRITE_ERROR))

    await act(async () => action.current.run())

    expect(showMessage).toHaveBeenCalledWith(getErrorMessage(WRITE_ERROR))
})

test('a failure that the caller handles shows no message', async () => {
    const action = await renderAction(() => Promise.reject(WRITE_ERROR), jest.fn())

    await act(async () => action.current.run())

    expect(showMessage).not.toHaveBeenCalled()
})

test('a failed action can be run again', async () => {
    const perform = jest.fn().mockRejectedValue(WRITE_ERROR)
    const action = await renderAction(perform)

    await act(async () => action.current.run())
    await act(async () => action.current.run())

    expect(perform).toHaveBeenCalledTimes(2)
})
