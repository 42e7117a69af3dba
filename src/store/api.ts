import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'
import type { StoreError } from './errors'

/**
 * Each feature injects its endpoints. A query provides the tag of every kind of record that it
 * reads. `Set` covers sets with their events; `Decision` is added by a query that shows the running
 * score of a set in review, so that a goal decision reloads nothing else.
 *
 * A query over a whole library turns `structuralSharing` off, because comparing a reloaded result
 * with the cached one costs more than rendering its visible rows again.
 */
export const TAG_TYPES = [
    'Player',
    'Competition',
    'Set',
    'Decision',
    'Track',
    'Video',
    'Preferences',
] as const

export const api = createApi({
    baseQuery: fakeBaseQuery<StoreError>(),
    tagTypes: TAG_TYPES,
    endpoints: () => ({}),
})
