import { fireEvent, screen } from '@testing-library/react-native'
import { swapGoals, turnCorners } from '@/analysis'
import { createSet } from '@/services/data/sets/createSet'
import { TrackerError } from '@/services/device/ballTracker'
import type { Corners } from '@/types'
import { SAMPLE_CORNERS } from '../../../dev/sample/sampleTrack'
import { CORNERS, setupFactory } from '../../factories'
import { recordVideo, startTestApp, type TestApp } from '../../services/data/testApp'
import { openNewestSet, pressButton } from '../renderApp'

let app: TestApp
let setId: string

beforeEach(async () => {
    app = await startTestApp()
    app.services.ballTracker.hold()
    const set = await createSet(app, { setup: setupFactory.build(), fileName: recordVideo(app) })
    setId = set.id
})

async function openCalibration(): Promise<void> {
    await openNewestSet(app)
    await screen.findByRole('button', { name: 'Analyze', disabled: false })
}

async function analyzeAndLoadCorners(): Promise<Corners | null | undefined> {
    await pressButton('Analyze')
    await screen.findByText('Analyzing')
    return (await app.repositories.sets.load(setId))?.corners
}

function rememberCalibration(viewSignature: number[]): Promise<void> {
    return app.repositories.preferences.save({
        lastCalibration: { corners: CORNERS, viewSignature },
    })
}

test('Analyze stores the suggested corners', async () => {
    await openCalibration()

    expect(await analyzeAndLoadCorners()).toEqual(SAMPLE_CORNERS)
})

test('Swap exchanges the goals', async () => {
    await openCalibration()

    await pressButton('Swap goals')

    expect(await analyzeAndLoadCorners()).toEqual(swapGoals(SAMPLE_CORNERS))
})

test('Turn moves the goals to the other two edges', async () => {
    await openCalibration()

    await pressButton('Turn the rods by a quarter')

    expect(await analyzeAndLoadCorners()).toEqual(turnCorners(SAMPLE_CORNERS))
})

test('the last calibration is offered for the same view', async () => {
    await rememberCalibration(app.services.ballTracker.suggestion.viewSignature)

    await openCalibration()

    expect(screen.getByText(/Same view as last time/)).toBeVisible()
    expect(await analyzeAndLoadCorners()).toEqual(CORNERS)
})

test('the last calibration is not offered for another view', async () => {
    await rememberCalibration([200, 20, 140, 90])

    await openCalibration()

    expect(await analyzeAndLoadCorners()).toEqual(SAMPLE_CORNERS)
})

test('finding the table again keeps swapped goals', async () => {
    await rememberCalibration(app.services.ballTracker.suggestion.viewSignature)
    await openCalibration()
    await pressButton('Swap goals')

    await pressButton('Find the table')

    expect(await analyzeAndLoadCorners()).toEqual(swapGoals(SAMPLE_CORNERS))
})

test('a screen reader moves a corner by 1% of the frame', async () => {
    await openCalibration()
    const layout = { width: 400, height: 250 }
    await fireEvent(screen.getByTestId('frame-viewport'), 'layout', { nativeEvent: { layout } })

    await fireEvent(screen.getByRole('slider', { name: /^Corner 1/ }), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveDown' },
    })

    const { x, y } = SAMPLE_CORNERS[0]
    expect((await analyzeAndLoadCorners())?.[0]).toEqual({ x, y: y + 0.01 })
})

test('a tiny outline is refused', async () => {
    const [first, second, third, fourth] = CORNERS.map(({ x, y }) => ({ x: x / 10, y: y / 10 }))
    app.services.ballTracker.suggestion.corners = [first, second, third, fourth]

    await openNewestSet(app)

    expect(await screen.findByText(/The outline is too small/)).toBeVisible()
    expect(screen.getByRole('button', { name: 'Analyze' })).toBeDisabled()
})

test('a failed write shows a message and keeps the changes', async () => {
    await openCalibration()
    await pressButton('Swap goals')
    const error = new Error('disk full')
    jest.spyOn(app.services.database, 'executeBatch').mockRejectedValueOnce(error)

    await pressButton('Analyze')

    await screen.findByText(/could not be saved/)
    expect(await analyzeAndLoadCorners()).toEqual(swapGoals(SAMPLE_CORNERS))
})

test('Back asks before it discards changes', async () => {
    await openCalibration()
    await pressButton('Swap goals')

    await pressButton('Back')

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
})

test('an unreadable video is named as the cause', async () => {
    const error = new TrackerError('unreadableVideo', 'no video stream')
    jest.spyOn(app.services.ballTracker, 'extractFrame').mockRejectedValue(error)

    await openNewestSet(app)

    expect(await screen.findByText(/could not be read/)).toBeVisible()
})
