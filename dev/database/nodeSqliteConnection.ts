import { DatabaseSync } from 'node:sqlite'
import type {
    DatabaseConnection,
    SqlStatement,
    SqlValue,
} from '@/services/device/databaseConnection'

/** Native SQLite, as on a phone. It also works in `node --jitless`, which has no WebAssembly. */
export function createNodeSqliteConnection(path: string): DatabaseConnection {
    const database = new DatabaseSync(path, { enableForeignKeyConstraints: true })

    function runStatement({ sql, params }: SqlStatement): SqlValue[][] {
        const statement = database.prepare(sql)
        statement.setReturnArrays(true)
        return statement.all(...params) as unknown as SqlValue[][]
    }

    return {
        queryRows: async statement => runStatement(statement),
        async executeBatch(statements) {
            database.exec('BEGIN')
            try {
                statements.forEach(runStatement)
                database.exec('COMMIT')
            } catch (error) {
                database.exec('ROLLBACK')
                throw error
            }
        },
    }
}
