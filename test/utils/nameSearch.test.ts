import { filterByName, hasDuplicateName } from '@/utils/nameSearch'
import { playerFactory } from '../factories'

const ITEMS = [{ name: 'Inès' }, { name: 'Theo' }, { name: '美咲' }]

test('a search ignores case and accents', () => {
    expect(filterByName(ITEMS, ' INES')).toEqual([{ name: 'Inès' }])
})

test('a search finds names in other scripts', () => {
    expect(filterByName(ITEMS, '咲')).toEqual([{ name: '美咲' }])
})

describe('hasDuplicateName', () => {
    const player = playerFactory.build({ name: 'Inès' })

    test('ignores case, surrounding space and Unicode composition', () => {
        expect(hasDuplicateName([player], ' INE\u0300S ')).toBe(true)
    })

    test("ignores the player's own name", () => {
        expect(hasDuplicateName([player], 'Inès', player.id)).toBe(false)
    })
})
