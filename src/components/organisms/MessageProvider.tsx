import uniqueId from 'lodash/uniqueId'
import { useCallback, useState, type JSX, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Portal, Snackbar } from 'react-native-paper'
import { useLayout } from '@/hooks/useLayout'
import { MessageContext, type MessageAction, type ShowMessage } from '@/hooks/useMessage'
import { HINGE_GUTTER, MAX_COLUMN_WIDTH } from '@/theme'

const MESSAGE_DURATION_MS = 6000
/** Keeps the message above the tab bar and a screen's bottom buttons. */
const BOTTOM_OFFSET = 72

interface Message {
    id: string
    text: string
    action?: MessageAction
}

export interface MessageProviderProps {
    children: ReactNode
}

export function MessageProvider({ children }: MessageProviderProps): JSX.Element {
    const [message, setMessage] = useState<Message | null>(null)
    const { isUnfolded } = useLayout()
    const showMessage = useCallback<ShowMessage>(
        (text, action) => setMessage({ id: uniqueId(), text, action }),
        [],
    )
    return (
        <MessageContext value={showMessage}>
            {children}
            {message && (
                // A new portal for each message is drawn above the dialogs that are open.
                <Portal key={message.id}>
                    <Snackbar
                        visible
                        role="alert"
                        duration={MESSAGE_DURATION_MS}
                        action={message.action}
                        onDismiss={() => setMessage(shown => (shown === message ? null : shown))}
                        wrapperStyle={[styles.wrapper, isUnfolded && styles.leftPane]}
                    >
                        {message.text}
                    </Snackbar>
                </Portal>
            )}
        </MessageContext>
    )
}

const styles = StyleSheet.create({
    wrapper: { bottom: BOTTOM_OFFSET, alignSelf: 'center', maxWidth: MAX_COLUMN_WIDTH },
    leftPane: { left: 0, width: '50%', paddingRight: HINGE_GUTTER / 2 },
})
