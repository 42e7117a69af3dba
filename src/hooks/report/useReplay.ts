import { useCallback, useEffect, useState } from 'react'
import {
    cancelAnimation,
    Easing,
    ReduceMotion,
    type SharedValue,
    useAnimatedReaction,
    useReducedMotion,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { ReplayKeyframe } from '@/statistics'

/** Lets the sheet appear and the eye find the ball. */
const START_DELAY_MS = 400

export interface Replay {
    elapsedMs: SharedValue<number>
    /** The possession that is moving the ball. */
    possessionIndex: number
    play: () => void
}

/** Plays `keyframes` on mounting. Under Reduce Motion it shows the end until `play` is called. */
export function useReplay(keyframes: readonly ReplayKeyframe[]): Replay {
    const isMotionReduced = useReducedMotion()
    const durationMs = keyframes[keyframes.length - 1].tMs
    const elapsedMs = useSharedValue(isMotionReduced ? durationMs : 0)
    const [possessionIndex, setPossessionIndex] = useState(keyframes[0].possessionIndex)

    const play = useCallback(() => {
        const reduceMotion = ReduceMotion.Never
        const timing = { duration: durationMs, easing: Easing.linear, reduceMotion }
        elapsedMs.set(0)
        elapsedMs.set(withDelay(START_DELAY_MS, withTiming(durationMs, timing), reduceMotion))
    }, [durationMs, elapsedMs])
    useEffect(() => {
        if (isMotionReduced) elapsedMs.set(durationMs)
        else play()
        return () => cancelAnimation(elapsedMs)
    }, [durationMs, elapsedMs, isMotionReduced, play])

    useAnimatedReaction(
        () => keyframes.find(({ tMs }) => tMs >= elapsedMs.get())?.possessionIndex,
        (index, previousIndex) => {
            if (index !== undefined && index !== previousIndex) {
                scheduleOnRN(setPossessionIndex, index)
            }
        },
    )
    return { elapsedMs, possessionIndex, play }
}
