import type { DataServices } from '@/services/data/appContext'

/** `failure` rejects one call. `kill` also rejects every later one, so that no clean-up runs. */
export type FaultKind = 'failure' | 'kill'

/** Every asynchronous call with which a use case reads or changes the phone's state. */
const STEP_METHODS = {
    database: ['queryRows', 'executeBatch'],
    files: ['listFiles', 'hasFile', 'moveFile', 'deleteFile', 'readText', 'writeText'],
    keyValueStore: ['getItem', 'setItem', 'clear'],
    picker: ['deleteCopies'],
    ballTracker: ['probeVideo', 'start'],
}

export interface FaultyServices {
    services: DataServices
    /** False once `stepIndex` is beyond the last step of the use case. */
    hasInjectedFault(): boolean
}

type Step = (...parameters: unknown[]) => Promise<unknown>

/** Wraps `services` so that the call number `stepIndex` fails before it has any effect. */
export function injectFault(
    services: DataServices,
    kind: FaultKind,
    stepIndex: number,
): FaultyServices {
    let stepCount = 0
    const wrapService = (service: object, methodNames: string[]): object =>
        new Proxy(service, {
            get(target, name: string) {
                const member: unknown = Reflect.get(target, name)
                if (typeof member !== 'function') return member
                const method: Step = member.bind(target)
                if (!methodNames.includes(name)) return method
                return async (...parameters: unknown[]) => {
                    const index = stepCount++
                    if (index === stepIndex || (kind === 'kill' && index > stepIndex)) {
                        throw new Error(`injected ${kind} in ${name} at step ${index}`)
                    }
                    return method(...parameters)
                }
            },
        })
    const wrappedEntries = Object.entries(STEP_METHODS).map(([name, methodNames]) => [
        name,
        wrapService(services[name as keyof DataServices], methodNames),
    ])
    return {
        services: { ...services, ...Object.fromEntries(wrappedEntries) },
        hasInjectedFault: () => stepCount > stepIndex,
    }
}
