import { useEffect, useEffectEvent, useImperativeHandle } from 'react'
import type { VideoPlayer, VideoPlayerProps } from '@/services/device/videoPlayer'

export interface FakePlayback {
    /** The props of the latest render, whose callbacks a test may call. Null before the first. */
    props: VideoPlayerProps | null
    seekTimesMs: number[]
}

/** The player loads at once and reports each seek. Its time does not advance by itself. */
export function createFakeVideoPlayer(): VideoPlayer & { playback: FakePlayback } {
    const playback: FakePlayback = { props: null, seekTimesMs: [] }

    function FakeVideoPlayer(props: VideoPlayerProps): null {
        useImperativeHandle(props.ref, () => ({
            seekTo(tMs) {
                playback.seekTimesMs.push(tMs)
                props.onTimeChange(tMs)
            },
        }))
        useEffect(() => {
            playback.props = props
        })
        const reportLoad = useEffectEvent(() => props.onLoad())
        useEffect(() => reportLoad(), [props.uri])
        return null
    }

    return Object.assign(FakeVideoPlayer, { playback })
}
