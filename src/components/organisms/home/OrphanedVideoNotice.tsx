import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { Row } from '@/components/atoms/Row'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { Notice } from '@/components/molecules/Notice'
import { useAction } from '@/hooks/useAction'
import { useToggle } from '@/hooks/useToggle'
import type { FileEntry } from '@/services/device/fileStore'
import { useDeleteOrphanedVideoMutation } from '@/store'
import { SPACING } from '@/theme'
import { formatBytes } from '@/utils/formatNumber'
import { formatDate, formatTimeOfDay } from '@/utils/formatTime'

export interface OrphanedVideoNoticeProps {
    video: FileEntry
}

export function OrphanedVideoNotice({ video }: OrphanedVideoNoticeProps): JSX.Element {
    const navigation = useNavigation()
    const confirmation = useToggle()
    const [deleteOrphanedVideo] = useDeleteOrphanedVideoMutation()
    const deleteVideo = useAction(() => deleteOrphanedVideo(video.name).unwrap())
    const time = `${formatDate(video.modifiedAt)} at ${formatTimeOfDay(video.modifiedAt)}`
    return (
        <View style={styles.container}>
            <Notice
                icon="video-outline"
                tone="link"
                title="Recovered video"
                message={`Filmed ${time} (${formatBytes(video.sizeBytes)}), but not saved as a set.`}
            >
                <Row style={styles.actions}>
                    <Button label="Delete" variant="text" isCompact onPress={confirmation.open} />
                    <Button
                        label="Make it a set"
                        variant="outlined"
                        isCompact
                        onPress={() =>
                            navigation.navigate('NewSet', { orphanedFileName: video.name })
                        }
                    />
                </Row>
            </Notice>
            {confirmation.isOpen && (
                <ConfirmDialog
                    title="Delete this video?"
                    message={`The video from ${time} is deleted from Fivebar for good.`}
                    confirmLabel="Delete video"
                    isDestructive
                    onConfirm={deleteVideo.run}
                    onCancel={confirmation.close}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    actions: { flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: SPACING.xs },
})
