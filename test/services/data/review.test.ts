import { loadFrame } from '@/services/data/calibration/loadFrame'
import { listOrphanedVideos } from '@/services/data/recordings/listOrphanedVideos'
import { deleteGoal } from '@/services/data/review/deleteGoal'
import { finishReview } from '@/services/data/review/finishReview'
import { saveGoal } from '@/services/data/review/saveGoal'
import { startManualReview } from '@/services/data/review/startManualReview'
import { loadSetDetail } from '@/services/data/sets/loadSetDetail'
import { loadTrack } from '@/services/data/sets/loadTrack'
import { deriveSetStatistics } from '@/statistics'
import { goalFactory } from '../../factories'
import {
    createAnalyzedSet,
    createCalibratedSet,
    createConfirmedSet,
    createDoneSet,
    listVideoNames,
    startTestApp,
    type TestApp,
} from './testApp'

let app: TestApp

beforeEach(async () => {
    app = await startTestApp()
})

describe('goal changes', () => {
    it('count every one of many simultaneous goals in the stored score', async () => {
        const setId = await createAnalyzedSet(app)

        await Promise.all(goalFactory.buildList(10).map(goal => saveGoal(app, { setId, goal })))

        expect((await loadSetDetail(app, setId)).set.score).toEqual({ A: 10, B: 0 })
    })

    it('apply in call order', async () => {
        const setId = await createAnalyzedSet(app)
        const goal = goalFactory.build({ tMs: 1000 })
        const states = ['confirmed', 'rejected', 'confirmed', 'rejected'] as const

        await Promise.all(states.map(state => saveGoal(app, { setId, goal: { ...goal, state } })))

        expect((await loadSetDetail(app, setId)).goals[0].state).toBe('rejected')
    })

    it('lower the stored score when a goal is deleted', async () => {
        const setId = await createConfirmedSet(app)
        const [goalOfB] = (await loadSetDetail(app, setId)).goals

        await deleteGoal(app, { setId, goalId: goalOfB.id })

        expect((await loadSetDetail(app, setId)).set.score).toEqual({ A: 1, B: 0 })
    })

    it('are refused in a done set', async () => {
        const update = { setId: await createDoneSet(app), goal: goalFactory.build() }

        await expect(saveGoal(app, update)).rejects.toMatchObject({ code: 'wrongSetStatus' })
    })
})

describe('finishReview', () => {
    it('deletes the video and its still frames', async () => {
        const setId = await createConfirmedSet(app)
        await loadFrame(app, { setId, tMs: 0 })

        await finishReview(app, setId)

        expect(app.services.files.listPaths()).toEqual([])
    })

    it('deletes the track', async () => {
        expect(await loadTrack(app, await createDoneSet(app))).toBeNull()
    })

    it('keeps the statistics across a restart', async () => {
        const setId = await createConfirmedSet(app)
        const expected = deriveSetStatistics(await loadSetDetail(app, setId))

        await finishReview(app, setId)

        const restartedApp = await startTestApp(app.services)
        expect(deriveSetStatistics(await loadSetDetail(restartedApp, setId))).toEqual(expected)
    })

    it('is refused while a goal is pending', async () => {
        const setId = await createAnalyzedSet(app)

        await expect(finishReview(app, setId)).rejects.toMatchObject({ code: 'goalsPending' })
    })

    it('succeeds when the video file is missing', async () => {
        const setId = await createConfirmedSet(app)
        await app.services.files.deleteFile(app.services.files.listPaths()[0])

        await finishReview(app, setId)

        expect((await loadSetDetail(app, setId)).set.status).toBe('done')
    })

    it('does not offer a video back that it could not delete yet', async () => {
        jest.spyOn(app.services.files, 'deleteFile').mockRejectedValue(new Error('EBUSY'))

        await createDoneSet(app)

        expect(await listVideoNames(app)).toHaveLength(1)
        expect(await listOrphanedVideos(app)).toEqual([])
    })
})

describe('startManualReview', () => {
    it('leads to a done set with a score and no tracking', async () => {
        const setId = await createCalibratedSet(app)

        await startManualReview(app, setId)
        await saveGoal(app, { setId, goal: goalFactory.build({ source: 'manual' }) })
        await finishReview(app, setId)

        expect(await loadSetDetail(app, setId)).toMatchObject({
            set: { status: 'done', score: { A: 1, B: 0 }, analysisVersion: null },
            possessions: [],
        })
    })
})
