import type { Unsubscribe } from './subscription'

export interface System {
    setKeepAwake(isAwake: boolean): void
    /** Opens the app's page in the system settings. */
    openSettings(): Promise<void>
    /** Reports each time the user leaves the app or returns to it. */
    addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe
}
