import { FlashList } from '@shopify/flash-list'
import { type JSX, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Divider } from '@/components/atoms/Divider'
import { Icon } from '@/components/atoms/Icon'
import { ListRow } from '@/components/molecules/ListRow'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { Sheet } from '@/components/molecules/Sheet'
import { MAX_COLUMN_WIDTH, SPACING } from '@/theme'
import LICENSES from './licenses.json'

type License = (typeof LICENSES)[number]

/** `npm run licenses` writes the list. */
export function LicensesScreen(): JSX.Element {
    const [openLicense, setOpenLicense] = useState<License | null>(null)
    return (
        <Screen>
            <ScreenHeader title="Licenses" />
            <View style={styles.column}>
                <FlashList
                    data={LICENSES}
                    keyExtractor={license => license.name}
                    contentContainerStyle={styles.list}
                    ListHeaderComponent={
                        <AppText tone="muted" style={styles.introduction}>
                            Fivebar is built with these fonts and open-source libraries.
                        </AppText>
                    }
                    ItemSeparatorComponent={Divider}
                    renderItem={({ item }) => (
                        <ListRow
                            title={item.name}
                            subtitle={item.license}
                            trailing={<Icon name="chevron-right" />}
                            onPress={() => setOpenLicense(item)}
                        />
                    )}
                />
            </View>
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
    column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
    list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
    introduction: { paddingVertical: SPACING.sm },
})
