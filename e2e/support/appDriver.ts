import { randomUUID } from 'node:crypto'
import type { Locator, Page } from '@playwright/test'
import type { AppContext } from '@/services/data/appContext'
import { prepareSaveRecord } from '@/services/data/sets/prepareSaveRecord'
import type { Competition, Player, SetRecord, SetStatus } from '@/types'
import { VIDEO_DIRECTORY } from '../../dev/preview/devicePaths'
import {
    DEVICE_ID_KEY,
    DEVICE_SETTINGS_KEY,
    type DeviceSettings,
} from '../../dev/preview/deviceSettings'
import { SCREEN_SIZES, type ScreenSizeName } from '../../dev/preview/screenSizes'
import { DeviceStorage } from '../../dev/preview/server/deviceStorage'
import { editDeviceData } from '../../dev/preview/server/editDeviceData'
import { loadSampleSeason } from '../../dev/sampleSeason/loadSampleSeason'
import { type SampleSetOptions, saveSampleSet } from './sampleSet'

const APP_PAGE = '/app.html'
const STOPPED_PAGE = '/stopped.html'

export interface Library {
    players?: Player[]
    /** Each tournament comes before its matches. */
    competitions?: Competition[]
    records?: SetRecord[]
}

/** One simulated phone. The methods that store data stop the app, so call `start` after them. */
export class AppDriver {
    private readonly deviceId = randomUUID()
    readonly storage = new DeviceStorage(this.deviceId)

    constructor(readonly page: Page) {}

    /** Leaves a fresh install that is not running and already has camera access. */
    async install(): Promise<void> {
        await this.storage.createDirectories()
        await this.page.goto(STOPPED_PAGE)
        await this.page.evaluate(
            ([key, deviceId]) => localStorage.setItem(key, deviceId),
            [DEVICE_ID_KEY, this.deviceId],
        )
        await this.updateDevice({ cameraPermission: 'granted' })
    }

    /** Starts the app. If it is running, it is killed first. */
    async start(): Promise<void> {
        await this.page.goto(APP_PAGE)
        await this.page.locator('.home-indicator').waitFor()
    }

    async stop(): Promise<void> {
        if (!this.page.url().endsWith(STOPPED_PAGE)) {
            await this.page.goto(STOPPED_PAGE)
        }
    }

    /** Takes effect at once, whether or not the app is running. */
    updateDevice(changes: Partial<DeviceSettings>): Promise<void> {
        return this.page.evaluate(
            ({ key, settings }) => {
                const storedSettings = JSON.parse(localStorage.getItem(key) ?? '{}')
                localStorage.setItem(key, JSON.stringify({ ...storedSettings, ...settings }))
                window.dispatchEvent(new StorageEvent('storage'))
            },
            { key: DEVICE_SETTINGS_KEY, settings: changes },
        )
    }

    setScreenSize(size: ScreenSizeName): Promise<void> {
        return this.page.setViewportSize(SCREEN_SIZES[size])
    }

    isKeptAwake(): Promise<boolean> {
        return this.page.evaluate(() => document.documentElement.hasAttribute('data-keep-awake'))
    }

    async listVideoFiles(): Promise<string[]> {
        return (await this.storage.listFiles(VIDEO_DIRECTORY)).map(entry => entry.name)
    }

    /** Loses the videos behind the app's back, as a transfer to another phone does. */
    async deleteVideoFiles(): Promise<void> {
        for (const fileName of await this.listVideoFiles()) {
            await this.storage.deleteFile(`${VIDEO_DIRECTORY}/${fileName}`)
        }
    }

    /** Taps `button`, and chooses `filePath` in the picker that opens. */
    async pickFile(button: Locator, filePath: string): Promise<void> {
        const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()])
        await chooser.setFiles(filePath)
    }

    async editData<Result>(edit: (context: AppContext) => Promise<Result>): Promise<Result> {
        await this.stop()
        return editDeviceData(this.storage, edit)
    }

    loadLibrary({ players = [], competitions = [], records = [] }: Library): Promise<void> {
        return this.editData(context => {
            const { repositories } = context
            return repositories.commit([
                ...players.map(player => repositories.players.prepareSave(player)),
                ...competitions.map(entry => repositories.competitions.prepareSave(entry)),
                ...records.map(record => prepareSaveRecord(context, record)),
            ])
        })
    }

    loadSampleSeason(): Promise<void> {
        return this.editData(loadSampleSeason)
    }

    /** An `analyzing` set is an interrupted one: opening it starts the real tracker. */
    loadSampleSet(status: SetStatus, options: SampleSetOptions = {}): Promise<SetRecord> {
        return this.editData(context => saveSampleSet(context, this.storage, status, options))
    }
}
