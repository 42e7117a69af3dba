import { RECORDING_BITS_PER_SECOND } from '@/services/device/camera'
import { formatCount } from './formatNumber'

/** A recording cannot start with less. */
export const MIN_FREE_BYTES_TO_START = 500e6
/** A recording stops here, which leaves room to complete the file and to store its analysis. */
export const MIN_FREE_BYTES_TO_CONTINUE = 200e6

const BYTES_PER_MINUTE = (RECORDING_BITS_PER_SECOND / 8) * 60

/** Returns the whole minutes that can be filmed before the recording stops. */
export function getRecordableMinutes(freeBytes: number): number {
    return Math.max(0, Math.floor((freeBytes - MIN_FREE_BYTES_TO_CONTINUE) / BYTES_PER_MINUTE))
}

/** "Space for 45 min", and whole hours from two hours. */
export function formatRecordableTime(minutes: number): string {
    if (minutes < 1) return 'Storage almost full'
    const duration =
        minutes < 120 ? `${minutes} min` : formatCount(Math.floor(minutes / 60), 'hour')
    return `Space for ${duration}`
}
