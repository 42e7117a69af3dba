import { formatBytes, formatInteger, formatPercent } from '@/utils/formatNumber'
import { formatDayHeading, formatVideoTime } from '@/utils/formatTime'

test('a rate of 0 of 0 is a dash', () => {
    expect(formatPercent(0, 0)).toBe('–')
})

test('thousands are grouped', () => {
    expect(formatInteger(1_210_800)).toBe('1,210,800')
})

test.each([
    [999_000_000, '999 MB'],
    [1_260_000_000, '1.3 GB'],
])('%d bytes read as %s', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected)
})

test.each([
    [72_999, '01:12'],
    [3_672_000, '1:01:12'],
])('the video time %d ms reads as %s', (tMs, expected) => {
    expect(formatVideoTime(tMs)).toBe(expected)
})

test.each([
    [new Date(2027, 0, 11, 0, 5), 'Today'],
    [new Date(2027, 0, 10, 23), 'Yesterday'],
    [new Date(2027, 0, 7), 'Thursday 7 January'],
    [new Date(2026, 11, 31), 'Thursday 31 December 2026'],
])('the day of %s is headed %s', (date, expected) => {
    expect(formatDayHeading(date.getTime(), new Date(2027, 0, 11, 20).getTime())).toBe(expected)
})
