import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import Video, { type VideoRef } from 'react-native-video'
import type { VideoPlayerProps } from '@/services/device/videoPlayer'

const PROGRESS_INTERVAL_MS = 50

export function PhoneVideoPlayer({
    ref,
    uri,
    isPaused,
    playbackRate,
    onLoad,
    onTimeChange,
    onEnd,
    onError,
}: VideoPlayerProps): ReactElement {
    const videoRef = useRef<VideoRef>(null)
    const source = useMemo(() => ({ uri }), [uri])
    // On iOS a change of rate plays a paused video for 100 ms, so it is deferred until playback.
    const [appliedRate, setAppliedRate] = useState(playbackRate)
    if (!isPaused && appliedRate !== playbackRate) setAppliedRate(playbackRate)
    useImperativeHandle(ref, () => ({ seekTo: tMs => videoRef.current?.seek(tMs / 1000) }), [])

    return (
        <Video
            ref={videoRef}
            style={StyleSheet.absoluteFill}
            source={source}
            resizeMode="contain"
            paused={isPaused}
            rate={appliedRate}
            progressUpdateInterval={PROGRESS_INTERVAL_MS}
            // These three leave the user's music playing.
            muted
            disableFocus
            mixWithOthers="mix"
            onLoad={() => onLoad()}
            onProgress={({ currentTime }) => onTimeChange(currentTime * 1000)}
            onSeek={({ seekTime }) => onTimeChange(seekTime * 1000)}
            onEnd={onEnd}
            onError={() => onError()}
        />
    )
}
