import type { ComponentType, Ref } from 'react'

export interface VideoPlayerHandle {
    /** Shows the exact frame at `tMs`. */
    seekTo(tMs: number): void
}

export interface VideoPlayerProps {
    ref?: Ref<VideoPlayerHandle>
    /** From `FileStore.getDisplayUri`. */
    uri: string
    isPaused: boolean
    playbackRate: number
    onLoad: () => void
    /** Called about every 50 ms during playback, and after each seek. */
    onTimeChange: (tMs: number) => void
    onEnd: () => void
    onError: () => void
}

/** A muted player without controls. It fills its parent and shows the whole frame. */
export type VideoPlayer = ComponentType<VideoPlayerProps>
