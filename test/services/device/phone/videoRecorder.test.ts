import type { CameraVideoOutput } from 'react-native-vision-camera'
import { createVideoRecorder, type VideoRecorder } from '@/services/device/phone/videoRecorder'

/** Rejects a stop while it does not record, as vision-camera's recorder does on Android. */
class FakeNativeRecorder {
    isRecording = false
    startError: Error | null = null
    private onFinished = (): void => {}
    private onError = (): void => {}

    async startRecording(onFinished: () => void, onError: () => void): Promise<void> {
        if (this.startError) throw this.startError
        Object.assign(this, { isRecording: true, onFinished, onError })
    }

    async stopRecording(): Promise<void> {
        if (!this.isRecording) throw new Error('Not currently recording!')
        this.endRecording('finished')
    }

    endRecording(callback: 'finished' | 'error'): void {
        this.isRecording = false
        if (callback === 'finished') this.onFinished()
        else this.onError()
    }
}

const flushPromises = (): Promise<void> => new Promise(resolve => setTimeout(resolve))

let nativeRecorder: FakeNativeRecorder
let recorder: VideoRecorder

beforeEach(() => {
    nativeRecorder = new FakeNativeRecorder()
    const output = { createRecorder: async () => nativeRecorder }
    recorder = createVideoRecorder(output as unknown as CameraVideoOutput)
})

test('a requested stop is no interruption', async () => {
    const recording = recorder.recordVideo('/a.mp4')
    await flushPromises()

    await recorder.stopRecording()

    expect(await recording).toEqual({ wasInterrupted: false })
})

test('a stop before the camera has started takes effect afterwards', async () => {
    const recording = recorder.recordVideo('/a.mp4')

    await recorder.stopRecording()

    expect(await recording).toEqual({ wasInterrupted: false })
})

test.each(['finished', 'error'] as const)(
    'an unrequested %s callback is an interruption',
    async callback => {
        const recording = recorder.recordVideo('/a.mp4')
        await flushPromises()

        nativeRecorder.endRecording(callback)

        expect(await recording).toEqual({ wasInterrupted: true })
    },
)

test('a stop after an interruption does nothing', async () => {
    void recorder.recordVideo('/a.mp4')
    await flushPromises()
    nativeRecorder.endRecording('finished')

    await expect(recorder.stopRecording()).resolves.toBeUndefined()
})

test('a failure to start rejects', async () => {
    nativeRecorder.startError = new Error('not connected')

    await expect(recorder.recordVideo('/a.mp4')).rejects.toThrow('not connected')
})
