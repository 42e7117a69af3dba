import { type Action, useAction } from '@/hooks/useAction'
import { useReplaceScreen } from '@/hooks/useReplaceScreen'
import { useStartManualReviewMutation } from '@/store'

/** Opens goal review without tracking. */
export function useManualReview(setId: string): Action<[]> {
    const replaceScreen = useReplaceScreen()
    const [startManualReview] = useStartManualReviewMutation()
    return useAction(async () => {
        await startManualReview(setId).unwrap()
        replaceScreen('GoalReview', setId)
    })
}
