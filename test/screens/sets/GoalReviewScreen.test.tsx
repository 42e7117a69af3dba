import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { saveGoal } from '@/services/data/review/saveGoal'
import type { SetSetup } from '@/types'
import { buildTeams } from '../../factories'
import {
    createAnalyzedSet,
    createConfirmedSet,
    listVideoNames,
    startTestApp,
    type TestApp,
} from '../../services/data/testApp'
import { openNewestSet, pressButton, pressRadio, waitUntilUnlocked } from '../renderApp'

let app: TestApp

beforeEach(async () => {
    app = await startTestApp()
})

/** The sample has a goal for Blue at 00:35 and one for Red at 00:42. */
async function openReview(setup?: Partial<SetSetup>): Promise<string> {
    const setId = await createAnalyzedSet(app, setup)
    await openNewestSet(app)
    await screen.findByText('0 of 2 checked')
    return setId
}

async function expectScore(score: string): Promise<void> {
    await waitFor(() =>
        expect(screen.getByTestId('score-panel')).toHaveAccessibleName(score, { exact: false }),
    )
}

function getPlayer(): NonNullable<TestApp['services']['VideoPlayer']['playback']['props']> {
    return app.services.VideoPlayer.playback.props!
}

function getLastSeekMs(): number | undefined {
    return app.services.VideoPlayer.playback.seekTimesMs.at(-1)
}

/** Reports playback up to `tMs` in the player's steps of 50 ms. */
async function playUntil(tMs: number): Promise<void> {
    await act(() => {
        for (let reportMs = getLastSeekMs() ?? 0; reportMs <= tMs; reportMs += 50) {
            getPlayer().onTimeChange(reportMs)
        }
    })
}

describe('decisions', () => {
    test('Finish review is disabled while a goal is pending', async () => {
        await openReview()

        expect(screen.getByRole('button', { name: 'Finish review' })).toBeDisabled()
    })

    test('a decision plays the next pending goal from 5 s before it', async () => {
        const setId = await openReview()
        const goals = await app.repositories.events.listGoals(setId)

        await pressButton('Confirm goal at 00:35')

        await waitFor(() => expect(getLastSeekMs()).toBe(goals[1].tMs - 5000))
    })

    test('Undo makes a rejected goal pending again', async () => {
        await openReview()
        await pressButton('Reject goal at 00:35')
        await expectScore('Red 1, Blue 0')

        await pressButton('Undo')

        await expectScore('Red 1, Blue 1')
        expect(screen.getByText('0 of 2 checked')).toBeVisible()
    })

    test('recalibrating keeps a decision', async () => {
        await openReview()
        await pressButton('Reject goal at 00:35')

        await pressButton('More actions')
        await pressButton(/Recalibrate/)
        await pressButton('Analyze')

        await screen.findByText('1 of 2 checked', {}, { timeout: 5000 })
        await expectScore('Red 1, Blue 0')
    })

    test('a failed write shows a message and leaves the goal pending', async () => {
        await openReview()
        jest.spyOn(app.services.database, 'executeBatch').mockRejectedValue(new Error('disk full'))

        await pressButton('Confirm goal at 00:35')

        expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Confirm goal at 00:35' })).toBeVisible()
    })
})

describe('score check', () => {
    /** Rejecting the first goal leaves the serve after it unexplained. */
    async function dismissRestart(): Promise<void> {
        await openReview()
        await pressButton('Reject goal at 00:35')
        await pressButton('Confirm goal at 00:42')
        await pressButton('No goal at 00:35')
    }

    test('No goal removes the restart', async () => {
        await dismissRestart()

        expect(screen.queryByTestId('restart-row')).not.toBeOnTheScreen()
    })

    test('Undo after No goal restores the restart and keeps the last decision', async () => {
        await dismissRestart()

        await pressButton('Undo')

        expect(screen.getByText('2 of 2 checked')).toBeVisible()
        expect(screen.getByTestId('restart-row')).toBeOnTheScreen()
    })
})

describe('goal editor', () => {
    test('an edit changes the team, type, own-goal mark and time', async () => {
        const setId = await openReview()
        const [goal] = await app.repositories.events.listGoals(setId)

        await pressButton('Edit goal')
        await pressRadio(/^Red/)
        await pressRadio('In-and-out')
        await userEvent.press(screen.getByRole('checkbox', { name: /Own goal/ }))
        await pressButton('1 second earlier')
        await pressButton('Save goal')

        await expectScore('Red 2, Blue 0')
        expect((await app.repositories.events.listGoals(setId))[0]).toEqual({
            ...goal,
            team: 'A',
            type: 'inOut',
            isOwnGoal: true,
            tMs: goal.tMs - 1000,
        })
    })

    test('a goal within 3 s of another gets a warning', async () => {
        await openReview()
        await playUntil(34_000)

        await pressButton('Add goal')

        expect(screen.getByText(/already a goal at 00:35/)).toBeVisible()
    })

    test('a failed write keeps the editor and its choices', async () => {
        await openReview()
        await pressButton('Add goal')
        await pressRadio(/^Blue/)
        jest.spyOn(app.services.database, 'executeBatch').mockRejectedValue(new Error('disk full'))

        await pressButton('Save goal')

        await screen.findByText(/could not be saved/)
        expect(screen.getByRole('radio', { name: /^Blue/ })).toBeChecked()
    })

    test('Undo removes an added goal', async () => {
        await openReview()
        await pressButton('Add goal')
        await pressRadio(/^Blue/)
        await pressButton('Save goal')
        await expectScore('Red 1, Blue 2')

        await pressButton('Undo')

        await expectScore('Red 1, Blue 1')
    })

    test('Back closes the editor instead of the screen', async () => {
        await openReview()
        await pressButton('Add goal')

        await pressButton('Back')

        expect(await screen.findByRole('button', { name: 'Finish review' })).toBeVisible()
    })

    test('Back asks before it discards an edit', async () => {
        await openReview()
        await pressButton('Edit goal')
        await pressRadio(/^Red/)

        await pressButton('Back')
        await pressButton('Keep editing')

        expect(screen.getByRole('radio', { name: /^Red/ })).toBeChecked()
    })
})

describe('playback', () => {
    test('the time advances without a render of the player and its screen', async () => {
        await openReview()
        await screen.findByTestId('ball-trail', { includeHiddenElements: true })
        const propsBefore = getPlayer()

        await playUntil(33_500)

        expect(screen.getByText('00:33')).toBeVisible()
        expect(getPlayer()).toBe(propsBefore)
    })

    test('a clip stops 2 s after its goal', async () => {
        await openReview()

        await playUntil(37_200)

        expect(getPlayer().isPaused).toBe(true)
    })

    test('Play on continues past the clip', async () => {
        await openReview()
        await playUntil(37_200)

        await pressButton('Play on')
        await act(() => getPlayer().onTimeChange(38_000))

        expect(getPlayer().isPaused).toBe(false)
    })

    test('the speed button slows the video down', async () => {
        await openReview()

        await pressButton('Playback speed 1×')

        expect(getPlayer().playbackRate).toBe(0.5)
    })

    test('a video that cannot be played says that the review can go on', async () => {
        await openReview()

        await act(() => getPlayer().onError())

        expect(screen.getByText(/still decide the goals/)).toBeVisible()
    })
})

describe('lineups', () => {
    test('a position switch starts a segment at the current time', async () => {
        const teams = buildTeams(['a1', 'a2'], ['b1', 'b2'])
        const setId = await openReview({ format: '2v2', teams })
        const switchMs = getLastSeekMs()

        await pressButton('More actions')
        await pressButton(/Red switched positions/)

        await screen.findByText('00:30 · Red switched positions')
        expect((await app.repositories.sets.load(setId))?.teams.A.segments[1]).toEqual({
            startMs: switchMs,
            attackPlayerId: 'a2',
            defensePlayerId: 'a1',
        })
    })

    test('a double tap on a switch’s remove button does not decide the goal under it', async () => {
        await openReview({ format: '2v2', teams: buildTeams(['a1', 'a2'], ['b1', 'b2']) })
        await pressButton('More actions')
        await pressButton(/Red switched positions/)

        await userEvent.press(await screen.findByRole('button', { name: /^Remove the switch/ }))
        await userEvent.press(screen.getByRole('button', { name: 'Confirm goal at 00:35' }))
        await waitUntilUnlocked()

        expect(screen.getByText('0 of 2 checked')).toBeVisible()
    })

    test('the start of a relay leg moves from its closing goal to the current time', async () => {
        const teams = buildTeams(['a1'], ['b1'])
        teams.A.segments.push({ startMs: null, attackPlayerId: 'a2', defensePlayerId: 'a2' })
        teams.B.segments.push({ startMs: null, attackPlayerId: 'b2', defensePlayerId: 'b2' })
        await openReview({ format: 'relay', goalsPerLeg: 1, teams })
        expect(screen.getByText('Leg 2 · from 00:35')).toBeVisible()

        await pressButton(/^Start leg 2/)

        expect(await screen.findByText('Leg 2 · from 00:30')).toBeVisible()
    })
})

describe('finishing', () => {
    async function askToFinish(): Promise<void> {
        await createConfirmedSet(app)
        await openNewestSet(app)
        await pressButton('Finish review')
    }

    test('an unusual score gets a question that does not block', async () => {
        await askToFinish()

        expect(await screen.findByText('Did it end 1–1?')).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled()
    })

    test('a split suggestion that is still open is asked about', async () => {
        const setId = await createConfirmedSet(app)
        const [goal] = await app.repositories.events.listGoals(setId)
        for (let index = 1; index <= 10; index++) {
            await saveGoal(app, {
                setId,
                goal: { ...goal, id: `extra-${index}`, tMs: index * 3000 },
            })
        }
        await openNewestSet(app)

        await pressButton('Finish review')
        await pressButton('Split into two sets')

        expect(await screen.findByText('Did the teams change sides?')).toBeOnTheScreen()
    })

    test('a failed write keeps the video and the dialog', async () => {
        await askToFinish()
        jest.spyOn(app.services.database, 'executeBatch').mockRejectedValue(new Error('disk full'))

        await pressButton('Finish')

        await screen.findByText(/could not be saved/)
        expect(screen.getByText('Finish review?')).toBeOnTheScreen()
        expect(await listVideoNames(app)).toHaveLength(1)
    })
})
