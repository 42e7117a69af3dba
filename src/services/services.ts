import type { BallTracker } from './device/ballTracker'
import type { CameraService } from './device/camera'
import type { DatabaseConnection } from './device/databaseConnection'
import type { FileStore } from './device/fileStore'
import type { KeyValueStore } from './device/keyValueStore'
import type { Picker } from './device/picker'
import type { Sharing } from './device/sharing'
import type { System } from './device/system'
import type { VideoPlayer } from './device/videoPlayer'

/** Everything the app needs from the device. The entry point passes it to `App`. */
export interface Services {
    database: DatabaseConnection
    ballTracker: BallTracker
    camera: CameraService
    VideoPlayer: VideoPlayer
    picker: Picker
    files: FileStore
    sharing: Sharing
    keyValueStore: KeyValueStore
    system: System
}
