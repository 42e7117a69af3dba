import * as fs from '@dr.pogodin/react-native-fs'

// The library's own UTF-8 mode converts byte by byte in JavaScript, which needs seconds and tens of
// times the file's size in memory for a large backup. These conversions are built into Hermes.
declare function atob(base64: string): string
declare function btoa(bytes: string): string

/** Bounds what the native side holds at once. */
const CHUNK_BYTES = 1_000_000

/** Rejects a file that is not UTF-8. */
export async function readText(path: string): Promise<string> {
    const { size } = await fs.stat(path)
    const chunks: string[] = []
    for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
        chunks.push(escape(atob(await fs.read(path, CHUNK_BYTES, offset, 'base64'))))
    }
    return decodeURIComponent(chunks.join(''))
}

export async function writeText(path: string, text: string): Promise<void> {
    const bytes = unescape(encodeURIComponent(text))
    await fs.writeFile(path, '', 'base64')
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        await fs.appendFile(path, btoa(bytes.slice(offset, offset + CHUNK_BYTES)), 'base64')
    }
}
