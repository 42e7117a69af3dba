import { useIsFocused } from '@react-navigation/native'
import clamp from 'lodash/clamp'
import { useRef, useState } from 'react'
import type { VideoPlayerHandle, VideoPlayerProps } from '@/services/device/videoPlayer'
import type { TimeRange } from '@/types'
import { createPlaybackClock, type PlaybackClock } from './playbackClock'

const PLAYBACK_RATES = [1, 0.5, 0.25, 2]
/** After a seek, a reported time farther than this from the target dates from before the seek. */
const SEEK_TOLERANCE_MS = 1000

export interface Playback {
    clock: PlaybackClock
    playerProps: Omit<VideoPlayerProps, 'uri'>
    isPaused: boolean
    rate: number
    hasFailed: boolean
    /** The clip at whose end playback has stopped. */
    endedClip: TimeRange | null
    playClip: (clip: TimeRange) => void
    /** Continues to the end of the clip, or past a clip that has ended. */
    play: () => void
    pause: () => void
    pauseAt: (tMs: number) => void
    /** Leaves the clip, and keeps playing or pausing. */
    seekTo: (tMs: number) => void
    stepFrame: (direction: 1 | -1) => void
    cycleRate: () => void
}

interface PlaybackState {
    status: 'playing' | 'paused' | 'clipEnded'
    clip: TimeRange | null
}

/** Controls a video player within `bounds`. It starts by playing `initialClip`, if there is one. */
export function usePlayback(
    bounds: TimeRange,
    fps: number,
    initialClip: TimeRange | null,
): Playback {
    const isFocused = useIsFocused()
    const playerRef = useRef<VideoPlayerHandle>(null)
    const pendingSeekMs = useRef<number | null>(null)
    const [clock] = useState(() => createPlaybackClock((initialClip ?? bounds).startMs))
    const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading')
    const [rateIndex, setRateIndex] = useState(0)
    const [{ status, clip }, setState] = useState<PlaybackState>({
        status: initialClip ? 'playing' : 'paused',
        clip: initialClip,
    })
    const isPaused = status !== 'playing'
    const rate = PLAYBACK_RATES[rateIndex]

    function movePlayer(tMs: number): void {
        const targetMs = clamp(tMs, bounds.startMs, bounds.endMs)
        pendingSeekMs.current = targetMs
        clock.setTimeMs(targetMs)
        playerRef.current?.seekTo(targetMs)
    }

    function handleTimeChange(tMs: number): void {
        // While paused, the clock is the authority: reports are only echoes of its seeks.
        if (isPaused || loadStatus !== 'loaded') return
        if (Math.abs(tMs - (pendingSeekMs.current ?? tMs)) > SEEK_TOLERANCE_MS) return
        pendingSeekMs.current = null
        if (tMs >= (clip ?? bounds).endMs) handleEnd()
        else clock.setTimeMs(tMs)
    }

    function handleEnd(): void {
        if (isPaused) return
        setState({ status: clip ? 'clipEnded' : 'paused', clip })
        clock.setTimeMs((clip ?? bounds).endMs)
    }

    return {
        clock,
        isPaused,
        rate,
        hasFailed: loadStatus === 'failed',
        endedClip: status === 'clipEnded' ? clip : null,
        playerProps: {
            ref: playerRef,
            isPaused: isPaused || !isFocused || loadStatus !== 'loaded',
            playbackRate: rate,
            onLoad() {
                setLoadStatus('loaded')
                movePlayer(clock.getTimeMs())
            },
            onTimeChange: handleTimeChange,
            onEnd: handleEnd,
            onError: () => setLoadStatus('failed'),
        },
        playClip(nextClip) {
            setState({ status: 'playing', clip: nextClip })
            movePlayer(nextClip.startMs)
        },
        play() {
            const tMs = clock.getTimeMs()
            setState({ status: 'playing', clip: clip && tMs < clip.endMs ? clip : null })
            if (tMs >= bounds.endMs) movePlayer(bounds.startMs)
        },
        pause() {
            if (isPaused) return
            setState({ status: 'paused', clip })
            // The player is up to one report ahead of the clock, and so of the ball's trail.
            movePlayer(clock.getTimeMs())
        },
        pauseAt(tMs) {
            setState({ status: 'paused', clip: null })
            movePlayer(tMs)
        },
        seekTo(tMs) {
            // Scrubbing calls this for every touch event, so an unchanged state is kept as it is.
            setState(state =>
                state.clip === null
                    ? state
                    : { status: state.status === 'playing' ? 'playing' : 'paused', clip: null },
            )
            movePlayer(tMs)
        },
        stepFrame(direction) {
            setState({ status: 'paused', clip })
            // The middle of a frame's interval is safe from rounding into its neighbor.
            const frameIndex = Math.floor((clock.getTimeMs() * fps) / 1000) + direction
            movePlayer(((frameIndex + 0.5) * 1000) / fps)
        },
        cycleRate: () => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length),
    }
}
