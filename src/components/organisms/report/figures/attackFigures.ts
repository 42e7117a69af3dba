import { getConversion, getGoalSources, type GoalSources, summarizeAttack } from '@/statistics'
import { createCountValue, createRateValue, type Figure } from './figure'

export const CONVERSION: Figure = {
    label: 'Conversion',
    explanation:
        'Goals from the attack rod, out of all the times it had the ball. A ball lost before the shot counts against it too.',
    getValue: counts => createRateValue(getConversion(counts)),
}

export const ATTACK_FIGURES: Figure[] = [
    CONVERSION,
    {
        label: 'Shots scored',
        explanation: 'Goals out of the shots taken from the attack rod.',
        getValue: counts => createRateValue(summarizeAttack(counts).shotSuccess),
    },
    {
        label: 'Shots blocked',
        explanation:
            'Attack shots that the defense or the goalie got to. The other misses hit the post or the end wall.',
        getValue: counts => createRateValue(summarizeAttack(counts).blockedShots),
    },
    {
        label: 'Lost, no shot',
        explanation:
            'Balls that the attack rod had and lost to the opponent without getting a shot away.',
        getValue: counts => createRateValue(summarizeAttack(counts).lostWithoutShot),
    },
]

function createGoalSourceFigure(
    source: keyof GoalSources,
    label: string,
    explanation: string,
): Figure {
    return {
        label,
        explanation,
        getValue: counts => createCountValue(getGoalSources(counts)[source]),
        isKeptAtZero: source !== 'opposingOwnGoals' && source !== 'unattributed',
    }
}

export const GOAL_SOURCE_FIGURES: Figure[] = [
    createGoalSourceFigure('attack', 'Attack', 'Goals shot from the attack rod.'),
    createGoalSourceFigure('midfield', 'Midfield', 'Goals shot straight from the midfield rod.'),
    createGoalSourceFigure('back', 'The back', 'Goals shot from the defense or the goalie.'),
    createGoalSourceFigure(
        'opposingOwnGoals',
        'Own goals',
        'Goals that the opponents put into their own goal. They count in the score and in no conversion.',
    ),
    createGoalSourceFigure(
        'unattributed',
        'Rod not seen',
        'Goals whose shot Fivebar did not see. They count in the score and for no rod.',
    ),
]
