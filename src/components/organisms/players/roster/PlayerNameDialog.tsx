import { zodResolver } from '@hookform/resolvers/zod'
import type { JSX } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { TextField } from '@/components/atoms/TextField'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { DiscardDialog } from '@/components/molecules/DiscardDialog'
import { useAction } from '@/hooks/useAction'
import { useCloseGuard } from '@/hooks/useCloseGuard'
import { playerSchema } from '@/services/validation'
import {
    getErrorMessage,
    useCreatePlayerMutation,
    useListPlayersQuery,
    useRenamePlayerMutation,
} from '@/store'
import { hasDuplicateName } from '@/utils/nameSearch'

const formSchema = playerSchema.pick({ name: true })
const DUPLICATE_WARNING = 'Another player has this name. An initial would tell them apart.'

export interface PlayerNameDialogProps {
    /** The player to rename. Without it the dialog creates one. */
    playerId?: string
    initialName?: string
    onClose: () => void
}

export function PlayerNameDialog({
    playerId,
    initialName = '',
    onClose,
}: PlayerNameDialogProps): JSX.Element {
    const { data: players = [] } = useListPlayersQuery()
    const [createPlayer] = useCreatePlayerMutation()
    const [renamePlayer] = useRenamePlayerMutation()
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { name: initialName },
    })
    const save = useAction(
        handleSubmit(async ({ name }) => {
            await (
                playerId ? renamePlayer({ id: playerId, name }) : createPlayer({ name })
            ).unwrap()
            onClose()
        }),
        error => setError('name', { message: getErrorMessage(error) }),
    )
    const guard = useCloseGuard(formState.isDirty, onClose)

    return (
        <>
            <ConfirmDialog
                title={playerId ? 'Rename player' : 'New player'}
                confirmLabel={playerId ? 'Save' : 'Add'}
                onConfirm={() => save.run()}
                onCancel={onClose}
                onDismiss={guard.requestClose}
            >
                <Controller
                    control={control}
                    name="name"
                    render={({ field, fieldState }) => (
                        <TextField
                            label="Name"
                            value={field.value}
                            error={fieldState.error?.message}
                            warning={
                                hasDuplicateName(players, field.value, playerId)
                                    ? DUPLICATE_WARNING
                                    : undefined
                            }
                            autoFocus
                            autoCapitalize="words"
                            autoCorrect={false}
                            returnKeyType="done"
                            onChangeText={field.onChange}
                            onSubmitEditing={() => save.run()}
                        />
                    )}
                />
            </ConfirmDialog>
            <DiscardDialog guard={guard} message="The name has not been saved." />
        </>
    )
}
