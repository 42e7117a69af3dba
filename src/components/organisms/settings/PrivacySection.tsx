import type { JSX } from 'react'
import { ListRow } from '@/components/molecules/ListRow'
import { SettingsSection } from './SettingsSection'

export function PrivacySection(): JSX.Element {
    return (
        <SettingsSection title="Privacy" isList>
            <ListRow
                icon="shield-lock-outline"
                title="Everything stays on this phone"
                subtitle="Fivebar has no account, collects nothing and never goes online. Nothing leaves unless you share it."
            />
            <ListRow
                icon="video-off-outline"
                title="Videos are deleted after review"
                subtitle="Only the statistics are kept. A video that you imported stays in your photo library."
            />
            <ListRow
                icon="cloud-off-outline"
                title="Left out of cloud backups"
                subtitle="To move to a new phone, back up here and restore the file there."
            />
        </SettingsSection>
    )
}
