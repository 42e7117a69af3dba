import type { JSX } from 'react'
import { Notice } from '@/components/molecules/Notice'
import type { ReviewItem } from '@/hooks/review/reviewItems'
import type { Review } from '@/hooks/review/useReview'
import { GoalRow } from './GoalRow'
import { LegRow } from './LegRow'
import { RestartRow } from './RestartRow'
import { describeRestarts } from './reviewTexts'
import { SplitSuggestionRow } from './SplitSuggestionRow'
import { SwitchRow } from './SwitchRow'

export interface ReviewListItemProps {
    item: ReviewItem
    review: Review
    isCompact: boolean
}

export function ReviewListItem({ item, review, isCompact }: ReviewListItemProps): JSX.Element {
    switch (item.kind) {
        case 'goal':
            return <GoalRow item={item} review={review} isCompact={isCompact} />
        case 'restart':
            return <RestartRow restart={item.restart} review={review} isCompact={isCompact} />
        case 'switch':
            return <SwitchRow item={item} review={review} />
        case 'leg':
            return <LegRow item={item} review={review} />
        case 'split':
            return (
                <SplitSuggestionRow
                    suggestion={item.suggestion}
                    onSplit={() => review.split.propose(item.suggestion.tMs)}
                    onDismiss={() => review.selection.dismissItem(item.key)}
                />
            )
        case 'scoreCheck':
            return (
                <Notice
                    icon="magnify"
                    title="Score check"
                    message={`${describeRestarts(item.restartCount)} Was one missed?`}
                />
            )
    }
}
