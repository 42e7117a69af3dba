import type { KeyValueStore } from '@/services/device/keyValueStore'
import { assertWritable } from './assertWritable'

// Separates the app's items from the device settings.
const KEY_PREFIX = 'app.'

export const previewKeyValueStore: KeyValueStore = {
    getItem: async key => localStorage.getItem(KEY_PREFIX + key),
    async setItem(key, value) {
        assertWritable('database')
        localStorage.setItem(KEY_PREFIX + key, value)
    },
    async clear() {
        assertWritable('database')
        Object.keys(localStorage)
            .filter(key => key.startsWith(KEY_PREFIX))
            .forEach(key => localStorage.removeItem(key))
    },
}
