import type { ReactNode } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { ReportPage } from './ReportPage'
import { ReportSection } from './ReportSection'
import type { ReportSubjects } from './reportSubject'
import { SECTION_KEYS, SECTIONS } from './sections'
import type { SectionTab } from './SectionTabs'

export interface OverviewExtras {
    /** Above the findings, such as a note on tracking quality. */
    header?: ReactNode
    /** Below the Overview's cards. */
    footer?: ReactNode
}

/** One tab for each section; its key is the section's. */
export function createReportTabs(
    subjects: ReportSubjects,
    overview: OverviewExtras = {},
): SectionTab[] {
    return SECTION_KEYS.map(section => ({
        key: section,
        title: SECTIONS[section].title,
        content: (
            <ReportPage>
                {section === 'overview' && overview.header}
                <ReportSection section={section} subjects={subjects} />
                {section === 'overview' && overview.footer}
                <AppText variant="caption" tone="muted">
                    Tap a number to see what it means.
                </AppText>
            </ReportPage>
        ),
    }))
}
