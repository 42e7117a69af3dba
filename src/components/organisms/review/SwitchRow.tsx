import type { JSX } from 'react'
import { IconButton } from '@/components/atoms/IconButton'
import type { SwitchItem } from '@/hooks/review/reviewItems'
import type { Review } from '@/hooks/review/useReview'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { formatVideoTime } from '@/utils/formatTime'
import { COLOR_LABELS } from '@/utils/labels'
import { LineupRow } from './LineupRow'

export interface SwitchRowProps {
    item: SwitchItem
    review: Review
}

export function SwitchRow({ item, review }: SwitchRowProps): JSX.Element {
    const { getPlayerName } = usePlayerNames()
    const { color, segments } = review.detail.set.teams[item.side]
    const { attackPlayerId, defensePlayerId } = segments[item.segmentIndex]
    const time = formatVideoTime(item.startMs)
    return (
        <LineupRow
            icon="swap-vertical"
            title={`${time} · ${COLOR_LABELS[color]} switched positions`}
            players={`${getPlayerName(attackPlayerId)} attacks, ${getPlayerName(defensePlayerId)} defends`}
        >
            <IconButton
                icon="close"
                label={`Remove the switch at ${time}`}
                onPress={() => review.lineupActions.removeSwitch(item.side, item.startMs)}
            />
        </LineupRow>
    )
}
