import noop from 'lodash/noop'
import type { JSX, ReactNode } from 'react'
import { Button } from '@/components/atoms/Button'
import { Dialog } from './Dialog'

export interface ConfirmDialogProps {
    title: string
    message?: string
    confirmLabel: string
    cancelLabel?: string
    isDestructive?: boolean
    /** The confirmed action is running, and it is too late to cancel. */
    isBusy?: boolean
    onConfirm: () => void
    onCancel: () => void
    /** A tap outside, or Android's back. By default it cancels. */
    onDismiss?: () => void
    children?: ReactNode
}

export function ConfirmDialog({
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    isBusy = false,
    onConfirm,
    onCancel,
    onDismiss = onCancel,
    ...dialogProps
}: ConfirmDialogProps): JSX.Element {
    return (
        <Dialog
            {...dialogProps}
            onDismiss={isBusy ? noop : onDismiss}
            actions={
                <>
                    <Button
                        label={cancelLabel}
                        variant="text"
                        isDisabled={isBusy}
                        onPress={onCancel}
                    />
                    <Button
                        label={confirmLabel}
                        isDestructive={isDestructive}
                        isBusy={isBusy}
                        onPress={onConfirm}
                    />
                </>
            }
        />
    )
}
