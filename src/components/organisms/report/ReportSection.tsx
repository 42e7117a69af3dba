import { type JSX, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Notice } from '@/components/molecules/Notice'
import { useLayout } from '@/hooks/useLayout'
import { summarizeTempo, TEMPO_SCOPES, type TempoScope } from '@/statistics'
import { SPACING } from '@/theme'
import { RemarksCard } from './cards/RemarksCard'
import { TempoCard } from './cards/TempoCard'
import { CardStack } from './CardStack'
import { PaneRow } from './PaneRow'
import type { ReportFilters, ReportSubject, ReportSubjects } from './reportSubject'
import { type SectionKey, SECTIONS } from './sections'
import { TempoScopeChips } from './TempoScopeChips'

export interface ReportSectionProps {
    section: SectionKey
    /** Keep its identity between renders: the findings are recomputed when it changes. */
    subjects: ReportSubjects
}

interface CardSlot {
    isPerSubject?: boolean
    render: (shownSubjects: readonly ReportSubject[]) => JSX.Element
}

/** The Tempo section opens on a warning if there is one. */
function getInitialScope(subjects: ReportSubjects): TempoScope {
    const readableScope = TEMPO_SCOPES.find(scope =>
        subjects.some(({ counts }) => summarizeTempo(counts, scope).state === 'readable'),
    )
    if (readableScope) {
        return readableScope
    }
    return subjects.some(({ counts }) => counts.attack) ? 'attackShots' : 'all'
}

/** The cards of one section, without scrolling. With two panes, each team takes one. */
export function ReportSection({ section, subjects }: ReportSectionProps): JSX.Element {
    const { cards, listRemarks, requiredRod } = SECTIONS[section]
    const { hasPanes } = useLayout()
    const hasTeamPanes = hasPanes && subjects.length > 1
    const remarksByPane = useMemo(() => {
        const panes = hasTeamPanes ? subjects.map(subject => [subject]) : [subjects]
        return panes.map(shown => listRemarks?.(subjects, shown) ?? [])
    }, [hasTeamPanes, listRemarks, subjects])
    const [filters, setFilters] = useState<ReportFilters>(() => ({
        subjectIndex: 0,
        rod: 'midfield',
        tempoScope: section === 'tempo' ? getInitialScope(subjects) : 'all',
    }))

    function changeFilters(change: Partial<ReportFilters>): void {
        setFilters(current => ({ ...current, ...change }))
    }

    if (requiredRod && !subjects.some(({ counts }) => counts[requiredRod])) {
        const message = `No tracked set was played on the ${requiredRod} rod.`
        return <Notice icon="information-outline" tone="muted" message={message} />
    }

    // One subject's single card would leave a pane empty, so every scope gets a card.
    if (section === 'tempo' && hasPanes && !hasTeamPanes) {
        const scopeCards = TEMPO_SCOPES.map(tempoScope => (
            <TempoCard
                subjects={subjects}
                allSubjects={subjects}
                filters={{ ...filters, tempoScope }}
                onFiltersChange={changeFilters}
            />
        ))
        return <CardStack cards={scopeCards} />
    }

    const slots: CardSlot[] = cards.map(({ Card, isPerSubject }) => ({
        isPerSubject,
        render: shownSubjects => (
            <Card
                subjects={shownSubjects}
                allSubjects={subjects}
                filters={filters}
                onFiltersChange={changeFilters}
            />
        ),
    }))
    if (remarksByPane.some(remarks => remarks.length > 0)) {
        slots.unshift({
            render: ([subject]) => (
                <RemarksCard remarks={remarksByPane[subjects.indexOf(subject)]} />
            ),
        })
    }
    const renderForEach = ({ render }: CardSlot): JSX.Element[] =>
        subjects.map(subject => render([subject]))

    return (
        <View style={styles.section}>
            {section === 'tempo' && (
                <TempoScopeChips
                    value={filters.tempoScope}
                    onChange={tempoScope => changeFilters({ tempoScope })}
                />
            )}
            {hasTeamPanes ? (
                slots.map((slot, index) => <PaneRow key={index} panes={renderForEach(slot)} />)
            ) : (
                <CardStack
                    cards={slots.flatMap(slot =>
                        slot.isPerSubject ? renderForEach(slot) : slot.render(subjects),
                    )}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    section: { gap: SPACING.md },
})
