import { type DB, open, type Scalar } from '@op-engineering/op-sqlite'
import type { DatabaseConnection, SqlValue } from '@/services/device/databaseConnection'
import { DATABASE_DIRECTORY } from './directories'

function openDatabase(): DB {
    const database = open({ name: 'fivebar.sqlite', location: DATABASE_DIRECTORY })
    database.executeSync('PRAGMA foreign_keys = ON')
    return database
}

/** op-sqlite returns a blob as an ArrayBuffer. SQLite itself has no boolean. */
function convertValue(value: Scalar): SqlValue {
    return value instanceof ArrayBuffer ? new Uint8Array(value) : (value as SqlValue)
}

/** Opens the database on first use, so that a failure reaches the caller as a rejection. */
export function createPhoneDatabase(): DatabaseConnection {
    let database: DB | undefined
    const getDatabase = (): DB => (database ??= openDatabase())

    return {
        async queryRows({ sql, params }) {
            const { rawRows } = await getDatabase().executeRaw(sql, params)
            return rawRows.map(row => row.map(convertValue))
        },
        async executeBatch(statements) {
            // op-sqlite rejects an empty batch.
            if (statements.length === 0) {
                return
            }
            // Each parameter list is nested, because op-sqlite mistakes a flat list that starts
            // with a blob for a list of lists.
            await getDatabase().executeBatch(statements.map(({ sql, params }) => [sql, [params]]))
        },
    }
}
