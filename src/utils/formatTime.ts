import dayjs from 'dayjs'

const padTwoDigits = (value: number): string => String(value).padStart(2, '0')

/** A video time: "01:12", or "1:01:12" from one hour. */
export function formatVideoTime(tMs: number): string {
    const totalSeconds = Math.max(0, Math.floor(tMs / 1000))
    const hours = Math.floor(totalSeconds / 3600)
    const minutes = Math.floor(totalSeconds / 60) % 60
    const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % 60)}`
    return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds
}

/** "20:41". */
export function formatTimeOfDay(epochMs: number): string {
    return dayjs(epochMs).format('HH:mm')
}

/** "11 Jan 2027". */
export function formatDate(epochMs: number): string {
    return dayjs(epochMs).format('D MMM YYYY')
}

/** "7 Jan", and with the year if it is another one. */
export function formatShortDate(epochMs: number, nowMs = Date.now()): string {
    const day = dayjs(epochMs)
    return day.isSame(nowMs, 'year') ? day.format('D MMM') : formatDate(epochMs)
}

/** "Today", "Yesterday", "Thursday 7 January", and with the year if it is another one. */
export function formatDayHeading(epochMs: number, nowMs = Date.now()): string {
    const day = dayjs(epochMs)
    const now = dayjs(nowMs)
    if (day.isSame(now, 'day')) return 'Today'
    if (day.isSame(now.subtract(1, 'day'), 'day')) return 'Yesterday'
    return day.format(day.isSame(now, 'year') ? 'dddd D MMMM' : 'dddd D MMMM YYYY')
}
