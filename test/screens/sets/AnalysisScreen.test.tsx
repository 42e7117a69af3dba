import { act, screen, waitFor } from '@testing-library/react-native'
import { Track } from '@/analysis'
import { TrackerError } from '@/services/device/ballTracker'
import { createCalibratedSet, startTestApp, type TestApp } from '../../services/data/testApp'
import { openNewestSet, pressButton } from '../renderApp'

let app: TestApp
let setId: string

beforeEach(async () => {
    app = await startTestApp()
    setId = await createCalibratedSet(app)
})

async function startAnalysis(): Promise<void> {
    await openNewestSet(app)
    await pressButton('Analyze')
}

async function startHeldAnalysis(): Promise<void> {
    app.services.ballTracker.hold()
    await startAnalysis()
    await screen.findByText('25%')
}

function findReview(): Promise<unknown> {
    return screen.findByText('0 of 2 checked', {}, { timeout: 5000 })
}

test('progress shows the frames processed', async () => {
    await startHeldAnalysis()

    expect(screen.getByText('675 of 2,700 frames')).toBeVisible()
})

test('Back asks before it stops the analysis', async () => {
    await startHeldAnalysis()

    await pressButton('Back')
    await pressButton('Keep going')
    await act(() => app.services.ballTracker.release())

    expect(await findReview()).toBeVisible()
})

test('stopping on the way back leaves the set calibrated', async () => {
    await startHeldAnalysis()

    await pressButton('Back')
    await pressButton('Stop')

    await screen.findByRole('button', { name: 'New set' })
    await waitFor(async () =>
        expect((await app.repositories.sets.load(setId))?.status).toBe('calibrating'),
    )
})

test('a ball that is not found offers Recalibrate', async () => {
    const { ballTracker } = app.services
    const frames = ballTracker.track.listFrames().map(frame => ({ ...frame, confidence: 0 }))
    ballTracker.track = Track.fromFrames(frames)
    await startAnalysis()
    await screen.findByText('The ball was not found')

    await pressButton('Recalibrate')

    expect(await screen.findByRole('button', { name: 'Swap goals' })).toBeVisible()
})

test('an unreadable video names the cause and links to the guide', async () => {
    const error = new TrackerError('unreadableVideo', 'no video stream')
    jest.spyOn(app.services.ballTracker, 'start').mockRejectedValue(error)

    await startAnalysis()

    expect(await screen.findByText(/could not be read/)).toBeVisible()
    expect(screen.getByRole('button', { name: /Filming guide/ })).toBeVisible()
})

test('Try again repeats an interrupted analysis', async () => {
    const error = new TrackerError('decoderLost', 'the codec was reclaimed')
    jest.spyOn(app.services.ballTracker, 'start').mockRejectedValueOnce(error)
    await startAnalysis()

    await pressButton('Try again')

    expect(await findReview()).toBeVisible()
})
