import type { JSX, ReactNode } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { Row } from '@/components/atoms/Row'
import type { ReportSubject } from '@/components/organisms/report/reportSubject'
import { SubjectSwatch } from '@/components/organisms/report/SubjectSwatch'
import { SPACING } from '@/theme'

export interface ReportCardProps {
    title: string
    /** Puts the subject's color before the title. */
    subject?: ReportSubject
    /** A caption, or any element, at the trailing edge of the title. */
    accessory?: ReactNode
    style?: ViewProps['style']
    children: ReactNode
}

/** A titled card. It grows to the height of its counterpart in the other pane. */
export function ReportCard({
    title,
    subject,
    accessory,
    style,
    children,
}: ReportCardProps): JSX.Element {
    return (
        <Card style={[styles.card, style]}>
            <Row isSpread style={styles.header}>
                <Row style={styles.shrinking}>
                    {subject && <SubjectSwatch subject={subject} />}
                    <AppText
                        role="heading"
                        variant="title"
                        numberOfLines={2}
                        style={styles.shrinking}
                    >
                        {title}
                    </AppText>
                </Row>
                {typeof accessory === 'string' ? (
                    <AppText variant="caption" tone="muted">
                        {accessory}
                    </AppText>
                ) : (
                    accessory
                )}
            </Row>
            {children}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: SPACING.sm, paddingTop: SPACING.md },
    header: { flexWrap: 'wrap', rowGap: 0 },
    shrinking: { flexShrink: 1 },
})
