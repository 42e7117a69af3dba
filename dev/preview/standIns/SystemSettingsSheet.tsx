import type { ReactElement } from 'react'
import { updateDeviceSettings } from '../deviceSettings'
import { useDeviceSettings } from '../useDeviceSettings'

interface SystemSettingsSheetProps {
    onClose: () => void
}

export function SystemSettingsSheet({ onClose }: SystemSettingsSheetProps): ReactElement {
    const { cameraPermission, isLibraryDenied } = useDeviceSettings()
    const hasCameraAccess = cameraPermission === 'granted'
    return (
        <>
            <h2>Allow Fivebar to access</h2>
            <label>
                Camera
                <input
                    type="checkbox"
                    checked={hasCameraAccess}
                    onChange={() =>
                        updateDeviceSettings({
                            cameraPermission: hasCameraAccess ? 'blocked' : 'granted',
                        })
                    }
                />
            </label>
            <label>
                Photos
                <input
                    type="checkbox"
                    checked={!isLibraryDenied}
                    onChange={() => updateDeviceSettings({ isLibraryDenied: !isLibraryDenied })}
                />
            </label>
            <footer>
                <button onClick={() => onClose()}>Back to Fivebar</button>
            </footer>
        </>
    )
}
