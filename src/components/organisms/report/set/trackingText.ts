import type { Statement } from '@/components/organisms/report/reportText'
import { type GameSet, TABLE_RODS, type TrackingCoverage } from '@/types'
import { formatPercent } from '@/utils/formatNumber'
import { getTeamLabel, type SetReportData } from './setReportData'

/** Even a clear video lacks the ball for up to a third of the time, mostly between rallies. */
const MIN_OVERALL_COVERAGE = 0.6
/** A figure can cover a resting ball for most of a possession without the possession being missed. */
const MIN_ROD_COVERAGE = 0.25
const MAX_NAMED_ROD_COUNT = 2

function listWeakestRods(set: GameSet, { rods }: TrackingCoverage): string[] {
    return TABLE_RODS.filter(({ side, rod }) => rods[side][rod] < MIN_ROD_COVERAGE)
        .sort((left, right) => rods[left.side][left.rod] - rods[right.side][right.rod])
        .slice(0, MAX_NAMED_ROD_COUNT)
        .map(({ side, rod }) => `${getTeamLabel(set, side)}’s ${rod}`)
}

/** Why the set's rod statistics are missing or incomplete, or null when they are neither. */
export function describeTrackingGap({ set, statistics }: SetReportData): Statement | null {
    if (!statistics.isTracked || set.coverage === null) {
        return {
            title: 'No rod statistics for this set',
            message:
                'Its goals were entered without following the ball. It counts for results, and not for rod statistics.',
        }
    }
    if (statistics.possessions.length === 0) {
        return {
            title: 'No play was found',
            message: 'No rod was seen with the ball under control, so there is nothing to count.',
        }
    }
    const weakestRods = listWeakestRods(set, set.coverage)
    if (set.coverage.overall >= MIN_OVERALL_COVERAGE && weakestRods.length === 0) {
        return null
    }
    const where = weakestRods.length > 0 ? `, and least at ${weakestRods.join(' and ')}` : ''
    return {
        title: 'Part of this set could not be followed',
        message: `The ball was in view for ${formatPercent(set.coverage.overall, 1)} of the time${where}. The score stands, but some balls may be missing from the counts.`,
    }
}
