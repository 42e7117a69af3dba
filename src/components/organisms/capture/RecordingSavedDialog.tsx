import type { JSX } from 'react'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { Notice } from '@/components/molecules/Notice'
import type { StopReason } from '@/hooks/capture/useRecording'
import { formatVideoTime } from '@/utils/formatTime'

const STOP_EXPLANATIONS: Record<Exclude<StopReason, 'user'>, string> = {
    lowStorage: 'Filming stopped because your storage is almost full.',
    interruption: 'Filming was interrupted, for example by a call or by leaving the app.',
    maxDuration: 'Filming stopped because a video can be 2 hours long at most.',
}

export interface RecordingSavedDialogProps {
    durationMs: number
    stopReason: StopReason
    onCalibrate: () => void
    onFilmNext: () => void
}

export function RecordingSavedDialog({
    durationMs,
    stopReason,
    onCalibrate,
    onFilmNext,
}: RecordingSavedDialogProps): JSX.Element {
    return (
        <ConfirmDialog
            title="Set saved"
            message={`You filmed ${formatVideoTime(durationMs)}. Mark the table’s corners now, or keep playing and do it later from your sets.`}
            confirmLabel="Calibrate now"
            cancelLabel="Film next set"
            onConfirm={onCalibrate}
            onCancel={onFilmNext}
        >
            {stopReason !== 'user' && (
                <Notice icon="alert-outline" message={STOP_EXPLANATIONS[stopReason]} />
            )}
        </ConfirmDialog>
    )
}
