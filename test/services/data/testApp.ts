import { analyzeSet } from '@/services/data/analysis/analyzeSet'
import { type AppContext, createAppContext } from '@/services/data/appContext'
import { saveCalibration } from '@/services/data/calibration/saveCalibration'
import { createVideoFileName, getVideoPath } from '@/services/data/recordings/filePaths'
import { finishReview } from '@/services/data/review/finishReview'
import { saveGoal } from '@/services/data/review/saveGoal'
import { createSet } from '@/services/data/sets/createSet'
import { startApp } from '@/services/data/startApp'
import type { SetSetup } from '@/types'
import { SAMPLE_CORNERS, SAMPLE_DURATION_MS } from '../../../dev/sample/sampleTrack'
import { setupFactory } from '../../factories'
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices'

export interface TestApp extends AppContext {
    services: FakeServices
}

export const CALIBRATION = {
    corners: SAMPLE_CORNERS,
    startMs: 0,
    endMs: SAMPLE_DURATION_MS,
    calibrationMs: 0,
    ballHint: null,
}

/** Between the sample's two goals, for team B at 35 s and for team A at 42 s. */
export const BETWEEN_GOALS_MS = 37_000

/** Starts a fresh install, or restarts the app that has `services`. */
export async function startTestApp(services?: FakeServices): Promise<TestApp> {
    const appServices = services ?? (await createFakeServices())
    const app = { ...createAppContext(appServices), services: appServices }
    await startApp(app)
    return app
}

/** Adds a file to the video directory, as the camera does, and returns its name. */
export function recordVideo({ services: { files } }: TestApp): string {
    const fileName = createVideoFileName()
    files.addFile(getVideoPath(files, fileName))
    return fileName
}

export async function listVideoNames({ services: { files } }: TestApp): Promise<string[]> {
    return (await files.listFiles(files.videoDirectory)).map(entry => entry.name)
}

export async function createCalibratedSet(
    app: TestApp,
    setup?: Partial<SetSetup>,
): Promise<string> {
    const fileName = recordVideo(app)
    const set = await createSet(app, { setup: { ...setupFactory.build(), ...setup }, fileName })
    await saveCalibration(app, { ...CALIBRATION, setId: set.id })
    return set.id
}

export async function createAnalyzedSet(app: TestApp, setup?: Partial<SetSetup>): Promise<string> {
    const setId = await createCalibratedSet(app, setup)
    await analyzeSet(app, setId)
    return setId
}

export async function confirmAllGoals(app: TestApp, setId: string): Promise<void> {
    for (const goal of await app.repositories.events.listGoals(setId)) {
        await saveGoal(app, { setId, goal: { ...goal, state: 'confirmed' } })
    }
}

export async function createConfirmedSet(app: TestApp, setup?: Partial<SetSetup>): Promise<string> {
    const setId = await createAnalyzedSet(app, setup)
    await confirmAllGoals(app, setId)
    return setId
}

export async function createDoneSet(app: TestApp, setup?: Partial<SetSetup>): Promise<string> {
    const setId = await createConfirmedSet(app, setup)
    await finishReview(app, setId)
    return setId
}
