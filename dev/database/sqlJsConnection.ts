import type { Database, SqlJsStatic } from 'sql.js'
import type {
    DatabaseConnection,
    SqlStatement,
    SqlValue,
} from '@/services/device/databaseConnection'

export interface SqlJsConnection extends DatabaseConnection {
    /** Returns the content of the database file. */
    exportFile(): Uint8Array
    close(): void
}

function runStatement(database: Database, { sql, params }: SqlStatement): SqlValue[][] {
    const statement = database.prepare(sql, params)
    try {
        const rows: SqlValue[][] = []
        while (statement.step()) {
            rows.push(statement.get())
        }
        return rows
    } finally {
        statement.free()
    }
}

/** Opens an in-memory database, which is empty unless `file` holds an exported one. */
export function createSqlJsConnection(sqlJs: SqlJsStatic, file?: Uint8Array): SqlJsConnection {
    const database = new sqlJs.Database(file)
    database.run('PRAGMA foreign_keys = ON')

    return {
        queryRows: async statement => runStatement(database, statement),
        async executeBatch(statements) {
            database.run('BEGIN')
            try {
                statements.forEach(statement => runStatement(database, statement))
                database.run('COMMIT')
            } catch (error) {
                database.run('ROLLBACK')
                throw error
            }
        },
        exportFile() {
            const content = database.export()
            // sql.js reopens the database to export it, which resets its pragmas.
            database.run('PRAGMA foreign_keys = ON')
            return content
        },
        close: () => database.close(),
    }
}
