import { type JSX, useState } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { Icon } from '@/components/atoms/Icon'
import { CardList } from '@/components/molecules/CardList'
import { ListRow } from '@/components/molecules/ListRow'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { Sheet } from '@/components/molecules/Sheet'
import LICENSES from './licenses.json'

type License = (typeof LICENSES)[number]

/** `npm run licenses` writes the list. */
export function LicensesScreen(): JSX.Element {
    const [openLicense, setOpenLicense] = useState<License | null>(null)
    return (
        <Screen>
            <ScreenHeader title="Licenses" />
            <CardList
                items={LICENSES}
                getKey={license => license.name}
                header={
                    <AppText tone="muted">
                        Fivebar is built with these fonts and open-source libraries.
                    </AppText>
                }
                renderCard={license => (
                    <Card style={styles.card}>
                        <ListRow
                            title={license.name}
                            subtitle={license.license}
                            trailing={<Icon name="chevron-right" />}
                            onPress={() => setOpenLicense(license)}
                        />
                    </Card>
                )}
            />
            {openLicense && (
                <Sheet title={openLicense.name} onDismiss={() => setOpenLicense(null)}>
                    <AppText variant="caption" tone="muted">
                        {openLicense.text}
                    </AppText>
                </Sheet>
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'center', paddingVertical: 0 },
})
