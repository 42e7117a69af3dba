import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'
import { phonePicker } from '@/services/device/phone/phonePicker'
import { entries } from './fakeNativeFileSystem'

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeNativeFileSystem'))
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }))
jest.mock('@react-native-documents/picker', () => ({
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error: object) => 'code' in error,
}))

const COPY_DIRECTORY = '/caches/0B6E2F4C-3D1A-4E5B-8C7D-9A0B1C2D3E4F'

beforeEach(() => {
    entries.clear()
    ;(pick as jest.Mock).mockResolvedValue([{ uri: 'content://backup' }])
})

test('a picked video has its decoded path and its size', async () => {
    entries.set('/tmp/club night.mov', 500)
    jest.mocked(launchImageLibrary).mockResolvedValue({
        assets: [{ uri: 'file:///tmp/club%20night.mov' }],
    })

    expect(await phonePicker.pickVideo()).toEqual({
        status: 'picked',
        path: '/tmp/club night.mov',
        sizeBytes: 500,
    })
})

test.each([
    ['cancelled', { didCancel: true }],
    ['denied', { errorCode: 'permission' as const }],
])('the video picker reports the status %s', async (status, response) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response)

    expect(await phonePicker.pickVideo()).toEqual({ status })
})

test('any other error of the video picker rejects', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' })

    await expect(phonePicker.pickVideo()).rejects.toThrow('errorCode=others')
})

test('a picked document is the local copy', async () => {
    const path = `${COPY_DIRECTORY}/document`
    entries.set(path, 40)
    jest.mocked(keepLocalCopy).mockResolvedValue([
        { status: 'success', sourceUri: 'content://backup', localUri: `file://${path}` },
    ])

    expect(await phonePicker.pickDocument()).toEqual({ status: 'picked', path, sizeBytes: 40 })
})

test('a failed document copy rejects', async () => {
    jest.mocked(keepLocalCopy).mockResolvedValue([
        { status: 'error', sourceUri: 'content://backup', copyError: 'disk full' },
    ])

    await expect(phonePicker.pickDocument()).rejects.toThrow('disk full')
})

test('cancelling the document picker is no error', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' })

    expect(await phonePicker.pickDocument()).toEqual({ status: 'cancelled' })
})

test('only the pickers’ copies are deleted', async () => {
    const keptPaths = ['/tmp/summary.png', '/documents/videos/set.mp4']
    const copyPaths = ['/tmp/rn_image_picker_lib_temp_1.webm', '/tmp/IMG_0042.MOV']
    for (const path of [...keptPaths, ...copyPaths]) entries.set(path, 1)
    entries.set(COPY_DIRECTORY, 'directory').set('/caches/fivebar', 'directory')

    await phonePicker.deleteCopies()

    expect([...entries.keys()]).toEqual([...keptPaths, '/caches/fivebar'])
})
