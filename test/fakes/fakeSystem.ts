import type { Unsubscribe } from '@/services/device/subscription'
import type { System } from '@/services/device/system'

export class FakeSystem implements System {
    isAwake = false
    openSettingsCount = 0
    private readonly listeners = new Set<(isForeground: boolean) => void>()

    /** Simulates the user leaving the app or returning to it. */
    setForeground(isForeground: boolean): void {
        this.listeners.forEach(listener => listener(isForeground))
    }

    setKeepAwake(isAwake: boolean): void {
        this.isAwake = isAwake
    }

    async openSettings(): Promise<void> {
        this.openSettingsCount += 1
    }

    addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe {
        this.listeners.add(listener)
        return () => this.listeners.delete(listener)
    }
}
