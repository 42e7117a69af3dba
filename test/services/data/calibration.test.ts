import { swapGoals } from '@/analysis'
import { saveCalibration } from '@/services/data/calibration/saveCalibration'
import { suggestCalibration } from '@/services/data/calibration/suggestCalibration'
import { loadSetDetail } from '@/services/data/sets/loadSetDetail'
import { CORNERS } from '../../factories'
import { CALIBRATION, createConfirmedSet, startTestApp, type TestApp } from './testApp'

let app: TestApp
let setId: string

beforeEach(async () => {
    app = await startTestApp()
    setId = await createConfirmedSet(app)
})

describe('saveCalibration', () => {
    it('moves the time of the set with its trimmed start', async () => {
        const { recordedAt } = (await loadSetDetail(app, setId)).set

        await saveCalibration(app, { ...CALIBRATION, setId, startMs: 15_000 })

        expect((await loadSetDetail(app, setId)).set.recordedAt).toBe(recordedAt + 15_000)
    })

    it('reopens the confirmed goals when the teams are given the opposite goals', async () => {
        const corners = swapGoals(CALIBRATION.corners)

        await saveCalibration(app, { ...CALIBRATION, setId, corners })

        expect(await loadSetDetail(app, setId)).toMatchObject({
            set: { score: { A: 0, B: 0 } },
            goals: [{ state: 'pending' }, { state: 'pending' }],
        })
    })
})

describe('suggestCalibration', () => {
    beforeEach(() => {
        const { viewSignature } = app.services.ballTracker.suggestion
        return saveCalibration(app, { ...CALIBRATION, setId, corners: CORNERS, viewSignature })
    })

    it('offers the last corners for the same view', async () => {
        expect((await suggestCalibration(app, { setId, tMs: 0 })).lastCorners).toEqual(CORNERS)
    })

    it('does not offer them for another view', async () => {
        app.services.ballTracker.suggestion.viewSignature.reverse()

        expect((await suggestCalibration(app, { setId, tMs: 0 })).lastCorners).toBeNull()
    })

    it('suggests corners when the preferences cannot be read', async () => {
        const { keyValueStore, ballTracker } = app.services
        jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('EIO'))

        expect(await suggestCalibration(app, { setId, tMs: 0 })).toMatchObject({
            corners: ballTracker.suggestion.corners,
            lastCorners: null,
        })
    })
})
