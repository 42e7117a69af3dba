import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { get, type IncomingMessage, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { createApi } from '../../../dev/preview/server/createApi'
import { DeviceStorage } from '../../../dev/preview/server/deviceStorage'

const deviceId = randomUUID()
const storage = new DeviceStorage(deviceId)
let server: Server

function getUrl(path: string, id: string = deviceId): string {
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}/devices/${id}/${path}`
}

function callProcedure(url: string, procedureArguments: unknown[]): Promise<Response> {
    const headers = { 'content-type': 'application/json' }
    return fetch(url, { method: 'POST', headers, body: JSON.stringify(procedureArguments) })
}

beforeAll(async () => {
    await storage.writeFile('/videos/clip.mp4', Buffer.from('0123456789'))
    server = createApi().listen(0, '127.0.0.1')
    await once(server, 'listening')
})

afterAll(async () => {
    server.close()
    await storage.deleteAll()
})

test('a range request returns only the requested bytes', async () => {
    const headers = { range: 'bytes=2-4' }

    const response = await fetch(getUrl('content/videos/clip.mp4'), { headers })

    expect([response.status, await response.text()]).toEqual([206, '234'])
})

test("a device does not see another device's files", async () => {
    const response = await callProcedure(getUrl('hasFile', randomUUID()), ['/videos/clip.mp4'])

    expect(await response.json()).toBe(false)
})

test("a path outside the device's storage is refused", async () => {
    const response = await callProcedure(getUrl('hasFile'), ['/videos/../../other'])

    expect(response.status).toBe(403)
})

test('a device id that is not a UUID is refused', async () => {
    const response = await callProcedure(getUrl('hasFile', '..%2Fbuild'), ['/app.html'])

    expect(response.status).toBe(403)
})

test.each([
    { origin: 'http://other.test' },
    { host: 'other.test' },
    { 'sec-fetch-site': 'cross-site' },
])('a request with the header %j is refused', async headers => {
    const response = await new Promise<IncomingMessage>(resolve =>
        get(getUrl('content/videos/clip.mp4'), { headers }, resolve),
    )
    response.resume()

    expect(response.statusCode).toBe(403)
})
