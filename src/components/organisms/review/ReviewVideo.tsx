import type { JSX } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { videoStyles } from '@/components/organisms/video/videoStyles'
import type { Playback } from '@/hooks/playback/usePlayback'
import { useMeasuredSize } from '@/hooks/useMeasuredSize'
import { useServices } from '@/hooks/useServices'
import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import { useGetTrackQuery } from '@/store'
import { DARK_PALETTE, SPACING } from '@/theme'
import { BallTrail } from './BallTrail'
import { PausedControls } from './PausedControls'

export interface ReviewVideoProps {
    setId: string
    video: SetVideo
    playback: Playback
}

/** The video with the ball's trail. It fills its parent, and a tap on it plays or pauses. */
export function ReviewVideo({ setId, video, playback }: ReviewVideoProps): JSX.Element {
    const { VideoPlayer } = useServices()
    const { data: track } = useGetTrackQuery(setId)
    const [viewport, handleLayout] = useMeasuredSize()
    const isUnavailable = video.isMissing || playback.hasFailed
    return (
        <View testID="review-video" style={videoStyles.viewport} onLayout={handleLayout}>
            {isUnavailable ? (
                <View style={styles.unavailable}>
                    <Icon name="video-off-outline" size={32} color={DARK_PALETTE.muted} />
                    <AppText variant="bodyStrong" color={DARK_PALETTE.text} align="center">
                        {video.isMissing ? 'The video is missing' : 'The video cannot be played'}
                    </AppText>
                    <AppText variant="caption" color={DARK_PALETTE.muted} align="center">
                        You can still decide the goals and finish the review.
                    </AppText>
                </View>
            ) : (
                <>
                    <VideoPlayer uri={video.uri} {...playback.playerProps} />
                    {track && (
                        <BallTrail
                            track={track}
                            clock={playback.clock}
                            viewport={viewport}
                            aspectRatio={video.widthPx / video.heightPx}
                        />
                    )}
                    <Pressable
                        aria-hidden
                        accessible={false}
                        focusable={false}
                        onPress={playback.isPaused ? playback.play : playback.pause}
                        style={StyleSheet.absoluteFill}
                    />
                    {playback.isPaused && <PausedControls playback={playback} />}
                </>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    unavailable: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        padding: SPACING.lg,
    },
})
