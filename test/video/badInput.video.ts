import assert from 'node:assert/strict'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { describe, it } from 'node:test'
import { analyzeFile, createTemporaryDirectory, runScript } from './commands'
import { runFfmpeg, SAMPLE_CALIBRATION_PATH, SAMPLE_VIDEO_PATH } from './variants'

const CLIP_DURATION_MS = 6000

const directory = createTemporaryDirectory()

function writeFile(fileName: string, content: string | Uint8Array): string {
    const filePath = path.join(directory, fileName)
    writeFileSync(filePath, content)
    return filePath
}

function convertSample(fileName: string, outputOptions: string[]): string {
    const filePath = path.join(directory, fileName)
    runFfmpeg(['-i', SAMPLE_VIDEO_PATH, '-t', `${CLIP_DURATION_MS}ms`, ...outputOptions, filePath])
    return filePath
}

/** Asserts exit status 1, with one message on stderr and no stack trace. */
function assertRefused(scriptArguments: string[], expectedMessage: RegExp): void {
    const { status, stdout, stderr } = runScript('analyze', scriptArguments)
    assert.deepEqual({ status, stdout }, { status: 1, stdout: '' })
    assert.match(stderr, expectedMessage)
    assert.doesNotMatch(stderr, /^\s+at /m)
}

const clipPath = convertSample('clip.mp4', ['-c', 'copy', '-movflags', '+faststart'])

describe('an unreadable video', () => {
    const message = /^Error: unreadableVideo: /

    it('is refused when it is missing', () => {
        assertRefused([path.join(directory, 'missing.mp4')], message)
    })

    it('is refused when it is empty', () => {
        assertRefused([writeFile('empty.mp4', '')], message)
    })

    it('is refused when it is text', () => {
        assertRefused([writeFile('text.mp4', 'Not a video.\n'.repeat(1000))], message)
    })

    it('is refused when it holds only audio', () => {
        const audioPath = path.join(directory, 'audio.mp4')
        runFfmpeg(['-f', 'lavfi', '-i', 'sine=duration=1', audioPath])
        assertRefused([audioPath], /^Error: (unreadable|unsupported)Video: /)
    })

    it('is refused when it was cut off before its index', () => {
        const file = readFileSync(convertSample('index-last.mp4', ['-c', 'copy']))
        assertRefused([writeFile('no-index.mp4', file.subarray(0, file.length / 2))], message)
    })
})

describe('a partly readable video', () => {
    it('is analyzed up to where it was cut off', () => {
        const file = readFileSync(clipPath)
        const { track } = analyzeFile(writeFile('cut.mp4', file.subarray(0, file.length * 0.8)))
        assert.ok(track.every(point => point.tMs < CLIP_DURATION_MS))
    })

    it('is analyzed past damaged frames', () => {
        const file = readFileSync(clipPath)
        const middleOffset = Math.floor(file.length / 2)
        file.fill(0xff, middleOffset, middleOffset + 2000)
        const { track } = analyzeFile(writeFile('damaged.mp4', file))
        assert.ok(track.some(point => point.tMs > CLIP_DURATION_MS - 1000))
    })
})

describe('a video without play', () => {
    it('gives a failed analysis without goals', () => {
        const stillPath = convertSample('still.mp4', [
            ...['-vf', 'trim=end_frame=1,loop=-1:1,setpts=N/30/TB'],
            ...['-r', '30', '-preset', 'ultrafast'],
        ])
        const { status, goals } = analyzeFile(stillPath)
        assert.deepEqual({ status, goals }, { status: 'failed', goals: [] })
    })
})

describe('the arguments', () => {
    it("are paths relative to the caller's directory", () => {
        const options = ['--calibration', SAMPLE_CALIBRATION_PATH, '--output', 'relative.json']
        runScript('analyze', [path.basename(clipPath), ...options], directory)
        assert.ok(existsSync(path.join(directory, 'relative.json')))
    })

    it('must name a video', () => {
        assertRefused([], /Usage: npm run analyze/)
    })

    it('must name a calibration with four corners', () => {
        const calibration = JSON.stringify({ cameraPosition: 'overhead', corners: [] })
        assertRefused([clipPath, '--calibration', writeFile('none.json', calibration)], /corners/)
    })
})

describe('suggest-corners', () => {
    it('prints four corners and the frame size, and nothing else', () => {
        const { corners, ...size } = JSON.parse(runScript('suggest-corners', [clipPath]).stdout)
        assert.deepEqual([corners.length, size], [4, { width: 1280, height: 720 }])
    })
})
