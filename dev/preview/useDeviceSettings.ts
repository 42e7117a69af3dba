import { useEffect, useState } from 'react'
import { addDeviceSettingsListener, getDeviceSettings, type DeviceSettings } from './deviceSettings'

export function useDeviceSettings(): DeviceSettings {
    const [settings, setSettings] = useState(getDeviceSettings)
    useEffect(() => addDeviceSettingsListener(setSettings), [])
    return settings
}
