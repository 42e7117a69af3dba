import { INITIAL_SCHEMA } from './001-initialSchema'

/** The entry at index n moves a database from version n to n + 1. Never edit a released one. */
export const MIGRATIONS: readonly string[][] = [INITIAL_SCHEMA]
