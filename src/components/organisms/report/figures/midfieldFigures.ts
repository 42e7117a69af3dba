import { type Destination, getPassSuccess, summarizeMidfield } from '@/statistics'
import { createCountValue, createGoalsValue, createRateValue, type Figure } from './figure'

export const PASS_SUCCESS: Figure = {
    label: 'Midfield passes',
    explanation:
        'Passes from the midfield that the attack rod got under control, out of all forward passes tried. Shots, back passes and balls that rolled away are not attempts.',
    getValue: counts => createRateValue(getPassSuccess(counts)),
}

export const MIDFIELD_FIGURES: Figure[] = [
    { ...PASS_SUCCESS, label: 'Completed' },
    {
        label: 'Direct goals',
        explanation: 'Goals shot straight from the midfield rod, with the number of shots it took.',
        getValue: counts => createGoalsValue(summarizeMidfield(counts).directGoals),
    },
    {
        label: 'Passes stolen',
        explanation:
            'The opponent’s midfield passes that this midfield stopped and kept, out of all the passes it faced.',
        getValue: counts => createRateValue(summarizeMidfield(counts).interceptions),
    },
]

export const ROUTE_FIGURES: Figure[] = [
    {
        label: 'Along the wall',
        explanation:
            'Passes that went by the opposing midfield within a ball and a half of a side wall, and how many of them arrived.',
        getValue: counts => createRateValue(summarizeMidfield(counts).routes.wall),
    },
    {
        label: 'Through the lane',
        explanation:
            'Passes that went between the opposing midfield’s figures, away from the walls, and how many of them arrived.',
        getValue: counts => createRateValue(summarizeMidfield(counts).routes.lane),
    },
]

function createFailedPassFigure(
    destinations: Destination[],
    label: string,
    explanation: string,
): Figure {
    return {
        label,
        explanation,
        getValue: counts => {
            const tally = summarizeMidfield(counts).destinations
            return createCountValue(destinations.reduce((sum, name) => sum + (tally[name] ?? 0), 0))
        },
    }
}

export const FAILED_PASS_FIGURES: Figure[] = [
    createFailedPassFigure(
        ['opposingMidfield'],
        'Their midfield',
        'Passes that the opposing midfield stopped and kept.',
    ),
    createFailedPassFigure(
        ['opposingDefense', 'opposingGoalie'],
        'Their defense',
        'Passes that got through, but ran past the attack rod to the opposing defense or goalie.',
    ),
    createFailedPassFigure(
        ['opposingAttack'],
        'Their attack',
        'Passes that bounced back past the midfield to the opposing attack: the most costly way to lose one.',
    ),
    createFailedPassFigure(
        ['ownMidfield', 'ownDefense', 'ownGoalie'],
        'Came back',
        'Passes that did not arrive, but that the team got back on the midfield or behind it.',
    ),
    createFailedPassFigure(
        ['deadBall'],
        'Play stopped',
        'Passes after which play stopped before any rod had the ball.',
    ),
]
