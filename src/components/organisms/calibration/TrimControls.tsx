import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Row } from '@/components/atoms/Row'
import { Scrubber } from '@/components/organisms/video/Scrubber'
import { TimeLabel } from '@/components/organisms/video/TimeLabel'
import type { StillFrame } from '@/hooks/calibration/useStillFrame'
import type { Trim } from '@/hooks/calibration/useTrim'
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/theme'
import type { TimeRange } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'

export interface TrimControlsProps {
    bounds: TimeRange
    frame: StillFrame
    trim: Trim
}

/** Picks the frame to calibrate on, and cuts the set's start or end at that frame. */
export function TrimControls({ bounds, frame, trim }: TrimControlsProps): JSX.Element {
    const { startMs, endMs } = trim.range
    return (
        <View style={styles.controls}>
            <Row>
                <TimeLabel tMs={frame.tMs} />
                <Scrubber
                    label="Video position"
                    bounds={bounds}
                    tMs={frame.tMs}
                    highlight={trim.range}
                    onChange={frame.setTime}
                />
                {trim.isTrimmed && (
                    <IconButton icon="restore" label="Use the whole video" onPress={trim.reset} />
                )}
            </Row>
            <Row isSpread style={styles.actions}>
                <LinkButton
                    icon="ray-start"
                    label="Start here"
                    onPress={() => trim.setStart(frame.tMs)}
                />
                <AppText
                    variant="caption"
                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                    tone="muted"
                    aria-live="polite"
                >
                    {`${formatVideoTime(startMs)}–${formatVideoTime(endMs)}`}
                </AppText>
                <LinkButton
                    icon="ray-end"
                    label="End here"
                    onPress={() => trim.setEnd(frame.tMs)}
                />
            </Row>
        </View>
    )
}

const styles = StyleSheet.create({
    controls: { paddingHorizontal: SPACING.lg },
    actions: { marginTop: -SPACING.sm },
})
