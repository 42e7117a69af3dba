import type { JSX } from 'react'
import { KeyboardAvoidingView, StyleSheet } from 'react-native'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { CompetitionForm } from '@/components/organisms/competitions/CompetitionForm'
import type { ScreenProps } from '@/navigation/routes'

export function EditCompetitionScreen({ route }: ScreenProps<'EditCompetition'>): JSX.Element {
    const { competition } = route.params
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
            <Screen>
                <ScreenHeader title={`${competition.id ? 'Edit' : 'New'} ${competition.kind}`} />
                <CompetitionForm competition={competition} />
            </Screen>
        </KeyboardAvoidingView>
    )
}

const styles = StyleSheet.create({
    container: { flex: 1 },
})
