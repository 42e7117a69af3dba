import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Card } from '@/components/atoms/Card'
import { Divider } from '@/components/atoms/Divider'
import { Icon } from '@/components/atoms/Icon'
import { BottomBar } from '@/components/molecules/BottomBar'
import { ListRow } from '@/components/molecules/ListRow'
import { Panes } from '@/components/molecules/Panes'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { DeleteUnfinishedSetDialog } from '@/components/organisms/DeleteUnfinishedSetDialog'
import { useManualReview } from '@/hooks/analysis/useManualReview'
import { useLayout } from '@/hooks/useLayout'
import { useReplaceScreen } from '@/hooks/useReplaceScreen'
import { useToggle } from '@/hooks/useToggle'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { SPACING } from '@/theme'
import { describeFailure, type FailureCause } from './failureTexts'

export interface AnalysisFailureProps {
    title: string
    detail: SetDetail
    cause: FailureCause
    onRetry: () => void
    /** Offered when the ball was not found. */
    onShowBall?: () => void
}

/** Says why a set's video could not be used, and offers every way to go on. */
export function AnalysisFailure(props: AnalysisFailureProps): JSX.Element {
    const { title, detail, cause, onRetry, onShowBall } = props
    const navigation = useNavigation()
    const replaceScreen = useReplaceScreen()
    const { hasPanes } = useLayout()
    const manualReview = useManualReview(detail.set.id)
    const deletion = useToggle()
    const { heading, message, icon } = describeFailure(cause)
    const isBallNotFound = cause === 'ballNotFound'
    const canRecalibrate = isBallNotFound || cause === 'invalidRequest'
    const chevron = <Icon name="chevron-right" />

    const explanation = (
        <View style={styles.explanation}>
            <Icon name={icon} size={56} tone="warning" />
            <AppText role="heading" variant="heading" align="center">
                {heading}
            </AppText>
            <AppText role="alert" tone="muted" align="center">
                {message}
            </AppText>
        </View>
    )
    const options = (
        <Card style={styles.options}>
            {isBallNotFound && (
                <>
                    <ListRow
                        icon="gesture-tap"
                        title="Tap the ball and analyze again"
                        subtitle="Show what your ball looks like"
                        trailing={chevron}
                        onPress={onShowBall}
                    />
                    <Divider />
                </>
            )}
            <ListRow
                icon="playlist-edit"
                title="Enter the goals by hand"
                subtitle="Counts for results, not for rod statistics"
                trailing={chevron}
                onPress={manualReview.run}
            />
            <Divider />
            <ListRow
                icon="cellphone-screenshot"
                title="Filming guide"
                subtitle="How to get a clear video"
                trailing={chevron}
                onPress={() => navigation.navigate('FilmingGuide')}
            />
        </Card>
    )
    return (
        <>
            <ScreenHeader title={title} />
            <ScrollContent isFullWidth={hasPanes} contentStyle={styles.content}>
                <Panes first={explanation} second={options} />
            </ScrollContent>
            <BottomBar>
                <Button
                    variant="outlined"
                    label="Delete set"
                    isDestructive
                    isCompact
                    onPress={deletion.open}
                />
                {canRecalibrate ? (
                    <Button
                        label="Recalibrate"
                        isCompact
                        onPress={() => replaceScreen('Calibration', detail.set.id)}
                    />
                ) : (
                    <Button label="Try again" isCompact onPress={onRetry} />
                )}
            </BottomBar>
            {deletion.isOpen && (
                <DeleteUnfinishedSetDialog detail={detail} onCancel={deletion.close} />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center' },
    explanation: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
    options: { gap: SPACING.xs, paddingVertical: SPACING.xs },
})
