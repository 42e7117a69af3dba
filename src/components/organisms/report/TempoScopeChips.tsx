import type { JSX } from 'react'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import { useLayout } from '@/hooks/useLayout'
import { TEMPO_SCOPES, type TempoScope } from '@/statistics'
import { TEMPO_SCOPE_TEXTS } from './tempoText'

export interface TempoScopeChipsProps {
    value: TempoScope
    onChange: (scope: TempoScope) => void
}

export function TempoScopeChips({ value, onChange }: TempoScopeChipsProps): JSX.Element {
    const { isNarrow } = useLayout()
    const options = TEMPO_SCOPES.map(scope => ({
        value: scope,
        label: TEMPO_SCOPE_TEXTS[scope][isNarrow ? 'shortLabel' : 'label'],
    }))
    return <ChipGroup label="Tempo of" options={options} value={value} onChange={onChange} />
}
