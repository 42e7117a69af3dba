import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { LinkButton } from '@/components/atoms/LinkButton'
import { type PlaybackClock, usePlaybackTime } from '@/hooks/playback/playbackClock'
import { formatVideoTime } from '@/utils/formatTime'

/** The editor shows tenths of a second, so a smaller difference could not be seen. */
const MIN_DIFFERENCE_MS = 100

export interface VideoTimeButtonProps {
    goalMs: number
    clock: PlaybackClock
    onPress: (videoMs: number) => void
}

/** Offers to move a goal to the video's time, once the video has moved away from it. */
export function VideoTimeButton({
    goalMs,
    clock,
    onPress,
}: VideoTimeButtonProps): JSX.Element | null {
    const videoMs = usePlaybackTime(clock)
    if (Math.abs(videoMs - goalMs) < MIN_DIFFERENCE_MS) return null
    return (
        <View style={styles.centered}>
            <LinkButton
                icon="clock-edit-outline"
                label={`Use the video’s time, ${formatVideoTime(videoMs)}`}
                onPress={() => onPress(videoMs)}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    centered: { alignItems: 'center' },
})
