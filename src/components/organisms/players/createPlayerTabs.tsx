import type { ReactNode } from 'react'
import { Notice } from '@/components/molecules/Notice'
import { createReportTabs } from '../report/createReportTabs'
import { ReportPage } from '../report/ReportPage'
import { hasRodStatistics, type ReportSubjects } from '../report/reportSubject'
import type { SectionTab } from '../report/SectionTabs'

/** The report's tabs with `overview` as the first. Without rod statistics it is the only one. */
export function createPlayerTabs(subjects: ReportSubjects, overview: ReactNode): SectionTab[] {
    const [overviewTab, ...sectionTabs] = createReportTabs(subjects)
    const isTracked = hasRodStatistics(subjects)
    const content = (
        <ReportPage>
            {!isTracked && (
                <Notice
                    icon="information-outline"
                    tone="link"
                    title="Results only"
                    message="The ball was not tracked in these sets, so they have no rod statistics."
                />
            )}
            {overview}
        </ReportPage>
    )
    return [{ ...overviewTab, content }, ...(isTracked ? sectionTabs : [])]
}
