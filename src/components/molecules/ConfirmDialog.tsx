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
    children?: ReactNode
}

export function ConfirmDialog({
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    isBusy = false,
    onConfirm,
    onCancel,
    ...dialogProps
}: ConfirmDialogProps): JSX.Element {
    return (
        <Dialog
            {...dialogProps}
            onDismiss={isBusy ? noop : onCancel}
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
