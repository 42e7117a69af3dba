import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ProfileFilter } from '@/statistics/profile'
import type { CompetitionDraft, SetSetup } from '@/types'

export type TabParamList = {
    Sets: undefined
    Matches: undefined
    Players: undefined
}

export interface NewSetParams {
    /** Replaces the remembered choices. */
    setup?: Partial<SetSetup>
    /** A recovered video that belongs to no set; the new set takes it. */
    orphanedFileName?: string
}

export type RootStackParamList = {
    Tabs: NavigatorScreenParams<TabParamList> | undefined
    FilmingGuide: undefined
    NewSet: NewSetParams | undefined
    Capture: { setup: SetSetup }
    Calibration: { setId: string }
    Analysis: { setId: string }
    GoalReview: { setId: string }
    SetReport: { setId: string }
    EditSet: { setId: string }
    Match: { competitionId: string }
    Tournament: { competitionId: string }
    EditCompetition: { competition: CompetitionDraft }
    MatchSets: { competitionId: string }
    TournamentMatches: { competitionId: string }
    PlayerProfile: { playerId: string }
    HeadToHead: { playerId: string; opponentId: string; filter: ProfileFilter }
    Settings: undefined
    Licenses: undefined
}

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
    RootStackParamList,
    Name
>
