import { useCallback, useEffect, useState } from 'react'
import {
    cancelAnimation,
    Easing,
    ReduceMotion,
    type SharedValue,
    useAnimatedReaction,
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
    const elapsedMs = useSharedValue(0)
    const [possessionIndex, setPossessionIndex] = useState(keyframes[0].possessionIndex)
    const durationMs = keyframes[keyframes.length - 1].tMs

    const startAnimation = useCallback(
        (reduceMotion: ReduceMotion) => {
            const timing = { duration: durationMs, easing: Easing.linear, reduceMotion }
            elapsedMs.set(0)
            elapsedMs.set(withDelay(START_DELAY_MS, withTiming(durationMs, timing), reduceMotion))
        },
        [durationMs, elapsedMs],
    )
    useEffect(() => {
        startAnimation(ReduceMotion.System)
        return () => cancelAnimation(elapsedMs)
    }, [elapsedMs, startAnimation])

    useAnimatedReaction(
        () => keyframes.find(({ tMs }) => tMs >= elapsedMs.get())?.possessionIndex,
        (index, previousIndex) => {
            if (index !== undefined && index !== previousIndex) {
                scheduleOnRN(setPossessionIndex, index)
            }
        },
    )
    return { elapsedMs, possessionIndex, play: () => startAnimation(ReduceMotion.Never) }
}
