import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import type { VideoPlayerProps } from '@/services/device/videoPlayer'

const PROGRESS_INTERVAL_MS = 50

export function PreviewVideoPlayer({
    ref,
    uri,
    isPaused,
    playbackRate,
    onLoad,
    onTimeChange,
    onEnd,
    onError,
}: VideoPlayerProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null)

    function reportTime(): void {
        if (videoRef.current) {
            onTimeChange(videoRef.current.currentTime * 1000)
        }
    }

    // A video element pauses itself at its end, whereas a phone's player resumes after a seek.
    function applyPlaybackState(): void {
        const video = videoRef.current!
        video.playbackRate = playbackRate
        if (isPaused) {
            video.pause()
        } else if (!video.ended) {
            video.play().catch((error: DOMException) => {
                // A pause or an unmount aborts a pending play request.
                if (error.name !== 'AbortError') {
                    onError()
                }
            })
        }
    }

    useImperativeHandle(
        ref,
        () => ({
            seekTo(tMs) {
                videoRef.current!.currentTime = tMs / 1000
            },
        }),
        [],
    )

    const handleStateChange = useEffectEvent(applyPlaybackState)
    useEffect(() => handleStateChange(), [uri, isPaused, playbackRate])

    const handleInterval = useEffectEvent(() => {
        if (!videoRef.current?.paused && !videoRef.current?.seeking) {
            reportTime()
        }
    })
    useEffect(() => {
        const timer = setInterval(() => handleInterval(), PROGRESS_INTERVAL_MS)
        return () => clearInterval(timer)
    }, [])

    return (
        <video
            ref={videoRef}
            className="fill-parent"
            src={uri}
            preload="auto"
            muted
            playsInline
            onLoadedData={() => onLoad()}
            onSeeked={() => {
                applyPlaybackState()
                reportTime()
            }}
            onEnded={() => onEnd()}
            onError={() => onError()}
        />
    )
}
