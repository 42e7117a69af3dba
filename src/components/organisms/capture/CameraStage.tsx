import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/atoms/IconButton'
import { Notice } from '@/components/molecules/Notice'
import { Screen } from '@/components/molecules/Screen'
import type { Capture } from '@/hooks/capture/useCapture'
import { useLayout } from '@/hooks/useLayout'
import { useLightStatusBar } from '@/hooks/useLightStatusBar'
import { RADIUS, SPACING } from '@/theme'
import type { SetSetup } from '@/types'
import { CameraFrame } from './CameraFrame'
import { CaptureControls } from './CaptureControls'
import { CaptureStatus } from './CaptureStatus'
import { CaptureTeams } from './CaptureTeams'
import { CaptureTool } from './CaptureTool'

export interface CameraStageProps {
    capture: Capture
    setup: SetSetup
    isImporting: boolean
    onImport: () => void
    onSwapSides: () => void
}

/** Every layout has the same element tree, so that rotating or folding keeps the camera mounted. */
export function CameraStage({
    capture,
    setup,
    isImporting,
    onImport,
    onSwapSides,
}: CameraStageProps): JSX.Element {
    const navigation = useNavigation()
    useLightStatusBar()
    const { isLandscape, isWide } = useLayout()
    const styles = isWide ? wideStyles : tallStyles
    const isIdle =
        capture.recording.state.phase === 'idle' &&
        capture.countdown.secondsLeft === null &&
        !isImporting

    return (
        <Screen>
            <View style={styles.stage}>
                <View style={styles.navigation}>
                    <IconButton
                        icon="arrow-left"
                        label="Back"
                        tone="accent"
                        onPress={() => navigation.goBack()}
                    />
                    <CaptureTool
                        icon="help-circle-outline"
                        caption="Guide"
                        label="Filming guide"
                        isHidden={!isIdle}
                        onPress={() => navigation.navigate('FilmingGuide')}
                    />
                </View>
                <View style={styles.content}>
                    <CaptureStatus capture={capture} isImporting={isImporting} />
                    <CameraFrame
                        capture={capture}
                        cameraPosition={setup.cameraPosition}
                        style={styles.frame}
                    />
                    <CaptureTeams teams={setup.teams} canSwap={isIdle} onSwap={onSwapSides} />
                    {!isLandscape && isIdle && (
                        <Notice
                            icon="phone-rotate-landscape"
                            tone="accent"
                            message="Film with the phone turned sideways, so that the whole table fits."
                        />
                    )}
                </View>
                <CaptureControls
                    capture={capture}
                    isIdle={isIdle}
                    onImport={onImport}
                    style={styles.controls}
                />
            </View>
        </Screen>
    )
}

const tallStyles = StyleSheet.create({
    stage: { flex: 1 },
    navigation: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: SPACING.xs,
    },
    content: {
        flex: 1,
        justifyContent: 'center',
        paddingHorizontal: SPACING.sm,
        overflow: 'hidden',
    },
    frame: { aspectRatio: 16 / 9, borderRadius: RADIUS.card },
    controls: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-evenly',
        paddingVertical: SPACING.lg,
    },
})

const wideStyles = StyleSheet.create({
    stage: { flex: 1, flexDirection: 'row' },
    navigation: {
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingBottom: SPACING.sm,
    },
    content: { flex: 1 },
    frame: { flex: 1, borderRadius: RADIUS.card },
    controls: {
        alignItems: 'center',
        justifyContent: 'space-evenly',
        paddingHorizontal: SPACING.md,
    },
})
