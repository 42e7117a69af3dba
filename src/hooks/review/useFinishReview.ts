import { useState } from 'react'
import { useAction } from '@/hooks/useAction'
import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import { useFinishReviewMutation } from '@/store'

export interface FinishReview {
    finish: (video: SetVideo) => void
    /** Another unfinished set of the video, remembered because a done set has no video. */
    nextSetId: string | null
}

export function useFinishReview(setId: string): FinishReview {
    const [finishReview] = useFinishReviewMutation()
    const [nextSetId, setNextSetId] = useState<string | null>(null)
    const { run } = useAction((video: SetVideo) => {
        setNextSetId(video.nextSetId)
        return finishReview(setId).unwrap()
    })
    return { finish: run, nextSetId }
}
