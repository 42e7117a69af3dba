import { createAppContext } from '@/services/data/appContext'
import { listOrphanedVideos } from '@/services/data/recordings/listOrphanedVideos'
import { loadSetDetail } from '@/services/data/sets/loadSetDetail'
import { type FaultKind, injectFault } from './faultInjection'
import { SCENARIOS } from './faultScenarios'
import { listVideoNames, startTestApp, type TestApp } from './testApp'

interface StoredState {
    sets: Record<string, unknown>[]
    playerCount: number
    competitionCount: number
    videoCount: number
    orphanCount: number
    fileCount: number
}

async function describeSet(app: TestApp, setId: string): Promise<Record<string, unknown>> {
    const { set, goals, possessions, video, setNumber } = await loadSetDetail(app, setId)
    const { status, startMs, endMs, score, teams } = set
    return {
        status,
        startMs,
        endMs,
        score,
        teams,
        setNumber,
        goalStates: goals.map(goal => goal.state),
        possessionCount: possessions.length,
        isVideoMissing: video?.isMissing,
        hasTrack: (await app.repositories.tracks.load(setId)) !== undefined,
        hasStatistics: (await app.repositories.statistics.listIntervals({ id: setId })).size > 0,
    }
}

/** Restarts the app and describes what it holds, without ids and dates, which differ between runs. */
async function describeAfterRestart(stoppedApp: TestApp): Promise<StoredState> {
    const app = await startTestApp(stoppedApp.services)
    const { sets, players, competitions } = app.repositories
    return {
        sets: await Promise.all((await sets.listIds()).map(setId => describeSet(app, setId))),
        playerCount: (await players.list()).length,
        competitionCount: (await competitions.list()).length,
        videoCount: (await listVideoNames(app)).length,
        orphanCount: (await listOrphanedVideos(app)).length,
        fileCount: app.services.files.listPaths().length,
    }
}

/** The states between `before` and the result from which the user can continue. */
function listResumableStates(scenarioName: string, before: StoredState): StoredState[] {
    if (scenarioName === 'import') {
        return [{ ...before, videoCount: 1, orphanCount: 1, fileCount: 1 }]
    }
    return scenarioName.startsWith('analysis')
        ? [{ ...before, sets: [{ ...before.sets[0], status: 'analyzing' }] }]
        : []
}

describe.each(Object.entries(SCENARIOS))('%s', (name, arrange) => {
    let before: StoredState
    let after: StoredState

    beforeAll(async () => {
        const app = await startTestApp()
        const operation = await arrange(app)
        before = await describeAfterRestart(app)
        await operation(app)
        after = await describeAfterRestart(app)
    })

    /** Runs the operation once for each of its steps, with the fault at that step. */
    async function runWithFaults(kind: FaultKind) {
        const runs = []
        for (let stepIndex = 0; ; stepIndex++) {
            const app = await startTestApp()
            const operation = await arrange(app)
            const { services, hasInjectedFault } = injectFault(app.services, kind, stepIndex)
            const [{ status }] = await Promise.allSettled([operation(createAppContext(services))])
            if (!hasInjectedFault()) return runs
            runs.push({ stepIndex, status, state: await describeAfterRestart(app) })
        }
    }

    it('changes the stored state', () => {
        expect(after).not.toEqual(before)
    })

    it('reports a failure at any step if, and only if, it changed nothing', async () => {
        const runs = await runWithFaults('failure')

        expect(runs.map(run => run.status)).toContain('rejected')
        expect(runs).toEqual(
            runs.map(run => ({ ...run, state: run.status === 'fulfilled' ? after : before })),
        )
    })

    it('takes effect wholly or not at all when the app is killed at any step', async () => {
        const expectedStates = [before, ...listResumableStates(name, before), after]

        const states = (await runWithFaults('kill')).map(run => run.state)

        expect(expectedStates).toEqual(expect.arrayContaining(states))
    })

    it('acts once on a double tap', async () => {
        const app = await startTestApp()
        const operation = await arrange(app)

        await Promise.all([operation(app), operation(app)])

        expect(await describeAfterRestart(app)).toEqual(after)
    })
})
