import {
    type BottomTabNavigationOptions,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import type { JSX } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { useLayout } from '@/hooks/useLayout'
import { MatchesScreen } from '@/screens/competitions/MatchesScreen'
import { PlayersScreen } from '@/screens/players/PlayersScreen'
import { HomeScreen } from '@/screens/sets/HomeScreen'
import { SPACING, TOUCH_TARGET, TYPE_SCALE, useTheme } from '@/theme'
import type { TabParamList } from './routes'

const Tab = createBottomTabNavigator<TabParamList>()

const TAB_BAR_HEIGHT = 60
/** A touch target under the bar's top border. */
const SHORT_TAB_BAR_HEIGHT = TOUCH_TARGET + 1
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
    Sets: 'soccer-field',
    Matches: 'trophy-outline',
    Players: 'account-group-outline',
}

function createIconOption(name: IconName): BottomTabNavigationOptions['tabBarIcon'] {
    return function renderIcon({ color }) {
        return <Icon name={name} size={26} color={color} />
    }
}

export function TabNavigator(): JSX.Element {
    const { colors } = useTheme()
    const { isUnfolded, isShort } = useLayout()
    const insets = useSafeAreaInsets()
    return (
        <Tab.Navigator
            screenOptions={({ route }) => ({
                headerShown: false,
                tabBarIcon: createIconOption(TAB_ICONS[route.name]),
                tabBarAccessibilityLabel: route.name,
                tabBarActiveTintColor: colors.accent,
                tabBarInactiveTintColor: colors.muted,
                tabBarLabelPosition: isShort ? 'beside-icon' : 'below-icon',
                tabBarAllowFontScaling: false,
                tabBarLabelStyle: TYPE_SCALE.captionStrong,
                tabBarStyle: {
                    height: (isShort ? SHORT_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT) + insets.bottom,
                    paddingTop: isShort ? 0 : SPACING.xs / 2,
                    // Three tabs across the display would put the middle one on the hinge.
                    ...(isUnfolded && { paddingRight: '50%' }),
                },
            })}
        >
            <Tab.Screen name="Sets" component={HomeScreen} />
            <Tab.Screen name="Matches" component={MatchesScreen} />
            <Tab.Screen name="Players" component={PlayersScreen} />
        </Tab.Navigator>
    )
}
