import type { Services } from '@/services/services'
import { createPreviewBallTracker } from './previewBallTracker'
import { previewCamera } from './previewCamera'
import { openPreviewDatabase } from './previewDatabase'
import { previewFileStore } from './previewFileStore'
import { previewKeyValueStore } from './previewKeyValueStore'
import { previewPicker } from './previewPicker'
import { previewSharing } from './previewSharing'
import { previewSystem } from './previewSystem'
import { PreviewVideoPlayer } from './PreviewVideoPlayer'

export async function createPreviewServices(): Promise<Services> {
    return {
        database: await openPreviewDatabase(),
        ballTracker: createPreviewBallTracker(),
        camera: previewCamera,
        VideoPlayer: PreviewVideoPlayer,
        picker: previewPicker,
        files: previewFileStore,
        sharing: previewSharing,
        keyValueStore: previewKeyValueStore,
        system: previewSystem,
    }
}
