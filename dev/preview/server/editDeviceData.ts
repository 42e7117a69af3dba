import { readFile } from 'node:fs/promises'
import initSqlJs from 'sql.js'
import { type AppContext, createAppContext } from '@/services/data/appContext'
import { migrateDatabase } from '@/services/local/migrateDatabase'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { createSqlJsConnection } from '../../database/sqlJsConnection'
import { DATABASE_PATH } from '../devicePaths'
import type { DeviceStorage } from './deviceStorage'

/**
 * Runs `edit` on the device's database while the app is stopped. The context's other services are
 * fakes, so that only its database writes last.
 */
export async function editDeviceData<Result>(
    storage: DeviceStorage,
    edit: (context: AppContext) => Promise<Result>,
): Promise<Result> {
    await storage.createDirectories()
    const hasFile = await storage.hasFile(DATABASE_PATH)
    const file = hasFile ? await readFile(storage.resolvePath(DATABASE_PATH)) : undefined
    const database = createSqlJsConnection(await initSqlJs(), file)
    try {
        await migrateDatabase(database)
        const result = await edit(createAppContext({ ...(await createFakeServices()), database }))
        await storage.writeFile(DATABASE_PATH, database.exportFile())
        return result
    } finally {
        database.close()
    }
}
