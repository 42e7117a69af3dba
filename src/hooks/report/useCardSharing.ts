import { type RefObject, useRef, useState } from 'react'
import type { ViewInstance } from 'react-native'
import { useMessage } from '@/hooks/useMessage'
import { useServices } from '@/hooks/useServices'

export interface CardSharing {
    /** The card has to be mounted while this is true. */
    isSharing: boolean
    cardRef: RefObject<ViewInstance | null>
    startSharing: () => void
    /** Call it once the card has its layout. Further calls during a share do nothing. */
    shareCard: () => Promise<void>
}

function waitForFrame(): Promise<void> {
    return new Promise(resolve => requestAnimationFrame(() => resolve()))
}

/** Shares an image of the view in `cardRef`, with `title` and `message`. */
export function useCardSharing(title: string, message: string): CardSharing {
    const { sharing } = useServices()
    const showMessage = useMessage()
    const cardRef = useRef<ViewInstance>(null)
    const isCaptureStarted = useRef(false)
    const [isSharing, setIsSharing] = useState(false)

    async function shareCard(): Promise<void> {
        if (isCaptureStarted.current) {
            return
        }
        isCaptureStarted.current = true
        try {
            // Layout is reported before the native views are drawn.
            await waitForFrame()
            await sharing.openShareSheet({
                title,
                message,
                filePaths: [await sharing.captureView(cardRef)],
                mimeType: 'image/png',
            })
        } catch {
            showMessage('The summary could not be shared. Check your free storage and try again.')
        } finally {
            isCaptureStarted.current = false
            setIsSharing(false)
        }
    }

    return { isSharing, cardRef, startSharing: () => setIsSharing(true), shareCard }
}
