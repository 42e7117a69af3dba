import { AppError } from '@/services/appError'
import type { DatabaseConnection } from '@/services/device/databaseConnection'
import { MIGRATIONS } from './migrations'

/**
 * Applies the migrations after `PRAGMA user_version` in one transaction, so that a failure leaves
 * the database as it was.
 */
export async function migrateDatabase(
    connection: DatabaseConnection,
    migrations: readonly string[][] = MIGRATIONS,
): Promise<void> {
    const rows = await connection.queryRows({ sql: 'PRAGMA user_version', params: [] })
    const version = Number(rows[0][0])
    if (version > migrations.length) {
        throw new AppError(
            'databaseTooNew',
            `user_version ${version} exceeds the latest migration ${migrations.length}`,
        )
    }
    if (version < migrations.length) {
        const statements = [
            ...migrations.slice(version).flat(),
            `PRAGMA user_version = ${migrations.length}`,
        ]
        await connection.executeBatch(statements.map(sql => ({ sql, params: [] })))
    }
}
