import type { Page } from '@playwright/test'

/** Scrolls the last heading called `name` to the top of its scroll view. */
export function scrollToHeading(page: Page, name: string | RegExp): Promise<void> {
    return page
        .getByRole('heading', { name })
        .last()
        .evaluate(element => element.scrollIntoView({ block: 'start' }))
}
