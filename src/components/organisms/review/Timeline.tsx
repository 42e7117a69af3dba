import type { JSX } from 'react'
import { Scrubber } from '@/components/organisms/video/Scrubber'
import { TimeLabel } from '@/components/organisms/video/TimeLabel'
import { usePlaybackTime } from '@/hooks/playback/playbackClock'
import type { Playback } from '@/hooks/playback/usePlayback'
import { GoalMarks, type GoalMarksProps } from './GoalMarks'

export interface TimelineProps extends GoalMarksProps {
    playback: Playback
}

/** The video time and the scrubber, for a row. It renders on each tick of the playback clock. */
export function Timeline({ set, goals, playback }: TimelineProps): JSX.Element {
    const tMs = usePlaybackTime(playback.clock)
    return (
        <>
            <TimeLabel tMs={tMs} />
            <Scrubber label="Video position" bounds={set} tMs={tMs} onChange={playback.seekTo}>
                <GoalMarks set={set} goals={goals} />
            </Scrubber>
        </>
    )
}
