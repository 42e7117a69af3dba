import initSqlJs from 'sql.js'
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url'
import type { DatabaseConnection } from '@/services/device/databaseConnection'
import { createSqlJsConnection } from '../../database/sqlJsConnection'
import { DATABASE_PATH } from '../devicePaths'
import { callServer, downloadFile, uploadFile } from '../serverClient'
import { assertWritable } from './assertWritable'

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace|vacuum)\b/i

async function loadDatabaseFile(): Promise<Uint8Array | undefined> {
    const hasFile = await callServer<boolean>('hasFile', DATABASE_PATH)
    return hasFile ? (await downloadFile(DATABASE_PATH)).bytes() : undefined
}

/** A sql.js database whose file is saved to the server before each write resolves. */
export async function openPreviewDatabase(): Promise<DatabaseConnection> {
    const [sqlJs, file] = await Promise.all([
        initSqlJs({ locateFile: () => wasmUrl }),
        loadDatabaseFile(),
    ])
    const connection = createSqlJsConnection(sqlJs, file)

    // The lock keeps the uploads in the order of their writes.
    function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
        return navigator.locks.request(DATABASE_PATH, async () => {
            assertWritable('database')
            const result = await write()
            await uploadFile(DATABASE_PATH, new Blob([connection.exportFile().slice()]))
            return result
        })
    }

    return {
        queryRows: statement =>
            WRITE_STATEMENT_PATTERN.test(statement.sql)
                ? runWrite(() => connection.queryRows(statement))
                : connection.queryRows(statement),
        executeBatch: statements => runWrite(() => connection.executeBatch(statements)),
    }
}
