import { type JSX, useMemo } from 'react'
import { createPlayerTabs } from '@/components/organisms/players/createPlayerTabs'
import type { ReportSubject } from '@/components/organisms/report/reportSubject'
import { SectionTabs } from '@/components/organisms/report/SectionTabs'
import type { Profile, ProfileFilter } from '@/statistics/profile'
import type { Player } from '@/types'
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
