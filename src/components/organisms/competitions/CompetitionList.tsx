import orderBy from 'lodash/orderBy'
import { type JSX, useMemo, useState } from 'react'
import { CardList } from '@/components/molecules/CardList'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import type {
    CompetitionResults,
    MatchEntry,
    TournamentEntry,
} from '@/services/data/competitions/listCompetitionResults'
import type { Competition } from '@/types'
import { MatchCard } from './MatchCard'
import { TournamentCard } from './TournamentCard'

type Entry = MatchEntry | TournamentEntry

const FILTERS = [
    { value: 'all', label: 'All' },
    { value: 'matches', label: 'Matches' },
    { value: 'tournaments', label: 'Tournaments' },
] as const
type Filter = (typeof FILTERS)[number]['value']

function getCompetition(entry: Entry): Competition {
    return 'match' in entry ? entry.match : entry.tournament
}

/** Under "All", a tournament stands for its matches. */
function selectEntries(results: CompetitionResults, filter: Filter): Entry[] {
    if (filter !== 'all') return results[filter]
    const unassignedMatches = results.matches.filter(({ match }) => match.parentId === null)
    const entries = [...results.tournaments, ...unassignedMatches]
    return orderBy(entries, entry => getCompetition(entry).date, 'desc')
}

export interface CompetitionListProps {
    results: CompetitionResults
}

export function CompetitionList({ results }: CompetitionListProps): JSX.Element {
    const playerNames = usePlayerNames()
    const [chosenFilter, setFilter] = useState<Filter>('all')
    const hasBothKinds = results.matches.length > 0 && results.tournaments.length > 0
    const filter = hasBothKinds ? chosenFilter : 'all'
    const entries = useMemo(() => selectEntries(results, filter), [results, filter])

    function renderCard(entry: Entry): JSX.Element {
        return 'match' in entry ? (
            <MatchCard {...entry} playerNames={playerNames} />
        ) : (
            <TournamentCard {...entry} playerNames={playerNames} />
        )
    }

    return (
        <CardList
            items={entries}
            getKey={entry => getCompetition(entry).id}
            renderCard={renderCard}
            header={
                hasBothKinds ? (
                    <ChipGroup label="Show" options={FILTERS} value={filter} onChange={setFilter} />
                ) : undefined
            }
        />
    )
}
