import { formatSeconds, type Statement } from '@/components/organisms/report/reportText'
import {
    describeMiddleHalf,
    formatSampleCount,
    TEMPO_SCOPE_TEXTS,
} from '@/components/organisms/report/tempoText'
import {
    type GoalPart,
    type Habit,
    isSmallSample,
    MIN_FINDING_SAMPLE_COUNT,
    MIN_TEMPO_SAMPLE_COUNT,
    type PassRoute,
    type TempoScope,
    type TempoSummary,
} from '@/statistics'
import { formatCount } from '@/utils/formatNumber'

export interface ScoutingStatement extends Statement {
    /** The sample shows a habit, and `message` says how to use it. */
    isAdvice: boolean
}

export interface HabitText<Option extends string> {
    /** The singular and plural of an attempt. */
    units: [string, string]
    successLabel: string
    undecidedTitle: string
    mixedTitle: string
    options: Record<Option, { label: string; title: string; advice: string }>
}

/** Opponents stand on opposite sides of the table, so the shooter's near corner is the far one. */
export const SHOT_TEXT: HabitText<GoalPart> = {
    units: ['shot', 'shots'],
    successLabel: 'scored',
    undecidedTitle: 'Favorite part of the goal',
    mixedTitle: 'No favorite part of the goal',
    options: {
        near: {
            label: 'Near',
            title: 'Shoots at their near corner',
            advice: 'Cover the corner on their side first.',
        },
        middle: {
            label: 'Middle',
            title: 'Shoots at the middle',
            advice: 'Keep one figure in the middle, and don’t follow the first move.',
        },
        far: {
            label: 'Far',
            title: 'Shoots at their far corner',
            advice: 'Cover the corner on your side first.',
        },
    },
}

export const PASS_TEXT: HabitText<PassRoute> = {
    units: ['pass', 'passes'],
    successLabel: 'arrived',
    undecidedTitle: 'Wall or lane',
    mixedTitle: 'Uses both wall and lane',
    options: {
        wall: {
            label: 'Wall',
            title: 'Passes along the wall',
            advice: 'Close the wall and make them use the lane.',
        },
        lane: {
            label: 'Lane',
            title: 'Passes through the lane',
            advice: 'Stay off the wall and close the lane.',
        },
    },
}

function describeSmallSample(title: string, samples: string, minCount: number): ScoutingStatement {
    return { title, message: `Small sample: ${samples}, ${minCount} needed.`, isAdvice: false }
}

export function describeHabit<Option extends string>(
    habit: Habit<Option>,
    text: HabitText<Option>,
): ScoutingStatement {
    const attempts = formatCount(habit.total, ...text.units)
    if (isSmallSample(habit)) {
        return describeSmallSample(text.undecidedTitle, attempts, MIN_FINDING_SAMPLE_COUNT)
    }
    if (habit.favorite === null) {
        const message = `Nothing stands out clearly in ${attempts}.`
        return { title: text.mixedTitle, message, isAdvice: false }
    }
    const { title, advice } = text.options[habit.favorite]
    return { title, message: advice, isAdvice: true }
}

export function describeTempo(scope: TempoScope, tempo: TempoSummary): ScoutingStatement {
    const { habit } = TEMPO_SCOPE_TEXTS[scope]
    const samples = formatSampleCount(scope, tempo.samplesMs.length)
    if (tempo.state === 'tooFewSamples' || tempo.quartiles === null) {
        return describeSmallSample(habit, samples, MIN_TEMPO_SAMPLE_COUNT)
    }
    if (tempo.state === 'varied') {
        const message = describeMiddleHalf(scope, tempo.samplesMs.length, tempo.quartiles)
        return { title: `${habit} is varied`, message, isAdvice: false }
    }
    return {
        title: `${habit} is readable`,
        message: `About ${formatSeconds(tempo.quartiles.medianMs)} after getting the ball, over ${samples}. Move just before that.`,
        isAdvice: true,
    }
}
