import { getShotsPerMark, layOutShotMarks } from '@/components/charts/goalMouthLayout'

const PART_SIZE = { width: 90, height: 80 }
const NO_SHOTS = { count: 0, total: 0 }
const SET_PARTS = { far: NO_SHOTS, middle: { count: 2, total: 5 }, near: { count: 1, total: 1 } }
const SEASON_PARTS = { ...SET_PARTS, near: { count: 107, total: 214 } }

test('each shot of a set has a mark, goals first', () => {
    const { middle } = layOutShotMarks(SET_PARTS, PART_SIZE).marksByPart

    expect(middle.map(mark => mark.isGoal)).toEqual([true, true, false, false, false])
})

test('a part without shots has no marks', () => {
    expect(layOutShotMarks(SET_PARTS, PART_SIZE).marksByPart.far).toEqual([])
})

test.each([
    [36, 1],
    [37, 2],
])('with %i shots at one part, a mark stands for %i', (total, expected) => {
    expect(getShotsPerMark({ ...SET_PARTS, near: { count: 0, total } })).toBe(expected)
})

test('the marks of a season stay inside their part', () => {
    const { near } = layOutShotMarks(SEASON_PARTS, PART_SIZE).marksByPart

    const outsideMarks = near.filter(
        ({ x, y }) => x < 0 || x > PART_SIZE.width || y < 0 || y > PART_SIZE.height,
    )
    expect(outsideMarks).toEqual([])
})
