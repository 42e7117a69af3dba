import { formatSeconds } from '@/components/organisms/report/reportText'
import { formatQuartiles } from '@/components/organisms/report/tempoText'
import {
    type Counts,
    getSuccessByWait,
    getUsualHoldMs,
    type Quartiles,
    READABLE_IQR_MS,
    type TempoScope,
    type TempoSummary,
    WAIT_LENGTHS,
    type WaitLength,
} from '@/statistics'
import { createRateValue, type FigureLabel } from './figure'
import type { FigureTile } from './FigureTiles'

export function createTempoTiles(
    counts: Counts,
    scope: TempoScope,
    { quartiles, samplesMs }: TempoSummary,
): FigureTile[] {
    const tiles = [
        {
            label: 'Usual wait',
            explanation:
                'The time from getting the ball to playing it. Half of the waits were shorter and half longer. First-time strikes and time-outs are left out.',
            value: { text: formatSeconds(quartiles?.medianMs) },
        },
        {
            label: 'Spread',
            explanation: `How far apart the middle half of the waits lie: the shaded part of the chart. Under ${formatSeconds(READABLE_IQR_MS)}, an opponent can time the ball.`,
            value: { text: formatSeconds(samplesMs.length > 1 ? quartiles?.iqrMs : null) },
        },
    ]
    if (scope === 'attackShots') {
        tiles.push({
            label: 'Usual hold',
            explanation:
                'The usual time from the last moment the ball lay still to the shot. It raises no warning, because a short move always takes about the same time.',
            value: { text: formatSeconds(getUsualHoldMs(counts)) },
        })
    }
    return tiles
}

export function createWaitTiles(
    counts: Counts,
    scope: Exclude<TempoScope, 'all'>,
    quartiles: Quartiles,
): FigureTile[] {
    const success = scope === 'attackShots' ? 'Shots that went in' : 'Passes that arrived'
    const [lower, upper] = formatQuartiles(quartiles)
    const labels: Record<WaitLength, FigureLabel> = {
        quick: { label: 'Quick', explanation: `${success}, of those played in under ${lower}.` },
        usual: {
            label: 'Usual',
            explanation: `${success}, of those played after ${lower} to ${upper}.`,
        },
        long: { label: 'Long', explanation: `${success}, of those played after over ${upper}.` },
    }
    const rates = getSuccessByWait(counts, scope, quartiles)
    return WAIT_LENGTHS.map(length => ({
        ...labels[length],
        value: createRateValue(rates[length]),
    }))
}
