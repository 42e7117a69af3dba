import { deleteOrphanedVideo } from '@/services/data/recordings/deleteOrphanedVideo'
import { listOrphanedVideos } from '@/services/data/recordings/listOrphanedVideos'
import { createSet } from '@/services/data/sets/createSet'
import { importVideo } from '@/services/data/sets/importVideo'
import { TrackerError, type VideoInfo } from '@/services/device/ballTracker'
import type { GameSet } from '@/types'
import { buildTeams, competitionFactory, setupFactory } from '../../factories'
import { listVideoNames, recordVideo, startTestApp, type TestApp } from './testApp'

const setup = setupFactory.build()
let app: TestApp

beforeEach(async () => {
    app = await startTestApp()
})

function createSetOfVideo(videoInfo: Partial<VideoInfo> = {}): Promise<GameSet> {
    Object.assign(app.services.ballTracker.videoInfo, videoInfo)
    return createSet(app, { setup, fileName: recordVideo(app) })
}

describe('createSet', () => {
    it('stores a calibrating set that spans the video', async () => {
        const set = await createSetOfVideo({ durationMs: 60_000 })

        expect(await app.repositories.sets.list()).toEqual([
            { ...set, ...setup, status: 'calibrating', startMs: 0, endMs: 60_000 },
        ])
    })

    it("takes the video's own date", async () => {
        const recordedAt = Date.UTC(2025, 4, 17)

        expect(await createSetOfVideo({ recordedAt })).toMatchObject({ recordedAt })
    })

    it("takes the file's date when the video states none", async () => {
        app.services.files.addFile('/documents/videos/old.mp4', { modifiedAt: 5000 })

        expect(await createSet(app, { setup, fileName: 'old.mp4' })).toMatchObject({
            recordedAt: 5000,
        })
    })

    it('dates a set by its start when the video states the end of the recording', async () => {
        const endedAt = Date.UTC(2025, 4, 17)
        const { ballTracker, files } = app.services
        Object.assign(ballTracker.videoInfo, { recordedAt: endedAt, durationMs: 60_000 })
        files.addFile('/documents/videos/new.mp4', { modifiedAt: endedAt })

        expect(await createSet(app, { setup, fileName: 'new.mp4' })).toMatchObject({
            recordedAt: endedAt - 60_000,
        })
    })

    it('remembers the setup', async () => {
        await createSetOfVideo()

        expect(await app.repositories.preferences.load()).toMatchObject({ lastSetup: setup })
    })

    it.each([
        [{ durationMs: 19_999 }, 'videoTooShort'],
        [{ durationMs: 7_200_001 }, 'videoTooLong'],
        [{ fps: 28.9 }, 'frameRateTooLow'],
        [{ widthPx: 7680, heightPx: 4320 }, 'videoTooLarge'],
    ])('refuses %j as %s', async (videoInfo, code) => {
        await expect(createSetOfVideo(videoInfo)).rejects.toMatchObject({ code })
    })

    it.each([
        { durationMs: 20_000 },
        { durationMs: 7_200_000 },
        { fps: 29 },
        { widthPx: 2160, heightPx: 4096 },
    ])('accepts %j', async videoInfo => {
        expect(await createSetOfVideo(videoInfo)).toMatchObject({ status: 'calibrating' })
    })

    it('keeps a refused recording as an orphaned video', async () => {
        await Promise.allSettled([createSetOfVideo({ fps: 24 })])

        expect(await listOrphanedVideos(app)).toHaveLength(1)
    })

    it('leaves the set without a match if its match has been deleted', async () => {
        const staleSetup = { ...setup, competitionId: competitionFactory.build().id }

        const set = await createSet(app, { setup: staleSetup, fileName: recordVideo(app) })

        expect(set.competitionId).toBeNull()
    })

    it('refuses a player on both teams', async () => {
        const invalidSetup = { ...setup, teams: buildTeams(['a', 'b'], ['b', 'c']) }

        await expect(
            createSet(app, { setup: invalidSetup, fileName: recordVideo(app) }),
        ).rejects.toThrow('A player cannot be on both teams')
    })
})

describe('importVideo', () => {
    it("leaves only the app's own copy", async () => {
        app.services.picker.queueVideo()

        await importVideo(app, setup)

        expect(app.services.files.listPaths()).toEqual([
            expect.stringMatching(/^\/documents\/videos\/.+\.mp4$/),
        ])
    })

    it('leaves no copy of an unreadable video', async () => {
        app.services.picker.queueVideo()
        jest.spyOn(app.services.ballTracker, 'probeVideo').mockRejectedValue(
            new TrackerError('unreadableVideo', 'no video stream'),
        )

        await expect(importVideo(app, setup)).rejects.toMatchObject({ code: 'unreadableVideo' })
        expect(app.services.files.listPaths()).toEqual([])
    })

    it('returns null when the user cancels', async () => {
        expect(await importVideo(app, setup)).toBeNull()
    })

    it('reports denied library access', async () => {
        app.services.picker.isLibraryDenied = true

        await expect(importVideo(app, setup)).rejects.toMatchObject({ code: 'libraryAccessDenied' })
    })
})

describe('orphaned videos', () => {
    it('survive a restart', async () => {
        const name = recordVideo(app)

        expect(await listOrphanedVideos(await startTestApp(app.services))).toMatchObject([{ name }])
    })

    it('are deleted on request', async () => {
        await deleteOrphanedVideo(app, recordVideo(app))

        expect(await listVideoNames(app)).toEqual([])
    })

    it('are not deleted once a set has taken them', async () => {
        const fileName = recordVideo(app)
        await createSet(app, { setup, fileName })

        await deleteOrphanedVideo(app, fileName)

        expect(await listVideoNames(app)).toEqual([fileName])
    })
})
