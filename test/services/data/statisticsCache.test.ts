import { loadSetDetail } from '@/services/data/sets/loadSetDetail'
import { updateSet } from '@/services/data/sets/updateSet'
import { listCountedSets } from '@/services/data/statistics/listCountedSets'
import { deriveSetStatistics, encodeInterval } from '@/statistics'
import { buildTeams } from '../../factories'
import {
    BETWEEN_GOALS_MS,
    createAnalyzedSet,
    createDoneSet,
    startTestApp,
    type TestApp,
} from './testApp'

let app: TestApp
let setId: string

beforeEach(async () => {
    app = await startTestApp()
    setId = await createDoneSet(app, { format: '2v2', teams: buildTeams(['a', 'b'], ['c', 'd']) })
})

async function expectCacheToBeCurrent(): Promise<void> {
    const { intervals } = deriveSetStatistics(await loadSetDetail(app, setId))
    expect((await app.repositories.statistics.listIntervals({})).get(setId)).toEqual(
        intervals.map(encodeInterval),
    )
}

it('is written when the review is finished', async () => {
    await expectCacheToBeCurrent()
})

it('is rewritten when a switch of positions is added', async () => {
    const teams = buildTeams(['a', 'b'], ['c', 'd'])
    teams.A.segments.push({ startMs: BETWEEN_GOALS_MS, attackPlayerId: 'b', defensePlayerId: 'a' })

    await updateSet(app, { setId, teams })

    await expectCacheToBeCurrent()
})

it('is rebuilt when its version is outdated', async () => {
    const sql = "update set_statistics set version = 0, intervals = '[]'"
    await app.services.database.executeBatch([{ sql, params: [] }])

    await listCountedSets(app, { playerId: 'a' })

    await expectCacheToBeCurrent()
})

it('gives counts for done sets only', async () => {
    await createAnalyzedSet(app)

    expect(await listCountedSets(app, {})).toMatchObject([{ id: setId }])
})
