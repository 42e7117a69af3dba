import { useEffect } from 'react'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import type { Point } from '@/types'

/** A copy of `points` that a drag changes on the UI thread. It is reset when `points` changes. */
export function useLivePoints(points: readonly Point[]): SharedValue<readonly Point[]> {
    const livePoints = useSharedValue(points)
    useEffect(() => livePoints.set(points), [livePoints, points])
    return livePoints
}
