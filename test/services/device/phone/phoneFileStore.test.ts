import { phoneFileStore } from '@/services/device/phone/phoneFileStore'
import { entries, mkdir } from './fakeNativeFileSystem'

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeNativeFileSystem'))

beforeEach(() => entries.clear())

test.each(['videos', 'database'])('the %s directory is excluded from backup', async name => {
    await phoneFileStore.createDirectories()

    expect(mkdir).toHaveBeenCalledWith(`/documents/${name}`, { NSURLIsExcludedFromBackupKey: true })
})

test('listing leaves out directories', async () => {
    entries.set('/documents/a.mp4', 12).set('/documents/videos', 'directory')

    expect(await phoneFileStore.listFiles('/documents')).toEqual([
        { name: 'a.mp4', sizeBytes: 12, modifiedAt: 1_000 },
    ])
})

test('deleting a missing file succeeds', async () => {
    await expect(phoneFileStore.deleteFile('/documents/a.mp4')).resolves.toBeUndefined()
})

test('moving replaces an existing destination', async () => {
    entries.set('/tmp/new.png', 2).set('/caches/old.png', 1)

    await phoneFileStore.moveFile('/tmp/new.png', '/caches/old.png')

    expect([...entries]).toEqual([['/caches/old.png', 2]])
})

test('a display URI escapes reserved characters', () => {
    expect(phoneFileStore.getDisplayUri('/caches/set #1.png')).toBe('file:///caches/set%20%231.png')
})
