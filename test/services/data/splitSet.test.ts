import { renamePlayer } from '@/services/data/players/renamePlayer'
import { finishReview } from '@/services/data/review/finishReview'
import { splitRecord } from '@/services/data/review/splitRecord'
import { splitSet } from '@/services/data/review/splitSet'
import { deleteSet } from '@/services/data/sets/deleteSet'
import { loadSetDetail, type SetDetail } from '@/services/data/sets/loadSetDetail'
import { loadTrack } from '@/services/data/sets/loadTrack'
import { updateSet } from '@/services/data/sets/updateSet'
import { competitionNameSchema } from '@/services/validation'
import type { LineupSegment, SetFormat } from '@/types'
import { buildTeams, competitionFactory, gameSetFactory, playerFactory } from '../../factories'
import {
    BETWEEN_GOALS_MS,
    createConfirmedSet,
    listVideoNames,
    startTestApp,
    type TestApp,
} from './testApp'

describe('splitSet', () => {
    let app: TestApp
    let setId: string

    beforeEach(async () => {
        app = await startTestApp()
        const { players, commit } = app.repositories
        await commit(
            ['Ana', 'Ben'].map(name =>
                players.prepareSave(playerFactory.build({ id: name, name })),
            ),
        )
        setId = await createConfirmedSet(app, { teams: buildTeams(['Ana'], ['Ben']) })
    })

    async function splitBetweenGoals(hasChangedSides = false): Promise<SetDetail[]> {
        const { secondSetId } = await splitSet(app, {
            setId,
            atMs: BETWEEN_GOALS_MS,
            hasChangedSides,
        })
        return [await loadSetDetail(app, setId), await loadSetDetail(app, secondSetId)]
    }

    it('gives each part its own goals', async () => {
        const parts = await splitBetweenGoals()

        expect(parts.map(part => part.set.score)).toEqual([
            { A: 0, B: 1 },
            { A: 1, B: 0 },
        ])
    })

    it('divides the possessions without analyzing again', async () => {
        const { possessions } = await loadSetDetail(app, setId)

        const parts = await splitBetweenGoals()

        expect(parts.flatMap(part => part.possessions)).toEqual(possessions)
    })

    it('divides the track', async () => {
        const parts = await splitBetweenGoals()

        const tracks = await Promise.all(parts.map(part => loadTrack(app, part.set.id)))
        expect(tracks.flatMap(track => track?.listFrames())).toEqual(
            app.services.ballTracker.track.listFrames(),
        )
    })

    it('puts the parts in a new match named after the teams', async () => {
        expect(await splitBetweenGoals()).toMatchObject([
            { matchName: 'Ana vs Ben', setNumber: 1 },
            { matchName: 'Ana vs Ben', setNumber: 2 },
        ])
    })

    it('shortens the name of the match to one that a restore accepts', async () => {
        await renamePlayer(app, { id: 'Ana', name: '🇸🇪'.repeat(20) })
        await renamePlayer(app, { id: 'Ben', name: '🇩🇪'.repeat(20) })

        const [{ matchName }] = await splitBetweenGoals()

        expect(competitionNameSchema.safeParse(matchName).error).toBeUndefined()
    })

    it("keeps the parts in the set's match", async () => {
        const match = competitionFactory.build()
        await app.repositories.commit([app.repositories.competitions.prepareSave(match)])
        await updateSet(app, { setId, competitionId: match.id })

        const parts = await splitBetweenGoals()

        expect(parts.map(part => part.set.competitionId)).toEqual([match.id, match.id])
    })

    it('swaps the lineups and not the colors after a change of sides', async () => {
        const [, second] = await splitBetweenGoals(true)

        expect(second.set.teams).toEqual(buildTeams(['Ben'], ['Ana']))
    })

    it('carries a change of sides over to the parts that were split off before', async () => {
        const [, last] = await splitBetweenGoals(true)

        await splitSet(app, { setId, atMs: 20_000, hasChangedSides: true })

        expect((await loadSetDetail(app, last.set.id)).set.teams).toEqual(
            buildTeams(['Ana'], ['Ben']),
        )
    })

    it('keeps the last part from growing into a part that is done', async () => {
        const [first, second] = await splitBetweenGoals()

        await finishReview(app, first.set.id)

        const { video } = await loadSetDetail(app, second.set.id)
        expect(video?.availableRange.startMs).toBe(BETWEEN_GOALS_MS)
    })

    it('lets the last part grow into a part that was deleted', async () => {
        const [first, second] = await splitBetweenGoals()

        await deleteSet(app, first.set.id)

        const { video } = await loadSetDetail(app, second.set.id)
        expect(video?.availableRange.startMs).toBe(0)
    })

    it('keeps the video until the last part is done', async () => {
        const [first, second] = await splitBetweenGoals()

        await finishReview(app, first.set.id)
        expect(await listVideoNames(app)).toHaveLength(1)
        await finishReview(app, second.set.id)
        expect(await listVideoNames(app)).toHaveLength(0)
    })

    it('keeps the video when one part is deleted', async () => {
        const [first] = await splitBetweenGoals()

        await deleteSet(app, first.set.id)

        expect(await listVideoNames(app)).toHaveLength(1)
    })

    it.each([0, 45_000, NaN])('refuses atMs=%d', async atMs => {
        await expect(splitSet(app, { setId, atMs, hasChangedSides: false })).rejects.toMatchObject({
            code: 'invalidSplitTime',
        })
    })
})

describe('splitRecord', () => {
    function buildSegment(startMs: number | null, attackPlayerId: string): LineupSegment {
        return { startMs, attackPlayerId, defensePlayerId: 'defender' }
    }

    function splitSegments(format: SetFormat): LineupSegment[][] {
        const set = gameSetFactory.build({ format })
        set.teams.A.segments = [
            buildSegment(null, 'a'),
            buildSegment(10_000, 'b'),
            buildSegment(90_000, 'c'),
        ]
        const splitPoint = { atMs: 50_000, hasChangedSides: false }
        const parts = splitRecord({ set, possessions: [], goals: [] }, splitPoint, 'second')
        return parts.map(part => part.set.teams.A.segments)
    }

    it('starts the second part of a doubles set with the lineup at the split', () => {
        expect(splitSegments('2v2')).toEqual([
            [buildSegment(null, 'a'), buildSegment(10_000, 'b')],
            [buildSegment(null, 'b'), buildSegment(90_000, 'c')],
        ])
    })

    it('keeps every leg of a relay, with the start times that fall in the part', () => {
        expect(splitSegments('relay')).toEqual([
            [buildSegment(null, 'a'), buildSegment(10_000, 'b'), buildSegment(null, 'c')],
            [buildSegment(null, 'a'), buildSegment(null, 'b'), buildSegment(90_000, 'c')],
        ])
    })
})
