import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Badge } from '@/components/atoms/Badge'
import { Button } from '@/components/atoms/Button'
import { Card } from '@/components/atoms/Card'
import { Row } from '@/components/atoms/Row'
import { BallMark } from '@/components/drawings/BallMark'
import { TableDrawing } from '@/components/drawings/TableDrawing'
import { BottomBar } from '@/components/molecules/BottomBar'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { formatRemainingTime } from '@/hooks/analysis/timeEstimate'
import { type TrackingStatus, useTrackingProgress } from '@/hooks/analysis/useTrackingProgress'
import { useLayout } from '@/hooks/useLayout'
import { HINGE_GUTTER, SPACING } from '@/theme'
import type { GameSet } from '@/types'
import { formatCountOfTotal } from '@/utils/formatNumber'
import { formatVideoTime } from '@/utils/formatTime'
import { ProgressRing } from './ProgressRing'

/** The goals are still to be found after the last frame. */
const MAX_RUNNING_PERCENT = 99

function getCaption({ progress, remainingMs, isPaused }: TrackingStatus): string {
    if (isPaused) return 'Paused'
    if (progress === null) return 'getting ready'
    return remainingMs === null ? 'just started' : formatRemainingTime(remainingMs)
}

export interface AnalysisProgressProps {
    set: GameSet
    fps: number
    isComplete: boolean
    onCancel: () => void
}

export function AnalysisProgress(props: AnalysisProgressProps): JSX.Element {
    const { set, fps, isComplete, onCancel } = props
    const { isWide, isShort } = useLayout()
    const status = useTrackingProgress()
    const { progress, ballPosition } = status
    const durationMs = set.endMs - set.startMs
    const totalCount = progress?.totalFrameCount ?? Math.round((durationMs * fps) / 1000)
    const frameCount = isComplete
        ? totalCount
        : Math.min(totalCount, progress?.processedFrameCount ?? 0)
    const percent = isComplete
        ? 100
        : Math.min(MAX_RUNNING_PERCENT, (100 * frameCount) / totalCount)
    const elapsedMs = isComplete ? durationMs : (progress?.tMs ?? 0) - set.startMs
    const cancelButton = (
        <Button variant="outlined" label="Cancel" isDisabled={isComplete} onPress={onCancel} />
    )
    return (
        <>
            <ScreenHeader title="Analyzing" />
            <ScrollContent isFullWidth contentStyle={[styles.content, isWide && styles.wide]}>
                <View style={[styles.summary, isWide && styles.pane]}>
                    <ProgressRing
                        percent={percent}
                        caption={isComplete ? 'Done' : getCaption(status)}
                        isPaused={status.isPaused}
                    />
                    <AppText variant="name" style={styles.digits}>
                        {`${formatCountOfTotal(frameCount, totalCount)} frames`}
                    </AppText>
                    {isShort && <View style={styles.inlineButton}>{cancelButton}</View>}
                </View>
                <View style={[styles.details, isWide && styles.pane]}>
                    <Card>
                        <TableDrawing colors={{ A: set.teams.A.color, B: set.teams.B.color }}>
                            {ballPosition && <BallMark position={ballPosition} />}
                        </TableDrawing>
                        <Row isSpread>
                            <AppText variant="caption" tone="muted">
                                {progress ? 'Following the ball' : 'Learning the table'}
                            </AppText>
                            <Badge
                                label={`${formatVideoTime(elapsedMs)} of ${formatVideoTime(durationMs)}`}
                            />
                        </Row>
                    </Card>
                    <AppText variant="caption" tone="muted" align="center">
                        If you leave the app, analysis pauses until you return.
                    </AppText>
                </View>
            </ScrollContent>
            {!isShort && <BottomBar>{cancelButton}</BottomBar>}
        </>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
    wide: { flexDirection: 'row', alignItems: 'center', gap: HINGE_GUTTER, paddingVertical: 0 },
    pane: { flex: 1 },
    summary: { alignItems: 'center', gap: SPACING.md },
    details: { gap: SPACING.md },
    digits: { fontVariant: ['tabular-nums'] },
    inlineButton: { minWidth: 184 },
})
