import { type JSX, type ReactNode, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { TabBar, type TabDescriptor, TabView } from 'react-native-tab-view'
import { useLayout } from '@/hooks/useLayout'
import { createStyleHook, SPACING, TOUCH_TARGET, TYPE_SCALE, useTheme } from '@/theme'

/** With an even number of equal slots, the hinge falls between two tabs. */
const UNFOLDED_SLOT_COUNT = 8
const MIN_SLOT_WIDTH = 96

export interface SectionTab {
    key: string
    title: string
    /** Fills the page and does its own scrolling. It is mounted when its tab is first shown. */
    content: ReactNode
}

export interface SectionTabsProps {
    tabs: readonly SectionTab[]
    /** Stays between the tab bar and the pages. */
    subheader?: ReactNode
}

/** Swipeable pages under a scrolling tab bar. It fills the rest of the screen. */
export function SectionTabs({ tabs, subheader }: SectionTabsProps): JSX.Element {
    const styles = useStyles()
    const { colors } = useTheme()
    const { width, isUnfolded } = useLayout()
    const { fontScale } = useWindowDimensions()
    const slotWidth = width / UNFOLDED_SLOT_COUNT
    const hasSlots = isUnfolded && slotWidth / fontScale >= MIN_SLOT_WIDTH
    const isMotionReduced = useReducedMotion()
    const [selectedKey, setSelectedKey] = useState(tabs[0].key)
    const routes = tabs.map(({ key, title }) => ({ key, title }))
    const index = Math.max(
        0,
        routes.findIndex(({ key }) => key === selectedKey),
    )
    const options: TabDescriptor<(typeof routes)[number]> = { labelStyle: styles.label }
    return (
        <TabView
            lazy
            animationEnabled={!isMotionReduced}
            initialLayout={{ width }}
            navigationState={{ index, routes }}
            commonOptions={options}
            onIndexChange={nextIndex => setSelectedKey(routes[nextIndex].key)}
            renderScene={({ route }) => tabs.find(({ key }) => key === route.key)?.content}
            renderTabBar={tabBarProps => (
                <>
                    <TabBar
                        {...tabBarProps}
                        scrollEnabled
                        activeColor={colors.accent}
                        inactiveColor={colors.muted}
                        pressColor={colors.raised}
                        style={styles.bar}
                        contentContainerStyle={!hasSlots && styles.tabs}
                        tabStyle={[styles.tab, hasSlots && { width: slotWidth }]}
                        indicatorStyle={styles.indicator}
                    />
                    {subheader}
                </>
            )}
        />
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        bar: {
            borderBottomWidth: 1,
            borderBottomColor: colors.outline,
            backgroundColor: colors.background,
            elevation: 0,
            shadowOpacity: 0,
        },
        tab: {
            width: 'auto',
            minWidth: TOUCH_TARGET,
            minHeight: TOUCH_TARGET,
            paddingHorizontal: SPACING.sm,
        },
        label: { ...TYPE_SCALE.bodyStrong, marginHorizontal: 0 },
        tabs: { paddingHorizontal: SPACING.sm },
        indicator: { height: 3, backgroundColor: colors.accent },
    }),
)
