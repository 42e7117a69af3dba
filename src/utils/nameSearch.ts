import deburr from 'lodash/deburr'

function toSearchText(text: string): string {
    return deburr(text.normalize()).trim().toLowerCase()
}

/** Keeps the items whose name contains `query`, ignoring case and accents. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
    const searchText = toSearchText(query)
    return searchText === ''
        ? items
        : items.filter(item => toSearchText(item.name).includes(searchText))
}
