import { computeTableToImage, projectPoint, Track } from '@/analysis'
import type { Corners } from '@/types'
import truth from './sample-set.truth.json'

export const SAMPLE_CORNERS = truth.corners as Corners
export const SAMPLE_DURATION_MS = truth.durationMs
export const SAMPLE_FPS = truth.fps

const ACTIVITY_IN_PLAY = 0.5

/** Returns the exact track of the sample video, as a faultless tracker would report it. */
export function createSampleTrack(): Track {
    const tableToImage = computeTableToImage(SAMPLE_CORNERS)
    return Track.fromFrames(
        truth.ball.map(({ tMs, x, y, inPlay }) => {
            const imagePosition = projectPoint(tableToImage, { x, y })
            return {
                tMs,
                x,
                y,
                imageX: imagePosition.x,
                imageY: imagePosition.y,
                confidence: inPlay ? 1 : 0,
                tableActivity: inPlay ? ACTIVITY_IN_PLAY : 0,
            }
        }),
    )
}
