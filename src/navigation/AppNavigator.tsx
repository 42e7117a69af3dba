import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { JSX } from 'react'
import { EditCompetitionScreen } from '@/screens/competitions/EditCompetitionScreen'
import { MatchScreen } from '@/screens/competitions/MatchScreen'
import { MatchSetsScreen } from '@/screens/competitions/MatchSetsScreen'
import { TournamentMatchesScreen } from '@/screens/competitions/TournamentMatchesScreen'
import { TournamentScreen } from '@/screens/competitions/TournamentScreen'
import { HeadToHeadScreen } from '@/screens/players/HeadToHeadScreen'
import { PlayerProfileScreen } from '@/screens/players/PlayerProfileScreen'
import { AnalysisScreen } from '@/screens/sets/AnalysisScreen'
import { CalibrationScreen } from '@/screens/sets/CalibrationScreen'
import { CaptureScreen } from '@/screens/sets/CaptureScreen'
import { EditSetScreen } from '@/screens/sets/EditSetScreen'
import { FilmingGuideScreen } from '@/screens/sets/FilmingGuideScreen'
import { GoalReviewScreen } from '@/screens/sets/GoalReviewScreen'
import { NewSetScreen } from '@/screens/sets/NewSetScreen'
import { SetReportScreen } from '@/screens/sets/SetReportScreen'
import { LicensesScreen } from '@/screens/settings/LicensesScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { useTheme } from '@/theme'
import type { RootStackParamList } from './routes'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<RootStackParamList>()
type RootStack = typeof Stack

/** On screens with handles or a scrubber, only a swipe from the edge goes back. */
const EDGE_SWIPE = { fullScreenGestureEnabled: false }

declare module '@react-navigation/core' {
    /** Types `useNavigation()` everywhere. */
    interface RootNavigator extends RootStack {}
}

export function AppNavigator(): JSX.Element {
    // On iOS the native stack owns the status bar, and ignores the `StatusBar` component.
    const statusBarStyle = useTheme().isDark ? 'light' : 'dark'
    return (
        <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="NewSet" component={NewSetScreen} />
            {/* A phone that lies flat keeps this orientation. Large screens may ignore it. */}
            <Stack.Screen
                name="Capture"
                component={CaptureScreen}
                options={{ orientation: 'landscape' }}
            />
            <Stack.Screen name="FilmingGuide" component={FilmingGuideScreen} />
            <Stack.Screen name="EditSet" component={EditSetScreen} />
            <Stack.Screen name="Calibration" component={CalibrationScreen} options={EDGE_SWIPE} />
            <Stack.Screen name="Analysis" component={AnalysisScreen} options={EDGE_SWIPE} />
            <Stack.Screen name="GoalReview" component={GoalReviewScreen} options={EDGE_SWIPE} />
            <Stack.Screen name="EditCompetition" component={EditCompetitionScreen} />
            <Stack.Screen name="Match" component={MatchScreen} />
            <Stack.Screen name="MatchSets" component={MatchSetsScreen} />
            <Stack.Screen name="TournamentMatches" component={TournamentMatchesScreen} />
            <Stack.Screen name="Tournament" component={TournamentScreen} />
            <Stack.Screen name="SetReport" component={SetReportScreen} />
            <Stack.Screen name="PlayerProfile" component={PlayerProfileScreen} />
            <Stack.Screen name="HeadToHead" component={HeadToHeadScreen} />
        </Stack.Navigator>
    )
}
