import type { ReleaseType } from '@/types'
import { ROD_MM, TrackBuilder } from './trackBuilder'

type RodName = keyof typeof ROD_MM

describe('the release type', () => {
    it.each<[RodName, RodName, number, ReleaseType]>([
        ['midfieldA', 'attackA', 0.8, 'controlLoss'],
        ['midfieldA', 'attackA', 1.6, 'pass'],
        ['midfieldA', 'attackA', 4.3, 'pass'],
        ['midfieldA', 'goalieB', 5.5, 'shot'],
        ['midfieldB', 'goalieA', 5.5, 'shot'],
        ['midfieldA', 'defenseA', 5.5, 'pass'],
        ['defenseA', 'midfieldA', 3, 'clearance'],
        ['defenseA', 'goalieB', 6, 'shot'],
        ['defenseA', 'goalieA', 1.6, 'pass'],
        ['goalieA', 'defenseA', 1.6, 'pass'],
        ['goalieB', 'midfieldB', 3, 'clearance'],
        ['attackA', 'goalieB', 3, 'shot'],
    ])('from %s to %s at %f m/s is %s', (from, to, speedMps, expectedType) => {
        const builder = new TrackBuilder(ROD_MM[from]).holdAndPassTo(ROD_MM[to], speedMps)
        expect(builder.analyze().possessions[0].releaseType).toBe(expectedType)
    })

    it('of a fast ball along the wall is no shot', () => {
        const builder = new TrackBuilder(ROD_MM.midfieldA, 30).holdAndPassTo(ROD_MM.attackA, 6)
        expect(builder.analyze().possessions[0].releaseType).toBe('pass')
    })

    it('of a pass that is intercepted within two frames is a pass', () => {
        const builder = new TrackBuilder(560).wait(1010).playTo(650, 2).wait(500)
        builder.moveTo(650, 100, 0.5)
        expect(builder.analyze(30).possessions[0].releaseType).toBe('pass')
    })

    it('of a shot that is blocked before it is seen outside the zone is a shot', () => {
        const builder = new TrackBuilder(ROD_MM.attackA).wait(1002).playTo(940, 8)
        const { possessions } = builder.playTo(ROD_MM.attackB, 1.6).wait(500).analyze(30)
        expect(possessions[0]).toMatchObject({ rod: 'attack', releaseType: 'shot' })
    })
})
