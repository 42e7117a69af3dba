import { type JSX, useState } from 'react'
import { Button } from '@/components/atoms/Button'
import { BottomBar } from '@/components/molecules/BottomBar'
import { DateField } from '@/components/molecules/DateField'
import { DiscardDialog } from '@/components/molecules/DiscardDialog'
import { Notice } from '@/components/molecules/Notice'
import { Panes } from '@/components/molecules/Panes'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { useAction } from '@/hooks/useAction'
import { useLayout } from '@/hooks/useLayout'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useSetupForm } from '@/hooks/useSetupForm'
import { useUpdateSetMutation } from '@/store'
import type { SetRecord, SetSetup } from '@/types'
import { listLineupMoments } from '@/utils/lineupMoments'
import { changeFormat, extractSetup } from '@/utils/setupEditing'
import { FormatField } from './FormatField'
import { LineupChangesField } from './LineupChangesField'
import { MatchField } from './MatchField'
import { TeamsField } from './TeamsField'

export interface EditSetFormProps {
    record: SetRecord
}

export function EditSetForm({ record }: EditSetFormProps): JSX.Element {
    const { set } = record
    const { hasPanes } = useLayout()
    const form = useSetupForm(extractSetup(set))
    const [recordedAt, setRecordedAt] = useState(set.recordedAt)
    const [updateSet] = useUpdateSetMutation()
    const guard = useLeaveGuard(form.isDirty || recordedAt !== set.recordedAt)
    const save = useAction(async (setup: SetSetup) => {
        await updateSet({ setId: set.id, ...setup, recordedAt }).unwrap()
        guard.goBackWithoutAsking()
    })

    const fieldProps = { setup: form.setup, onChange: form.changeSetup }
    return (
        <>
            <ScrollContent isFullWidth={hasPanes}>
                <Panes
                    first={
                        <>
                            <MatchField {...fieldProps} />
                            <DateField label="Date" value={recordedAt} onChange={setRecordedAt} />
                            <FormatField
                                value={form.setup.format}
                                onChange={format =>
                                    form.changeSetup(changeFormat(form.setup, format))
                                }
                            />
                        </>
                    }
                    second={
                        <>
                            <TeamsField {...fieldProps} showsErrors={form.showsErrors} />
                            <Notice
                                icon="swap-horizontal"
                                tone="link"
                                message="Teams the wrong way round? Swap sides gives each team the other’s goals and statistics."
                            />
                            <LineupChangesField
                                {...fieldProps}
                                moments={listLineupMoments(record)}
                            />
                        </>
                    }
                />
            </ScrollContent>
            <BottomBar>
                <Button label="Save" onPress={() => form.submit(save.run)} />
            </BottomBar>
            <DiscardDialog guard={guard} message="The set stays as it was." />
        </>
    )
}
