import type { DatabaseConnection } from '@/services/device/databaseConnection'
import type { KeyValueStore } from '@/services/device/keyValueStore'
import { createDatabase, type Write } from '@/services/local/database'
import { createPreferenceRepository, type PreferenceRepository } from '@/services/local/preferences'
import { type CompetitionRepository, createCompetitionRepository } from './competitionRepository'
import { createEventRepository, type EventRepository } from './eventRepository'
import { createPlayerRepository, type PlayerRepository } from './playerRepository'
import { createRecordingRepository, type RecordingRepository } from './recordingRepository'
import { createResultRepository, type ResultRepository } from './resultRepository'
import { createSetRepository, type SetRepository } from './setRepository'
import { createStatisticsRepository, type StatisticsRepository } from './statisticsRepository'
import { createTrackRepository, type TrackRepository } from './trackRepository'

export interface Repositories {
    players: PlayerRepository
    competitions: CompetitionRepository
    recordings: RecordingRepository
    sets: SetRepository
    events: EventRepository
    tracks: TrackRepository
    statistics: StatisticsRepository
    results: ResultRepository
    preferences: PreferenceRepository
    /** Runs the results of the repositories' `prepare` methods in order, as one transaction. */
    commit(writes: Write[]): Promise<void>
    /** Makes this connection overwrite what it deletes, which SQLite otherwise leaves readable. */
    enableSecureDelete(): Promise<void>
    /** Returns the space of deleted rows to the system. */
    compact(): Promise<void>
}

export function createRepositories(
    connection: DatabaseConnection,
    keyValueStore: KeyValueStore,
): Repositories {
    const database = createDatabase(connection)

    async function runCommand(sql: string): Promise<void> {
        await connection.queryRows({ sql, params: [] })
    }

    return {
        players: createPlayerRepository(database),
        competitions: createCompetitionRepository(database),
        recordings: createRecordingRepository(database),
        sets: createSetRepository(database),
        events: createEventRepository(database),
        tracks: createTrackRepository(database),
        statistics: createStatisticsRepository(database),
        results: createResultRepository(database),
        preferences: createPreferenceRepository(keyValueStore),
        commit: writes => connection.executeBatch(writes.flat()),
        enableSecureDelete: () => runCommand('PRAGMA secure_delete = ON'),
        compact: () => runCommand('VACUUM'),
    }
}
