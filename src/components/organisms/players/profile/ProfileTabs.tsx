import { useMemo, type JSX } from 'react'
import type { Profile, ProfileFilter } from '@/statistics/profile'
import type { Player } from '@/types'
import type { ReportSubject } from '../../report/reportSubject'
import { SectionTabs } from '../../report/SectionTabs'
import { createPlayerTabs } from '../createPlayerTabs'
import { ProfileOverview } from './ProfileOverview'

export interface ProfileTabsProps {
    player: Player
    profile: Profile
    filter: ProfileFilter
}

export function ProfileTabs({ player, profile, filter }: ProfileTabsProps): JSX.Element {
    const subjects = useMemo(
        (): [ReportSubject] => [{ label: player.name, color: null, counts: profile.counts }],
        [player.name, profile.counts],
    )
    const overview = (
        <ProfileOverview
            playerId={player.id}
            profile={profile}
            filter={filter}
            subjects={subjects}
        />
    )
    return <SectionTabs tabs={createPlayerTabs(subjects, overview)} />
}
