import initSqlJs from 'sql.js'
import type { Services } from '@/services/services'
import { createSqlJsConnection, type SqlJsConnection } from '../../dev/database/sqlJsConnection'
import { CannedBallTracker } from '../../dev/tracker/cannedBallTracker'
import { createFakeCamera, type FakeCamera } from './fakeCamera'
import { FakeFileStore } from './fakeFileStore'
import { FakeKeyValueStore } from './fakeKeyValueStore'
import { FakePicker } from './fakePicker'
import { FakeSharing } from './fakeSharing'
import { FakeSystem } from './fakeSystem'
import { createFakeVideoPlayer } from './fakeVideoPlayer'

export interface FakeServices extends Services {
    database: SqlJsConnection
    ballTracker: CannedBallTracker
    camera: FakeCamera
    VideoPlayer: ReturnType<typeof createFakeVideoPlayer>
    picker: FakePicker
    files: FakeFileStore
    sharing: FakeSharing
    keyValueStore: FakeKeyValueStore
    system: FakeSystem
}

/** The services of a fresh install. The database has no tables yet. */
export async function createFakeServices(): Promise<FakeServices> {
    const files = new FakeFileStore()
    return {
        database: createSqlJsConnection(await initSqlJs()),
        ballTracker: new CannedBallTracker(path => files.addFile(path)),
        camera: createFakeCamera(files),
        VideoPlayer: createFakeVideoPlayer(),
        picker: new FakePicker(files),
        files,
        sharing: new FakeSharing(files),
        keyValueStore: new FakeKeyValueStore(),
        system: new FakeSystem(),
    }
}
