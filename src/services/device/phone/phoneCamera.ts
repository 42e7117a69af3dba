import { type PermissionStatus, VisionCamera } from 'react-native-vision-camera'
import type { CameraPermission, CameraService } from '@/services/device/camera'
import { PhoneViewfinder } from './PhoneViewfinder'

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
    'not-determined': 'notAsked',
    authorized: 'granted',
    denied: 'blocked',
    restricted: 'blocked',
}

async function getPermission(): Promise<CameraPermission> {
    return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus]
}

async function requestPermission(): Promise<CameraPermission> {
    await VisionCamera.requestCameraPermission()
    const permission = await getPermission()
    // After a refusal the status stays `not-determined` for as long as Android would ask again.
    return permission === 'notAsked' ? 'denied' : permission
}

export const phoneCamera: CameraService = {
    getPermission,
    requestPermission,
    Viewfinder: PhoneViewfinder,
}
