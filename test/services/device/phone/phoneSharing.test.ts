import { Platform } from 'react-native'
import Share from 'react-native-share'
import { captureRef } from 'react-native-view-shot'
import { phoneSharing } from '@/services/device/phone/phoneSharing'
import { entries } from './fakeNativeFileSystem'

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeNativeFileSystem'))
jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

const REQUEST = { title: 'Set', filePaths: ['/caches/fivebar/set 1.png'], mimeType: 'image/png' }

beforeEach(() => entries.clear())
afterEach(() => jest.restoreAllMocks())

test.each([
    ['a path, as on iOS', '/tmp/shot.png'],
    ['a URI, as on Android', 'file:///tmp/shot.png'],
])('a capture reported as %s moves to the cache directory', async (_form, location) => {
    entries.set('/tmp/shot.png', 1)
    jest.mocked(captureRef).mockResolvedValue(location)

    expect(await phoneSharing.captureView({ current: null })).toBe('/caches/fivebar/shot.png')
    expect([...entries.keys()]).toEqual(['/caches/fivebar/shot.png'])
})

test('a single file is shared as one URI', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' })

    expect(await phoneSharing.openShareSheet(REQUEST)).toBe('shared')
    expect(Share.open).toHaveBeenLastCalledWith(
        expect.objectContaining({ url: 'file:///caches/fivebar/set%201.png' }),
    )
})

test('several files are shared as a list of URIs', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' })

    await phoneSharing.openShareSheet({ ...REQUEST, filePaths: ['/a.csv', '/b.csv'] })

    expect(Share.open).toHaveBeenLastCalledWith(
        expect.objectContaining({ urls: ['file:///a.csv', 'file:///b.csv'] }),
    )
})

test('a dismissal reported by Android is an unknown result', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.mocked(Share.open).mockResolvedValue({ success: false, message: 'CANCELED' })

    expect(await phoneSharing.openShareSheet(REQUEST)).toBe('unknown')
})

test('dismissing the share sheet is no error', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' })

    expect(await phoneSharing.openShareSheet(REQUEST)).toBe('cancelled')
})
