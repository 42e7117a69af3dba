import type { JSX } from 'react'
import { ActivityIndicator } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Divider } from '@/components/atoms/Divider'
import { ListRow } from '@/components/molecules/ListRow'
import { useAction } from '@/hooks/useAction'
import { useToggle } from '@/hooks/useToggle'
import type { StorageSummary } from '@/services/data/storage/loadStorageSummary'
import { useShareCsvMutation } from '@/store'
import { useTheme } from '@/theme'
import { formatBytes, formatCount } from '@/utils/formatNumber'
import { DeleteAllDialog } from './DeleteAllDialog'
import { SettingsSection } from './SettingsSection'

export interface DataSectionProps {
    summary: StorageSummary
}

function describeVideos({ videoCount, freeBytes }: StorageSummary): string {
    const videos = videoCount === 0 ? 'None waiting' : `${formatCount(videoCount, 'video')} waiting`
    return `${videos} · ${formatBytes(freeBytes)} free on this phone`
}

export function DataSection({ summary }: DataSectionProps): JSX.Element {
    const { colors } = useTheme()
    const deleteDialog = useToggle()
    const [shareCsv] = useShareCsvMutation()
    const exportCsv = useAction(() => shareCsv().unwrap())
    const canExport = summary.doneSetCount > 0

    return (
        <SettingsSection title="Your data" isList>
            <ListRow
                icon="video-outline"
                title="Unreviewed videos"
                subtitle={describeVideos(summary)}
                trailing={
                    <AppText variant="figureSmall">{formatBytes(summary.videoBytes)}</AppText>
                }
            />
            <Divider />
            <ListRow
                icon="file-table-outline"
                title={exportCsv.isRunning ? 'Exporting…' : 'Export for a spreadsheet'}
                subtitle={canExport ? 'Sets and possessions as CSV files' : 'Finish a set first'}
                trailing={exportCsv.isRunning && <ActivityIndicator color={colors.accent} />}
                onPress={canExport ? exportCsv.run : undefined}
            />
            <Divider />
            <ListRow
                icon="delete-outline"
                title="Delete all data"
                isDestructive
                onPress={deleteDialog.open}
            />
            {deleteDialog.isOpen && (
                <DeleteAllDialog summary={summary} onClose={deleteDialog.close} />
            )}
        </SettingsSection>
    )
}
