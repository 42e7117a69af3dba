import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { EmptyState } from '@/components/molecules/EmptyState'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { useReplaceScreen } from '@/hooks/useReplaceScreen'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { FinalScore } from './FinalScore'

export interface NextSetOfferProps {
    detail: SetDetail
    nextSetId: string
}

/** Follows Finish when the video holds another set to review. */
export function NextSetOffer({ detail, nextSetId }: NextSetOfferProps): JSX.Element {
    const replaceScreen = useReplaceScreen()
    const { set, setNumber } = detail
    return (
        <>
            <ScreenHeader />
            <EmptyState
                illustration={<FinalScore set={set} />}
                title={setNumber === null ? 'This set is done' : `Set ${setNumber} is done`}
                message="The video holds another set, and stays until that is reviewed too."
            >
                <Button
                    label="Review next set"
                    onPress={() => replaceScreen('GoalReview', nextSetId)}
                />
                <Button
                    variant="outlined"
                    label="See report"
                    onPress={() => replaceScreen('SetReport', set.id)}
                />
            </EmptyState>
        </>
    )
}
