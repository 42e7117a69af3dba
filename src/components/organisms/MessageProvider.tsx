import { NavigationContainerRefContext } from '@react-navigation/native'
import uniqueId from 'lodash/uniqueId'
import { type JSX, type ReactNode, useCallback, useContext, useEffect, useState } from 'react'
import { Portal } from 'react-native-paper'
import { MessageBar } from '@/components/molecules/MessageBar'
import {
    type MessageAction,
    MessageContext,
    MessageDismissalContext,
    type ShowMessage,
} from '@/hooks/useMessage'

/** A message this recent belongs to the action that opens the screen or dialog, and stays. */
const MIN_VISIBLE_MS = 500

interface Message {
    id: string
    text: string
    action?: MessageAction
    shownAt: number
}

export interface MessageProviderProps {
    children: ReactNode
}

/** Shows one message at a time, until it times out or another screen or dialog opens. */
export function MessageProvider({ children }: MessageProviderProps): JSX.Element {
    const [message, setMessage] = useState<Message | null>(null)
    const navigation = useContext(NavigationContainerRefContext)
    const showMessage = useCallback<ShowMessage>(
        (text, action) => setMessage({ id: uniqueId(), text, action, shownAt: Date.now() }),
        [],
    )
    const dismissStaleMessage = useCallback(() => {
        const staleBefore = Date.now() - MIN_VISIBLE_MS
        setMessage(shown => (shown && shown.shownAt < staleBefore ? null : shown))
    }, [])
    useEffect(
        () => navigation?.addListener('state', dismissStaleMessage),
        [navigation, dismissStaleMessage],
    )
    return (
        <MessageContext value={showMessage}>
            <MessageDismissalContext value={dismissStaleMessage}>
                {/* Dialogs mount in this host, and so below the message. */}
                <Portal.Host>{children}</Portal.Host>
            </MessageDismissalContext>
            {message && (
                <MessageBar
                    key={message.id}
                    text={message.text}
                    action={message.action}
                    onDismiss={() => setMessage(shown => (shown === message ? null : shown))}
                />
            )}
        </MessageContext>
    )
}
