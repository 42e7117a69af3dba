import type { BaseQueryApi } from '@reduxjs/toolkit/query'
import type { ReviewState } from '@/services/data/review/saveGoal'
import type { RootState } from './createStore'
import { setsApi } from './setsApi'

/** Refreshes a set before its mutation resolves, so that the next screen opens on current data. */
export async function reloadSet(setId: string, { dispatch }: BaseQueryApi): Promise<void> {
    await dispatch(setsApi.util.getRunningQueryThunk('getSet', setId))
    await dispatch(
        setsApi.endpoints.getSet.initiate(setId, { subscribe: false, forceRefetch: true }),
    )
}

/** Puts a goal change into the cached set and set list, which saves reloading either. */
export function applyReviewState(
    { setId, goals, score }: ReviewState,
    { dispatch, getState }: BaseQueryApi,
): void {
    const { endpoints, util } = setsApi
    const state = getState() as RootState
    const detail = endpoints.getSet.select(setId)(state).data
    if (detail) {
        const value = Object.freeze({ ...detail, goals, set: { ...detail.set, score } })
        dispatch(util.patchQueryData('getSet', setId, [{ op: 'replace', path: [], value }]))
    }
    const items = endpoints.listSets.select()(state).data
    if (items) {
        const pendingGoalCount = goals.filter(goal => goal.state === 'pending').length
        const value = Object.freeze(
            items.map(item => (item.id === setId ? { ...item, score, pendingGoalCount } : item)),
        )
        dispatch(util.patchQueryData('listSets', undefined, [{ op: 'replace', path: [], value }]))
    }
}
