import { readText, writeText } from '@/services/device/phone/textFiles'

const mockFile = { content: Buffer.alloc(0) }

jest.mock('@dr.pogodin/react-native-fs', () => ({
    stat: async () => ({ size: mockFile.content.length }),
    read: async (_path: string, length: number, offset: number) =>
        mockFile.content.subarray(offset, offset + length).toString('base64'),
    async writeFile(_path: string, base64: string) {
        mockFile.content = Buffer.from(base64, 'base64')
    },
    async appendFile(_path: string, base64: string) {
        mockFile.content = Buffer.concat([mockFile.content, Buffer.from(base64, 'base64')])
    },
}))

// It has several chunks, whose borders fall inside characters.
const LONG_TEXT = `\uFEFF%41 è${'田𠮷'.repeat(300_000)}`

test('writing replaces the file with the text in UTF-8', async () => {
    mockFile.content = Buffer.from('earlier content')

    await writeText('/caches/backup.json', LONG_TEXT)

    expect(mockFile.content.equals(Buffer.from(LONG_TEXT))).toBe(true)
})

test('reading decodes UTF-8', async () => {
    mockFile.content = Buffer.from(LONG_TEXT)

    expect(await readText('/caches/backup.json')).toBe(LONG_TEXT)
})

test('reading rejects a file in another encoding', async () => {
    mockFile.content = Buffer.from('Inès', 'latin1')

    await expect(readText('/caches/backup.json')).rejects.toThrow('URI malformed')
})
