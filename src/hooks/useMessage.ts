import noop from 'lodash/noop'
import { createContext, useContext } from 'react'

export interface MessageAction {
    label: string
    onPress: () => void
}

export type ShowMessage = (text: string, action?: MessageAction) => void

export const MessageContext = createContext<ShowMessage | null>(null)

/** Returns a function that shows a short message above every screen and dialog. */
export function useMessage(): ShowMessage {
    const showMessage = useContext(MessageContext)
    if (showMessage === null) throw new Error('useMessage was called outside MessageProvider')
    return showMessage
}

/** Hides the message once the user has moved on to a dialog. */
export const MessageDismissalContext = createContext<() => void>(noop)
