import {
    configureStore,
    type EnhancedStore,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit'
import type { AppContext } from '@/services/data/appContext'
import { api } from './api'

export type RootState = { [api.reducerPath]: ReturnType<typeof api.reducer> }
export type AppStore = EnhancedStore<RootState> & {
    dispatch: ThunkDispatch<RootState, AppContext, UnknownAction>
}

export function createStore(context: AppContext): AppStore {
    return configureStore({
        reducer: { [api.reducerPath]: api.reducer },
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: { extraArgument: context },
                // Results hold tracks, and are too large to walk after every action.
                immutableCheck: false,
                serializableCheck: false,
            }).concat(api.middleware),
    })
}
