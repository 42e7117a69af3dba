import { analyzeSet } from '@/services/data/analysis/analyzeSet'
import type { AppContext } from '@/services/data/appContext'
import { restoreBackup } from '@/services/data/backup/restoreBackup'
import { saveCalibration } from '@/services/data/calibration/saveCalibration'
import { deleteGoal } from '@/services/data/review/deleteGoal'
import { finishReview } from '@/services/data/review/finishReview'
import { saveGoal } from '@/services/data/review/saveGoal'
import { splitSet } from '@/services/data/review/splitSet'
import { startManualReview } from '@/services/data/review/startManualReview'
import { createSet } from '@/services/data/sets/createSet'
import { deleteSet } from '@/services/data/sets/deleteSet'
import { importVideo } from '@/services/data/sets/importVideo'
import { updateSet } from '@/services/data/sets/updateSet'
import { deleteAllData } from '@/services/data/storage/deleteAllData'
import { generateSeason } from '../../../dev/sampleSeason/generateSeason'
import { buildTeams, setupFactory } from '../../factories'
import {
    BETWEEN_GOALS_MS,
    CALIBRATION,
    createAnalyzedSet,
    createCalibratedSet,
    createConfirmedSet,
    createDoneSet,
    recordVideo,
    type TestApp,
} from './testApp'

export type Operation = (context: AppContext) => Promise<unknown>

/** Brings `app` into the state before an operation, and returns the operation. */
type Scenario = (app: TestApp) => Promise<Operation>

export const SCENARIOS: Record<string, Scenario> = {
    async recording(app) {
        const fileName = recordVideo(app)
        return context => createSet(context, { setup: setupFactory.build(), fileName })
    },
    async import(app) {
        let isPicked = false
        return async context => {
            // The second of two simultaneous calls opens no picker.
            if (!isPicked) app.services.picker.queueVideo()
            isPicked = true
            await importVideo(context, setupFactory.build()).finally(() => (isPicked = false))
        }
    },
    async recalibration(app) {
        const setId = await createConfirmedSet(app)
        return context => saveCalibration(context, { ...CALIBRATION, setId, viewSignature: [1, 2] })
    },
    async analysis(app) {
        const setId = await createCalibratedSet(app)
        return context => analyzeSet(context, setId)
    },
    async 'analysis after decisions'(app) {
        const setId = await createConfirmedSet(app)
        await saveCalibration(app, { ...CALIBRATION, setId })
        return context => analyzeSet(context, setId)
    },
    async 'start of a manual review'(app) {
        const setId = await createCalibratedSet(app)
        return context => startManualReview(context, setId)
    },
    async 'goal decision'(app) {
        const setId = await createAnalyzedSet(app)
        const [goal] = await app.repositories.events.listGoals(setId)
        return context => saveGoal(context, { setId, goal: { ...goal, state: 'confirmed' } })
    },
    async 'goal deletion'(app) {
        const setId = await createConfirmedSet(app)
        const [goal] = await app.repositories.events.listGoals(setId)
        return context => deleteGoal(context, { setId, goalId: goal.id })
    },
    async split(app) {
        const setId = await createConfirmedSet(app)
        return context =>
            splitSet(context, { setId, atMs: BETWEEN_GOALS_MS, hasChangedSides: true })
    },
    async finish(app) {
        const setId = await createConfirmedSet(app)
        return context => finishReview(context, setId)
    },
    async 'finish of a split part'(app) {
        const setId = await createConfirmedSet(app)
        await splitSet(app, { setId, atMs: BETWEEN_GOALS_MS, hasChangedSides: false })
        return context => finishReview(context, setId)
    },
    async 'lineup edit'(app) {
        const setId = await createDoneSet(app)
        return context => updateSet(context, { setId, teams: buildTeams(['c'], ['d']) })
    },
    async 'set deletion'(app) {
        const setId = await createAnalyzedSet(app)
        return context => deleteSet(context, setId)
    },
    async restore(app) {
        await createAnalyzedSet(app)
        const library = generateSeason({ seed: 1, playerCount: 8, setCount: 3, endAt: 0 })
        return context => restoreBackup(context, library)
    },
    async 'deletion of all data'(app) {
        await createDoneSet(app)
        await createAnalyzedSet(app)
        recordVideo(app)
        return deleteAllData
    },
}
