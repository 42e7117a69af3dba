import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'
import { setSetupSchema } from '@/services/validation'
import type { SetSetup } from '@/types'
import { useMessage } from './useMessage'

const formSchema = z.object({ setup: setSetupSchema })

export interface SetupForm {
    setup: SetSetup
    changeSetup: (setup: SetSetup) => void
    /** A submission was refused, so the empty slots are marked. */
    showsErrors: boolean
    isDirty: boolean
    /** Calls `onValid` unless a player is missing. */
    submit: (onValid: (setup: SetSetup) => void) => void
}

/** The setup is one field, because most edits change several of its parts together. */
export function useSetupForm(initialSetup: SetSetup): SetupForm {
    const showMessage = useMessage()
    const { control, handleSubmit, formState } = useForm<{ setup: SetSetup }>({
        defaultValues: { setup: initialSetup },
        resolver: zodResolver(formSchema),
    })
    const { field, fieldState } = useController({ control, name: 'setup' })
    return {
        setup: field.value,
        changeSetup: field.onChange,
        showsErrors: fieldState.invalid,
        isDirty: formState.isDirty,
        submit: onValid =>
            handleSubmit(
                values => onValid(values.setup),
                () => showMessage('Choose a player for every position.'),
            )(),
    }
}
