import { filterByName } from '@/utils/nameSearch'

const ITEMS = [{ name: 'Inès' }, { name: 'Theo' }, { name: '美咲' }]

test('a search ignores case and accents', () => {
    expect(filterByName(ITEMS, ' INES')).toEqual([{ name: 'Inès' }])
})

test('a search finds names in other scripts', () => {
    expect(filterByName(ITEMS, '咲')).toEqual([{ name: '美咲' }])
})
