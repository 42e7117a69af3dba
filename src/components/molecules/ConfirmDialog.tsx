import type { JSX, ReactNode } from 'react'
import { Button } from '@/components/atoms/Button'
import { Dialog } from './Dialog'

export interface ConfirmDialogProps {
    title: string
    message?: string
    confirmLabel: string
    cancelLabel?: string
    isDestructive?: boolean
    onConfirm: () => void
    onCancel: () => void
    children?: ReactNode
}

export function ConfirmDialog({
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onConfirm,
    onCancel,
    ...dialogProps
}: ConfirmDialogProps): JSX.Element {
    return (
        <Dialog
            {...dialogProps}
            onDismiss={onCancel}
            actions={
                <>
                    <Button label={cancelLabel} variant="text" onPress={onCancel} />
                    <Button
                        label={confirmLabel}
                        isDestructive={isDestructive}
                        onPress={onConfirm}
                    />
                </>
            }
        />
    )
}
