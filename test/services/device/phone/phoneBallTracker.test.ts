import { NativeBallTracker } from 'fivebar-ball-tracker'
import { TRACKER_ERROR_CODES } from '@/services/device/ballTracker'
import { phoneBallTracker } from '@/services/device/phone/phoneBallTracker'
import type { Corners } from '@/types'

jest.mock('fivebar-ball-tracker', () => ({
    NativeBallTracker: { probeVideo: jest.fn(), start: jest.fn(), onProgress: jest.fn() },
}))

const nativeTracker = jest.mocked(NativeBallTracker)
const VIDEO_INFO = { widthPx: 1920, heightPx: 1080, durationMs: 30_000, fps: 60 }

test.each([
    ['2024-03-09T18:30:00Z', Date.UTC(2024, 2, 9, 18, 30)],
    ['1904-01-01T00:00:00Z', null],
    ['', null],
])('the creation time "%s" gives recordedAt=%s', async (creationTime, recordedAt) => {
    nativeTracker.probeVideo.mockResolvedValue({ ...VIDEO_INFO, creationTime })

    expect(await phoneBallTracker.probeVideo('/a.mp4')).toEqual({ ...VIDEO_INFO, recordedAt })
})

test.each(TRACKER_ERROR_CODES)('a native rejection keeps its code %s', async code => {
    nativeTracker.probeVideo.mockRejectedValue(new Error(`${code}: path=/a.mp4`))

    await expect(phoneBallTracker.probeVideo('/a.mp4')).rejects.toMatchObject({
        name: 'TrackerError',
        code,
    })
})

test('the calibration and the options become one request', async () => {
    const corners: Corners = [
        { x: 0, y: 0 },
        { x: 1, y: 0 },
        { x: 1, y: 1 },
        { x: 0, y: 1 },
    ]
    const options = { startMs: 0, endMs: 9_000, calibrationMs: 500, ballHint: null }
    nativeTracker.start.mockResolvedValue(new ArrayBuffer(0))

    await phoneBallTracker.start('/a.mp4', { cameraPosition: 'behindGoal', corners }, options)

    expect(nativeTracker.start).toHaveBeenCalledWith('/a.mp4', {
        ...options,
        corners,
        isBehindGoal: true,
    })
})

test('unsubscribing removes the native progress listener', () => {
    const remove = jest.fn()
    nativeTracker.onProgress.mockReturnValue({ remove })

    phoneBallTracker.addProgressListener(jest.fn())()

    expect(remove).toHaveBeenCalled()
})
