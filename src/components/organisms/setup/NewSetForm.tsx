import { StackActions, useNavigation } from '@react-navigation/native'
import { type JSX, useState } from 'react'
import { Button } from '@/components/atoms/Button'
import { BottomBar } from '@/components/molecules/BottomBar'
import { DiscardDialog } from '@/components/molecules/DiscardDialog'
import { Panes } from '@/components/molecules/Panes'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { VideoErrorDialog } from '@/components/organisms/VideoErrorDialog'
import { useAction } from '@/hooks/useAction'
import { useImportVideo } from '@/hooks/useImportVideo'
import { useLayout } from '@/hooks/useLayout'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useSetupForm } from '@/hooks/useSetupForm'
import { useCreateSetMutation } from '@/store'
import type { SetSetup } from '@/types'
import { changeFormat } from '@/utils/setupEditing'
import { CameraPositionField } from './CameraPositionField'
import { FormatField } from './FormatField'
import { MatchField } from './MatchField'
import { TeamsField } from './TeamsField'

export interface NewSetFormProps {
    initialSetup: SetSetup
    /** A recovered video that the set takes instead of a new one. */
    orphanedFileName?: string
}

export function NewSetForm({ initialSetup, orphanedFileName }: NewSetFormProps): JSX.Element {
    const navigation = useNavigation()
    const { hasPanes } = useLayout()
    const form = useSetupForm(initialSetup)
    const guard = useLeaveGuard(form.isDirty)
    const videoImport = useImportVideo()
    const [createSet] = useCreateSetMutation()
    const [recoveryError, setRecoveryError] = useState<unknown>(null)
    const recoverVideo = useAction(async (setup: SetSetup, fileName: string) => {
        const set = await createSet({ setup, fileName }).unwrap()
        navigation.dispatch(StackActions.replace('Calibration', { setId: set.id }))
    }, setRecoveryError)

    const fieldProps = { setup: form.setup, onChange: form.changeSetup }
    const cameraField = <CameraPositionField {...fieldProps} />
    return (
        <>
            <ScrollContent isFullWidth={hasPanes}>
                <Panes
                    first={
                        <>
                            <MatchField {...fieldProps} />
                            <FormatField
                                value={form.setup.format}
                                onChange={format =>
                                    form.changeSetup(changeFormat(form.setup, format))
                                }
                            />
                            {hasPanes && cameraField}
                        </>
                    }
                    second={
                        <>
                            <TeamsField {...fieldProps} showsErrors={form.showsErrors} />
                            {!hasPanes && cameraField}
                        </>
                    }
                />
            </ScrollContent>
            {orphanedFileName === undefined ? (
                <BottomBar>
                    <Button
                        label={videoImport.isImporting ? 'Adding…' : 'Import video'}
                        variant="outlined"
                        isCompact
                        isBusy={videoImport.isImporting}
                        onPress={() => form.submit(videoImport.importVideo)}
                    />
                    <Button
                        label="Film set"
                        icon="record-circle-outline"
                        isCompact
                        isDisabled={videoImport.isImporting}
                        onPress={() =>
                            form.submit(setup => navigation.navigate('Capture', { setup }))
                        }
                    />
                </BottomBar>
            ) : (
                <BottomBar>
                    <Button
                        label="Use recovered video"
                        onPress={() =>
                            form.submit(setup => recoverVideo.run(setup, orphanedFileName))
                        }
                    />
                </BottomBar>
            )}
            <VideoErrorDialog error={videoImport.error} onDismiss={videoImport.dismissError} />
            <VideoErrorDialog error={recoveryError} onDismiss={() => setRecoveryError(null)} />
            <DiscardDialog
                guard={guard}
                message="The teams you chose for this set are not kept. New players stay in your roster."
            />
        </>
    )
}
