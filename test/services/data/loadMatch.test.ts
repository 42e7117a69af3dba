import { createCompetition } from '@/services/data/competitions/createCompetition'
import { loadMatch } from '@/services/data/competitions/loadMatch'
import { prepareSaveRecord } from '@/services/data/sets/prepareSaveRecord'
import { getConversion } from '@/statistics'
import { buildTeams, gameSetFactory, possessionFactory } from '../../factories'
import { startTestApp } from './testApp'

test('the pooled counts follow each team across a change of sides', async () => {
    const app = await startTestApp()
    const match = await createCompetition(app, { kind: 'match', name: 'Final', format: '1v1' })
    const records = [
        { teams: buildTeams(['ana'], ['ben']), sideOfAna: 'A' as const },
        { teams: buildTeams(['ben'], ['ana']), sideOfAna: 'B' as const },
    ].map(({ teams, sideOfAna }) => ({
        set: gameSetFactory.build({ competitionId: match.id, teams }),
        possessions: possessionFactory.buildList(3, { team: sideOfAna }),
        goals: [],
    }))
    await app.repositories.commit(records.map(record => prepareSaveRecord(app, record)))

    const { counts } = await loadMatch(app, match.id)

    expect(counts.map(teamCounts => getConversion(teamCounts).total)).toEqual([6, 0])
})
