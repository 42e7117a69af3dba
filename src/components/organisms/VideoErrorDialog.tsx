import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { Dialog } from '@/components/molecules/Dialog'
import { useAction } from '@/hooks/useAction'
import { useServices } from '@/hooks/useServices'
import { findErrorCode, getErrorMessage, isRejectedVideo } from '@/store'

export interface VideoErrorDialogProps {
    /** Nothing is shown while it is null. */
    error: unknown
    onDismiss: () => void
}

/** Says why a video did not become a set, and links to the guide or the system settings. */
export function VideoErrorDialog({ error, onDismiss }: VideoErrorDialogProps): JSX.Element | null {
    const navigation = useNavigation()
    const { system } = useServices()
    const openSettings = useAction(async () => {
        onDismiss()
        await system.openSettings()
    })
    if (error === null) return null

    function openGuide(): void {
        onDismiss()
        navigation.navigate('FilmingGuide')
    }

    const isAccessDenied = findErrorCode(error) === 'libraryAccessDenied'
    return (
        <Dialog
            title={isAccessDenied ? 'Allow access to your videos' : 'Video not added'}
            message={getErrorMessage(error)}
            onDismiss={onDismiss}
            actions={
                <>
                    <Button label="Close" variant="text" onPress={onDismiss} />
                    {isAccessDenied && <Button label="Open settings" onPress={openSettings.run} />}
                    {isRejectedVideo(error) && <Button label="Filming guide" onPress={openGuide} />}
                </>
            }
        />
    )
}
