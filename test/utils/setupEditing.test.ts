import type { SetSetup } from '@/types'
import {
    addLeg,
    assignPlayer,
    changeColor,
    changeFormat,
    createNextSetup,
    EMPTY_SETUP,
    NO_PLAYER,
    type PlayerSlot,
    removeLeg,
    setLegStart,
    setSwitchTimes,
    swapPlayers,
} from '@/utils/setupEditing'
import { buildTeams, setupFactory } from '../factories'

const singles = setupFactory.build({ teams: buildTeams(['ana'], ['ben']) })
const doubles = setupFactory.build({
    format: '2v2',
    teams: buildTeams(['ana', 'cleo'], ['ben', 'dan']),
})
const relay = changeFormat(singles, 'relay')

const ATTACK_OF_A: PlayerSlot = { side: 'A', segmentIndex: 0, role: 'attackPlayerId' }
const DEFENSE_OF_A: PlayerSlot = { ...ATTACK_OF_A, role: 'defensePlayerId' }

function listLineups(setup: SetSetup, side: 'A' | 'B'): string[][] {
    return setup.teams[side].segments.map(entry => [entry.attackPlayerId, entry.defensePlayerId])
}

describe('changeFormat', () => {
    test('singles to doubles leaves the defender to be chosen', () => {
        expect(listLineups(changeFormat(singles, '2v2'), 'A')).toEqual([['ana', NO_PLAYER]])
    })

    test('doubles to singles keeps the attacker in both roles', () => {
        expect(listLineups(changeFormat(doubles, '1v1'), 'A')).toEqual([['ana', 'ana']])
    })

    test('a relay starts with two legs of ten goals', () => {
        expect([relay.teams.A.segments.length, relay.goalsPerLeg]).toEqual([2, 10])
    })
})

describe('assignPlayer', () => {
    test('a partner who is chosen after a switch was added takes part in it', () => {
        const switched = setSwitchTimes(changeFormat(singles, '2v2'), 'A', [5000])

        expect(listLineups(assignPlayer(switched, DEFENSE_OF_A, 'cleo'), 'A')).toEqual([
            ['ana', 'cleo'],
            ['cleo', 'ana'],
        ])
    })

    test('a singles player takes both roles', () => {
        const setup = assignPlayer(EMPTY_SETUP, ATTACK_OF_A, 'ana')
        expect(listLineups(setup, 'A')).toEqual([['ana', 'ana']])
    })

    test('filling one empty slot leaves the other slots empty', () => {
        const setup = assignPlayer(changeFormat(EMPTY_SETUP, '2v2'), ATTACK_OF_A, 'ana')
        expect([listLineups(setup, 'A'), listLineups(setup, 'B')]).toEqual([
            [['ana', NO_PLAYER]],
            [[NO_PLAYER, NO_PLAYER]],
        ])
    })

    test('choosing an opponent trades the two players', () => {
        const setup = assignPlayer(doubles, ATTACK_OF_A, 'dan')
        expect([listLineups(setup, 'A'), listLineups(setup, 'B')]).toEqual([
            [['dan', 'cleo']],
            [['ben', 'ana']],
        ])
    })

    test('a replaced doubles player is replaced after a switch too', () => {
        const setup = assignPlayer(setSwitchTimes(doubles, 'A', [5000]), ATTACK_OF_A, 'eva')
        expect(listLineups(setup, 'A')).toEqual([
            ['eva', 'cleo'],
            ['cleo', 'eva'],
        ])
    })

    test('a relay player can play several legs', () => {
        const setup = assignPlayer(relay, { ...ATTACK_OF_A, segmentIndex: 1 }, 'ana')
        expect(listLineups(setup, 'A')).toEqual([
            ['ana', 'ana'],
            ['ana', 'ana'],
        ])
    })

    test('a relay partner takes the defense', () => {
        const setup = assignPlayer(relay, DEFENSE_OF_A, 'cleo')
        expect(listLineups(setup, 'A')[0]).toEqual(['ana', 'cleo'])
    })
})

test('swapping the players leaves the colors on their sides', () => {
    expect(swapPlayers(singles).teams).toEqual(buildTeams(['ben'], ['ana']))
})

test("taking the opponent's color trades the colors", () => {
    const { A, B } = changeColor(singles, 'A', 'blue').teams
    expect([A.color, B.color]).toEqual(['blue', 'red'])
})

test('switches alternate the roles in time order', () => {
    expect(setSwitchTimes(doubles, 'A', [9000, 5000]).teams.A.segments).toEqual([
        { startMs: null, attackPlayerId: 'ana', defensePlayerId: 'cleo' },
        { startMs: 5000, attackPlayerId: 'cleo', defensePlayerId: 'ana' },
        { startMs: 9000, attackPlayerId: 'ana', defensePlayerId: 'cleo' },
    ])
})

test('a leg that becomes the first loses its start time', () => {
    const setup = removeLeg(setLegStart(addLeg(relay), 1, 5000), 0)
    expect(setup.teams.B.segments.map(segment => segment.startMs)).toEqual([null, null])
})

describe('createNextSetup', () => {
    test('doubles partners start in the roles in which they finished', () => {
        const setup = createNextSetup(setSwitchTimes(doubles, 'A', [5000]), false)
        expect(setup.teams.A).toEqual(buildTeams(['cleo', 'ana'], ['ben']).A)
    })

    test("a relay's legs follow the score again", () => {
        expect(createNextSetup(setLegStart(relay, 1, 5000), false)).toEqual(relay)
    })

    test('a change of sides swaps the players', () => {
        expect(listLineups(createNextSetup(singles, true), 'A')).toEqual([['ben', 'ben']])
    })
})
