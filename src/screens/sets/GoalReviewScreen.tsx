import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { GoalReview } from '@/components/organisms/review/GoalReview'
import { NextSetOffer } from '@/components/organisms/review/NextSetOffer'
import { SetRedirect } from '@/components/organisms/SetRedirect'
import { useFinishReview } from '@/hooks/review/useFinishReview'
import type { ScreenProps } from '@/navigation/routes'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { useGetSetQuery } from '@/store'

export function GoalReviewScreen({ route }: ScreenProps<'GoalReview'>): JSX.Element {
    const { setId } = route.params
    const query = useGetSetQuery(setId)
    const { finish, nextSetId } = useFinishReview(setId)

    function renderContent(detail: SetDetail): JSX.Element {
        const { set, video } = detail
        if (set.status === 'review' && video) {
            // A split shortens the set, and the key then resets playback and the undo history.
            return (
                <GoalReview
                    key={set.endMs}
                    detail={detail}
                    video={video}
                    onFinish={() => finish(video)}
                />
            )
        }
        if (set.status === 'done' && nextSetId !== null) {
            return <NextSetOffer detail={detail} nextSetId={nextSetId} />
        }
        return <SetRedirect setId={setId} status={set.status} />
    }

    return (
        <Screen>
            <QueryView query={query} fallbackHeader={<ScreenHeader title="Goal review" />}>
                {renderContent}
            </QueryView>
        </Screen>
    )
}
