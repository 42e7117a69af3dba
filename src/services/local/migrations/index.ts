import { INITIAL_SCHEMA } from './001-initialSchema'
import { RECORDING_HAS_DONE_SET } from './002-recordingHasDoneSet'

/** The entry at index n moves a database from version n to n + 1. Never edit a released one. */
export const MIGRATIONS: readonly string[][] = [INITIAL_SCHEMA, RECORDING_HAS_DONE_SET]
