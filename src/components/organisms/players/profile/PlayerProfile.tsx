import { useNavigation } from '@react-navigation/native'
import { type JSX, useMemo, useState } from 'react'
import { Button } from '@/components/atoms/Button'
import { GoalIllustration } from '@/components/drawings/GoalIllustration'
import { EmptyState } from '@/components/molecules/EmptyState'
import { PaneHeader } from '@/components/organisms/players/PaneHeader'
import { describeFilter } from '@/components/organisms/players/profileText'
import {
    buildProfile,
    EMPTY_PROFILE_FILTER,
    filterSets,
    type PlayerSet,
} from '@/statistics/profile'
import type { Player } from '@/types'
import { ProfileFilterBar } from './ProfileFilterBar'
import { ProfileHeader } from './ProfileHeader'
import { ProfileTabs } from './ProfileTabs'

export interface PlayerProfileProps {
    player: Player
    /** Oldest first. */
    sets: readonly PlayerSet[]
}

export function PlayerProfile({ player, sets }: PlayerProfileProps): JSX.Element {
    const navigation = useNavigation()
    const [filter, setFilter] = useState(EMPTY_PROFILE_FILTER)
    const profile = useMemo(() => buildProfile(filterSets(sets, filter)), [sets, filter])
    const header = <ProfileHeader player={player} totals={profile.totals} />

    if (sets.length === 0) {
        return (
            <>
                {header}
                <EmptyState
                    illustration={<GoalIllustration />}
                    title="No finished sets yet"
                    message={`Film a set with ${player.name} and finish its goal review. Rod statistics, progress and opponents then add up here.`}
                >
                    <Button
                        label="New set"
                        icon="video-plus"
                        onPress={() => navigation.navigate('NewSet')}
                    />
                </EmptyState>
            </>
        )
    }
    return (
        <>
            <PaneHeader title={header}>
                <ProfileFilterBar filter={filter} onChange={setFilter} />
            </PaneHeader>
            {profile.sets.length > 0 ? (
                <ProfileTabs player={player} profile={profile} filter={filter} />
            ) : (
                <EmptyState
                    icon="filter-outline"
                    iconTone="muted"
                    title="No sets found"
                    message={`Nothing was played with this filter:\n${describeFilter(filter)}`}
                >
                    <Button
                        label="Show all sets"
                        variant="outlined"
                        onPress={() => setFilter(EMPTY_PROFILE_FILTER)}
                    />
                </EmptyState>
            )}
        </>
    )
}
