import type { CameraPermission } from '@/services/device/camera'
import type { Unsubscribe } from '@/services/device/subscription'

/** The state of the simulated phone, which the controls and the tests change. */
export interface DeviceSettings {
    cameraPermission: CameraPermission
    hasCamera: boolean
    isLibraryDenied: boolean
    freeBytes: number
    /** `database` includes the key-value store. */
    failingWrites: 'none' | 'database' | 'files' | 'all'
    isForeground: boolean
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
    cameraPermission: 'notAsked',
    hasCamera: true,
    isLibraryDenied: false,
    freeBytes: 64e9,
    failingWrites: 'none',
    isForeground: true,
}

export const DEVICE_SETTINGS_KEY = 'device.settings'
export const DEVICE_ID_KEY = 'device.id'

export function getDeviceSettings(): DeviceSettings {
    const storedSettings = JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}')
    return { ...DEFAULT_DEVICE_SETTINGS, ...storedSettings }
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
    const settings = { ...getDeviceSettings(), ...changes }
    localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings))
    // The browser sends this event only to the other documents of the origin.
    window.dispatchEvent(new StorageEvent('storage'))
}

export function addDeviceSettingsListener(
    listener: (settings: DeviceSettings) => void,
): Unsubscribe {
    const handleStorage = (): void => listener(getDeviceSettings())
    window.addEventListener('storage', handleStorage)
    return () => window.removeEventListener('storage', handleStorage)
}
