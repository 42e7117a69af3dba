import { isSameView } from '@/analysis'

const SIGNATURE = [20, 30, 200, 210, 90, 100, 40, 180]

describe('isSameView', () => {
    it('accepts the same view at another exposure', () => {
        expect(
            isSameView(
                SIGNATURE,
                SIGNATURE.map(luma => luma / 2 + 10),
            ),
        ).toBe(true)
    })

    it('refuses a shifted view', () => {
        expect(isSameView(SIGNATURE, [...SIGNATURE.slice(1), 20])).toBe(false)
    })

    it('refuses a signature of another size', () => {
        expect(isSameView(SIGNATURE, SIGNATURE.slice(0, 6))).toBe(false)
    })

    it('refuses two blank images', () => {
        expect(isSameView([0, 0, 0, 0], [0, 0, 0, 0])).toBe(false)
    })
})
