import { getTableConfig } from 'drizzle-orm/sqlite-core'
import { migrateDatabase } from '@/services/local/migrateDatabase'
import { MIGRATIONS } from '@/services/local/migrations'
import * as schema from '@/services/local/schema'
import { playerFactory } from '../../factories'
import { startTestApp, type TestApp } from '../data/testApp'

const player = playerFactory.build()
let app: TestApp

beforeEach(async () => {
    app = await startTestApp()
    await app.repositories.commit([app.repositories.players.prepareSave(player)])
})

function queryRows(sql: string, ...params: string[]): Promise<unknown[][]> {
    return app.services.database.queryRows({ sql, params })
}

it.each(Object.entries(schema))(
    'creates the columns that the schema declares for %s',
    async (_, table) => {
        const { name, columns } = getTableConfig(table)

        expect(
            await queryRows('select name, lower(type), "notnull" from pragma_table_info(?)', name),
        ).toEqual(columns.map(column => [column.name, column.getSQLType(), Number(column.notNull)]))
    },
)

it('applies only the migrations that are new', async () => {
    await migrateDatabase(app.services.database, [
        ...MIGRATIONS,
        ["update players set name = 'Migrated'"],
    ])

    expect(await queryRows('select name from players')).toEqual([['Migrated']])
})

it('keeps the data and the version when a migration fails', async () => {
    const migrations = [...MIGRATIONS, ['drop table players'], ['not sql']]

    await expect(migrateDatabase(app.services.database, migrations)).rejects.toThrow('syntax error')

    expect(await app.repositories.players.list()).toEqual([player])
    expect(await queryRows('pragma user_version')).toEqual([[MIGRATIONS.length]])
})

it('refuses a database of a later release', async () => {
    await queryRows(`pragma user_version = ${MIGRATIONS.length + 1}`)

    await expect(startTestApp(app.services)).rejects.toMatchObject({ code: 'databaseTooNew' })
})
