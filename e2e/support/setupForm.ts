import type { Page } from '@playwright/test'

/** `slot` is the field's name, such as "Red player" or "Blue attack, leg 2". */
function openPlayerPicker(page: Page, slot: string): Promise<void> {
    return page.getByRole('button', { name: `${slot}:` }).click()
}

export async function addPlayerToSlot(page: Page, slot: string, name: string): Promise<void> {
    await openPlayerPicker(page, slot)
    await page.getByRole('textbox', { name: 'Search or add a player' }).fill(name)
    await page.getByRole('button', { name: `Add “${name}”` }).click()
    await page.getByRole('button', { name: `${slot}: ${name}` }).waitFor()
}

export async function choosePlayerForSlot(page: Page, slot: string, name: string): Promise<void> {
    await openPlayerPicker(page, slot)
    await page.getByRole('dialog').getByRole('button', { name }).click()
}

/** Opens New set from a fresh install and enters Ana against Ben. */
export async function enterFirstSingles(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'Film your first set' }).click()
    await addPlayerToSlot(page, 'Red player', 'Ana')
    await addPlayerToSlot(page, 'Blue player', 'Ben')
}
