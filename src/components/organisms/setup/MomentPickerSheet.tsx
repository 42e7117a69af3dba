import type { JSX, ReactNode } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { ListRow } from '@/components/molecules/ListRow'
import { Sheet } from '@/components/molecules/Sheet'
import { formatVideoTime } from '@/utils/formatTime'
import type { LineupMoment } from '@/utils/lineupMoments'

export interface MomentPickerSheetProps {
    title: string
    moments: LineupMoment[]
    selectedMs?: number | null
    onSelect: (tMs: number) => void
    onDismiss: () => void
    /** Rows above the moments. */
    children?: ReactNode
}

export function MomentPickerSheet(props: MomentPickerSheetProps): JSX.Element {
    const { title, moments, selectedMs, onSelect, onDismiss, children } = props
    return (
        <Sheet title={title} onDismiss={onDismiss}>
            {children}
            {moments.map(({ tMs, label }) => (
                <ListRow
                    key={tMs}
                    title={label}
                    subtitle={formatVideoTime(tMs)}
                    isSelected={tMs === selectedMs}
                    onPress={() => onSelect(tMs)}
                />
            ))}
            {moments.length === 0 && (
                <AppText tone="muted">
                    Players change after a goal or in a break. This set has neither yet.
                </AppText>
            )}
        </Sheet>
    )
}
