import type { DocumentPickResult, Picker } from '@/services/device/picker'
import { PICKER_DIRECTORY } from '../devicePaths'
import { getDeviceSettings } from '../deviceSettings'
import { callServer, uploadFile } from '../serverClient'
import { previewFileStore } from './previewFileStore'

function chooseFile(accept: string): Promise<File | undefined> {
    const input = document.createElement('input')
    Object.assign(input, { type: 'file', accept, hidden: true })
    document.body.append(input)
    return new Promise<File | undefined>(resolve => {
        input.addEventListener('change', () => resolve(input.files?.[0]))
        input.addEventListener('cancel', () => resolve(undefined))
        input.click()
    }).finally(() => input.remove())
}

async function pickFile(accept: string): Promise<DocumentPickResult> {
    const file = await chooseFile(accept)
    if (!file) {
        return { status: 'cancelled' }
    }
    const path = `${PICKER_DIRECTORY}/${crypto.randomUUID()}-${file.name}`
    await uploadFile(path, file)
    return { status: 'picked', path, sizeBytes: file.size }
}

export const previewPicker: Picker = {
    pickVideo: async () =>
        getDeviceSettings().isLibraryDenied ? { status: 'denied' } : pickFile('video/*'),
    pickDocument: () => pickFile(''),
    async deleteCopies() {
        for (const copy of await previewFileStore.listFiles(PICKER_DIRECTORY)) {
            await callServer('deleteFile', `${PICKER_DIRECTORY}/${copy.name}`)
        }
    },
}
