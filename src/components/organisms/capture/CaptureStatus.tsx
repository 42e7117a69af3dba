import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Badge } from '@/components/atoms/Badge'
import { Row } from '@/components/atoms/Row'
import type { Capture } from '@/hooks/capture/useCapture'
import { SPACING } from '@/theme'
import { formatRecordableTime, getRecordableMinutes } from '@/utils/recordingStorage'
import { RecordingClock } from './RecordingClock'

/** 59.94 counts as 60. */
const RECOMMENDED_MIN_FPS = 59
/** About the length of a long set. */
const LOW_STORAGE_MINUTES = 10

function getInstruction({ camera, countdown, recording }: Capture): string {
    if (recording.state.phase === 'saving') return 'Saving your video…'
    if (countdown.secondsLeft !== null) return 'Let go of the phone'
    return camera.status === 'ready' ? 'Fit the table in the outline' : 'Starting the camera…'
}

export interface CaptureStatusProps {
    capture: Capture
    isImporting: boolean
}

/** The next step or the elapsed time, with the frame rate and the storage that is left. */
export function CaptureStatus({ capture, isImporting }: CaptureStatusProps): JSX.Element {
    const { camera, freeBytes, recording } = capture
    const fps = camera.status === 'ready' ? camera.fps : null
    const minutes = freeBytes === null ? null : getRecordableMinutes(freeBytes)
    return (
        <Row isSpread style={styles.status}>
            {recording.state.phase === 'recording' ? (
                <RecordingClock startedAt={recording.state.startedAt} />
            ) : (
                <AppText variant="bodyStrong" aria-live="polite" style={styles.instruction}>
                    {isImporting ? 'Importing your video…' : getInstruction(capture)}
                </AppText>
            )}
            <Row gap="xs">
                {fps !== null && (
                    <Badge
                        label={`${Math.round(fps)} fps`}
                        tone={fps < RECOMMENDED_MIN_FPS ? 'warning' : 'muted'}
                    />
                )}
                {minutes !== null && (
                    <Badge
                        label={formatRecordableTime(minutes)}
                        tone={minutes < LOW_STORAGE_MINUTES ? 'warning' : 'muted'}
                    />
                )}
            </Row>
        </Row>
    )
}

const styles = StyleSheet.create({
    status: { minHeight: 40, flexWrap: 'wrap', alignContent: 'center', padding: SPACING.sm },
    instruction: { flexShrink: 1, lineHeight: 26 },
})
