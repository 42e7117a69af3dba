import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { AppState, Linking } from 'react-native'
import type { System } from '@/services/device/system'

export const phoneSystem: System = {
    setKeepAwake: isAwake => (isAwake ? activateKeepAwake() : deactivateKeepAwake()),
    openSettings: () => Linking.openSettings(),
    addForegroundListener(listener) {
        // iOS reports `inactive` under a banner or Control Center, where filming can go on.
        let wasForeground = AppState.currentState !== 'background'
        const subscription = AppState.addEventListener('change', state => {
            const isForeground = state !== 'background'
            if (isForeground !== wasForeground) {
                wasForeground = isForeground
                listener(isForeground)
            }
        })
        return () => subscription.remove()
    },
}
