import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { IconButton } from '@/components/atoms/IconButton'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Row } from '@/components/atoms/Row'
import { BottomBar } from '@/components/molecules/BottomBar'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { useLayout } from '@/hooks/useLayout'
import { SPACING } from '@/theme'
import { CalibrationHint } from './CalibrationHint'
import type { CalibrationLayoutProps } from './calibrationLayoutProps'
import { CornerCloseUps } from './CornerCloseUps'
import { CornerEditor } from './CornerEditor'
import { TrimControls } from './TrimControls'

/** The layout of a folded phone held upright. */
export function UprightCalibration({ calibration, menu }: CalibrationLayoutProps): JSX.Element {
    const { aspectRatio, frame, draft, handles, canAnalyze, analyze } = calibration
    const { width } = useLayout()
    const isWideFrame = aspectRatio > 1
    const wideFrameStyle = { height: width / aspectRatio, flexShrink: 1 }
    return (
        <>
            <ScreenHeader title="Calibration">
                <IconButton icon="auto-fix" label="Find the table" onPress={draft.suggestCorners} />
                {menu}
            </ScreenHeader>
            <View style={isWideFrame ? wideFrameStyle : styles.fill}>
                <CornerEditor calibration={calibration} />
            </View>
            <Row gap="md" style={styles.hint}>
                <View style={styles.fill}>
                    <CalibrationHint calibration={calibration} />
                </View>
                <LinkButton
                    icon="rotate-right"
                    label="Turn"
                    accessibilityLabel="Turn the rods by a quarter"
                    onPress={draft.turnOutline}
                />
            </Row>
            {isWideFrame && frame.uri !== undefined && (
                <CornerCloseUps
                    {...handles}
                    uri={frame.uri}
                    aspectRatio={aspectRatio}
                    corners={draft.corners}
                />
            )}
            <View style={styles.footer}>
                <TrimControls {...calibration} />
                <BottomBar>
                    <Button
                        variant="outlined"
                        icon="swap-horizontal"
                        label="Swap"
                        accessibilityLabel="Swap goals"
                        onPress={draft.swapGoals}
                    />
                    <Button label="Analyze" isDisabled={!canAnalyze} onPress={analyze.run} />
                </BottomBar>
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    hint: { minHeight: 64, paddingHorizontal: SPACING.lg },
    footer: { marginTop: 'auto' },
})
