import { type ReactElement, useState } from 'react'
import { flushSync } from 'react-dom'
import { callServer } from '../serverClient'
import { DeviceControls } from './DeviceControls'
import { type Display, DisplayControls } from './DisplayControls'
import { PhoneFrame } from './PhoneFrame'

const INITIAL_DISPLAY: Display = { size: 'phone', isRotated: false, colorScheme: 'dark' }

async function resetDevice(): Promise<void> {
    await callServer('deleteAll')
    localStorage.clear()
}

export function PreviewPage(): ReactElement {
    const [display, setDisplay] = useState(INITIAL_DISPLAY)
    const [isRunning, setIsRunning] = useState(true)
    const [failure, setFailure] = useState<string | null>(null)

    /** Stops the app, so that it cannot overwrite what `changeStorage` writes, and starts it again. */
    async function restartApp(changeStorage?: () => Promise<void>): Promise<void> {
        flushSync(() => setIsRunning(false))
        setFailure(null)
        await changeStorage?.().catch(error => setFailure(String(error)))
        setIsRunning(true)
    }

    return (
        <>
            <main>
                <PhoneFrame display={display} isRunning={isRunning} />
            </main>
            <aside>
                <h1>Fivebar preview</h1>
                <p>
                    The phone app with its real ball tracker. The camera plays a sample set, and
                    Import takes any video on this computer.
                </p>
                <DisplayControls display={display} onChange={setDisplay} />
                <DeviceControls />
                <section>
                    <h2>Data</h2>
                    <fieldset className="actions" disabled={!isRunning}>
                        <button onClick={() => restartApp(() => callServer('loadSampleSeason'))}>
                            Load sample season
                        </button>
                        <button onClick={() => restartApp()}>Restart app</button>
                        <button onClick={() => restartApp(resetDevice)}>Fresh install</button>
                    </fieldset>
                    {failure && <p role="alert">{failure}</p>}
                </section>
            </aside>
        </>
    )
}
