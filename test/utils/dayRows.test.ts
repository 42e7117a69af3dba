import { groupIntoDayRows } from '@/utils/dayRows'

const createItem = (day: number, hour: number) => ({
    recordedAt: new Date(2027, 0, day, hour).getTime(),
})

test('only the first row of a day starts it', () => {
    const rows = groupIntoDayRows([createItem(11, 20), createItem(11, 0), createItem(10, 23)], 1)
    expect(rows.map(row => row.startsDay)).toEqual([true, false, true])
})

test('a row never spans two days', () => {
    const rows = groupIntoDayRows([createItem(11, 20), createItem(10, 21), createItem(10, 20)], 2)
    expect(rows.map(row => row.items.length)).toEqual([1, 2])
})
