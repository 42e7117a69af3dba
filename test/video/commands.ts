import assert from 'node:assert/strict'
import { spawnSync, type SpawnSyncReturns } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after } from 'node:test'
import type { VideoAnalysis } from '../../dev/cli/videoAnalysis'
import { SAMPLE_CALIBRATION_PATH } from './variants'

/** Includes the first build of the tracker. */
const COMMAND_TIMEOUT_MS = 600_000

/** The directory is removed after the calling file's tests. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(path.join(tmpdir(), 'fivebar-video-'))
    after(() => rmSync(directory, { recursive: true }))
    return directory
}

export function runScript(
    scriptName: 'analyze' | 'suggest-corners',
    scriptArguments: string[],
    callerDirectory = process.cwd(),
): SpawnSyncReturns<string> {
    return spawnSync(
        'npm',
        ['run', '--silent', '--prefix', process.cwd(), scriptName, '--', ...scriptArguments],
        { cwd: callerDirectory, encoding: 'utf8', timeout: COMMAND_TIMEOUT_MS },
    )
}

/** Runs `npm run analyze` with the sample's calibration, and returns its output file. */
export function analyzeFile(videoPath: string): VideoAnalysis {
    const outputPath = `${videoPath}.json`
    const options = ['--calibration', SAMPLE_CALIBRATION_PATH, '--output', outputPath]
    const { status, stderr } = runScript('analyze', [videoPath, ...options])
    assert.equal(status, 0, stderr)
    return JSON.parse(readFileSync(outputPath, 'utf8'))
}
