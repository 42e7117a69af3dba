import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { HEADLINE_FIGURES } from '@/components/organisms/report/cards/HeadlineCard'
import { FigureList } from '@/components/organisms/report/figures/FigureList'
import { hasRodStatistics } from '@/components/organisms/report/reportSubject'
import { Scoreboard } from '@/components/organisms/report/Scoreboard'
import { SubjectRodMap } from '@/components/organisms/report/SubjectRodMap'
import { DARK_THEME, FONTS, SPACING, ThemeContext } from '@/theme'
import type { ShareSummary } from './shareText'

/** The shared image. It is dark in both themes, and opaque, as some apps drop transparency. */
export function ShareCard({ caption, teams, detail }: ShareSummary): JSX.Element {
    return (
        <ThemeContext value={DARK_THEME}>
            <View style={styles.card}>
                <Row gap="md">
                    <AppText variant="title" tone="accent" style={styles.wordmark}>
                        FIVEBAR
                    </AppText>
                    <AppText
                        variant="caption"
                        tone="muted"
                        align="right"
                        numberOfLines={2}
                        style={styles.caption}
                    >
                        {caption}
                    </AppText>
                </Row>
                <Scoreboard teams={teams} />
                {detail !== undefined && (
                    <AppText tone="muted" align="center">
                        {detail}
                    </AppText>
                )}
                {hasRodStatistics(teams) && (
                    <>
                        <SubjectRodMap allSubjects={teams} />
                        <FigureList figures={HEADLINE_FIGURES} subjects={teams} isStatic />
                    </>
                )}
            </View>
        </ThemeContext>
    )
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm, padding: SPACING.lg, backgroundColor: DARK_THEME.colors.surface },
    wordmark: { fontFamily: FONTS.condensedBold, letterSpacing: 1 },
    caption: { flex: 1 },
})
