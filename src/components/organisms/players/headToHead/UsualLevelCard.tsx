import type { JSX } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { ReportCard } from '@/components/organisms/report/cards/ReportCard'
import { getSubjectColor, type ReportSubject } from '@/components/organisms/report/reportSubject'
import type { LevelComparison } from '@/statistics/profile'
import { useTheme } from '@/theme'
import { LevelRow } from './LevelRow'

export interface UsualLevelCardProps {
    subject: ReportSubject
    levels: readonly LevelComparison[]
}

/** A player's rates in this pairing beside their rates against everyone else. */
export function UsualLevelCard({ subject, levels }: UsualLevelCardProps): JSX.Element {
    const color = getSubjectColor(useTheme(), subject)
    const comparable = levels.filter(({ rate, usualRate }) => rate.total > 0 && usualRate.total > 0)
    return (
        <ReportCard title={subject.label} subject={subject} accessory="Compared with usual">
            {comparable.map(level => (
                <LevelRow key={level.name} level={level} color={color} />
            ))}
            <AppText variant="caption" tone="muted">
                {comparable.length > 0
                    ? 'The mark is the level against everyone else. A gray difference may be chance.'
                    : 'Nothing to compare with yet. It takes tracked sets on the same rods against someone else.'}
            </AppText>
        </ReportCard>
    )
}
