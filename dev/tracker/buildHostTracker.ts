import { spawnSync } from 'node:child_process'
import path from 'node:path'

// npm runs every script in the repository's root.
const BUILD_SCRIPT_PATH = path.resolve('modules/ball-tracker/build_host.cmake')
const EXECUTABLE_PATH = path.resolve('build/host/ball-tracker')

const PREREQUISITES = `It needs CMake 3.19, a C++20 compiler, pkg-config and the development libraries of FFmpeg 5.1 or later.
  Debian, Ubuntu: sudo apt install cmake g++ make pkg-config libavformat-dev libavcodec-dev libswscale-dev
  macOS:          brew install cmake pkg-config ffmpeg`

let isBuilt = false

/** Brings the host tracker up to date, once per process, and returns the executable's path. */
export function buildHostTracker(): string {
    if (isBuilt) {
        return EXECUTABLE_PATH
    }
    const build = spawnSync('cmake', ['-DNAME=host', '-P', BUILD_SCRIPT_PATH], {
        encoding: 'utf8',
    })
    if (build.status !== 0) {
        const output = build.error?.message ?? build.stdout + build.stderr
        throw new Error(`${output}\nThe host tracker could not be built. ${PREREQUISITES}`)
    }
    isBuilt = true
    return EXECUTABLE_PATH
}
