import path from 'node:path'

// Stands in for @dr.pogodin/react-native-fs, and rejects in the cases where it does on iOS.
export const DocumentDirectoryPath = '/documents'
export const CachesDirectoryPath = '/caches'
export const TemporaryDirectoryPath = '/tmp'

/** A file's size in bytes, or 'directory'. */
export const entries = new Map<string, number | 'directory'>()

export const mkdir = jest.fn(async (directory: string) => {
    entries.set(directory, 'directory')
})

export async function exists(filePath: string): Promise<boolean> {
    return entries.has(filePath)
}

export async function stat(filePath: string): Promise<{ size: number | 'directory' }> {
    const size = entries.get(filePath)
    if (size === undefined) throw new Error(`ENOENT: ${filePath}`)
    return { size }
}

export async function unlink(filePath: string): Promise<void> {
    await stat(filePath)
    entries.delete(filePath)
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (entries.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`)
    entries.set(destinationPath, (await stat(sourcePath)).size)
    entries.delete(sourcePath)
}

export async function readDir(directory: string): Promise<object[]> {
    return [...entries]
        .filter(([filePath]) => path.dirname(filePath) === directory)
        .map(([filePath, size]) => ({
            name: path.basename(filePath),
            path: filePath,
            size,
            mtime: new Date(1_000),
            isFile: () => size !== 'directory',
            isDirectory: () => size === 'directory',
        }))
}
