import { getClearances, getClearancesKept, getShotsStopped, summarizeDefense } from '@/statistics'
import { createCountValue, createGoalsValue, createRateValue, type Figure } from './figure'

export const CLEARANCES_KEPT: Figure = {
    label: 'Clearances kept',
    explanation:
        'Balls played forward from the goalie or the defense that reached the team’s own midfield or attack, out of all clearances.',
    getValue: counts => createRateValue(getClearancesKept(counts)),
}

export const CLEARANCE_FIGURES: Figure[] = [
    {
        label: 'To own midfield',
        explanation:
            'Balls played forward from the goalie or the defense that the team’s midfield got next.',
        getValue: counts => createCountValue(getClearances(counts).toMidfield),
    },
    {
        label: 'To own attack',
        explanation:
            'Balls played forward from the goalie or the defense that the team’s attack got next.',
        getValue: counts => createCountValue(getClearances(counts).toAttack),
    },
    {
        label: 'Intercepted',
        explanation:
            'Balls played forward from the goalie or the defense, shots included, that the opponent got next.',
        getValue: counts => createCountValue(getClearances(counts).intercepted),
        isNeutral: true,
    },
]

export const SHOTS_STOPPED: Figure = {
    label: 'Shots stopped',
    explanation:
        'The opponent’s shots that got as far as the defense and did not go in, whether blocked or wide.',
    getValue: counts => createRateValue(getShotsStopped(counts)),
}

export const BACK_FIGURES: Figure[] = [
    SHOTS_STOPPED,
    CLEARANCES_KEPT,
    {
        label: 'Goals from the back',
        explanation:
            'Goals shot from the defense or the goalie, with the number of shots they took. A goal is not counted as a clearance.',
        getValue: counts => createGoalsValue(summarizeDefense(counts).goalsFromBack),
    },
    {
        label: 'Bounced back',
        explanation:
            'Balls that came straight back to the team’s own defense or goalie, out of all that were played forward. They are not counted as clearances.',
        getValue: counts => {
            const { cameBack, total } = getClearances(counts)
            return createRateValue({ count: cameBack, total: cameBack + total })
        },
    },
]
