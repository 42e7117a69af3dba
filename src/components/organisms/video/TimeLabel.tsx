import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { formatVideoTime } from '@/utils/formatTime'

export interface TimeLabelProps {
    tMs: number
}

/** A video time beside a scrubber. Its width is constant, so that the scrubber does not shift. */
export function TimeLabel({ tMs }: TimeLabelProps): JSX.Element {
    return (
        <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={styles.label}>
            {formatVideoTime(tMs)}
        </AppText>
    )
}

const styles = StyleSheet.create({
    label: { minWidth: 36, fontVariant: ['tabular-nums'] },
})
