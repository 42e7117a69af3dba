import { AppState, type AppStateStatus } from 'react-native'
import { phoneSystem } from '@/services/device/phone/phoneSystem'

jest.mock('@sayem314/react-native-keep-awake', () => ({}))

function getReportedValues(states: AppStateStatus[]): boolean[] {
    const values: boolean[] = []
    phoneSystem.addForegroundListener(isForeground => values.push(isForeground))
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!
    states.forEach(state => handleChange(state))
    return values
}

test('leaving and returning are each reported once', () => {
    expect(getReportedValues(['inactive', 'background', 'inactive', 'active'])).toEqual([
        false,
        true,
    ])
})

test('a system overlay does not count as leaving the app', () => {
    expect(getReportedValues(['inactive', 'active'])).toEqual([])
})
