import * as fc from 'fast-check'
import set from 'lodash/set'
import {
    MAX_BACKUP_MEGABYTES,
    parseBackup,
    serializeBackup,
} from '@/services/data/backup/backupFile'
import { loadLibrary } from '@/services/data/backup/library'
import { pickBackup } from '@/services/data/backup/pickBackup'
import { restoreBackup } from '@/services/data/backup/restoreBackup'
import { shareBackup } from '@/services/data/backup/shareBackup'
import { deletePlayer } from '@/services/data/players/deletePlayer'
import { renamePlayer } from '@/services/data/players/renamePlayer'
import { deleteSet } from '@/services/data/sets/deleteSet'
import { listCountedSets } from '@/services/data/statistics/listCountedSets'
import { playerNameSchema } from '@/services/validation'
import { generateSeason } from '../../../dev/sampleSeason/generateSeason'
import { createAnalyzedSet, createDoneSet, startTestApp, type TestApp } from './testApp'

const library = generateSeason({ seed: 3, playerCount: 8, setCount: 4, endAt: 0 })
const backupText = serializeBackup({ ...library, createdAt: 0 })
let app: TestApp

beforeEach(async () => {
    app = await startTestApp()
})

async function createBackupText(source: TestApp): Promise<string> {
    await shareBackup(source)
    return source.services.files.readText(source.services.sharing.requests[0].filePaths[0])
}

describe('round trip', () => {
    it('gives any library and its statistics back on another phone', async () => {
        const names = fc
            .string({ unit: 'binary', minLength: 1, maxLength: 40 })
            .filter(name => playerNameSchema.safeParse(name).success && !name.includes('\0'))
        const property = fc.asyncProperty(
            fc.nat(),
            fc.nat(16),
            names,
            async (seed, setCount, name) => {
                const [source, target] = [await startTestApp(), await startTestApp()]
                const season = generateSeason({ seed, playerCount: 8, setCount, endAt: 0 })
                await restoreBackup(source, season)
                await renamePlayer(source, { id: season.players[0].id, name })
                await deletePlayer(source, season.players[1].id)

                await restoreBackup(target, await parseBackup(await createBackupText(source)))

                expect(await loadLibrary(target)).toEqual(await loadLibrary(source))
                expect(await listCountedSets(target, {})).toEqual(await listCountedSets(source, {}))
            },
        )

        await fc.assert(property, { seed: 1, numRuns: 12 })
    })

    it('holds an analyzed set exactly', async () => {
        await createDoneSet(app)

        expect(await parseBackup(await createBackupText(app))).toMatchObject(await loadLibrary(app))
    })

    it('leaves out a set that is not done', async () => {
        await createAnalyzedSet(app)

        expect(await parseBackup(await createBackupText(app))).toMatchObject({ records: [] })
    })
})

describe('shareBackup', () => {
    it('remembers the time of the backup', async () => {
        const { createdAt } = await parseBackup(await createBackupText(app))

        expect((await app.repositories.preferences.load()).lastBackupAt).toBe(createdAt)
    })

    it('does not count a cancelled share as a backup', async () => {
        app.services.sharing.result = 'cancelled'

        await shareBackup(app)

        expect((await app.repositories.preferences.load()).lastBackupAt).toBeNull()
    })

    it('reports a file that cannot be written', async () => {
        jest.spyOn(app.services.files, 'writeText').mockRejectedValue(new Error('ENOSPC'))

        await expect(shareBackup(app)).rejects.toMatchObject({ code: 'exportFailed' })
    })
})

describe('restoreBackup', () => {
    it('changes nothing the second time', async () => {
        await restoreBackup(app, library)
        const expected = await loadLibrary(app)

        await restoreBackup(app, library)

        expect(await loadLibrary(app)).toEqual(expected)
    })

    it('does not overwrite a record that was edited since', async () => {
        await restoreBackup(app, library)
        const edited = await renamePlayer(app, { id: library.players[0].id, name: 'Edited' })

        await restoreBackup(app, library)

        expect(await app.repositories.players.load(edited.id)).toEqual(edited)
    })

    it('keeps the sets that the backup lacks', async () => {
        const setId = await createAnalyzedSet(app)

        await restoreBackup(app, library)

        expect(await app.repositories.sets.listIds()).toContain(setId)
    })
})

describe('pickBackup', () => {
    it('counts only what a restore would add', async () => {
        await restoreBackup(app, library)
        await deleteSet(app, library.records[0].set.id)
        app.services.picker.queueDocument(backupText)

        expect((await pickBackup(app))?.additions).toEqual({
            setCount: 1,
            playerCount: 0,
            matchCount: 0,
            tournamentCount: 0,
        })
    })

    it('refuses an oversized file without reading it', async () => {
        const readText = jest.spyOn(app.services.files, 'readText')
        app.services.picker.queueDocument(backupText, MAX_BACKUP_MEGABYTES * 1e6 + 1)

        await expect(pickBackup(app)).rejects.toMatchObject({ code: 'backupTooLarge' })
        expect(readText).not.toHaveBeenCalled()
    })

    it("deletes the picker's copy of a refused file", async () => {
        app.services.picker.queueDocument('not a backup')

        await Promise.allSettled([pickBackup(app)])

        expect(app.services.files.listPaths()).toEqual([])
    })
})

describe('parseBackup', () => {
    const indentedText = JSON.stringify(JSON.parse(backupText), null, '\t')
    const editFile = (path: string, value: unknown): string =>
        JSON.stringify(set(JSON.parse(backupText), path, value))

    it.each([
        ['indentation', indentedText],
        ['CRLF line ends', `${indentedText}\n`.replaceAll('\n', '\r\n')],
        ['a byte order mark', `\uFEFF${backupText}`],
    ])('reads a file with %s like the original', async (_, text) => {
        expect(await parseBackup(text)).toEqual({ ...library, createdAt: 0 })
    })

    it.each([
        ['an empty file', 'backupForeign', ''],
        ['a CSV file', 'backupForeign', 'Set ID,Date\n1,2'],
        ["another app's JSON", 'backupForeign', '{"version":1}'],
        ['a later version', 'backupTooNew', '{"format":"fivebar-backup","version":2}'],
        ['a truncated file', 'backupDamaged', backupText.slice(0, 5000)],
        ['an empty name', 'backupDamaged', editFile('players.0.name', '')],
        ['a repeated id', 'backupDamaged', editFile('players.0.id', library.players[1].id)],
        ['an unknown match', 'backupDamaged', editFile('records.0.set.competitionId', 'x')],
        ['an unknown tournament', 'backupDamaged', editFile('competitions.1.parentId', 'x')],
        ['an unknown possession', 'backupDamaged', editFile('records.0.goals.0.possessionId', 'x')],
        ['a wrong score', 'backupDamaged', editFile('records.0.set.score.A', 99)],
        ['an empty lineup', 'backupDamaged', editFile('records.0.set.teams.A.segments', [])],
        ['an unknown rod', 'backupDamaged', editFile('records.0.possessions.0.2', 'wing')],
    ])('refuses %s as %s', async (_, code, text) => {
        await expect(parseBackup(text)).rejects.toMatchObject({ code })
    })
})
