import type { KeyValueStore } from '@/services/device/keyValueStore'

export class FakeKeyValueStore implements KeyValueStore {
    readonly items = new Map<string, string>()

    async getItem(key: string): Promise<string | null> {
        return this.items.get(key) ?? null
    }

    async setItem(key: string, value: string): Promise<void> {
        this.items.set(key, value)
    }

    async clear(): Promise<void> {
        this.items.clear()
    }
}
