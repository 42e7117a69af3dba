import { useNavigation } from '@react-navigation/native'
import { type JSX, useMemo } from 'react'
import { Panes } from '@/components/molecules/Panes'
import { PlayerSetsCard } from '@/components/organisms/players/PlayerSetsCard'
import { ResultsOnlyNotice } from '@/components/organisms/players/ResultsOnlyNotice'
import { HeadlineCard } from '@/components/organisms/report/cards/HeadlineCard'
import { RemarksCard } from '@/components/organisms/report/cards/RemarksCard'
import { ReportCard } from '@/components/organisms/report/cards/ReportCard'
import { RodMapCard } from '@/components/organisms/report/cards/RodMapCard'
import { GOAL_SOURCE_FIGURES } from '@/components/organisms/report/figures/attackFigures'
import { FigureList } from '@/components/organisms/report/figures/FigureList'
import { listKeyRemarks } from '@/components/organisms/report/remarks'
import { hasRodStatistics, type ReportSubject } from '@/components/organisms/report/reportSubject'
import type { Profile, ProfileFilter } from '@/statistics/profile'
import { OpponentsCard } from './OpponentsCard'
import { TrendCard } from './TrendCard'

/** Enough for both tempo warnings, which come first. More would push the trend off the screen. */
const MAX_REMARK_COUNT = 2

export interface ProfileOverviewProps {
    playerId: string
    profile: Profile
    filter: ProfileFilter
    subjects: readonly [ReportSubject]
}

export function ProfileOverview(props: ProfileOverviewProps): JSX.Element {
    const { playerId, profile, filter, subjects } = props
    const navigation = useNavigation()
    const remarks = useMemo(
        () => listKeyRemarks(subjects, subjects).slice(0, MAX_REMARK_COUNT),
        [subjects],
    )
    const isTracked = hasRodStatistics(subjects)
    return (
        <>
            <Panes
                first={
                    <>
                        {isTracked ? <HeadlineCard subjects={subjects} /> : <ResultsOnlyNotice />}
                        {isTracked && <RemarksCard remarks={remarks} />}
                    </>
                }
                second={<TrendCard profile={profile} />}
            />
            <Panes
                first={
                    <OpponentsCard
                        rows={profile.opponents}
                        onSelect={opponentId =>
                            navigation.navigate('HeadToHead', { playerId, opponentId, filter })
                        }
                    />
                }
                second={
                    <PlayerSetsCard title="Recent sets" playerId={playerId} sets={profile.sets} />
                }
            />
            {isTracked && (
                <Panes
                    first={<RodMapCard subjects={subjects} allSubjects={subjects} />}
                    second={
                        <ReportCard title="Where the goals came from">
                            <FigureList
                                figures={GOAL_SOURCE_FIGURES}
                                subjects={subjects}
                                emptyText="No goals."
                            />
                        </ReportCard>
                    }
                />
            )}
        </>
    )
}
