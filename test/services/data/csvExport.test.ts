import Papa from 'papaparse'
import { restoreBackup } from '@/services/data/backup/restoreBackup'
import { shareCsv } from '@/services/data/export/shareCsv'
import type { GameSet } from '@/types'
import {
    buildTeams,
    competitionFactory,
    gameSetFactory,
    goalFactory,
    playerFactory,
    possessionFactory,
} from '../../factories'
import { startTestApp } from './testApp'

type CsvRow = Record<string, string>

/** Returns the two files for one set, in which `name` scores after a pass from midfield. */
async function exportSet(name: string, overrides: Partial<GameSet> = {}): Promise<string[]> {
    const app = await startTestApp()
    const player = playerFactory.build({ name })
    const match = competitionFactory.build({ name: 'Final' })
    const teams = buildTeams([player.id], ['deleted'])
    const record = {
        set: { ...gameSetFactory.build({ competitionId: match.id }), teams, ...overrides },
        possessions: [
            possessionFactory.build({ startMs: 1000, rod: 'midfield', releaseType: 'pass' }),
            possessionFactory.build({ startMs: 4000 }),
        ],
        goals: [goalFactory.build({ tMs: 6100 })],
    }
    await restoreBackup(app, { players: [player], competitions: [match], records: [record] })
    await shareCsv(app)
    const { files, sharing } = app.services
    return Promise.all(sharing.requests[0].filePaths.map(path => files.readText(path)))
}

function parseRows(text: string): CsvRow[] {
    return Papa.parse<CsvRow>(text, { header: true }).data
}

it('writes a row for a set with its teams and figures', async () => {
    const [setsText] = await exportSet('Ana')

    expect(parseRows(setsText)).toMatchObject([
        {
            Match: 'Final',
            'Team A players': 'Ana',
            'Team B players': 'Unknown player',
            'Team A goals': '1',
            'Team B goals': '0',
            'Team A attack goals': '1',
            'Team A midfield passes completed': '1',
        },
    ])
})

it('writes a row for each possession with its player and outcome', async () => {
    const [, possessionsText] = await exportSet('Ana')

    expect(parseRows(possessionsText)).toMatchObject([
        { Player: 'Ana', Rod: 'Midfield', Outcome: 'Pass', 'Next rod': 'Attack' },
        { Player: 'Ana', Rod: 'Attack', Outcome: 'Goal', 'To x (mm)': '1200' },
    ])
})

it('leaves the statistics of a set without tracking empty', async () => {
    const [setsText] = await exportSet('Ana', { analysisVersion: null })

    expect(parseRows(setsText)).toMatchObject([{ 'Team A goals': '1', 'Team A attack goals': '' }])
})

it('starts both files with a byte order mark', async () => {
    expect((await exportSet('Inès')).map(text => text[0])).toEqual(['\uFEFF', '\uFEFF'])
})

it('keeps accents, commas and quotes in a name', async () => {
    const [setsText] = await exportSet('Inès "Pin", Moreau')

    expect(parseRows(setsText)[0]['Team A players']).toBe('Inès "Pin", Moreau')
})

const NAMES_READ_AS_VALUES = ['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1', '1/8', '3-1', '007']

it.each(NAMES_READ_AS_VALUES)('keeps the name %j as text', async name => {
    const [setsText, possessionsText] = await exportSet(name)

    expect(parseRows(setsText)[0]['Team A players']).toBe(`'${name}`)
    expect(parseRows(possessionsText)[0].Player).toBe(`'${name}`)
})
