import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Row } from '@/components/atoms/Row'
import { useElapsedMs } from '@/hooks/capture/useElapsedMs'
import { MIN_VIDEO_DURATION_MS } from '@/services/data/recordings/validateVideo'
import { useTheme } from '@/theme'
import { formatVideoTime } from '@/utils/formatTime'

export interface RecordingClockProps {
    /** Epoch milliseconds. */
    startedAt: number
}

export function RecordingClock({ startedAt }: RecordingClockProps): JSX.Element {
    const { teamColors } = useTheme()
    const elapsedMs = useElapsedMs(startedAt)
    return (
        <Row style={styles.clock}>
            <Icon name="circle" size={14} color={teamColors.red} />
            <AppText role="timer" variant="figureSmall" style={styles.time}>
                {formatVideoTime(elapsedMs)}
            </AppText>
            {elapsedMs < MIN_VIDEO_DURATION_MS && (
                <AppText variant="caption" tone="muted" style={styles.clock}>
                    Film at least {MIN_VIDEO_DURATION_MS / 1000} seconds
                </AppText>
            )}
        </Row>
    )
}

const styles = StyleSheet.create({
    clock: { flexShrink: 1 },
    time: { fontVariant: ['tabular-nums'] },
})
