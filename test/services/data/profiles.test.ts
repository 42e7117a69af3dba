import { restoreBackup } from '@/services/data/backup/restoreBackup'
import { createPlayer } from '@/services/data/players/createPlayer'
import { deletePlayer } from '@/services/data/players/deletePlayer'
import { listLineupSets } from '@/services/data/profiles/listLineupSets'
import { listPlayerSets } from '@/services/data/profiles/listPlayerSets'
import { listRoster } from '@/services/data/profiles/listRoster'
import { updateSet } from '@/services/data/sets/updateSet'
import { buildProfile, type Profile } from '@/statistics/profile'
import { generateSeason } from '../../../dev/sampleSeason/generateSeason'
import { buildTeams } from '../../factories'
import { createConfirmedSet, createDoneSet, startTestApp, type TestApp } from './testApp'

let app: TestApp

beforeEach(async () => {
    app = await startTestApp()
})

async function loadProfile(playerId: string): Promise<Profile> {
    return buildProfile(await listPlayerSets(app, playerId))
}

it('leaves a set in review out of the profile', async () => {
    await createConfirmedSet(app, { teams: buildTeams(['ana'], ['ben']) })

    expect(await listPlayerSets(app, 'ana')).toEqual([])
})

it("updates both players' profiles when a lineup is edited", async () => {
    const setId = await createDoneSet(app, { teams: buildTeams(['ana'], ['ben']) })
    const { counts, totals } = await loadProfile('ana')

    await updateSet(app, { setId, teams: buildTeams(['cy'], ['ben']) })

    expect(await loadProfile('cy')).toMatchObject({ counts, totals })
    expect((await loadProfile('ana')).totals.setCount).toBe(0)
})

it('keeps a row for each deleted opponent', async () => {
    for (const name of ['Ben', 'Cy']) {
        const { id } = await createPlayer(app, { name })
        await createDoneSet(app, { teams: buildTeams(['ana'], [id]) })
        await deletePlayer(app, id)
    }

    expect((await loadProfile('ana')).opponents).toMatchObject([{ setCount: 1 }, { setCount: 1 }])
})

it("gives each player of the roster their profile's results", async () => {
    await restoreBackup(app, generateSeason({ seed: 1, playerCount: 8, setCount: 30, endAt: 1e12 }))

    for (const { id, results } of await listRoster(app)) {
        const { sets, totals } = await loadProfile(id)
        const { goals, ...expected } = totals
        expect(results).toEqual({
            ...expected,
            playerId: id,
            lastPlayedAt: sets.at(-1)?.recordedAt,
        })
    }
})

it('gives a player whose only set is in review no results', async () => {
    const { id } = await createPlayer(app, { name: 'Ana' })
    await createConfirmedSet(app, { teams: buildTeams([id], ['ben']) })

    expect(await listRoster(app)).toMatchObject([{ name: 'Ana', results: null }])
})

it('lists the sets of a player in either role and any status', async () => {
    await createDoneSet(app, { teams: buildTeams(['ana'], ['ben']) })
    await createConfirmedSet(app, { teams: buildTeams(['ben', 'cy'], ['di', 'ana']) })
    await createDoneSet(app, { teams: buildTeams(['ben'], ['cy']) })

    expect(await listLineupSets(app, 'ana')).toHaveLength(2)
})
