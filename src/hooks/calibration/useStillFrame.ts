import clamp from 'lodash/clamp'
import { useState } from 'react'
import { useGetFrameQuery } from '@/store'
import type { TimeRange } from '@/types'

/** The last frame starts before the video's duration ends. */
const END_MARGIN_MS = 100

export interface StillFrame {
    /** The time that the user chose. */
    tMs: number
    setTime: (tMs: number) => void
    /** The time of the frame that is shown or being loaded. */
    frameMs: number
    /** The latest image; undefined before the first. */
    uri: string | undefined
    error: unknown
    reload: () => void
}

/** Loads the frame at a chosen time. While one loads, only the latest choice waits for its turn. */
export function useStillFrame(setId: string, bounds: TimeRange, initialMs: number): StillFrame {
    const [tMs, setTime] = useState(clamp(initialMs, bounds.startMs, bounds.endMs))
    const nextFrameMs = Math.round(clamp(tMs, 0, bounds.endMs - END_MARGIN_MS))
    const [frameMs, setFrameMs] = useState(nextFrameMs)
    const { data, error, isFetching, refetch } = useGetFrameQuery({ setId, tMs: frameMs })
    if (!isFetching && frameMs !== nextFrameMs) setFrameMs(nextFrameMs)
    return { tMs, setTime, frameMs, uri: data, error, reload: refetch }
}
