export interface DayRow<Item> {
    items: Item[]
    /** The row is the first of its day. */
    startsDay: boolean
}

/** Packs items, newest first, into rows of up to `columnCount` that never span two days. */
export function groupIntoDayRows<Item extends { recordedAt: number }>(
    items: readonly Item[],
    columnCount: number,
): DayRow<Item>[] {
    const rows: DayRow<Item>[] = []
    let dayStartMs = Infinity
    for (const item of items) {
        const startsDay = item.recordedAt < dayStartMs
        if (startsDay) dayStartMs = new Date(item.recordedAt).setHours(0, 0, 0, 0)
        const lastRow = rows[rows.length - 1]
        if (startsDay || lastRow.items.length === columnCount)
            rows.push({ items: [item], startsDay })
        else lastRow.items.push(item)
    }
    return rows
}
