import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { dependencies } from '../../package.json'

const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/

interface IndexedSourceMap {
    sections: { map: { sources: string[] } }[]
}

function listBundledSources(): string[] {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'fivebar-licenses-'))
    const sourceMapPath = join(outputDirectory, 'index.map')
    const options = {
        '--platform': 'android',
        '--dev': 'false',
        '--minify': 'false',
        '--entry-file': 'index.js',
        '--bundle-output': join(outputDirectory, 'index.js'),
        '--sourcemap-output': sourceMapPath,
    }
    try {
        execFileSync('npx', ['react-native', 'bundle', ...Object.entries(options).flat()])
        const { sections }: IndexedSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
        return sections.flatMap(section => section.map.sources)
    } finally {
        rmSync(outputDirectory, { recursive: true })
    }
}

/** Returns the directories of the app's dependencies and of every package in its release bundle. */
export function listShippedPackages(): string[] {
    const directDirectories = Object.entries(dependencies)
        .filter(([, version]) => !version.startsWith('file:'))
        .map(([name]) => resolve('node_modules', name))
    const bundledDirectories = listBundledSources().flatMap(
        path => path.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
    )
    return [...directDirectories, ...bundledDirectories]
}
