import dayjs from 'dayjs'
import type { Library } from '@/services/data/backup/library'
import type { Competition, SetFormat, SetRecord } from '@/types'
import { playSet, removeTracking, type SampleLineup } from './playSet'
import { Random } from './random'
import { generatePlayers, type SamplePlayer } from './samplePlayers'

export interface SeasonOptions {
    seed: number
    /** At least 8. The first player is in about a quarter of the sets, or more. */
    playerCount: number
    setCount: number
    /** Epoch milliseconds of the last day of play. */
    endAt: number
}

const SEASON_DAY_COUNT = 150
const SET_INTERVAL_MS = 10 * 60_000
const TOURNAMENT_ROUNDS = ['Group A', 'Group B', 'Semifinal', 'Final']
const MATCH_NAMES = ['Club night', 'League match', 'Training', 'Ladder challenge']

/** One set or one match. */
interface Fixture {
    name: string | null
    format: SetFormat
    setsToWin: number
    isInTournament: boolean
}

/** Index 0 is the newest: a tournament, before it a relay, and before that ordinary evenings. */
function planFixture(random: Random, index: number): Fixture {
    if (index < TOURNAMENT_ROUNDS.length) {
        const name = TOURNAMENT_ROUNDS[TOURNAMENT_ROUNDS.length - 1 - index]
        return { name, format: '2v2', setsToWin: index === 0 ? 3 : 2, isInTournament: true }
    }
    if (index === TOURNAMENT_ROUNDS.length) {
        return { name: 'Team relay', format: 'relay', setsToWin: 1, isInTournament: false }
    }
    const isMatch = random.drawBoolean(0.5)
    return {
        name: isMatch ? random.drawItem(MATCH_NAMES) : null,
        format: random.drawBoolean(0.65) ? '1v1' : '2v2',
        setsToWin: isMatch ? 2 : 1,
        isInTournament: false,
    }
}

function buildLineups(team: SamplePlayer[], format: SetFormat): SampleLineup[] {
    if (format === 'relay') {
        return [team.slice(0, 2), [team[2]], [team[3]], [team[3], team[0]]]
    }
    return [team.slice(0, format === '2v2' ? 2 : 1)]
}

function drawTeams(random: Random, players: SamplePlayer[], index: number): SamplePlayer[][] {
    if (index < TOURNAMENT_ROUNDS.length) {
        const pairings = [
            [0, 2],
            [2, 6],
            [2, 4],
            [0, 6],
        ]
        return pairings[index].map(first => players.slice(first, first + 2))
    }
    const [mainPlayer, ...others] = players
    const drawn = random.drawDistinctItems(others, 7)
    const hasMainPlayer = random.drawBoolean(players.length > 20 ? 0.25 : 0.65)
    const order = hasMainPlayer ? [mainPlayer, ...drawn] : [...drawn, mainPlayer]
    return [order.slice(0, 4), order.slice(4)]
}

/** The teams change sides after every set. */
function playMatch(
    random: Random,
    match: Competition,
    fixture: Fixture,
    teams: SamplePlayer[][],
): SetRecord[] {
    const records: SetRecord[] = []
    const winCounts = [0, 0]
    while (Math.max(...winCounts) < fixture.setsToWin) {
        const indexOfA = records.length % 2
        const record = playSet(random, {
            format: fixture.format,
            lineups: {
                A: buildLineups(teams[indexOfA], fixture.format),
                B: buildLineups(teams[1 - indexOfA], fixture.format),
            },
            competitionId: fixture.name === null ? null : match.id,
            recordedAt: match.date + records.length * SET_INTERVAL_MS,
        })
        winCounts[record.set.score.A > record.set.score.B ? indexOfA : 1 - indexOfA] += 1
        records.push(record)
    }
    return records
}

/** Generates done sets of every format. The oldest set has no tracking. */
export function generateSeason({ seed, playerCount, setCount, endAt }: SeasonOptions): Library {
    const random = new Random(seed)
    const lastEvening = dayjs(endAt).startOf('day').hour(20)
    const firstEvening = lastEvening.subtract(SEASON_DAY_COUNT, 'day')
    const players = generatePlayers(random, playerCount, firstEvening.valueOf())
    const tournament: Competition = {
        id: random.drawId(),
        kind: 'tournament',
        name: 'City Open',
        parentId: null,
        date: lastEvening.hour(16).valueOf(),
        format: '2v2',
    }
    const competitions = [tournament]
    const records: SetRecord[] = []

    for (let index = 0; records.length < setCount; index++) {
        const fixture = planFixture(random, index)
        const date = fixture.isInTournament
            ? lastEvening.subtract(index, 'hour')
            : lastEvening.subtract(Math.ceil((SEASON_DAY_COUNT * records.length) / setCount), 'day')
        const match: Competition = {
            id: random.drawId(),
            kind: 'match',
            name: fixture.name ?? '',
            parentId: fixture.isInTournament ? tournament.id : null,
            date: date.valueOf(),
            format: fixture.format,
        }
        const played = playMatch(random, match, fixture, drawTeams(random, players, index))
        records.push(...played.slice(0, setCount - records.length))
        if (fixture.name !== null) competitions.push(match)
    }
    return {
        players: players.map(({ id, name, createdAt }) => ({ id, name, createdAt })),
        competitions,
        records: records.map((record, index) =>
            index === setCount - 1 ? removeTracking(record) : record,
        ),
    }
}
