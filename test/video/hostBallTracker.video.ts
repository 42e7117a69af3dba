import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, it } from 'node:test'
import type { BallTracker, TrackingOptions } from '@/services/device/ballTracker'
import type { Calibration } from '@/types'
import { createHostBallTracker } from '../../dev/tracker/hostBallTracker'
import { createTemporaryDirectory } from './commands'
import { runFfmpeg, SAMPLE_CALIBRATION_PATH, SAMPLE_VIDEO_PATH } from './variants'

const RECORD_BYTE_COUNT = 7 * Float32Array.BYTES_PER_ELEMENT
const CALIBRATION: Calibration = JSON.parse(readFileSync(SAMPLE_CALIBRATION_PATH, 'utf8'))
const OPTIONS: TrackingOptions = { startMs: 0, endMs: 2000, calibrationMs: 0, ballHint: null }

const directory = createTemporaryDirectory()

function startJob(tracker: BallTracker): Promise<ArrayBuffer> {
    return tracker.start(SAMPLE_VIDEO_PATH, CALIBRATION, OPTIONS)
}

describe('the host ball tracker', () => {
    it('reports the recording time in epoch milliseconds', async () => {
        const videoPath = path.join(directory, 'a "dated" clip.mp4')
        const metadata = ['-metadata', 'creation_time=2026-03-04T05:06:07Z']
        runFfmpeg(['-i', SAMPLE_VIDEO_PATH, '-t', '1', '-c', 'copy', ...metadata, videoPath])
        const { recordedAt } = await createHostBallTracker().probeVideo(videoPath)
        assert.equal(recordedAt, Date.UTC(2026, 2, 4, 5, 6, 7))
    })

    it('rejects with the code of the error', async () => {
        const probe = createHostBallTracker().probeVideo(path.join(directory, 'a "missing"\n.mp4'))
        await assert.rejects(probe, { name: 'TrackerError', code: 'unreadableVideo' })
    })

    it('returns a record for each frame that its progress counted', async () => {
        const tracker = createHostBallTracker()
        const frameCounts: number[] = []
        tracker.addProgressListener(progress => frameCounts.push(progress.processedFrameCount))
        const track = await startJob(tracker)
        assert.deepEqual([frameCounts.at(-1), track.byteLength / RECORD_BYTE_COUNT], [120, 120])
    })

    it('refuses a second job while one runs', async () => {
        const tracker = createHostBallTracker()
        const first = startJob(tracker)
        await assert.rejects(startJob(tracker), { code: 'invalidRequest' })
        await first
    })

    it('cancels a paused job', async () => {
        const tracker = createHostBallTracker()
        const job = startJob(tracker)
        tracker.pause()
        tracker.cancel()
        await assert.rejects(job, { code: 'cancelled' })
    })

    it('finishes a job that was paused and resumed', async () => {
        const tracker = createHostBallTracker()
        const job = startJob(tracker)
        tracker.pause()
        tracker.resume()
        assert.equal((await job).byteLength, 120 * RECORD_BYTE_COUNT)
    })
})
