import { createInitialSetup, type InitialSetupSources } from '@/utils/initialSetup'
import { NO_PLAYER } from '@/utils/setupEditing'
import { buildTeams, competitionFactory, playerFactory, setupFactory } from '../factories'

const NOW_MS = new Date(2027, 0, 11, 20).getTime()
const DAY_MS = 24 * 60 * 60_000

const lastSetup = setupFactory.build({
    competitionId: 'club-night',
    cameraPosition: 'behindGoal',
    teams: buildTeams(['ana'], ['ben']),
})
const sources: InitialSetupSources = {
    lastSetup,
    preset: {},
    players: [playerFactory.build({ id: 'ana' }), playerFactory.build({ id: 'ben' })],
    competitions: [competitionFactory.build({ id: 'club-night', date: NOW_MS })],
    nowMs: NOW_MS,
}

test('the last choices are offered again', () => {
    expect(createInitialSetup(sources)).toEqual(lastSetup)
})

test('the last match is not offered on a later day', () => {
    expect(createInitialSetup({ ...sources, nowMs: NOW_MS + DAY_MS }).competitionId).toBeNull()
})

test('a deleted player is not offered', () => {
    const { teams } = createInitialSetup({ ...sources, players: sources.players.slice(1) })
    expect(teams.A.segments[0].attackPlayerId).toBe(NO_PLAYER)
})

test('a preset format reshapes the remembered teams', () => {
    const { teams } = createInitialSetup({ ...sources, preset: { format: '2v2' } })
    expect(teams).toEqual(buildTeams(['ana', NO_PLAYER], ['ben', NO_PLAYER]))
})
