const NO_VALUE = '–'

/** "33%", or a dash for 0 of 0. */
export function formatPercent(count: number, total: number): string {
    return total === 0 ? NO_VALUE : `${Math.round((100 * count) / total)}%`
}

/** "3 of 9". */
export function formatCountOfTotal(count: number, total: number): string {
    return `${formatInteger(count)} of ${formatInteger(total)}`
}

/** "10,800". */
export function formatInteger(value: number): string {
    return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',')
}

/** "1 goal", "2 goals". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatInteger(count)} ${count === 1 ? singular : plural}`
}

/** "5–3". */
export function formatScore(firstScore: number, secondScore: number): string {
    return `${firstScore}–${secondScore}`
}

/** "420 MB", "1.3 GB", in the decimal units that phones show. */
export function formatBytes(byteCount: number): string {
    const megabytes = Math.ceil(byteCount / 1e6)
    return megabytes < 1000 ? `${megabytes} MB` : `${(byteCount / 1e9).toFixed(1)} GB`
}
