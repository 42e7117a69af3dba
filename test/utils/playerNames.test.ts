import { keepNamesUnbroken } from '@/utils/playerNames'

test('a team name can wrap only between its players', () => {
    const words = keepNamesUnbroken('Mara Lindqvist · Jonas Weber').split(' ')

    expect(words).toEqual(['Mara\u00a0Lindqvist\u00a0·', 'Jonas\u00a0Weber'])
})

test('a name that may be wider than its line stays free to wrap', () => {
    const name = 'Maximiliane Featherstonehaugh'

    expect(keepNamesUnbroken(name)).toBe(name)
})
