import {
    type Goal,
    OPPOSING_SIDE,
    type Point,
    type Possession,
    type ReleaseType,
    type Rod,
    type Side,
    TABLE_LENGTH_MM,
    TABLE_WIDTH_MM,
} from '@/types'
import { playRelease, type Release, ROD_X } from './playRelease'
import type { Random } from './random'
import type { PlayingStyle } from './samplePlayers'

const SPEEDS_MPS: Record<ReleaseType, number> = {
    shot: 10,
    clearance: 4,
    pass: 2.5,
    controlLoss: 0.6,
}

interface BallState {
    team: Side
    rod: Rod
    tMs: number
    position: Point
    isRestart: boolean
}

export interface PlayedRally {
    possessions: Possession[]
    goal: Goal
}

export interface RallySetup {
    servingTeam: Side
    startMs: number
    getStyle: (team: Side, rod: Rod) => PlayingStyle
}

function roundPoint(x: number, y: number): Point {
    // Adding zero turns -0, which JSON cannot hold, into 0.
    return { x: Math.round(x * 1000) / 1000 + 0, y: Math.round(y * 1000) / 1000 + 0 }
}

function toTablePosition({ x, y }: Point, team: Side): Point {
    return team === 'A' ? roundPoint(x, y) : roundPoint(1 - x, 1 - y)
}

function computeVelocity(from: Point, to: Point, speedMps: number): Point {
    const xMm = (to.x - from.x) * TABLE_LENGTH_MM
    const yMm = (to.y - from.y) * TABLE_WIDTH_MM
    const scale = speedMps / (Math.hypot(xMm, yMm) || 1)
    return roundPoint(xMm * scale, yMm * scale)
}

function drawWaitMs(random: Random, rod: Rod, style: PlayingStyle): number {
    return Math.round(
        rod === 'attack'
            ? random.drawAround(style.shotWaitMs, style.shotWaitDeviationMs)
            : random.drawAround(rod === 'goalie' ? 1800 : 4000, rod === 'goalie' ? 1300 : 3200),
    )
}

function buildPossession(
    random: Random,
    { team, rod, tMs, position, isRestart }: BallState,
    release: Release,
    waitMs: number,
): Possession {
    const releasePosition = toTablePosition({ x: ROD_X[rod], y: release.fromY }, team)
    const endPosition = toTablePosition(release.to, team)
    const speedMps = SPEEDS_MPS[release.type] * random.drawAround(1, 0.2)
    return {
        id: random.drawId(),
        team,
        rod,
        startMs: tMs,
        endMs: tMs + waitMs,
        releaseType: release.type,
        isRestart,
        tempoStartMs: tMs,
        lastStationaryAtMs: tMs + Math.round(waitMs * random.drawBetween(0.6, 0.9)),
        startPosition: position,
        releasePosition,
        releaseVelocityMps: computeVelocity(releasePosition, endPosition, speedMps),
        endPosition,
        trackedFraction: Math.round(random.drawBetween(80, 100)) / 100,
    }
}

function buildGoal(random: Random, shot: Possession): Goal {
    return {
        id: random.drawId(),
        tMs: shot.endMs + 60,
        team: shot.team,
        type: random.drawBoolean(0.12) ? 'inOut' : 'normal',
        source: 'detected',
        state: 'confirmed',
        isOwnGoal: false,
        confidence: Math.round(random.drawBetween(60, 100)) / 100,
        possessionId: shot.id,
    }
}

/** Plays from a serve to a goal. */
export function playRally(
    random: Random,
    { servingTeam, startMs, getStyle }: RallySetup,
): PlayedRally {
    const possessions: Possession[] = []
    let ball: BallState = {
        team: servingTeam,
        rod: 'midfield',
        tMs: startMs,
        position: toTablePosition({ x: ROD_X.midfield, y: 0.5 }, servingTeam),
        isRestart: true,
    }
    for (;;) {
        const style = getStyle(ball.team, ball.rod)
        const release = playRelease(random, ball.rod, style)
        const possession = buildPossession(
            random,
            ball,
            release,
            drawWaitMs(random, ball.rod, style),
        )
        possessions.push(possession)
        if (release.receiver === null) {
            return { possessions, goal: buildGoal(random, possession) }
        }
        ball = {
            team: release.receiver.isOpponent ? OPPOSING_SIDE[ball.team] : ball.team,
            rod: release.receiver.rod,
            tMs: possession.endMs + Math.round(random.drawBetween(150, 500)),
            position: possession.endPosition,
            isRestart: false,
        }
    }
}
