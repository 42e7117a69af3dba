import type { BaseQueryApi } from '@reduxjs/toolkit/query'
import { getErrorCode } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import type { StoreError } from './errors'

type UseCase<Argument, Result> = (context: AppContext, argument: Argument) => Promise<Result>

type QueryFunction<Argument, Result> = (
    argument: Argument,
    api: BaseQueryApi,
) => Promise<{ data: Result } | { error: StoreError }>

type SuccessListener<Argument, Result> = (
    result: Result,
    argument: Argument,
    api: BaseQueryApi,
) => void | Promise<void>

/** Turns a use case into a `queryFn`. `onSuccess` completes before the caller gets the result. */
export function runUseCase<Argument, Result>(
    useCase: UseCase<Argument, Result>,
    onSuccess?: SuccessListener<Argument, Result>,
): QueryFunction<Argument, Result> {
    return async (argument, api) => {
        try {
            const result = await useCase(api.extra as AppContext, argument)
            await onSuccess?.(result, argument, api)
            // Immer walks and freezes every object of a result unless its root is frozen. RTK Query
            // rejects undefined as data, so a use case without a result gives null.
            return { data: Object.freeze(result ?? null) as Result }
        } catch (error) {
            const fallbackCode = api.type === 'query' ? 'readFailed' : 'writeFailed'
            return { error: { code: getErrorCode(error) ?? fallbackCode, detail: String(error) } }
        }
    }
}
