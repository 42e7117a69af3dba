import type { OpponentColumn } from '@/statistics/profile'

export interface ColumnDefinition {
    column: OpponentColumn
    title: string
    spokenTitle: string
    /** In density-independent pixels. The name takes the remaining width. */
    width?: number
}

export const FIGURE_COLUMN_WIDTHS = { sets: 48, goals: 64, conversion: 68 }

export const OPPONENT_COLUMNS: readonly ColumnDefinition[] = [
    { column: 'name', title: 'Opponent', spokenTitle: 'name' },
    { column: 'sets', title: 'Sets', spokenTitle: 'sets', width: FIGURE_COLUMN_WIDTHS.sets },
    {
        column: 'goals',
        title: 'Goals',
        spokenTitle: 'goal difference',
        width: FIGURE_COLUMN_WIDTHS.goals,
    },
    {
        column: 'conversion',
        title: 'Conv.',
        spokenTitle: 'conversion',
        width: FIGURE_COLUMN_WIDTHS.conversion,
    },
]

export const CHEVRON_SIZE = 20
