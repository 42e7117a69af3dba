import sumBy from 'lodash/sumBy'
import type { AppContext } from '@/services/data/appContext'

export interface StorageSummary {
    /** Videos that wait for review, orphaned ones included. */
    videoCount: number
    videoBytes: number
    freeBytes: number
    doneSetCount: number
    unfinishedSetCount: number
    playerCount: number
    competitionCount: number
}

export async function loadStorageSummary(context: AppContext): Promise<StorageSummary> {
    const { files } = context.services
    const { sets, players, competitions } = context.repositories
    const videos = await files.listFiles(files.videoDirectory)
    const doneSetCount = (await sets.listIds({ status: 'done' })).length
    return {
        videoCount: videos.length,
        videoBytes: sumBy(videos, video => video.sizeBytes),
        freeBytes: await files.getFreeBytes(),
        doneSetCount,
        unfinishedSetCount: (await sets.listIds()).length - doneSetCount,
        playerCount: (await players.list()).length,
        competitionCount: (await competitions.list()).length,
    }
}
