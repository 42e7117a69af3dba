import { accessSync, constants, writeFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import type { BallTracker, VideoInfo } from '@/services/device/ballTracker'
import type { Calibration } from '@/types'
import { createHostBallTracker } from '../tracker/hostBallTracker'
import { readCalibrationFile } from './calibrationFile'
import { getVideoPath, resolveCallerPath, runCommand } from './command'
import { formatSummary } from './summary'
import { analyzeVideo } from './videoAnalysis'

const USAGE = 'npm run analyze -- VIDEO [--calibration FILE] [--output FILE]'

/** Seen from behind a goal, the far end is shorter than this share of the near end. */
const MAX_BEHIND_GOAL_END_RATIO = 0.85

async function suggestCalibration(
    tracker: BallTracker,
    videoPath: string,
    { widthPx, heightPx }: VideoInfo,
): Promise<Calibration> {
    const { corners } = await tracker.suggestCorners(videoPath, 0)
    const endLengthsPx = [
        [corners[0], corners[3]],
        [corners[1], corners[2]],
    ].map(([from, to]) => Math.hypot((to.x - from.x) * widthPx, (to.y - from.y) * heightPx))
    const endRatio = Math.min(...endLengthsPx) / Math.max(...endLengthsPx)
    return {
        corners,
        cameraPosition: endRatio < MAX_BEHIND_GOAL_END_RATIO ? 'behindGoal' : 'overhead',
    }
}

runCommand(async () => {
    const { values: options, positionals } = parseArgs({
        allowPositionals: true,
        options: { calibration: { type: 'string' }, output: { type: 'string' } },
    })
    const videoPath = getVideoPath(positionals, USAGE)
    const outputPath = options.output && resolveCallerPath(options.output)
    if (outputPath) {
        // Fails before the analysis, which can take minutes.
        accessSync(path.dirname(outputPath), constants.W_OK)
    }
    const tracker = createHostBallTracker()
    const video = await tracker.probeVideo(videoPath)
    const calibration = options.calibration
        ? readCalibrationFile(
              resolveCallerPath(options.calibration),
              video.widthPx / video.heightPx,
          )
        : await suggestCalibration(tracker, videoPath, video)
    const analysis = await analyzeVideo(tracker, videoPath, video, calibration)
    if (outputPath) {
        writeFileSync(outputPath, JSON.stringify(analysis))
    }
    console.log(formatSummary(analysis))
})
