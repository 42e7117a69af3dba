import { MIN_COVERAGE } from '@/analysis'
import type { IconName } from '@/components/atoms/Icon'
import type { ErrorCode } from '@/services/appError'
import { getErrorMessage, isRejectedVideo } from '@/store'

export type FailureCause = ErrorCode | 'ballNotFound'

export interface FailureDescription {
    icon: IconName
    heading: string
    message: string
}

export function describeFailure(cause: FailureCause): FailureDescription {
    if (cause === 'ballNotFound') {
        return {
            icon: 'eye-off-outline',
            heading: 'The ball was not found',
            message: `It was visible in less than ${MIN_COVERAGE * 100}% of the play. Most often a corner is off, or the ball is hard to see. Your video is safe.`,
        }
    }
    const error = { code: cause }
    const message = getErrorMessage(error)
    if (cause === 'missingVideo') {
        return { icon: 'video-off-outline', heading: 'The video is missing', message }
    }
    return isRejectedVideo(error)
        ? { icon: 'file-alert-outline', heading: 'The video cannot be analyzed', message }
        : { icon: 'alert-circle-outline', heading: 'That did not work', message }
}
