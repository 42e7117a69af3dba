import { zodResolver } from '@hookform/resolvers/zod'
import { StackActions, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useController, useForm } from 'react-hook-form'
import { Button } from '@/components/atoms/Button'
import { TextField } from '@/components/atoms/TextField'
import { BottomBar } from '@/components/molecules/BottomBar'
import { DateField } from '@/components/molecules/DateField'
import { DiscardDialog } from '@/components/molecules/DiscardDialog'
import { Panes } from '@/components/molecules/Panes'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { FormatField } from '@/components/organisms/setup/FormatField'
import { useAction } from '@/hooks/useAction'
import { useLayout } from '@/hooks/useLayout'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { competitionFormSchema } from '@/services/validation'
import { useCreateCompetitionMutation, useUpdateCompetitionMutation } from '@/store'
import type { CompetitionDraft } from '@/types'
import { CompetitionField } from './CompetitionField'

const ROUTES = { match: 'Match', tournament: 'Tournament' } as const

export interface CompetitionFormProps {
    competition: CompetitionDraft
}

export function CompetitionForm({ competition }: CompetitionFormProps): JSX.Element {
    const { id, ...defaultValues } = competition
    const { kind } = competition
    const { hasPanes } = useLayout()
    const navigation = useNavigation()
    const [createCompetition] = useCreateCompetitionMutation()
    const [updateCompetition] = useUpdateCompetitionMutation()
    const { control, handleSubmit, formState } = useForm({
        defaultValues,
        resolver: zodResolver(competitionFormSchema),
    })
    const name = useController({ control, name: 'name' })
    const { field: date } = useController({ control, name: 'date' })
    const { field: format } = useController({ control, name: 'format' })
    const { field: parentId } = useController({ control, name: 'parentId' })
    const guard = useLeaveGuard(formState.isDirty)

    const save = useAction(async (values: CompetitionDraft) => {
        if (id === undefined) {
            const { id: competitionId } = await createCompetition(values).unwrap()
            navigation.dispatch(StackActions.replace(ROUTES[kind], { competitionId }))
        } else {
            await updateCompetition({ ...values, id }).unwrap()
            guard.goBackWithoutAsking()
        }
    })
    const submit = handleSubmit(values => save.run(values))

    return (
        <>
            <ScrollContent isFullWidth={hasPanes}>
                <Panes
                    first={
                        <>
                            <TextField
                                label="Name"
                                placeholder={kind === 'match' ? 'Club night' : 'City Open'}
                                autoFocus={id === undefined}
                                returnKeyType="done"
                                value={name.field.value}
                                error={name.fieldState.error?.message}
                                onChangeText={name.field.onChange}
                            />
                            <DateField label="Date" value={date.value} onChange={date.onChange} />
                        </>
                    }
                    second={
                        <>
                            {kind === 'match' && (
                                <CompetitionField
                                    kind="tournament"
                                    competitionId={parentId.value}
                                    format={format.value}
                                    onChange={parentId.onChange}
                                />
                            )}
                            <FormatField value={format.value} onChange={format.onChange} />
                        </>
                    }
                />
            </ScrollContent>
            <BottomBar>
                <Button label={id ? 'Save' : `Create ${kind}`} onPress={() => submit()} />
            </BottomBar>
            <DiscardDialog guard={guard} message="What you entered here is not saved." />
        </>
    )
}
