import { useEffect, useState } from 'react'
import { addDeviceSettingsListener, type DeviceSettings, getDeviceSettings } from './deviceSettings'

export function useDeviceSettings(): DeviceSettings {
    const [settings, setSettings] = useState(getDeviceSettings)
    useEffect(() => addDeviceSettingsListener(setSettings), [])
    return settings
}
