import type { JSX } from 'react'
import { CompetitionField } from '@/components/organisms/competitions/CompetitionField'
import type { SetupFieldProps } from './setupFieldProps'

export function MatchField({ setup, onChange }: SetupFieldProps): JSX.Element {
    return (
        <CompetitionField
            kind="match"
            competitionId={setup.competitionId}
            format={setup.format}
            onChange={competitionId => onChange({ ...setup, competitionId })}
        />
    )
}
