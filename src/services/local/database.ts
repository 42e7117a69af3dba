import { eq, getTableColumns, type Query, sql } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import type {
    DatabaseConnection,
    SqlStatement,
    SqlValue,
} from '@/services/device/databaseConnection'

export type Database = SqliteRemoteDatabase

/** Statements that take effect only when they are passed to `Repositories.commit`. */
export type Write = SqlStatement[]

export function createDatabase(connection: DatabaseConnection): Database {
    return drizzle(async (text, params) => ({
        rows: await connection.queryRows({ sql: text, params }),
    }))
}

export function prepareWrite(query: { toSQL(): Query }): Write {
    const { sql: text, params } = query.toSQL()
    return [{ sql: text, params: params as SqlValue[] }]
}

/**
 * Returns a function that prepares the insertion of a row, or its update if the key exists. The SQL
 * is built once, because building it for each row would dominate the restore of a backup.
 */
export function createUpsert<Table extends SQLiteTable>(
    database: Database,
    table: Table,
): (row: Table['$inferSelect']) => Write {
    const columns = Object.entries(getTableColumns(table))
    const placeholders = columns.map(([key]) => sql.placeholder(key))
    const assignments = columns
        .filter(([, column]) => !column.primary)
        .map(([, { name }]) => sql`${sql.identifier(name)} = excluded.${sql.identifier(name)}`)
    const names = columns.map(([, { name }]) => sql.identifier(name))
    const { sql: text } = database
        .run(
            sql`insert into ${table} ${names} values ${placeholders}
                on conflict do update set ${sql.join(assignments, sql`, `)}`,
        )
        .getQuery()

    return row => {
        const params = columns.map(([key, column]) =>
            row[key] === null ? null : column.mapToDriverValue(row[key]),
        )
        return [{ sql: text, params: params as SqlValue[] }]
    }
}

/** Returns a function that prepares the deletion of the rows in which `column` holds a key. */
export function createDelete(database: Database, column: SQLiteColumn): (key: string) => Write {
    const { sql: text } = database
        .delete(column.table)
        .where(eq(column, sql.placeholder('key')))
        .toSQL()
    return key => [{ sql: text, params: [key] }]
}
