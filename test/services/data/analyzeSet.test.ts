import { Track } from '@/analysis'
import { analyzeSet } from '@/services/data/analysis/analyzeSet'
import { cancelAnalysis } from '@/services/data/analysis/cancelAnalysis'
import { saveCalibration } from '@/services/data/calibration/saveCalibration'
import { loadSetDetail } from '@/services/data/sets/loadSetDetail'
import { loadTrack } from '@/services/data/sets/loadTrack'
import { TrackerError } from '@/services/device/ballTracker'
import { CannedBallTracker } from '../../../dev/tracker/cannedBallTracker'
import {
    CALIBRATION,
    confirmAllGoals,
    createCalibratedSet,
    createDoneSet,
    listVideoNames,
    startTestApp,
    type TestApp,
} from './testApp'

let app: TestApp
let setId: string

beforeEach(async () => {
    app = await startTestApp()
    setId = await createCalibratedSet(app)
})

/** Starts an analysis, and resolves once the tracker waits at its first progress event. */
async function startHeldAnalysis(): Promise<{ outcome: ReturnType<typeof analyzeSet> }> {
    const { ballTracker } = app.services
    ballTracker.hold()
    const progress = new Promise(resolve => ballTracker.addProgressListener(resolve))
    const outcome = analyzeSet(app, setId)
    await progress
    return { outcome }
}

describe('analyzeSet', () => {
    it('opens the review with pending goals and no score', async () => {
        await analyzeSet(app, setId)

        expect(await loadSetDetail(app, setId)).toMatchObject({
            set: { status: 'review', score: { A: 0, B: 0 } },
            goals: [
                { team: 'B', state: 'pending' },
                { team: 'A', state: 'pending' },
            ],
        })
    })

    it('stores the track', async () => {
        await analyzeSet(app, setId)

        expect((await loadTrack(app, setId))?.listFrames()).toEqual(
            app.services.ballTracker.track.listFrames(),
        )
    })

    it('fails when the ball is not found', async () => {
        const { ballTracker } = app.services
        const frames = ballTracker.track.listFrames()
        ballTracker.track = Track.fromFrames(frames.map(frame => ({ ...frame, confidence: 0 })))

        expect(await analyzeSet(app, setId)).toEqual({
            status: 'failed',
            failureReason: 'ballNotFound',
        })
    })

    it('fails when the video file is gone', async () => {
        await app.services.files.deleteFile(app.services.files.listPaths()[0])

        expect(await analyzeSet(app, setId)).toEqual({
            status: 'failed',
            failureReason: 'missingVideo',
        })
    })

    it('can be retried after the decoder was lost', async () => {
        jest.spyOn(app.services.ballTracker, 'start').mockRejectedValueOnce(
            new TrackerError('decoderLost', 'the codec was reclaimed'),
        )

        await expect(analyzeSet(app, setId)).rejects.toMatchObject({ code: 'decoderLost' })
        expect(await analyzeSet(app, setId)).toMatchObject({ status: 'review' })
    })

    it('returns to calibrating with the video when it is cancelled', async () => {
        const { outcome } = await startHeldAnalysis()

        await cancelAnalysis(app, setId)

        expect(await outcome).toMatchObject({ status: 'calibrating' })
        expect(await listVideoNames(app)).toHaveLength(1)
    })

    it('can be cancelled before the tracker starts', async () => {
        const outcome = analyzeSet(app, setId)

        await cancelAnalysis(app, setId)

        expect(await outcome).toMatchObject({ status: 'calibrating' })
    })

    it('keeps the screen awake only while it runs', async () => {
        const { outcome } = await startHeldAnalysis()
        expect(app.services.system.isAwake).toBe(true)

        app.services.ballTracker.release()
        await outcome

        expect(app.services.system.isAwake).toBe(false)
    })

    it('pauses while the app is in the background', async () => {
        await startHeldAnalysis()

        app.services.system.setForeground(false)
        expect(app.services.ballTracker.isPaused).toBe(true)
        app.services.system.setForeground(true)
        expect(app.services.ballTracker.isPaused).toBe(false)
    })

    it('can be started again after the app was killed', async () => {
        await startHeldAnalysis()
        const services = { ...app.services, ballTracker: new CannedBallTracker() }

        const restartedApp = await startTestApp(services)

        expect((await loadSetDetail(restartedApp, setId)).set.status).toBe('analyzing')
        expect(await analyzeSet(restartedApp, setId)).toMatchObject({ status: 'review' })
    })

    it('keeps the decisions after a recalibration', async () => {
        await analyzeSet(app, setId)
        await confirmAllGoals(app, setId)

        await saveCalibration(app, { ...CALIBRATION, setId })
        await analyzeSet(app, setId)

        expect(await loadSetDetail(app, setId)).toMatchObject({
            set: { score: { A: 1, B: 1 } },
            goals: [{ state: 'confirmed' }, { state: 'confirmed' }],
        })
    })

    it('refuses a done set', async () => {
        await expect(analyzeSet(app, await createDoneSet(app))).rejects.toMatchObject({
            code: 'wrongSetStatus',
        })
    })
})
