import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, renameSync } from 'node:fs'
import path from 'node:path'
import { SAMPLE_VIDEO_PATH } from '../../dev/preview/server/deviceStorage'

export { SAMPLE_VIDEO_PATH }

const VIDEO_CACHE_DIRECTORY = path.resolve('.preview/videos')

/** Converts the looped sample with FFmpeg's `outputOptions`, and returns the cached file's path. */
export function createSampleVariant(
    durationSeconds: number,
    outputOptions = ['-c', 'copy'],
): string {
    const options = ['-t', String(durationSeconds), ...outputOptions]
    const name = createHash('sha1').update(options.join(' ')).digest('hex')
    const outputPath = path.join(VIDEO_CACHE_DIRECTORY, `${name}.mp4`)
    if (!existsSync(outputPath)) {
        // Another worker may be writing the same variant.
        const temporaryPath = `${outputPath}.${process.pid}.mp4`
        const input = ['-v', 'error', '-stream_loop', '-1', '-i', SAMPLE_VIDEO_PATH]
        mkdirSync(VIDEO_CACHE_DIRECTORY, { recursive: true })
        execFileSync('ffmpeg', [...input, ...options, temporaryPath])
        renameSync(temporaryPath, outputPath)
    }
    return outputPath
}

/** The 45-second sample four times over. */
export function createThreeMinuteVideo(): string {
    return createSampleVariant(180)
}
