import { useNavigation } from '@react-navigation/native'
import { useMemo, useState, type JSX } from 'react'
import type { OpponentOrder, Profile, ProfileFilter, TrendStatistic } from '@/statistics/profile'
import { HeadlineCard } from '../../report/cards/HeadlineCard'
import { RemarksCard } from '../../report/cards/RemarksCard'
import { ReportCard } from '../../report/cards/ReportCard'
import { GOAL_SOURCE_FIGURES } from '../../report/figures/attackFigures'
import { FigureList } from '../../report/figures/FigureList'
import { listKeyRemarks } from '../../report/remarks'
import { hasRodStatistics, type ReportSubject } from '../../report/reportSubject'
import { SubjectRodMap } from '../../report/SubjectRodMap'
import { CardColumns, type PaneCard } from '../CardColumns'
import { PlayerSetsCard } from '../PlayerSetsCard'
import { OpponentsCard } from './OpponentsCard'
import { getDefaultStatistic, TrendCard } from './TrendCard'

export interface ProfileOverviewProps {
    playerId: string
    profile: Profile
    filter: ProfileFilter
    subjects: readonly [ReportSubject]
}

/** Holds its cards' choices, because folding the phone remounts the cards. */
export function ProfileOverview(props: ProfileOverviewProps): JSX.Element {
    const { playerId, profile, filter, subjects } = props
    const navigation = useNavigation()
    const [statistic, setStatistic] = useState<TrendStatistic | null>(null)
    const [order, setOrder] = useState<OpponentOrder>({ column: 'sets', isDescending: true })
    const remarks = useMemo(() => listKeyRemarks(subjects, subjects), [subjects])
    const warnings = remarks.filter(({ isWarning }) => isWarning)
    const findings = remarks.filter(({ isWarning }) => !isWarning)
    const isTracked = hasRodStatistics(subjects)

    const cards: PaneCard[] = [
        {
            key: 'headline',
            pane: 'left',
            content: isTracked && <HeadlineCard subjects={subjects} />,
        },
        {
            key: 'warnings',
            pane: 'left',
            content: warnings.length > 0 && <RemarksCard remarks={warnings} />,
        },
        {
            key: 'trend',
            pane: 'left',
            content: (
                <TrendCard
                    sets={profile.sets}
                    statistic={statistic ?? getDefaultStatistic(profile.counts)}
                    onStatisticChange={setStatistic}
                />
            ),
        },
        {
            key: 'opponents',
            pane: 'right',
            content: profile.opponents.length > 0 && (
                <OpponentsCard
                    rows={profile.opponents}
                    order={order}
                    onOrderChange={setOrder}
                    onSelect={opponentId =>
                        navigation.navigate('HeadToHead', { playerId, opponentId, filter })
                    }
                />
            ),
        },
        {
            key: 'findings',
            pane: 'left',
            content: findings.length > 0 && <RemarksCard remarks={findings} />,
        },
        {
            key: 'rods',
            pane: 'left',
            content: isTracked && (
                <ReportCard title="Rod by rod" accessory="Balls played">
                    <SubjectRodMap allSubjects={subjects} />
                </ReportCard>
            ),
        },
        {
            key: 'sets',
            pane: 'right',
            content: <PlayerSetsCard title="Recent sets" playerId={playerId} sets={profile.sets} />,
        },
        {
            key: 'goals',
            pane: 'right',
            content: isTracked && (
                <ReportCard title="Where the goals came from">
                    <FigureList
                        figures={GOAL_SOURCE_FIGURES}
                        subjects={subjects}
                        emptyText="No goals."
                    />
                </ReportCard>
            ),
        },
    ]
    return <CardColumns cards={cards} />
}
