import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import initSqlJs from 'sql.js'
import { parseBackup } from '@/services/data/backup/backupFile'
import { loadLibrary } from '@/services/data/backup/library'
import { restoreBackup } from '@/services/data/backup/restoreBackup'
import { finishReview } from '@/services/data/review/finishReview'
import { listSets } from '@/services/data/sets/listSets'
import { loadTrack } from '@/services/data/sets/loadTrack'
import { listCountedSets } from '@/services/data/statistics/listCountedSets'
import { createSqlJsConnection } from '../../../dev/database/sqlJsConnection'
import { createFakeServices } from '../../fakes/createFakeServices'
import { confirmAllGoals, startTestApp, type TestApp } from './testApp'

// Release 1.0.0 wrote these files. They are never regenerated; a new format adds its own.
const readFixture = (name: string): Buffer => readFileSync(join(__dirname, '../../fixtures', name))

async function openDatabaseFixture(): Promise<TestApp> {
    const database = createSqlJsConnection(await initSqlJs(), readFixture('database-v1.sqlite'))
    return startTestApp({ ...(await createFakeServices()), database })
}

async function restoreBackupFixture(): Promise<TestApp> {
    const app = await startTestApp()
    await restoreBackup(app, await parseBackup(readFixture('backup-v1.json').toString()))
    return app
}

describe.each([
    ['database', openDatabaseFixture],
    ['backup', restoreBackupFixture],
])('the version 1 %s', (_, open) => {
    it('gives its done sets with their results', async () => {
        expect(await listCountedSets(await open(), {})).toMatchObject([
            { format: '1v1', score: { A: 5, B: 2 }, competitionId: null },
            { format: '2v2', score: { A: 5, B: 3 } },
            { format: '2v2', score: { A: 2, B: 5 } },
            { format: '2v2', score: { A: 5, B: 2 }, analysisVersion: null },
        ])
    })

    it('gives its possessions', async () => {
        const { records } = await loadLibrary(await open())

        expect(records.map(record => record.possessions.length)).toEqual([44, 28, 63, 0])
    })

    it('gives its players and competitions', async () => {
        const { players, competitions } = await loadLibrary(await open())

        expect(players.map(player => player.name)).toContain('Inès Moreau')
        expect(competitions.map(competition => competition.name)).toEqual(['Final', 'City Open'])
    })
})

describe('the set in review in the version 1 database', () => {
    it('keeps its track', async () => {
        const app = await openDatabaseFixture()
        const [setId] = await app.repositories.sets.listIds({ status: 'review' })

        expect((await loadTrack(app, setId))?.frameCount).toBe(900)
    })

    it('can be finished', async () => {
        const app = await openDatabaseFixture()
        const [setId] = await app.repositories.sets.listIds({ status: 'review' })

        await confirmAllGoals(app, setId)
        await finishReview(app, setId)

        expect((await listSets(app))[0]).toMatchObject({ status: 'done', score: { A: 1, B: 1 } })
    })
})
