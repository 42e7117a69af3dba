import type { ReactNode } from 'react'
import { createReportTabs } from '@/components/organisms/report/createReportTabs'
import { ReportPage } from '@/components/organisms/report/ReportPage'
import { hasRodStatistics, type ReportSubjects } from '@/components/organisms/report/reportSubject'
import type { SectionTab } from '@/components/organisms/report/SectionTabs'

/** The report's tabs with `overview` as the first. Without rod statistics it is the only one. */
export function createPlayerTabs(subjects: ReportSubjects, overview: ReactNode): SectionTab[] {
    const [overviewTab, ...sectionTabs] = createReportTabs(subjects)
    return [
        { ...overviewTab, content: <ReportPage>{overview}</ReportPage> },
        ...(hasRodStatistics(subjects) ? sectionTabs : []),
    ]
}
