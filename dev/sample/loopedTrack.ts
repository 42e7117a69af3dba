import { Track } from '@/analysis'
import { createSampleTrack, SAMPLE_DURATION_MS } from './sampleTrack'

/** Returns the sample's track `loopCount` times in a row. */
export function createLoopedTrack(loopCount: number): Track {
    const track = createSampleTrack()
    return Track.fromFrames(
        Array.from({ length: track.frameCount * loopCount }, (_, index) => {
            const frame = track.getFrame(index % track.frameCount)
            const offsetMs = Math.floor(index / track.frameCount) * SAMPLE_DURATION_MS
            return { ...frame, tMs: frame.tMs + offsetMs }
        }),
    )
}
