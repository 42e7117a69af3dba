import type { Point, ReleaseType, Rod } from '@/types'
import type { Random } from './random'
import type { PlayingStyle } from './samplePlayers'

/** Rod positions for a team that attacks toward x = 1. */
export const ROD_X: Record<Rod, number> = {
    goalie: 1 / 16,
    defense: 3 / 16,
    midfield: 7 / 16,
    attack: 11 / 16,
}

/** How a possession ends. Positions are for a team that attacks toward x = 1. */
export interface Release {
    type: ReleaseType
    fromY: number
    to: Point
    /** Null for a goal. */
    receiver: { isOpponent: boolean; rod: Rod } | null
}

type Receiver = Release['receiver']

const toOwnRod = (rod: Rod): Receiver => ({ isOpponent: false, rod })
const toOpposingRod = (rod: Rod): Receiver => ({ isOpponent: true, rod })

function buildRelease(type: ReleaseType, fromY: number, toY: number, receiver: Receiver): Release {
    const x = receiver && (receiver.isOpponent ? 1 - ROD_X[receiver.rod] : ROD_X[receiver.rod])
    return { type, fromY, to: { x: x ?? 1, y: toY }, receiver }
}

function playShot(random: Random, style: PlayingStyle, goalProbability: number): Release {
    const toY = random.drawBoolean(0.45)
        ? random.drawAround(style.favoriteGoalY, 0.035)
        : random.drawBetween(0.36, 0.64)
    const receiver = random.drawBoolean(goalProbability)
        ? null
        : random.drawItem([
              toOpposingRod('defense'),
              toOpposingRod('defense'),
              toOpposingRod('goalie'),
              toOwnRod('attack'),
          ])
    return buildRelease('shot', random.drawAround(toY, 0.1), toY, receiver)
}

function playMidfieldPass(random: Random, style: PlayingStyle): Release {
    const isWallPass = random.drawBoolean(style.wallPassShare)
    const fromY = random.drawBetween(0.88, 0.96)
    const toY = isWallPass ? random.drawBetween(0.955, 0.975) : random.drawBetween(0.66, 0.86)
    const receiver = random.drawBoolean(0.3 + 0.5 * style.skill)
        ? toOwnRod('attack')
        : toOpposingRod(random.drawBoolean(0.6) ? 'midfield' : 'defense')
    // Most players pass along the near wall.
    return random.drawBoolean(0.85)
        ? buildRelease('pass', fromY, toY, receiver)
        : buildRelease('pass', 1 - fromY, 1 - toY, receiver)
}

function playClearance(random: Random, style: PlayingStyle): Release {
    const receiver = random.drawBoolean(0.25 + 0.45 * style.skill)
        ? toOwnRod(random.drawBoolean(0.65) ? 'midfield' : 'attack')
        : toOpposingRod(random.drawItem(['attack', 'midfield', 'midfield', 'defense']))
    const fromY = random.drawBetween(0.2, 0.8)
    return buildRelease('clearance', fromY, random.drawAround(fromY, 0.17), receiver)
}

function playShortBall(random: Random, type: ReleaseType, receiver: Receiver): Release {
    const fromY = random.drawBetween(0.3, 0.7)
    return buildRelease(type, fromY, random.drawAround(fromY, 0.15), receiver)
}

export function playRelease(random: Random, rod: Rod, style: PlayingStyle): Release {
    if (rod === 'attack') {
        return random.drawBoolean(0.12)
            ? playShortBall(random, 'controlLoss', toOpposingRod('defense'))
            : playShot(random, style, 0.15 + 0.45 * style.skill)
    }
    if (rod === 'midfield') {
        if (random.drawBoolean(0.07)) {
            return playShortBall(random, 'controlLoss', toOpposingRod('midfield'))
        }
        return random.drawBoolean(0.15)
            ? playShot(random, style, 0.2)
            : playMidfieldPass(random, style)
    }
    if (rod === 'goalie' && random.drawBoolean(0.7)) {
        return playShortBall(random, 'pass', toOwnRod('defense'))
    }
    return random.drawBoolean(0.2) ? playShot(random, style, 0.2) : playClearance(random, style)
}
