import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/atoms/Button'
import { IconButton } from '@/components/atoms/IconButton'
import { Row } from '@/components/atoms/Row'
import type { Margins } from '@/components/organisms/video/frameLayout'
import { VideoBackdrop } from '@/components/organisms/video/VideoBackdrop'
import { VIDEO_SCRIM, videoStyles } from '@/components/organisms/video/videoStyles'
import { useLayout } from '@/hooks/useLayout'
import { useToggle } from '@/hooks/useToggle'
import { DARK_THEME, HINGE_GUTTER, RADIUS, SPACING, ThemeContext } from '@/theme'
import { CalibrationHint } from './CalibrationHint'
import type { CalibrationLayoutProps } from './calibrationLayoutProps'
import { CornerEditor } from './CornerEditor'
import { TrimControls } from './TrimControls'

/** Each keeps the handles clear of its layout's buttons. */
const MARGINS: Record<'landscape' | 'trimming' | 'unfolded', Margins> = {
    landscape: { top: 64, bottom: 28, horizontal: 144 },
    trimming: { top: 64, bottom: 120, horizontal: 144 },
    unfolded: { top: 88, bottom: 128, horizontal: 32 },
}

/** The layout in landscape and unfolded: the frame fills the display under floating controls. */
export function FullScreenCalibration({ calibration, menu }: CalibrationLayoutProps): JSX.Element {
    const { draft, canAnalyze, analyze } = calibration
    const navigation = useNavigation()
    const insets = useSafeAreaInsets()
    const { isUnfolded, width } = useLayout()
    const trimming = useToggle()
    const foldedMargins = trimming.isOpen ? MARGINS.trimming : MARGINS.landscape
    const paneWidth = (width - HINGE_GUTTER) / 2 - insets.left - SPACING.sm

    const trimPanel = (
        <View style={[styles.panel, isUnfolded ? { width: paneWidth } : styles.fill]}>
            <TrimControls {...calibration} />
        </View>
    )
    const mappingButtons = (
        <View style={[styles.group, isUnfolded && styles.horizontal]}>
            <Button
                variant="outlined"
                icon="rotate-right"
                label="Turn"
                accessibilityLabel="Turn the rods by a quarter"
                isCompact
                onPress={draft.turnOutline}
                style={videoStyles.pill}
            />
            <Button
                variant="outlined"
                icon="swap-horizontal"
                label="Swap"
                accessibilityLabel="Swap goals"
                isCompact
                onPress={draft.swapGoals}
                style={videoStyles.pill}
            />
        </View>
    )
    return (
        <ThemeContext value={DARK_THEME}>
            <VideoBackdrop />
            <CornerEditor
                calibration={calibration}
                margins={isUnfolded ? MARGINS.unfolded : foldedMargins}
            />
            <View style={[videoStyles.overlay, styles.controls]}>
                <Row isSpread style={styles.topRow}>
                    <IconButton
                        icon="arrow-left"
                        label="Back"
                        tone="accent"
                        onPress={() => navigation.goBack()}
                        style={videoStyles.pill}
                    />
                    <View style={[styles.hint, isUnfolded && { maxWidth: paneWidth - 56 }]}>
                        <CalibrationHint calibration={calibration} />
                    </View>
                    {isUnfolded && <View style={styles.spacer} />}
                    <View style={[videoStyles.pill, styles.horizontal]}>
                        <IconButton
                            icon="auto-fix"
                            label="Find the table"
                            onPress={draft.suggestCorners}
                        />
                        {menu}
                    </View>
                </Row>
                <Row isSpread style={styles.bottomRow}>
                    {isUnfolded ? trimPanel : mappingButtons}
                    {!isUnfolded && trimming.isOpen && trimPanel}
                    <View
                        style={[
                            styles.group,
                            isUnfolded && [styles.paneGroup, { width: paneWidth }],
                        ]}
                    >
                        {isUnfolded ? (
                            mappingButtons
                        ) : (
                            <Button
                                variant="outlined"
                                icon={trimming.isOpen ? 'close' : 'content-cut'}
                                label="Trim"
                                accessibilityLabel="Choose a frame or trim"
                                isCompact
                                onPress={trimming.isOpen ? trimming.close : trimming.open}
                                style={videoStyles.pill}
                            />
                        )}
                        <Button label="Analyze" isDisabled={!canAnalyze} onPress={analyze.run} />
                    </View>
                </Row>
            </View>
        </ThemeContext>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    spacer: { flex: 1, pointerEvents: 'none' },
    controls: { justifyContent: 'space-between', padding: SPACING.sm },
    topRow: { alignItems: 'flex-start', pointerEvents: 'box-none' },
    bottomRow: { alignItems: 'flex-end', pointerEvents: 'box-none' },
    group: { gap: SPACING.sm, pointerEvents: 'box-none' },
    horizontal: { flexDirection: 'row' },
    paneGroup: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
    panel: { borderRadius: RADIUS.sheet, backgroundColor: VIDEO_SCRIM },
    hint: {
        flexShrink: 1,
        marginTop: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.sheet,
        backgroundColor: VIDEO_SCRIM,
        pointerEvents: 'none',
    },
})
