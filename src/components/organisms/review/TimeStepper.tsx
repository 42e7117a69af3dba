import clamp from 'lodash/clamp'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import type { TimeRange } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'

const EARLIER_STEPS = [
    { deltaMs: -1000, icon: 'chevron-double-left', label: '1 second earlier' },
    { deltaMs: -100, icon: 'chevron-left', label: '0.1 seconds earlier' },
] as const
const LATER_STEPS = [
    { deltaMs: 100, icon: 'chevron-right', label: '0.1 seconds later' },
    { deltaMs: 1000, icon: 'chevron-double-right', label: '1 second later' },
] as const

export interface TimeStepperProps {
    tMs: number
    bounds: TimeRange
    onChange: (tMs: number) => void
}

export function TimeStepper({ tMs, bounds, onChange }: TimeStepperProps): JSX.Element {
    const renderSteps = (steps: typeof EARLIER_STEPS | typeof LATER_STEPS): JSX.Element[] =>
        steps.map(({ deltaMs, icon, label }) => (
            <IconButton
                key={deltaMs}
                icon={icon}
                label={label}
                tone="accent"
                onPress={() => onChange(clamp(tMs + deltaMs, bounds.startMs, bounds.endMs))}
            />
        ))
    return (
        <View style={styles.stepper}>
            {renderSteps(EARLIER_STEPS)}
            <AppText
                aria-live="polite"
                variant="figureSmall"
                maxFontSizeMultiplier={1.2}
                align="center"
                style={styles.time}
            >
                {`${formatVideoTime(tMs)}.${Math.floor(tMs / 100) % 10}`}
            </AppText>
            {renderSteps(LATER_STEPS)}
        </View>
    )
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    time: { flex: 1, fontVariant: ['tabular-nums'] },
})
