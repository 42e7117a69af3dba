import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { SPACING } from '@/theme'
import { PaneHeaders } from './PaneHeaders'
import { type ReportTeams, Scoreboard } from './Scoreboard'
import { type SectionTab, SectionTabs } from './SectionTabs'

export interface TeamReportProps {
    teams: ReportTeams
    tabs: readonly SectionTab[]
}

/** The body of a two-team report: the score, in one row or over each pane, and the tabs. */
export function TeamReport({ teams, tabs }: TeamReportProps): JSX.Element {
    const { hasPanes } = useLayout()
    return (
        <>
            {!hasPanes && (
                <View style={styles.margins}>
                    <Scoreboard teams={teams} />
                </View>
            )}
            <SectionTabs
                tabs={tabs}
                subheader={
                    hasPanes && (
                        <View style={[styles.margins, styles.paneHeaders]}>
                            <PaneHeaders teams={teams} />
                        </View>
                    )
                }
            />
        </>
    )
}

const styles = StyleSheet.create({
    margins: { paddingHorizontal: SPACING.lg },
    paneHeaders: { paddingTop: SPACING.xs },
})
