import { act, render } from '@testing-library/react-native'
import { createRef } from 'react'
import { Dimensions } from 'react-native'
import {
    Camera,
    type CameraDevice,
    type CameraSessionConfig,
    type CameraViewProps,
    getDefaultCameraDevice,
    type PermissionStatus,
    VisionCamera,
} from 'react-native-vision-camera'
import type { CameraRecorder, ViewfinderProps } from '@/services/device/camera'
import { phoneCamera } from '@/services/device/phone/phoneCamera'

jest.mock('react-native-vision-camera', () => {
    const output = { createRecorder: () => new Promise(() => {}) }
    return {
        Camera: jest.fn(() => null),
        CommonResolutions: {},
        VisionCamera: { requestCameraPermission: jest.fn() },
        getDefaultCameraDevice: jest.fn(),
        useVideoOutput: () => output,
    }
})

function getCameraProps(): CameraViewProps {
    return (Camera as unknown as jest.Mock).mock.lastCall[0]
}

async function renderViewfinder(props: Partial<ViewfinderProps>): Promise<void> {
    await render(
        <phoneCamera.Viewfinder
            ref={null}
            isActive
            onReady={jest.fn()}
            onError={jest.fn()}
            {...props}
        />,
    )
}

test.each<[PermissionStatus, string, string]>([
    ['not-determined', 'notAsked', 'denied'],
    ['authorized', 'granted', 'granted'],
    ['denied', 'blocked', 'blocked'],
    ['restricted', 'blocked', 'blocked'],
])('the status %s reads as %s, and as %s after a request', async (status, before, after) => {
    Object.assign(VisionCamera, { cameraPermissionStatus: status })

    expect(await phoneCamera.getPermission()).toBe(before)
    expect(await phoneCamera.requestPermission()).toBe(after)
})

test("the video's resolution takes priority over the preview's", async () => {
    await renderViewfinder({})

    const { constraints, outputs } = getCameraProps()
    expect(constraints).toContainEqual({ resolutionBias: outputs?.[0] })
})

test('the negotiated frame rate is reported when the camera starts', async () => {
    const onReady = jest.fn()
    await renderViewfinder({ onReady })

    getCameraProps().onSessionConfigSelected?.({ selectedFPS: 30 } as CameraSessionConfig)
    getCameraProps().onStarted?.()

    expect(onReady).toHaveBeenCalledWith(30)
})

test.each([
    ['noCamera', undefined],
    ['cameraFailed', {} as CameraDevice],
])('a session error is reported as %s', async (reason, device) => {
    const onError = jest.fn()
    jest.mocked(getDefaultCameraDevice).mockResolvedValue(device)
    await renderViewfinder({ onError })

    await act(async () => getCameraProps().onError?.(new Error('configure failed')))

    expect(onError).toHaveBeenCalledWith(reason)
})

test('the orientation is taken from the screen once it turns to landscape', async () => {
    await renderViewfinder({})
    expect(getCameraProps().orientationSource).toBe('device')

    await act(async () =>
        Dimensions.set({ window: { width: 844, height: 390, scale: 1, fontScale: 1 } }),
    )

    expect(getCameraProps().orientationSource).toBe('interface')
})

test('the orientation is frozen during a recording', async () => {
    const ref = createRef<CameraRecorder>()
    await renderViewfinder({ ref })

    await act(async () => {
        void ref.current?.recordVideo('/a.mp4')
    })

    expect(getCameraProps().orientationSource).toBe('custom')
})
