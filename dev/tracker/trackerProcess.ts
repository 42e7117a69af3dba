import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { arrayBuffer } from 'node:stream/consumers'
import {
    TrackerError,
    type TrackerErrorCode,
    type TrackingProgress,
} from '@/services/device/ballTracker'

/** One line of stderr, as modules/ball-tracker/host/cli/json_output.cpp writes it. */
interface TrackerMessage {
    result?: unknown
    progress?: TrackingProgress
    error?: { code: TrackerErrorCode; message: string }
}

interface TrackerOutput {
    result: unknown
    stdout: ArrayBuffer
}

export interface TrackerProcess {
    output: Promise<TrackerOutput>
    pause(): void
    resume(): void
    cancel(): void
}

/** Runs one command of the host tracker. `output` rejects with a `TrackerError`. */
export function spawnTracker(
    executablePath: string,
    commandArguments: (string | number)[],
    onProgress?: (progress: TrackingProgress) => void,
): TrackerProcess {
    const child = spawn(executablePath, commandArguments.map(String))
    const diagnostics: string[] = []
    const outcome: TrackerMessage = {}

    // A command that races with the process's exit fails with EPIPE.
    child.stdin.on('error', error => diagnostics.push(error.message))
    createInterface({ input: child.stderr }).on('line', line => {
        if (!line.startsWith('{')) {
            diagnostics.push(line)
            return
        }
        const message: TrackerMessage = JSON.parse(line)
        Object.assign(outcome, message)
        if (message.progress) {
            onProgress?.(message.progress)
        }
    })

    async function collectOutput(): Promise<TrackerOutput> {
        const [stdout] = await Promise.all([arrayBuffer(child.stdout), once(child, 'close')])
        if (outcome.error) {
            throw new TrackerError(outcome.error.code, outcome.error.message)
        }
        if (child.exitCode !== 0) {
            const status = `exitCode=${child.exitCode} signal=${child.signalCode}`
            throw new TrackerError(
                'decoderLost',
                [`the host tracker ended with ${status}`, ...diagnostics].join('\n'),
            )
        }
        return { result: outcome.result, stdout }
    }

    function sendCommand(command: 'p' | 'r'): void {
        if (child.stdin.writable) {
            child.stdin.write(command)
        }
    }

    return {
        output: collectOutput(),
        pause: () => sendCommand('p'),
        resume: () => sendCommand('r'),
        cancel: () => child.stdin.end(),
    }
}
