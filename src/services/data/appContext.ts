import { createRepositories, type Repositories } from '@/services/local/repositories'
import type { Services } from '@/services/services'
import { createTaskScheduler, type TaskScheduler } from './taskScheduler'

/** The services without a user interface, which are all that use cases need. */
export type DataServices = Omit<Services, 'camera' | 'VideoPlayer'>

/** The first parameter of every use case. */
export interface AppContext extends TaskScheduler {
    services: DataServices
    repositories: Repositories
    /** The sets whose analysis has been requested and neither finished nor cancelled. */
    analyzingSetIds: Set<string>
}

export function createAppContext(services: DataServices): AppContext {
    return {
        services,
        repositories: createRepositories(services.database, services.keyValueStore),
        analyzingSetIds: new Set(),
        ...createTaskScheduler(),
    }
}
