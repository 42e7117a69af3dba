import { deviation, mean, sum } from 'd3-array'

/** A camera moved by 2% of the frame falls below this. So may new lighting, which is harmless. */
const MIN_CORRELATION = 0.9

function standardizeValues(values: readonly number[]): number[] {
    const meanValue = mean(values) ?? 0
    const spread = deviation(values) ?? 0
    return values.map(value => (spread > 0 ? (value - meanValue) / spread : 0))
}

/**
 * Whether two `CornerSuggestion.viewSignature` values show the table from the same position.
 * It compares by correlation, so that exposure does not matter. A blank image matches nothing.
 */
export function isSameView(signatureA: readonly number[], signatureB: readonly number[]): boolean {
    if (signatureA.length !== signatureB.length || signatureA.length < 2) {
        return false
    }
    const standardizedB = standardizeValues(signatureB)
    const productSum = sum(
        standardizeValues(signatureA),
        (value, index) => value * standardizedB[index],
    )
    return productSum / (signatureA.length - 1) >= MIN_CORRELATION
}
