import type { ReactElement } from 'react'
import { type DeviceSettings, updateDeviceSettings } from '../deviceSettings'
import { useDeviceSettings } from '../useDeviceSettings'
import { Choice } from './Choice'

export function DeviceControls(): ReactElement {
    const settings = useDeviceSettings()

    function renderChoice<Key extends keyof DeviceSettings>(
        key: Key,
        label: string,
        options: Record<string, DeviceSettings[Key]>,
    ): ReactElement {
        return (
            <Choice
                label={label}
                options={options}
                value={settings[key]}
                onChange={value => updateDeviceSettings({ [key]: value })}
            />
        )
    }

    return (
        <section>
            <h2>Device</h2>
            {renderChoice('cameraPermission', 'Camera access', {
                Ask: 'notAsked',
                Granted: 'granted',
                Denied: 'denied',
                Blocked: 'blocked',
            })}
            {renderChoice('hasCamera', 'Camera', { Present: true, None: false })}
            {renderChoice('isLibraryDenied', 'Photo library', { Allowed: false, Denied: true })}
            {renderChoice('freeBytes', 'Free storage', {
                '64 GB': 64e9,
                '1 GB': 1e9,
                '400 MB': 400e6,
                '50 MB': 50e6,
            })}
            {renderChoice('failingWrites', 'Failing writes', {
                None: 'none',
                Database: 'database',
                Files: 'files',
                All: 'all',
            })}
            {renderChoice('isForeground', 'User', { 'In the app': true, 'Left the app': false })}
        </section>
    )
}
