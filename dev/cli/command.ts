import path from 'node:path'
import { TrackerError } from '@/services/device/ballTracker'

/** npm runs a script in the repository's root and keeps the caller's directory in INIT_CWD. */
export function resolveCallerPath(filePath: string): string {
    return path.resolve(process.env.INIT_CWD ?? '.', filePath)
}

/** Returns the only positional argument as an absolute path. */
export function getVideoPath(positionals: string[], usage: string): string {
    if (positionals.length !== 1) {
        throw new Error(`expected one VIDEO argument, got ${positionals.length}\nUsage: ${usage}`)
    }
    return resolveCallerPath(positionals[0])
}

export function describeError(error: unknown): string {
    if (error instanceof TrackerError) {
        return `${error.code}: ${error.message}`
    }
    return error instanceof Error ? error.message : String(error)
}

/** Reports a failure of `command` on stderr, without a stack trace, and exits with 1. */
export function runCommand(command: () => Promise<void>): void {
    command().catch((error: unknown) => {
        console.error(`Error: ${describeError(error)}`)
        process.exitCode = 1
    })
}
