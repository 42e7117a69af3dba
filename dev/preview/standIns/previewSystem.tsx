import type { System } from '@/services/device/system'
import {
    addDeviceSettingsListener,
    getDeviceSettings,
    updateDeviceSettings,
} from '../deviceSettings'
import { showSystemSheet } from './showSystemSheet'
import { SystemSettingsSheet } from './SystemSettingsSheet'

export const previewSystem: System = {
    setKeepAwake(isAwake) {
        document.documentElement.toggleAttribute('data-keep-awake', isAwake)
    },
    async openSettings() {
        updateDeviceSettings({ isForeground: false })
        showSystemSheet<void>('System settings', close => (
            <SystemSettingsSheet onClose={close} />
        )).then(() => updateDeviceSettings({ isForeground: true }))
    },
    addForegroundListener(listener) {
        let wasForeground = getDeviceSettings().isForeground
        return addDeviceSettingsListener(({ isForeground }) => {
            if (isForeground !== wasForeground) {
                wasForeground = isForeground
                listener(isForeground)
            }
        })
    },
}
