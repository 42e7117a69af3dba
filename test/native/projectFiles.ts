import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'

export const PROJECT_ROOT = path.resolve(__dirname, '../..')

export interface AutolinkedLibrary {
    platforms: {
        ios: { podspecPath: string } | null
        android: {
            sourceDir: string
            isPureCxxDependency: boolean
            cxxModuleCMakeListsPath: string
            cxxModuleCMakeListsModuleName: string
            cxxModuleHeaderName: string
        } | null
    }
}

export function readProjectFile(filePath: string): string {
    return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8')
}

/** Lists tracked files only, since a native build leaves its output in the same directories. */
export function listProjectFiles(...patterns: string[]): string[] {
    return execFileSync('git', ['ls-files', ...patterns], { cwd: PROJECT_ROOT, encoding: 'utf8' })
        .trim()
        .split('\n')
}

/** Returns the configuration from which Gradle and CocoaPods autolink. */
export function readAutolinkedLibraries(): Record<string, AutolinkedLibrary> {
    const output = execFileSync('npx', ['react-native', 'config'], {
        cwd: PROJECT_ROOT,
        encoding: 'utf8',
    })
    return JSON.parse(output).dependencies
}
