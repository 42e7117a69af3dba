import { useSyncExternalStore } from 'react'
import type { Unsubscribe } from '@/services/device/subscription'

/** The video time, kept outside React state so that only its subscribers render during playback. */
export interface PlaybackClock {
    getTimeMs: () => number
    setTimeMs: (tMs: number) => void
    subscribe: (listener: () => void) => Unsubscribe
}

export function createPlaybackClock(initialMs: number): PlaybackClock {
    const listeners = new Set<() => void>()
    let currentMs = initialMs
    return {
        getTimeMs: () => currentMs,
        setTimeMs(tMs) {
            currentMs = tMs
            listeners.forEach(listener => listener())
        },
        subscribe(listener) {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
    }
}

export function usePlaybackTime(clock: PlaybackClock): number {
    return useSyncExternalStore(clock.subscribe, clock.getTimeMs)
}
