import type { Destination } from '@/statistics'
import { BALL_ORIGINS, type BallOrigin, getRodCounts, summarizePossession } from '@/statistics'
import type { Rod } from '@/types'
import { formatInteger } from '@/utils/formatNumber'
import { formatVideoTime } from '@/utils/formatTime'
import { ROD_LABELS } from '@/utils/labels'
import {
    createCountValue,
    createRateValue,
    type Figure,
    type FigureLabel,
    type FigureValue,
} from './figure'

export const RODS_FROM_FRONT: readonly Rod[] = ['attack', 'midfield', 'defense', 'goalie']

export const BALLS_PLAYED: Figure = {
    label: 'Balls played',
    explanation:
        'How often a rod had the ball under control. A ball that only rolls past or bounces off a figure is not counted.',
    getValue: counts => createCountValue(summarizePossession(counts).played),
}

export const BALLS_LOST: Figure = {
    label: 'Balls lost',
    explanation: 'Balls played that the opponent had next, blocked shots included.',
    getValue: counts => {
        const { lost, played } = summarizePossession(counts)
        return createRateValue({ count: lost, total: played })
    },
}

function createTimeValue(heldMs: number, totalHeldMs: number): FigureValue {
    return {
        ...createRateValue({ count: heldMs, total: totalHeldMs }),
        detail: formatVideoTime(heldMs),
    }
}

/** `totalHeldMs` is the time for which either team had the ball. */
export function createTimeShareFigure(totalHeldMs: number): Figure {
    return {
        label: 'Time on the ball',
        explanation:
            'The team’s share of the time in which either team had the ball under control. Loose balls and breaks are left out.',
        getValue: counts => createTimeValue(summarizePossession(counts).heldMs, totalHeldMs),
    }
}

export function createRodBallsFigure(rod: Rod): Figure {
    return {
        label: ROD_LABELS[rod],
        explanation: `How often the ${rod} rod had the ball under control, and how many of those balls the opponent had next.`,
        getValue: counts => {
            const { played, lost } = summarizePossession(counts).rods[rod]
            return createCountValue(played, `${formatInteger(lost)} lost`)
        },
    }
}

export function createRodTimeFigure(rod: Rod): Figure {
    return {
        label: ROD_LABELS[rod],
        explanation: `The ${rod} rod’s share of its own side’s time on the ball.`,
        getValue: counts => {
            const { rods, heldMs } = summarizePossession(counts)
            return createTimeValue(rods[rod].heldMs, heldMs)
        },
    }
}

const ORIGIN_LABELS: Record<BallOrigin, FigureLabel> = {
    serve: {
        label: 'Serve',
        explanation: 'The ball was put into play on this rod, after a goal or a dead ball.',
    },
    teammate: { label: 'Own pass', explanation: 'The ball came from another rod of the team.' },
    rebound: {
        label: 'Rebound',
        explanation: 'The team’s own shot or blocked pass came back to this rod.',
    },
    interception: {
        label: 'Interception',
        explanation: 'This rod got a pass or a clearance of the opponent.',
    },
    block: { label: 'Their shot', explanation: 'This rod got the ball after the opponent’s shot.' },
    looseBall: {
        label: 'Loose ball',
        explanation: 'The opponent lost control, and the ball rolled to this rod.',
    },
}

export function createOriginFigures(rod: Rod): Figure[] {
    return BALL_ORIGINS.map(origin => ({
        ...ORIGIN_LABELS[origin],
        getValue: counts => createCountValue(getRodCounts(counts, rod).origins[origin] ?? 0),
    }))
}

const LOSS_LABELS: [Destination, FigureLabel][] = [
    ['opposingAttack', describeLossToRod('attack')],
    ['opposingMidfield', describeLossToRod('midfield')],
    ['opposingDefense', describeLossToRod('defense')],
    ['opposingGoalie', describeLossToRod('goalie')],
    [
        'deadBall',
        {
            label: 'Play stopped',
            explanation: 'The ball went dead and the opponent served, or it was an own goal.',
        },
    ],
]

function describeLossToRod(rod: Rod): FigureLabel {
    return {
        label: `Their ${rod}`,
        explanation: `Balls from this rod that the opposing ${rod} had next.`,
    }
}

export function createLossFigures(rod: Rod): Figure[] {
    return LOSS_LABELS.map(([destination, label]) => ({
        ...label,
        getValue: counts => createCountValue(getRodCounts(counts, rod).losses[destination] ?? 0),
    }))
}
