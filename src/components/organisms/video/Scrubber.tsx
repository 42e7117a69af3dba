import clamp from 'lodash/clamp'
import type { JSX, ReactNode } from 'react'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { useMeasuredSize } from '@/hooks/useMeasuredSize'
import { createStyleHook, RADIUS, TOUCH_TARGET } from '@/theme'
import type { TimeRange } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'

const THUMB_SIZE = 18
const TRACK_HEIGHT = 4
const ACCESSIBILITY_STEP_MS = 2000
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** The position of `tMs` along a scrubber's track. */
export function getTrackPercent(tMs: number, { startMs, endMs }: TimeRange): `${number}%` {
    return `${clamp((100 * (tMs - startMs)) / (endMs - startMs), 0, 100)}%`
}

export interface ScrubberProps {
    /** Read by the screen reader. */
    label: string
    bounds: TimeRange
    tMs: number
    /** The highlighted part of the track; by default, the part before `tMs`. */
    highlight?: TimeRange
    onChange: (tMs: number) => void
    /** Marks on the track, positioned with `getTrackPercent`. */
    children?: ReactNode
}

/** A time slider that fills its row. A touch anywhere on it jumps to that time. */
export function Scrubber({
    label,
    bounds,
    tMs,
    highlight = { startMs: bounds.startMs, endMs: tMs },
    onChange,
    children,
}: ScrubberProps): JSX.Element {
    const styles = useStyles()
    const [{ width }, handleLayout] = useMeasuredSize()
    const durationMs = bounds.endMs - bounds.startMs

    function changeTime(nextMs: number): void {
        onChange(Math.round(clamp(nextMs, bounds.startMs, bounds.endMs)))
    }

    function followTouch({ x }: { x: number }): void {
        changeTime(bounds.startMs + (durationMs * (x - THUMB_SIZE / 2)) / (width - THUMB_SIZE))
    }

    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1
        changeTime(tMs + direction * ACCESSIBILITY_STEP_MS)
    }

    const gesture = usePanGesture({
        runOnJS: true,
        minDistance: 0,
        onBegin: followTouch,
        onUpdate: followTouch,
    })
    const highlightEdges = {
        left: getTrackPercent(highlight.startMs, bounds),
        width: getTrackPercent(highlight.endMs - highlight.startMs + bounds.startMs, bounds),
    }
    return (
        <View style={styles.slot}>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="slider"
                    aria-label={label}
                    aria-valuetext={formatVideoTime(tMs)}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={handleAccessibilityAction}
                    onLayout={handleLayout}
                    style={styles.target}
                >
                    <View style={styles.track}>
                        <View style={[styles.highlight, highlightEdges]} />
                        {children}
                        <View style={[styles.thumb, { left: getTrackPercent(tMs, bounds) }]} />
                    </View>
                </View>
            </GestureDetector>
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        slot: { flex: 1 },
        target: {
            height: TOUCH_TARGET,
            justifyContent: 'center',
            paddingHorizontal: THUMB_SIZE / 2,
        },
        track: {
            height: TRACK_HEIGHT,
            justifyContent: 'center',
            borderRadius: RADIUS.pill,
            backgroundColor: colors.outline,
            pointerEvents: 'none',
        },
        highlight: {
            position: 'absolute',
            height: TRACK_HEIGHT,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.accent,
        },
        thumb: {
            position: 'absolute',
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            marginLeft: -THUMB_SIZE / 2,
            borderWidth: 2,
            borderColor: colors.background,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.accent,
        },
    }),
)
