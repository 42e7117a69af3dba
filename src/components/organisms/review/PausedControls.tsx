import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { IconButton } from '@/components/atoms/IconButton'
import type { Playback } from '@/hooks/playback/usePlayback'
import { DARK_THEME, SPACING, ThemeContext } from '@/theme'
import { videoStyles } from '../video/videoStyles'

export interface PausedControlsProps {
    playback: Playback
}

/** Frame steps, and "Play on" after a clip, in the video's corners, where no goal mouth is. */
export function PausedControls({ playback }: PausedControlsProps): JSX.Element {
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
                {playback.endedClip && (
                    <Button
                        variant="text"
                        icon="play"
                        label="Play on"
                        isCompact
                        onPress={playback.play}
                        style={videoStyles.pill}
                    />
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
