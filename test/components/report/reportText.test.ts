import { listRallyItems } from '@/components/organisms/report/rallies/rallyText'
import { listKeyRemarks } from '@/components/organisms/report/remarks'
import { formatSeconds } from '@/components/organisms/report/reportText'
import {
    createSetReportData,
    type SetReportData,
} from '@/components/organisms/report/set/setReportData'
import { describeTrackingGap } from '@/components/organisms/report/set/trackingText'
import { createShareText } from '@/components/organisms/report/share/shareText'
import type { GameSet } from '@/types'
import { createPlayerNames } from '@/utils/playerNames'
import { buildTeams, playerFactory } from '../../factories'
import { buildRecord, repeatSteps, type Step } from '../../statistics/buildRecord'

const PLAYER_NAMES = createPlayerNames(
    ['Ana', 'Ben', 'Cleo'].map(name => playerFactory.build({ id: name, name })),
)

function buildReport(steps: Step[], set: Partial<GameSet> = {}): SetReportData {
    const teams = buildTeams(['Ana', 'Cleo'], ['Ben'])
    return createSetReportData(buildRecord(steps, { teams, ...set }), PLAYER_NAMES)
}

function listRemarkTitles(steps: Step[]): string[] {
    const { teams } = buildReport(steps)
    return listKeyRemarks(teams, teams).map(({ title }) => title)
}

it.each([
    [null, '–'],
    [249, '0.24 s'],
    [250, '0.25 s'],
    [1234, '1.2 s'],
])('a duration of %s ms reads "%s"', (durationMs, expected) => {
    expect(formatSeconds(durationMs)).toBe(expected)
})

describe('the key remarks', () => {
    const regularPlay = repeatSteps(
        10,
        ['A', 'defense', 'clearance'],
        ['A', 'midfield', 'pass'],
        ['A', 'attack', 'shot', { goal: {} }],
    )

    it('start with each readable habit, and stop at three', () => {
        expect(listRemarkTitles(regularPlay)).toEqual([
            'Red: shot tempo is readable',
            'Red: pass tempo is readable',
            'Red finished well',
        ])
    })

    it('name the overall tempo when no single habit is readable', () => {
        expect(listRemarkTitles(repeatSteps(8, ['B', 'defense', 'pass']))).toEqual([
            'Blue: overall tempo is readable',
        ])
    })
})

describe('the share text', () => {
    const steps: Step[] = [['A', 'attack', 'shot', { goal: {} }]]

    it('has the teams, the score and the rates with their counts', () => {
        expect(
            createShareText({ caption: 'Final', teams: buildReport(steps).teams }).split('\n'),
        ).toEqual([
            'Ana · Cleo (Red) 1–0 Ben (Blue)',
            'Final',
            'Conversion: 100% (1 of 1) vs – (0 of 0)',
            'Midfield passes: – (0 of 0) vs – (0 of 0)',
        ])
    })

    it('has no rates for a set without tracking', () => {
        const { teams } = buildReport(steps, { analysisVersion: null, coverage: null })
        expect(createShareText({ caption: 'Final', teams })).toBe(
            'Ana · Cleo (Red) 1–0 Ben (Blue)\nFinal',
        )
    })
})

it('a rally names the player who held the scoring rod, and the running score', () => {
    const report = buildReport([
        ['A', 'defense', 'shot', { goal: {} }],
        ['B', 'midfield', 'pass'],
        ['B', 'goalie', 'pass', { isRestart: true, goal: { team: 'A', isOwnGoal: true } }],
    ])
    expect(listRallyItems(report)).toMatchObject([
        { title: 'Red goal from the defense', subtitle: '00:01 · Cleo', score: { A: 1, B: 0 } },
        { title: 'No goal', score: { A: 1, B: 0 } },
        { title: 'Own goal for Red', subtitle: '00:04 · Ben', score: { A: 2, B: 0 } },
    ])
})

describe('the tracking note', () => {
    it('is absent when the ball was only hidden as in any video', () => {
        const rods = { goalie: 0.35, defense: 0.9, midfield: 0.8, attack: 0.8 }
        const coverage = { overall: 0.7, rods: { A: rods, B: rods } }
        expect(describeTrackingGap(buildReport([['A', 'attack', 'shot']], { coverage }))).toBeNull()
    })

    it('says so when a tracked set has no play', () => {
        expect(describeTrackingGap(buildReport([]))?.title).toBe('No play was found')
    })
})
