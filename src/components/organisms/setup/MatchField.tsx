import orderBy from 'lodash/orderBy'
import type { JSX } from 'react'
import { ListRow } from '@/components/molecules/ListRow'
import { SelectField } from '@/components/molecules/SelectField'
import { NamePickerSheet } from '@/components/organisms/NamePickerSheet'
import { useToggle } from '@/hooks/useToggle'
import { competitionNameSchema } from '@/services/validation'
import { useCreateCompetitionMutation, useListCompetitionsQuery } from '@/store'
import { formatDate } from '@/utils/formatTime'
import { FORMAT_LABELS } from '@/utils/labels'
import type { SetupFieldProps } from './setupFieldProps'

const NO_MATCH_LABEL = 'No match'

export function MatchField({ setup, onChange }: SetupFieldProps): JSX.Element {
    const picker = useToggle()
    const { data: competitions = [] } = useListCompetitionsQuery()
    const [createCompetition] = useCreateCompetitionMutation()
    const matches = competitions.filter(({ kind }) => kind === 'match')

    function selectMatch(competitionId: string | null): void {
        picker.close()
        onChange({ ...setup, competitionId })
    }

    return (
        <>
            <SelectField
                label="Match (optional)"
                icon="trophy-outline"
                value={matches.find(({ id }) => id === setup.competitionId)?.name ?? null}
                placeholder={NO_MATCH_LABEL}
                onPress={picker.open}
            />
            {picker.isOpen && (
                <NamePickerSheet
                    title="Match"
                    noun="match"
                    options={orderBy(matches, 'date', 'desc').map(({ id, name, date, format }) => ({
                        id,
                        name,
                        subtitle: `${formatDate(date)} · ${FORMAT_LABELS[format]}`,
                    }))}
                    selectedId={setup.competitionId}
                    nameSchema={competitionNameSchema}
                    createOption={name =>
                        createCompetition({ kind: 'match', name, format: setup.format }).unwrap()
                    }
                    onSelect={selectMatch}
                    onDismiss={picker.close}
                >
                    {matches.length > 0 && (
                        <ListRow
                            title={NO_MATCH_LABEL}
                            isSelected={setup.competitionId === null}
                            onPress={() => selectMatch(null)}
                        />
                    )}
                </NamePickerSheet>
            )}
        </>
    )
}
