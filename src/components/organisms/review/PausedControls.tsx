import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { IconButton } from '@/components/atoms/IconButton'
import { videoStyles } from '@/components/organisms/video/videoStyles'
import type { Playback } from '@/hooks/playback/usePlayback'
import { DARK_THEME, SPACING, ThemeContext } from '@/theme'

/** On a long video, a dp of the scrubber spans more than this. */
const SKIP_MS = 5000

export interface PausedControlsProps {
    playback: Playback
}

/** Frame steps, and skips or "Play on", in the video's corners, where no goal mouth is. */
export function PausedControls({ playback }: PausedControlsProps): JSX.Element {
    const skip = (deltaMs: number): void => playback.seekTo(playback.clock.getTimeMs() + deltaMs)
    return (
        <ThemeContext value={DARK_THEME}>
            <View style={[videoStyles.overlay, styles.controls]}>
                <View style={[videoStyles.pill, styles.steps]}>
                    <IconButton
                        icon="step-backward"
                        label="Previous frame"
                        tone="text"
                        onPress={() => playback.stepFrame(-1)}
                    />
                    <IconButton
                        icon="step-forward"
                        label="Next frame"
                        tone="text"
                        onPress={() => playback.stepFrame(1)}
                    />
                </View>
                {playback.endedClip ? (
                    <Button
                        variant="text"
                        icon="play"
                        label="Play on"
                        isCompact
                        onPress={playback.play}
                        style={videoStyles.pill}
                    />
                ) : (
                    <View style={[videoStyles.pill, styles.steps]}>
                        <IconButton
                            icon="rewind-5"
                            label="Back 5 seconds"
                            tone="text"
                            onPress={() => skip(-SKIP_MS)}
                        />
                        <IconButton
                            icon="fast-forward-5"
                            label="Forward 5 seconds"
                            tone="text"
                            onPress={() => skip(SKIP_MS)}
                        />
                    </View>
                )}
            </View>
        </ThemeContext>
    )
}

const styles = StyleSheet.create({
    controls: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        padding: SPACING.xs,
    },
    steps: { flexDirection: 'row' },
})
