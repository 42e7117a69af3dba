import type { JSX } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'
import type { Track } from '@/analysis'
import {
    fitFrame,
    formatSvgPoints,
    toViewportPoint,
} from '@/components/organisms/video/frameLayout'
import { VIDEO_SCRIM, videoStyles } from '@/components/organisms/video/videoStyles'
import { type PlaybackClock, usePlaybackTime } from '@/hooks/playback/playbackClock'
import type { Size } from '@/hooks/useMeasuredSize'
import { DARK_PALETTE } from '@/theme'
import { computeTrail } from './computeTrail'

/** As a share of the frame's longer side: wide enough to leave the ball itself in view. */
const RING_RADIUS_FRACTION = 0.024

export interface BallTrailProps {
    track: Track
    clock: PlaybackClock
    viewport: Size
    aspectRatio: number
}

/** Draws the ball's path over the video. It renders on each tick of `clock`. */
export function BallTrail({ track, clock, viewport, aspectRatio }: BallTrailProps): JSX.Element {
    const { segments, ballPosition } = computeTrail(track, usePlaybackTime(clock))
    const frame = fitFrame(viewport, aspectRatio)
    const path = segments
        .map(points => `M${formatSvgPoints(points.map(point => toViewportPoint(frame, point)))}`)
        .join('')
    const ball = ballPosition && toViewportPoint(frame, ballPosition)
    const radius = RING_RADIUS_FRACTION * Math.max(frame.width, frame.height)
    return (
        <View aria-hidden testID="ball-trail" style={videoStyles.drawing}>
            <Svg width={viewport.width} height={viewport.height}>
                <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                    <Path d={path} stroke={VIDEO_SCRIM} strokeWidth={4} strokeOpacity={0.4} />
                    <Path d={path} stroke={DARK_PALETTE.accent} strokeWidth={2} />
                    {ball && (
                        <Circle
                            cx={ball.x}
                            cy={ball.y}
                            r={radius}
                            stroke={DARK_PALETTE.accent}
                            strokeWidth={2}
                        />
                    )}
                </G>
            </Svg>
        </View>
    )
}
