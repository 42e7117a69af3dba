import { Column, is, type SQL } from 'drizzle-orm'

/** A field that is not a column must select JSON text. */
type Fields = Record<string, Column | SQL>

interface SelectQuery<Row> extends PromiseLike<Row[]> {
    values(): Promise<unknown[][]>
}

/**
 * Runs a `query` that selects `fields`. It replaces drizzle's row mapping, which inspects the field's
 * class for every cell and takes half the time of a long list in an interpreter.
 */
export async function readRows<Row>(fields: Fields, query: SelectQuery<Row>): Promise<Row[]> {
    const keys = Object.keys(fields)
    const decoders = Object.values(fields).map(field =>
        is(field, Column)
            ? field.mapFromDriverValue.bind(field)
            : (json: unknown): unknown => JSON.parse(json as string),
    )
    return (await query.values()).map(values => {
        const row: Record<string, unknown> = {}
        for (let index = 0; index < keys.length; index++) {
            row[keys[index]] = values[index] === null ? null : decoders[index](values[index])
        }
        return row as Row
    })
}
