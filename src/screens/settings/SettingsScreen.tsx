import type { JSX } from 'react'
import { Panes } from '@/components/molecules/Panes'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { AboutSection } from '@/components/organisms/settings/AboutSection'
import { BackupSection } from '@/components/organisms/settings/BackupSection'
import { DataSection } from '@/components/organisms/settings/DataSection'
import { PrivacySection } from '@/components/organisms/settings/PrivacySection'
import { ThemeSection } from '@/components/organisms/settings/ThemeSection'
import { useLayout } from '@/hooks/useLayout'
import { useGetStorageSummaryQuery } from '@/store'

export function SettingsScreen(): JSX.Element {
    const { hasPanes } = useLayout()
    const summaryQuery = useGetStorageSummaryQuery()
    return (
        <Screen>
            <ScreenHeader title="Settings" />
            <QueryView query={summaryQuery}>
                {summary => (
                    <ScrollContent isFullWidth={hasPanes}>
                        <Panes
                            first={
                                <>
                                    <ThemeSection />
                                    <BackupSection summary={summary} />
                                    <DataSection summary={summary} />
                                </>
                            }
                            second={
                                <>
                                    <PrivacySection />
                                    <AboutSection />
                                </>
                            }
                        />
                    </ScrollContent>
                )}
            </QueryView>
        </Screen>
    )
}
