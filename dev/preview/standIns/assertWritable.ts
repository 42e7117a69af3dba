import { getDeviceSettings } from '../deviceSettings'

export function assertWritable(target: 'database' | 'files'): void {
    const { failingWrites } = getDeviceSettings()
    if (failingWrites === 'all' || failingWrites === target) {
        throw new Error(`simulated write failure: failingWrites=${failingWrites}`)
    }
}
