import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Icon } from '@/components/atoms/Icon'
import { Row } from '@/components/atoms/Row'
import { GoalIllustration } from '@/components/drawings/GoalIllustration'
import { EmptyState } from '@/components/molecules/EmptyState'
import { SPACING } from '@/theme'

export function NoSetsState(): JSX.Element {
    const navigation = useNavigation()
    return (
        <EmptyState
            illustration={<GoalIllustration />}
            title="No sets yet"
            message="Film a set from above the table or behind a goal. Fivebar follows the ball and shows where you win and lose it."
        >
            <Button
                label="Film your first set"
                icon="video-plus"
                onPress={() => navigation.navigate('NewSet')}
            />
            <Button
                label="Filming guide"
                variant="outlined"
                onPress={() => navigation.navigate('FilmingGuide')}
            />
            <Row style={styles.privacy}>
                <Icon name="shield-lock-outline" size={20} />
                <AppText variant="caption" tone="muted" style={styles.privacyText}>
                    Everything stays on this phone
                </AppText>
            </Row>
        </EmptyState>
    )
}

const styles = StyleSheet.create({
    privacy: { justifyContent: 'center', marginTop: SPACING.xs },
    privacyText: { flexShrink: 1 },
})
