import type { JSX } from 'react'
import { IconButton } from '@/components/atoms/IconButton'
import { LinkButton } from '@/components/atoms/LinkButton'
import type { LegItem } from '@/hooks/review/reviewItems'
import type { Review } from '@/hooks/review/useReview'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { SIDES } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'
import { LineupRow } from './LineupRow'

export interface LegRowProps {
    item: LegItem
    review: Review
}

/** The start of a relay leg. It follows the score until the user moves it. */
export function LegRow({ item: { legIndex, startMs }, review }: LegRowProps): JSX.Element {
    const { getLineupName } = usePlayerNames()
    const { detail, lineupActions } = review
    const segments = SIDES.map(side => detail.set.teams[side].segments[legIndex])
    const legName = `leg ${legIndex + 1}`
    const start = startMs === null ? 'not reached' : `from ${formatVideoTime(startMs)}`
    return (
        <LineupRow
            icon="flag-checkered"
            title={`Leg ${legIndex + 1} · ${start}`}
            players={segments.map(getLineupName).join(' vs ')}
        >
            {legIndex > 0 && (
                <LinkButton
                    label="Start now"
                    accessibilityLabel={`Start ${legName} at the video’s current time`}
                    onPress={() => lineupActions.moveLegStart(legIndex)}
                />
            )}
            {legIndex > 0 && segments.some(segment => segment.startMs !== null) && (
                <IconButton
                    icon="restore"
                    label={`Let ${legName} follow the score`}
                    onPress={() => lineupActions.resetLegStart(legIndex)}
                />
            )}
        </LineupRow>
    )
}
