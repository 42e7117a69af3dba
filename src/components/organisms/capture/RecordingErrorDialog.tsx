import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Dialog } from '@/components/molecules/Dialog'
import { useAction } from '@/hooks/useAction'
import { getErrorMessage, isRejectedVideo, useDeleteOrphanedVideoMutation } from '@/store'

export interface RecordingErrorDialogProps {
    error: unknown
    fileName: string
    onRetry: () => void
    onDismiss: () => void
}

/** Says why a recording did not become a set. The video goes only on the user's word. */
export function RecordingErrorDialog({
    error,
    fileName,
    onRetry,
    onDismiss,
}: RecordingErrorDialogProps): JSX.Element {
    const navigation = useNavigation()
    const [deleteOrphanedVideo] = useDeleteOrphanedVideoMutation()
    const deleteVideo = useAction(async () => {
        await deleteOrphanedVideo(fileName).unwrap()
        onDismiss()
    })

    const isRejected = isRejectedVideo(error)
    const message = getErrorMessage(error)
    return (
        <Dialog
            title={isRejected ? 'Video can’t be analyzed' : 'Set not saved yet'}
            message={isRejected ? message : `${message} Your video is kept and waits in your sets.`}
            onDismiss={onDismiss}
            actions={
                <>
                    <Button
                        label={isRejected ? 'Keep' : 'Later'}
                        variant="text"
                        onPress={onDismiss}
                    />
                    {isRejected ? (
                        <Button label="Delete video" isDestructive onPress={deleteVideo.run} />
                    ) : (
                        <Button label="Try again" onPress={onRetry} />
                    )}
                </>
            }
        >
            {isRejected && (
                <LinkButton
                    label="Filming guide"
                    icon="help-circle-outline"
                    onPress={() => navigation.navigate('FilmingGuide')}
                />
            )}
        </Dialog>
    )
}
