import deburr from 'lodash/deburr'

function normalizeName(name: string): string {
    return name.trim().normalize().toLowerCase()
}

function toSearchText(text: string): string {
    return deburr(normalizeName(text))
}

/** Finds the item named `name`, ignoring case but not accents. */
export function findByName<Item extends { name: string }>(
    items: Item[],
    name: string,
): Item | undefined {
    const normalizedName = normalizeName(name)
    return items.find(item => normalizeName(item.name) === normalizedName)
}

/** Whether an item other than `ownId` has `name`. */
export function hasDuplicateName(
    items: { id: string; name: string }[],
    name: string,
    ownId?: string,
): boolean {
    const otherItems = items.filter(item => item.id !== ownId)
    return findByName(otherItems, name) !== undefined
}

/** Keeps the items whose name contains `query`, ignoring case and accents. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
    const searchText = toSearchText(query)
    return searchText === ''
        ? items
        : items.filter(item => toSearchText(item.name).includes(searchText))
}
