import { useEffect, useState } from 'react'
import { useAction } from '@/hooks/useAction'
import { useServices } from '@/hooks/useServices'
import type { CameraPermission } from '@/services/device/camera'

export interface CameraAccess {
    /** Null until it has been read. */
    permission: CameraPermission | null
    requestPermission: () => void
}

/** Reads the permission again on each return to the app, as from the system settings. */
export function useCameraPermission(isForeground: boolean): CameraAccess {
    const { camera } = useServices()
    const [permission, setPermission] = useState<CameraPermission | null>(null)
    const request = useAction(async () => setPermission(await camera.requestPermission()))

    useEffect(() => {
        if (!isForeground) return
        void camera.getPermission().then(current =>
            // Android's prompt counts as leaving the app, and a first refusal reads as `notAsked`.
            setPermission(previous =>
                previous === 'denied' && current === 'notAsked' ? previous : current,
            ),
        )
    }, [camera, isForeground])

    return { permission, requestPermission: request.run }
}
