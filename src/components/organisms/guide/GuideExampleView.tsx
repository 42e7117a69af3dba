import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Row } from '@/components/atoms/Row'
import type { GuideExample } from './filmingRules'
import { GuideDrawing } from './GuideDrawing'

export interface GuideExampleViewProps {
    example: GuideExample
    isGood: boolean
}

export function GuideExampleView({ example, isGood }: GuideExampleViewProps): JSX.Element {
    const tone = isGood ? 'success' : 'error'
    return (
        <View
            accessible
            role="img"
            aria-label={`${isGood ? 'Right' : 'Wrong'}: ${example.caption}`}
            style={styles.example}
        >
            <GuideDrawing scene={example.scene} />
            <Row gap="xs">
                <Icon name={isGood ? 'check-circle' : 'close-circle'} size={16} tone={tone} />
                <AppText variant="captionStrong" tone={tone} style={styles.caption}>
                    {example.caption}
                </AppText>
            </Row>
        </View>
    )
}

const styles = StyleSheet.create({
    example: { flex: 1, alignItems: 'center', gap: 2 },
    caption: { flexShrink: 1 },
})
