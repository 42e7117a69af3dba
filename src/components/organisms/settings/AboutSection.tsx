import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { Divider } from '@/components/atoms/Divider'
import { Icon } from '@/components/atoms/Icon'
import { ListRow } from '@/components/molecules/ListRow'
import { APP_VERSION } from '@/utils/appVersion'
import { SettingsSection } from './SettingsSection'

export function AboutSection(): JSX.Element {
    const navigation = useNavigation()
    return (
        <SettingsSection title="About" isList>
            <ListRow
                icon="information-outline"
                title="Version"
                trailing={<AppText tone="muted">{APP_VERSION}</AppText>}
            />
            <Divider />
            <ListRow
                icon="text-box-outline"
                title="Licenses"
                trailing={<Icon name="chevron-right" />}
                onPress={() => navigation.navigate('Licenses')}
            />
        </SettingsSection>
    )
}
