import {
    formatRecordableTime,
    getRecordableMinutes,
    MIN_FREE_BYTES_TO_CONTINUE,
} from '@/utils/recordingStorage'

test('recordable minutes count 120 MB each, above the reserve', () => {
    expect(getRecordableMinutes(MIN_FREE_BYTES_TO_CONTINUE + 1_250e6)).toBe(10)
})

test('recordable minutes are never negative', () => {
    expect(getRecordableMinutes(0)).toBe(0)
})

test.each([
    [0, 'Storage almost full'],
    [119, 'Space for 119 min'],
    [179, 'Space for 2 hours'],
])('%i minutes read as "%s"', (minutes, expectedText) => {
    expect(formatRecordableTime(minutes)).toBe(expectedText)
})
