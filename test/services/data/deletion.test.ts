import { restoreBackup } from '@/services/data/backup/restoreBackup'
import { shareBackup } from '@/services/data/backup/shareBackup'
import { shareCsv } from '@/services/data/export/shareCsv'
import { deletePlayer } from '@/services/data/players/deletePlayer'
import { deleteAllData } from '@/services/data/storage/deleteAllData'
import { generateSeason } from '../../../dev/sampleSeason/generateSeason'
import { createAnalyzedSet, recordVideo, startTestApp, type TestApp } from './testApp'

const library = generateSeason({ seed: 3, playerCount: 8, setCount: 4, endAt: 0 })
const [player] = library.players
let app: TestApp

beforeEach(async () => {
    app = await startTestApp()
    await restoreBackup(app, library)
})

function readDatabaseFile(): string {
    return Buffer.from(app.services.database.exportFile()).toString()
}

it("leaves no deleted player's name in the database file", async () => {
    await deletePlayer(app, player.id)

    expect(readDatabaseFile().includes(player.name)).toBe(false)
})

it('deletes the shared files at the next start', async () => {
    await shareBackup(app)
    await shareCsv(app)

    await startTestApp(app.services)

    expect(app.services.files.listPaths()).toEqual([])
})

describe('deleteAllData', () => {
    beforeEach(async () => {
        await createAnalyzedSet(app)
        recordVideo(app)
        await shareBackup(app)
        await deleteAllData(app)
    })

    it('leaves no video and no exported file', () => {
        expect(app.services.files.listPaths()).toEqual([])
    })

    it('leaves no preference', () => {
        expect(app.services.keyValueStore.items.size).toBe(0)
    })

    it.each([
        ['name', player.name],
        ['id', library.records[0].set.id],
    ])('leaves no %s in the database file', (_, text) => {
        expect(readDatabaseFile().includes(text)).toBe(false)
    })
})
