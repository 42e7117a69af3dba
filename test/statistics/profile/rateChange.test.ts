import { compareRates } from '@/statistics/profile'

it('compares nothing with a small sample', () => {
    expect(compareRates({ count: 5, total: 5 }, { count: 10, total: 100 })).toBeNull()
})

it('calls a difference unclear that chance can explain', () => {
    expect(compareRates({ count: 4, total: 10 }, { count: 3, total: 10 })).toEqual({
        points: 10,
        direction: 'unclear',
    })
})

it.each([
    [160, 'up'],
    [80, 'down'],
])('calls %i of 400 against 120 of 400 "%s"', (count, direction) => {
    expect(compareRates({ count, total: 400 }, { count: 120, total: 400 })?.direction).toBe(
        direction,
    )
})

it('calls two rates of zero unclear', () => {
    expect(compareRates({ count: 0, total: 10 }, { count: 0, total: 10 })?.direction).toBe(
        'unclear',
    )
})
