import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { Row } from '@/components/atoms/Row'
import { SPACING } from '@/theme'
import type { FilmingRule } from './filmingRules'
import { GuideExampleView } from './GuideExampleView'

export interface FilmingRuleCardProps {
    rule: FilmingRule
    ruleNumber: number
}

export function FilmingRuleCard({ rule, ruleNumber }: FilmingRuleCardProps): JSX.Element {
    return (
        <Card style={styles.card}>
            <Row>
                <AppText variant="figureSmall" tone="accent">
                    {ruleNumber}
                </AppText>
                <AppText role="heading" variant="title" style={styles.title}>
                    {rule.title}
                </AppText>
            </Row>
            <View style={styles.examples}>
                <GuideExampleView example={rule.goodExample} isGood />
                <GuideExampleView example={rule.badExample} isGood={false} />
            </View>
            <AppText tone="muted">{rule.advice}</AppText>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1 },
    title: { flex: 1 },
    examples: { flexDirection: 'row', gap: SPACING.md },
})
