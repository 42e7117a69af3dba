import { type DB, open } from '@op-engineering/op-sqlite'
import { createPhoneDatabase } from '@/services/device/phone/phoneDatabase'

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeNativeFileSystem'))
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }))

const nativeDatabase = { executeSync: jest.fn(), executeRaw: jest.fn(), executeBatch: jest.fn() }
const STATEMENT = { sql: 'SELECT 1', params: [] }

beforeEach(() => {
    jest.resetAllMocks()
    jest.mocked(open).mockReturnValue(nativeDatabase as unknown as DB)
    nativeDatabase.executeRaw.mockResolvedValue({ rawRows: [] })
})

test('the database opens once, with foreign keys on', async () => {
    const database = createPhoneDatabase()

    await database.queryRows(STATEMENT)
    await database.executeBatch([STATEMENT])

    expect(nativeDatabase.executeSync.mock.calls).toEqual([['PRAGMA foreign_keys = ON']])
})

test('a failure to open rejects, and the next call tries again', async () => {
    jest.mocked(open).mockImplementationOnce(() => {
        throw new Error('disk full')
    })
    const database = createPhoneDatabase()

    await expect(database.queryRows(STATEMENT)).rejects.toThrow('disk full')
    await expect(database.queryRows(STATEMENT)).resolves.toEqual([])
})

test('a blob is returned as a Uint8Array', async () => {
    const blob = Uint8Array.of(1, 2)
    nativeDatabase.executeRaw.mockResolvedValue({ rawRows: [['a', 1, null, blob.buffer]] })

    expect(await createPhoneDatabase().queryRows(STATEMENT)).toEqual([['a', 1, null, blob]])
})

test('each statement of a batch has one nested parameter list', async () => {
    const params = [Uint8Array.of(1), 'id']

    await createPhoneDatabase().executeBatch([{ sql: 'UPDATE', params }])

    expect(nativeDatabase.executeBatch).toHaveBeenCalledWith([['UPDATE', [params]]])
})

test('an empty batch is not sent', async () => {
    await createPhoneDatabase().executeBatch([])

    expect(nativeDatabase.executeBatch).not.toHaveBeenCalled()
})
