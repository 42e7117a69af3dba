import type { JSX } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import type { MenuItem } from '@/components/molecules/MenuButton'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { UnfinishedSetMenu } from '@/components/organisms/UnfinishedSetMenu'
import type { Review } from '@/hooks/review/useReview'
import { useLayout } from '@/hooks/useLayout'
import { useReplaceScreen } from '@/hooks/useReplaceScreen'
import { SIDES } from '@/types'
import { formatCountOfTotal } from '@/utils/formatNumber'
import { COLOR_LABELS } from '@/utils/labels'

export interface ReviewHeaderProps {
    review: Review
}

export function ReviewHeader({ review }: ReviewHeaderProps): JSX.Element {
    const { detail, video, pendingCount, history, selection, goalActions, lineupActions, split } =
        review
    const { set, goals, setNumber } = detail
    const { isNarrow } = useLayout()
    const replaceScreen = useReplaceScreen()
    const title = setNumber === null || isNarrow ? 'Goal review' : `Goal review · Set ${setNumber}`
    const progress = formatCountOfTotal(goals.length - pendingCount, goals.length)

    const menuItems: MenuItem[] = [
        ...(set.format === '2v2' ? SIDES : []).map((side): MenuItem => ({
            title: `${COLOR_LABELS[set.teams[side].color]} switched positions`,
            subtitle: 'From the video’s current time',
            icon: 'swap-vertical',
            onPress: () => lineupActions.addSwitch(side),
        })),
        {
            title: 'Split into two sets',
            subtitle: 'At the video’s current time',
            icon: 'content-cut',
            onPress: () => split.propose(selection.playback.clock.getTimeMs()),
        },
    ]
    if (!video.isMissing) {
        menuItems.push({
            title: 'Recalibrate',
            subtitle: 'Analyzes again and keeps your decisions',
            icon: 'vector-square',
            onPress: () => replaceScreen('Calibration', set.id),
        })
    }

    return (
        <ScreenHeader title={title}>
            {goals.length > 0 && (
                <AppText
                    variant="caption"
                    tone="muted"
                    aria-label={`${progress} checked`}
                    aria-live="polite"
                    maxFontSizeMultiplier={1.3}
                >
                    {isNarrow ? progress : `${progress} checked`}
                </AppText>
            )}
            <IconButton
                icon="undo"
                label="Undo"
                isDisabled={!history.canUndo || goalActions.draft !== null}
                onPress={history.undo}
            />
            <UnfinishedSetMenu
                detail={detail}
                title="Goal review"
                items={menuItems}
                onOpen={selection.playback.pause}
            />
        </ScreenHeader>
    )
}
