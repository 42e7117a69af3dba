import type { JSX } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import type { Capture } from '@/hooks/capture/useCapture'
import { useServices } from '@/hooks/useServices'
import { createStyleHook, RADIUS, SPACING } from '@/theme'
import type { CameraPosition } from '@/types'
import { FramingGuide } from './FramingGuide'

export interface CameraFrameProps {
    capture: Capture
    cameraPosition: CameraPosition
    style: ViewProps['style']
}

/** The camera's picture with the table outline and the countdown. */
export function CameraFrame({ capture, cameraPosition, style }: CameraFrameProps): JSX.Element {
    const styles = useStyles()
    const { Viewfinder } = useServices().camera
    const { viewfinderProps, countdown, recording } = capture
    return (
        <View style={[styles.frame, style]}>
            {viewfinderProps && <Viewfinder {...viewfinderProps} />}
            <FramingGuide
                cameraPosition={cameraPosition}
                isDimmed={recording.state.phase !== 'idle'}
            />
            {countdown.secondsLeft !== null && (
                <View style={styles.countdown}>
                    <AppText variant="figureLarge" aria-live="assertive" align="center">
                        {countdown.secondsLeft}
                    </AppText>
                </View>
            )}
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        frame: {
            alignItems: 'center',
            justifyContent: 'center',
            overflow: 'hidden',
            backgroundColor: 'black',
        },
        countdown: {
            minWidth: 112,
            padding: SPACING.xl,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.backdrop,
        },
    }),
)
