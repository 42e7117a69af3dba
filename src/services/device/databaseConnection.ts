export type SqlValue = string | number | Uint8Array | null

export interface SqlStatement {
    sql: string
    params: SqlValue[]
}

/** An open SQLite database with foreign keys on. */
export interface DatabaseConnection {
    /** Returns each row as its column values in order. */
    queryRows(statement: SqlStatement): Promise<SqlValue[][]>
    /** Runs the statements in one transaction, and rolls back if any fails. */
    executeBatch(statements: SqlStatement[]): Promise<void>
}
