import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Notice } from '@/components/molecules/Notice'
import { TABLE_RODS, type GameSet, type TrackingCoverage } from '@/types'
import { formatPercent } from '@/utils/formatNumber'
import { getTeamLabel } from './setReportData'

/** Even a clear video lacks the ball for up to a third of the time, mostly between rallies. */
const MIN_OVERALL_COVERAGE = 0.6
/** A figure can cover a resting ball for most of a possession without the possession being missed. */
const MIN_ROD_COVERAGE = 0.25
const MAX_NAMED_ROD_COUNT = 2

export interface TrackingNoticeProps {
    set: GameSet
}

function listWeakestRods(set: GameSet, { rods }: TrackingCoverage): string[] {
    return TABLE_RODS.filter(({ side, rod }) => rods[side][rod] < MIN_ROD_COVERAGE)
        .sort((left, right) => rods[left.side][left.rod] - rods[right.side][right.rod])
        .slice(0, MAX_NAMED_ROD_COUNT)
        .map(({ side, rod }) => `${getTeamLabel(set, side)}’s ${rod}`)
}

/** Says when a set has no rod statistics, or when part of it could not be followed. */
export function TrackingNotice({ set }: TrackingNoticeProps): JSX.Element | null {
    const navigation = useNavigation()
    const guideLink = (
        <LinkButton label="Filming guide" onPress={() => navigation.navigate('FilmingGuide')} />
    )
    if (set.coverage === null) {
        return (
            <Notice
                icon="eye-off-outline"
                tone="link"
                title="No rod statistics for this set"
                message="Its goals were entered without following the ball. It counts for results, and not for rod statistics."
            >
                {guideLink}
            </Notice>
        )
    }

    const weakestRods = listWeakestRods(set, set.coverage)
    if (set.coverage.overall >= MIN_OVERALL_COVERAGE && weakestRods.length === 0) {
        return null
    }
    const where = weakestRods.length > 0 ? `, and least at ${weakestRods.join(' and ')}` : ''
    return (
        <Notice
            icon="eye-off-outline"
            title="Part of this set could not be followed"
            message={`The ball was in view for ${formatPercent(set.coverage.overall, 1)} of the time${where}. The score stands, but some balls may be missing from the counts.`}
        >
            {guideLink}
        </Notice>
    )
}
