import { assignMatches } from '@/services/data/competitions/assignMatches'
import { assignSets } from '@/services/data/competitions/assignSets'
import { createCompetition } from '@/services/data/competitions/createCompetition'
import { deleteCompetition } from '@/services/data/competitions/deleteCompetition'
import { listCompetitions } from '@/services/data/competitions/listCompetitions'
import { updateCompetition } from '@/services/data/competitions/updateCompetition'
import { listSets } from '@/services/data/sets/listSets'
import { updateSet } from '@/services/data/sets/updateSet'
import type { Competition } from '@/types'
import { createAnalyzedSet, createDoneSet, startTestApp, type TestApp } from './testApp'

let app: TestApp
let tournament: Competition
let match: Competition

beforeEach(async () => {
    app = await startTestApp()
    tournament = await createCompetition(app, { kind: 'tournament', name: 'Open', format: '1v1' })
    match = await createCompetition(app, {
        kind: 'match',
        name: 'Final',
        format: '1v1',
        parentId: tournament.id,
    })
})

it('lists sets newest first, numbered in playing order within their match', async () => {
    for (const recordedAt of [3000, 1000, 2000]) {
        const competitionId = recordedAt === 2000 ? null : match.id
        await updateSet(app, { setId: await createDoneSet(app), competitionId, recordedAt })
    }

    expect(await listSets(app)).toMatchObject([
        { recordedAt: 3000, matchName: 'Final', setNumber: 2 },
        { recordedAt: 2000, matchName: null, setNumber: null },
        { recordedAt: 1000, matchName: 'Final', setNumber: 1 },
    ])
})

it('counts the pending goals of a listed set', async () => {
    await createAnalyzedSet(app)

    expect(await listSets(app)).toMatchObject([{ pendingGoalCount: 2 }])
})

it("lists only the sets of a tournament's matches", async () => {
    const [setId] = [await createDoneSet(app), await createDoneSet(app)]

    await assignSets(app, { setIds: [setId], matchId: match.id })

    expect(await listSets(app, { tournamentId: tournament.id })).toMatchObject([{ id: setId }])
})

it('keeps the sets of a renamed match', async () => {
    await createDoneSet(app, { competitionId: match.id })

    await updateCompetition(app, { id: match.id, name: 'Semifinal' })

    expect(await listSets(app)).toMatchObject([{ matchName: 'Semifinal' }])
})

it('keeps the sets of a deleted match, unassigned', async () => {
    await createDoneSet(app, { competitionId: match.id })

    await deleteCompetition(app, match.id)

    expect(await listSets(app)).toMatchObject([{ competitionId: null }])
})

it('keeps the matches of a deleted tournament, unassigned', async () => {
    await deleteCompetition(app, tournament.id)

    expect(await listCompetitions(app)).toEqual([{ ...match, parentId: null }])
})

it('takes a match out of its tournament', async () => {
    await assignMatches(app, { matchIds: [match.id], tournamentId: null })

    expect(await app.repositories.competitions.listMatches(tournament.id)).toEqual([])
})

it('refuses to put a set directly in a tournament', async () => {
    const assignment = { setIds: [await createDoneSet(app)], matchId: tournament.id }

    await expect(assignSets(app, assignment)).rejects.toMatchObject({ code: 'invalidInput' })
})

it('refuses to put a tournament in a tournament', async () => {
    await expect(
        assignMatches(app, { matchIds: [tournament.id], tournamentId: tournament.id }),
    ).rejects.toThrow('Only a match can be in a tournament')
})
