import type { JSX } from 'react'
import { ListRow } from '@/components/molecules/ListRow'
import { SelectField } from '@/components/molecules/SelectField'
import { NamePickerSheet } from '@/components/organisms/NamePickerSheet'
import { useToggle } from '@/hooks/useToggle'
import { competitionNameSchema } from '@/services/validation'
import { useCreateCompetitionMutation, useListCompetitionsQuery } from '@/store'
import type { CompetitionKind, SetFormat } from '@/types'
import { COMPETITION_KIND_LABELS } from '@/utils/labels'
import { describeCompetition } from './matchText'

export interface CompetitionFieldProps {
    kind: CompetitionKind
    competitionId: string | null
    /** For a competition that is added from the picker. */
    format: SetFormat
    onChange: (competitionId: string | null) => void
}

/** Picks the match of a set, or the tournament of a match. */
export function CompetitionField(props: CompetitionFieldProps): JSX.Element {
    const { kind, competitionId, format, onChange } = props
    const picker = useToggle()
    const { data: allCompetitions = [] } = useListCompetitionsQuery()
    const [createCompetition] = useCreateCompetitionMutation()
    const competitions = allCompetitions.filter(competition => competition.kind === kind)
    const noneLabel = `No ${kind}`

    function selectCompetition(id: string | null): void {
        picker.close()
        onChange(id)
    }

    return (
        <>
            <SelectField
                label={`${COMPETITION_KIND_LABELS[kind]} (optional)`}
                icon={kind === 'match' ? 'trophy-outline' : 'tournament'}
                value={competitions.find(({ id }) => id === competitionId)?.name ?? null}
                placeholder={noneLabel}
                onPress={picker.open}
            />
            {picker.isOpen && (
                <NamePickerSheet
                    title={COMPETITION_KIND_LABELS[kind]}
                    noun={kind}
                    options={competitions.map(competition => ({
                        id: competition.id,
                        name: competition.name,
                        subtitle: describeCompetition(competition),
                    }))}
                    selectedId={competitionId}
                    nameSchema={competitionNameSchema}
                    createOption={name => createCompetition({ kind, name, format }).unwrap()}
                    onSelect={selectCompetition}
                    onDismiss={picker.close}
                >
                    {competitions.length > 0 && (
                        <ListRow
                            title={noneLabel}
                            isSelected={competitionId === null}
                            onPress={() => selectCompetition(null)}
                        />
                    )}
                </NamePickerSheet>
            )}
        </>
    )
}
