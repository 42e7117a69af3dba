import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Row } from '@/components/atoms/Row'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { CloseUp } from '@/components/organisms/calibration/CloseUp'
import { FrameEditor } from '@/components/organisms/calibration/FrameEditor'
import { Scrubber } from '@/components/organisms/video/Scrubber'
import { TimeLabel } from '@/components/organisms/video/TimeLabel'
import { useBallHint } from '@/hooks/analysis/useBallHint'
import { useBackAction } from '@/hooks/useBackAction'
import { useLayout } from '@/hooks/useLayout'
import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import { HINGE_GUTTER, SPACING } from '@/theme'
import type { Corners, GameSet } from '@/types'
import { FrameTapTarget } from './FrameTapTarget'

export interface BallHintPickerProps {
    set: GameSet
    corners: Corners
    video: SetVideo
    onSaved: () => void
    onClose: () => void
}

/** Lets the user point at the ball on one frame, from which the tracker learns its look. */
export function BallHintPicker(props: BallHintPickerProps): JSX.Element {
    const { set, corners, video, onSaved, onClose } = props
    const { width, isWide } = useLayout()
    const { frame, points, handles, markBall, save } = useBallHint(set, corners, onSaved)
    useBackAction(true, onClose)
    const aspectRatio = video.widthPx / video.heightPx
    const isMarked = points.length > 0
    const hasCloseUp = !isWide && aspectRatio > 1
    const hint = (
        <AppText aria-live="polite" variant="bodyStrong" style={styles.hint}>
            {isMarked
                ? 'Center the mark on the ball'
                : 'Find a frame where the ball is still and in full view, then tap it'}
        </AppText>
    )
    return (
        <>
            <ScreenHeader title="Tap the ball">{isWide && hint}</ScreenHeader>
            <View style={hasCloseUp ? { height: width / aspectRatio } : styles.fill}>
                <FrameEditor
                    {...handles}
                    uri={frame.uri}
                    aspectRatio={aspectRatio}
                    points={points}
                    getPointLabel={() => 'Ball position'}
                    renderLayer={frameRect => (
                        <FrameTapTarget label="Mark the ball" frame={frameRect} onTap={markBall} />
                    )}
                />
            </View>
            {!isWide && hint}
            {hasCloseUp && (
                <View style={styles.closeUp}>
                    {isMarked && frame.uri !== undefined && (
                        <CloseUp {...handles} index={0} uri={frame.uri} aspectRatio={aspectRatio} />
                    )}
                </View>
            )}
            <View style={[styles.footer, isWide && styles.wideFooter]}>
                <Row style={isWide && styles.fill}>
                    <TimeLabel tMs={frame.tMs} />
                    <Scrubber
                        label="Video position"
                        bounds={set}
                        tMs={frame.tMs}
                        onChange={frame.setTime}
                    />
                </Row>
                <View style={isWide && styles.fill}>
                    <Button label="Analyze again" isDisabled={!isMarked} onPress={save.run} />
                </View>
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    hint: { flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    closeUp: { flex: 1, paddingHorizontal: SPACING.lg },
    footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    wideFooter: { flexDirection: 'row', gap: HINGE_GUTTER, paddingVertical: SPACING.xs },
})
