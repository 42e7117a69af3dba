import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import {
    analysisApi,
    type AppStore,
    createStore,
    getErrorMessage,
    isRejectedVideo,
    reviewApi,
    rosterApi,
    setsApi,
} from '@/store'
import { setupFactory } from '../factories'
import {
    createAnalyzedSet,
    createCalibratedSet,
    startTestApp,
    type TestApp,
} from '../services/data/testApp'

const { getSet, listSets, importVideo } = setsApi.endpoints
let app: TestApp
let store: AppStore

beforeEach(async () => {
    // RTK Query's cache timers would keep Jest from exiting.
    jest.useFakeTimers()
    app = await startTestApp()
    store = createStore(app)
})

afterEach(() => {
    jest.useRealTimers()
})

function getCachedSet(setId: string): SetDetail | undefined {
    return getSet.select(setId)(store.getState()).data
}

describe('a goal decision', () => {
    let detail: SetDetail

    beforeEach(async () => {
        detail = await store.dispatch(getSet.initiate(await createAnalyzedSet(app))).unwrap()
        await store.dispatch(listSets.initiate())
    })

    async function confirmFirstGoal(): Promise<void> {
        const goal = { ...detail.goals[0], state: 'confirmed' as const }
        await store.dispatch(reviewApi.endpoints.saveGoal.initiate({ setId: detail.set.id, goal }))
    }

    it('updates the cached set', async () => {
        await confirmFirstGoal()

        expect(getCachedSet(detail.set.id)).toMatchObject({
            set: { score: { A: 0, B: 1 } },
            goals: [{ state: 'confirmed' }, { state: 'pending' }],
        })
    })

    it('updates the cached set list', async () => {
        await confirmFirstGoal()

        expect(listSets.select()(store.getState()).data).toMatchObject([
            { score: { A: 0, B: 1 }, pendingGoalCount: 1 },
        ])
    })

    it('leaves the cached set as it was when the write fails', async () => {
        jest.spyOn(app.services.database, 'executeBatch').mockRejectedValue(
            new Error('SQLITE_FULL'),
        )

        await confirmFirstGoal()

        expect(getCachedSet(detail.set.id)).toBe(detail)
    })
})

it('has the analyzed set in the cache when the analysis resolves', async () => {
    const setId = await createCalibratedSet(app)
    await store.dispatch(getSet.initiate(setId))

    await store.dispatch(analysisApi.endpoints.analyzeSet.initiate(setId))

    expect(getCachedSet(setId)?.set.status).toBe('review')
})

it('reloads the roster after a player is created', async () => {
    const { listPlayers, createPlayer } = rosterApi.endpoints
    await store.dispatch(listPlayers.initiate())

    await store.dispatch(createPlayer.initiate({ name: 'Ana' }))
    await Promise.all(store.dispatch(rosterApi.util.getRunningQueriesThunk()))

    expect(listPlayers.select()(store.getState()).data).toMatchObject([{ name: 'Ana' }])
})

describe('errors', () => {
    it('tell the user to free storage when a write fails', async () => {
        jest.spyOn(app.services.database, 'executeBatch').mockRejectedValue(
            new Error('SQLITE_FULL'),
        )

        const { error } = await store.dispatch(
            rosterApi.endpoints.createPlayer.initiate({ name: 'Ana' }),
        )

        expect(getErrorMessage(error)).toContain('Free up some storage')
    })

    it('name the cause of a refused video', async () => {
        app.services.ballTracker.videoInfo.durationMs = 5000
        app.services.picker.queueVideo()

        const { error } = await store.dispatch(importVideo.initiate(setupFactory.build()))

        expect(getErrorMessage(error)).toContain('at least 20 seconds')
        expect(isRejectedVideo(error)).toBe(true)
    })

    it('report a deleted set as notFound', async () => {
        expect((await store.dispatch(getSet.initiate('deleted'))).error).toMatchObject({
            code: 'notFound',
        })
    })
})
