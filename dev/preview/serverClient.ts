import { TrackerError } from '@/services/device/ballTracker'
import { DEVICE_ID_KEY } from './deviceSettings'
import type { ServerFailure } from './protocol'

/** Each browser profile is one phone, with a storage directory of its own on the server. */
function getDeviceUrl(): string {
    const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID()
    localStorage.setItem(DEVICE_ID_KEY, deviceId)
    return `/devices/${deviceId}`
}

export function createServerError({ message, trackerCode }: ServerFailure): Error {
    return trackerCode ? new TrackerError(trackerCode, message) : new Error(message)
}

async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
    const response = await fetch(url, init)
    if (!response.ok) {
        throw createServerError(await response.json())
    }
    return response
}

export function postArguments(name: string, procedureArguments: unknown[]): Promise<Response> {
    return sendRequest(`${getDeviceUrl()}/${name}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(procedureArguments),
    })
}

export async function callServer<Result = void>(
    name: string,
    ...procedureArguments: unknown[]
): Promise<Result> {
    return (await postArguments(name, procedureArguments)).json()
}

export function getFileUrl(path: string): string {
    return `${getDeviceUrl()}/content${path.split('/').map(encodeURIComponent).join('/')}`
}

export function downloadFile(path: string): Promise<Response> {
    return sendRequest(getFileUrl(path), { cache: 'no-store' })
}

export async function uploadFile(path: string, content: Blob): Promise<void> {
    await sendRequest(getFileUrl(path), { method: 'PUT', body: content })
}
