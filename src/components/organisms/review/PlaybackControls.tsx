import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import { Touchable } from '@/components/atoms/Touchable'
import type { Toggle } from '@/hooks/useToggle'
import { SPACING, TOUCH_TARGET } from '@/theme'
import { Timeline, type TimelineProps } from './Timeline'

export interface PlaybackControlsProps extends TimelineProps {
    /** Without a video only the timeline is shown, which still sets the time of an added goal. */
    hasVideo: boolean
    /** Null while full screen is not offered. */
    fullScreen: Toggle | null
}

export function PlaybackControls(props: PlaybackControlsProps): JSX.Element {
    const { playback, hasVideo, fullScreen } = props
    const { isPaused, endedClip, rate } = playback
    if (!hasVideo) {
        return (
            <View style={[styles.controls, styles.timelineOnly]}>
                <Timeline {...props} />
            </View>
        )
    }
    return (
        <View style={styles.controls}>
            {endedClip ? (
                <IconButton
                    icon="replay"
                    label="Replay"
                    tone="text"
                    onPress={() => playback.playClip(endedClip)}
                />
            ) : (
                <IconButton
                    icon={isPaused ? 'play' : 'pause'}
                    label={isPaused ? 'Play' : 'Pause'}
                    tone="text"
                    onPress={isPaused ? playback.play : playback.pause}
                />
            )}
            <Timeline {...props} />
            <Touchable
                aria-label={`Playback speed ${rate}×`}
                onPress={playback.cycleRate}
                style={styles.rate}
            >
                <AppText
                    variant="bodyStrong"
                    tone={rate === 1 ? 'text' : 'accent'}
                    maxFontSizeMultiplier={1.1}
                >
                    {`${rate}×`}
                </AppText>
            </Touchable>
            {fullScreen && (
                <IconButton
                    icon={fullScreen.isOpen ? 'fullscreen-exit' : 'fullscreen'}
                    label={fullScreen.isOpen ? 'Exit full screen' : 'Full screen'}
                    tone="text"
                    onPress={fullScreen.isOpen ? fullScreen.close : fullScreen.open}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
    timelineOnly: { paddingHorizontal: SPACING.lg },
    rate: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
