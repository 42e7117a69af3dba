import { act, screen } from '@testing-library/react-native'
import dayjs from 'dayjs'
import { updateSet } from '@/services/data/sets/updateSet'
import { createCalibratedSet, startTestApp } from '../../services/data/testApp'
import { renderApp } from '../renderApp'

test("today's sets become yesterday's when the user returns the next day", async () => {
    const app = await startTestApp()
    await updateSet(app, { setId: await createCalibratedSet(app), recordedAt: Date.now() })
    await renderApp(app)
    await screen.findByText('Today')
    await act(() => jest.runOnlyPendingTimersAsync())
    await act(() => app.services.system.setForeground(false))

    jest.setSystemTime(dayjs().add(1, 'day').toDate())
    await act(() => app.services.system.setForeground(true))

    expect(screen.getByText('Yesterday')).toBeVisible()
})
