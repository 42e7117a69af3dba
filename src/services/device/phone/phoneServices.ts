import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { Services } from '@/services/services'
import { phoneBallTracker } from './phoneBallTracker'
import { phoneCamera } from './phoneCamera'
import { createPhoneDatabase } from './phoneDatabase'
import { phoneFileStore } from './phoneFileStore'
import { phonePicker } from './phonePicker'
import { phoneSharing } from './phoneSharing'
import { phoneSystem } from './phoneSystem'
import { PhoneVideoPlayer } from './PhoneVideoPlayer'

export function createPhoneServices(): Services {
    return {
        database: createPhoneDatabase(),
        ballTracker: phoneBallTracker,
        camera: phoneCamera,
        VideoPlayer: PhoneVideoPlayer,
        picker: phonePicker,
        files: phoneFileStore,
        sharing: phoneSharing,
        keyValueStore: createAsyncStorage('preferences'),
        system: phoneSystem,
    }
}
