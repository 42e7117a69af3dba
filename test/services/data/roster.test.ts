import { createPlayer } from '@/services/data/players/createPlayer'
import { deletePlayer } from '@/services/data/players/deletePlayer'
import { listPlayers } from '@/services/data/players/listPlayers'
import { renamePlayer } from '@/services/data/players/renamePlayer'
import { loadSetDetail } from '@/services/data/sets/loadSetDetail'
import { buildTeams } from '../../factories'
import { createDoneSet, startTestApp, type TestApp } from './testApp'

let app: TestApp

beforeEach(async () => {
    app = await startTestApp()
})

async function listNames(): Promise<string[]> {
    return (await listPlayers(app)).map(player => player.name)
}

it.each(['田中 由紀', "O'Neil'); DROP TABLE players; --", '𠮷'.repeat(40)])(
    'stores the name %s',
    async name => {
        await createPlayer(app, { name: ` ${name} ` })

        expect(await listNames()).toEqual([name])
    },
)

it.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
])('refuses the name "%s"', async (name, message) => {
    await expect(createPlayer(app, { name })).rejects.toThrow(message)
})

it('creates one player on a double tap', async () => {
    await Promise.all([createPlayer(app, { name: 'Ana' }), createPlayer(app, { name: 'Ana' })])

    expect(await listNames()).toEqual(['Ana'])
})

it('sorts names regardless of case and accents', async () => {
    await Promise.all(['Zoe', 'ben', 'Émile'].map(name => createPlayer(app, { name })))

    expect(await listNames()).toEqual(['ben', 'Émile', 'Zoe'])
})

it('renames a player', async () => {
    const { id } = await createPlayer(app, { name: 'Ana' })

    await renamePlayer(app, { id, name: 'Anna' })

    expect(await listNames()).toEqual(['Anna'])
})

it("keeps a deleted player's id in the lineups", async () => {
    const { id } = await createPlayer(app, { name: 'Ana' })
    const teams = buildTeams([id], ['ben'])
    const setId = await createDoneSet(app, { teams })

    await deletePlayer(app, id)

    expect((await loadSetDetail(app, setId)).set.teams).toEqual(teams)
})
