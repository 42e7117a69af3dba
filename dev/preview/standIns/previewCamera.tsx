import type { CameraPermission, CameraService } from '@/services/device/camera'
import { getDeviceSettings, updateDeviceSettings } from '../deviceSettings'
import { PreviewViewfinder } from './PreviewViewfinder'
import { showSystemSheet } from './showSystemSheet'

/** As on Android, the second refusal is final. */
function promptForPermission(isFirstRequest: boolean): Promise<CameraPermission> {
    return showSystemSheet('Camera permission', close => (
        <>
            <h2>Allow Fivebar to use the camera?</h2>
            <footer>
                <button onClick={() => close(isFirstRequest ? 'denied' : 'blocked')}>
                    Don’t allow
                </button>
                <button onClick={() => close('granted')}>Allow</button>
            </footer>
        </>
    ))
}

export const previewCamera: CameraService = {
    getPermission: async () => getDeviceSettings().cameraPermission,
    async requestPermission() {
        const permission = getDeviceSettings().cameraPermission
        if (permission === 'granted' || permission === 'blocked') {
            return permission
        }
        const cameraPermission = await promptForPermission(permission === 'notAsked')
        updateDeviceSettings({ cameraPermission })
        return cameraPermission
    },
    Viewfinder: PreviewViewfinder,
}
