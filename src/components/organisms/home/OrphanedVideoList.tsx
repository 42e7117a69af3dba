import { useIsFocused } from '@react-navigation/native'
import type { JSX } from 'react'
import { useListOrphanedVideosQuery } from '@/store'
import { OrphanedVideoNotice } from './OrphanedVideoNotice'

/** Offers back the videos that belong to no set. */
export function OrphanedVideoList(): JSX.Element {
    // A video that is being filmed or imported on another screen has no set yet either.
    const isFocused = useIsFocused()
    const { currentData: videos = [] } = useListOrphanedVideosQuery(undefined, {
        skip: !isFocused,
        refetchOnMountOrArgChange: true,
    })
    return (
        <>
            {videos.map(video => (
                <OrphanedVideoNotice key={video.name} video={video} />
            ))}
        </>
    )
}
