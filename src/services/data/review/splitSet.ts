import { v4 as createId } from 'uuid'
import { computeCoverage, type Track } from '@/analysis'
import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import { loadTrack } from '@/services/data/sets/loadTrack'
import { requireSet } from '@/services/data/sets/requireSet'
import type { Write } from '@/services/local/database'
import {
    type Competition,
    type GameSet,
    MAX_COMPETITION_NAME_LENGTH,
    type SetRecord,
    SIDES,
} from '@/types'
import { createPlayerNames } from '@/utils/playerNames'
import { swapPlayers } from '@/utils/setupEditing'
import { type SplitPoint, splitRecord } from './splitRecord'

/** Refuses an accidental split at either end, which would make an empty set. */
export const MIN_SPLIT_PART_MS = 1000

export interface SplitRequest extends SplitPoint {
    setId: string
}

export interface SplitResult {
    /** The first part keeps the set's id. */
    secondSetId: string
    matchId: string
}

/** Counts code points, as `competitionNameSchema` does. */
function truncateMatchName(name: string): string {
    const codePoints = [...name]
    if (codePoints.length <= MAX_COMPETITION_NAME_LENGTH) return name
    return `${codePoints.slice(0, MAX_COMPETITION_NAME_LENGTH - 1).join('')}…`
}

/** Returns a match named after the set's opening lineups. */
async function buildMatch({ repositories }: AppContext, set: GameSet): Promise<Competition> {
    const { getLineupName } = createPlayerNames(await repositories.players.list())
    const teamNames = SIDES.map(side => getLineupName(set.teams[side].segments[0]))
    const name = truncateMatchName(teamNames.join(' vs '))
    const { recordedAt: date, format } = set
    return { id: createId(), kind: 'match', name, parentId: null, date, format }
}

function prepareSavePart(context: AppContext, part: SetRecord, track: Track | null): Write {
    const { sets, events, tracks } = context.repositories
    const { set } = part
    return [
        ...sets.prepareSave({ ...set, coverage: track && computeCoverage(track, set) }),
        ...events.prepareSave(set.id, part),
        ...(track ? tracks.prepareSave(set.id, track.slice(set).toBuffer()) : []),
    ]
}

/** The parts that were split off `set` earlier took their sides from it, so they change too. */
async function prepareSwapLaterParts(context: AppContext, set: GameSet): Promise<Write> {
    const { sets } = context.repositories
    const parts = set.recordingId === null ? [] : await sets.list({ recordingId: set.recordingId })
    return parts
        .filter(part => part.startMs >= set.endMs)
        .flatMap(part => sets.prepareSave({ ...part, teams: swapPlayers(part).teams }))
}

async function commitSplit(context: AppContext, request: SplitRequest): Promise<SplitResult> {
    const { competitions, events, commit } = context.repositories
    const { setId, atMs } = request
    const set = await requireSet(context, setId, ['review'])
    if (!(atMs >= set.startMs + MIN_SPLIT_PART_MS && atMs <= set.endMs - MIN_SPLIT_PART_MS)) {
        throw new AppError('invalidSplitTime', `atMs=${atMs} is not in ${set.startMs}–${set.endMs}`)
    }
    const match = set.competitionId
        ? await requireRecord(competitions, set.competitionId)
        : await buildMatch(context, set)
    const record = { set: { ...set, competitionId: match.id }, ...(await events.load(setId)) }
    const track = await loadTrack(context, setId)
    const secondSetId = createId()
    const parts = splitRecord(record, request, secondSetId)
    await commit([
        competitions.prepareSave(match),
        ...parts.map(part => prepareSavePart(context, part, track)),
        request.hasChangedSides ? await prepareSwapLaterParts(context, set) : [],
    ])
    return { secondSetId, matchId: match.id }
}

/** Makes two sets of one match from a set in review, without analyzing anything again. */
export function splitSet(context: AppContext, request: SplitRequest): Promise<SplitResult> {
    return context.runOnce(`splitSet:${request.setId}:${request.atMs}`, () =>
        context.runExclusive(() => commitSplit(context, request)),
    )
}
