import path from 'node:path'
import type { Page } from '@playwright/test'
import { SCREEN_SIZES, type ScreenSizeName } from '../../dev/preview/screenSizes'
import { writeContactSheet } from './contactSheet'
import { test } from './test'

export { expect } from './test'

const OUTPUT_DIRECTORY = path.resolve('screenshots')
const THEMES = ['dark', 'light'] as const
const SIZE_NAMES = Object.keys(SCREEN_SIZES) as ScreenSizeName[]

// Lets the layout and the short transitions end after a change of size or theme.
const SETTLE_DELAY_MS = 400

/** `prepare` runs before each image, for example to scroll to the part that matters. */
type Capture = (name: string, prepare?: () => Promise<unknown>) => Promise<void>

/** Returns the `values` that the environment variable lists, or all of them if it is unset. */
function selectValues<Value extends string>(
    variableName: string,
    values: readonly Value[],
): Value[] {
    const names = process.env[variableName]?.split(',') ?? values
    const selectedValues = values.filter(value => names.includes(value))
    if (selectedValues.length !== names.length) {
        throw new Error(`${variableName}=${names} is not a subset of ${values}`)
    }
    return selectedValues
}

async function captureVariants(
    page: Page,
    ...[name, prepare]: Parameters<Capture>
): Promise<Buffer[]> {
    const initialSize = page.viewportSize() ?? SCREEN_SIZES.phone
    const images: Buffer[] = []
    // Keeps a hover highlight, which a phone lacks, out of the images.
    await page.mouse.move(0, 0)
    for (const size of selectValues('SIZE', SIZE_NAMES)) {
        await page.setViewportSize(SCREEN_SIZES[size])
        for (const colorScheme of selectValues('THEME', THEMES)) {
            await page.emulateMedia({ colorScheme })
            await page.waitForTimeout(SETTLE_DELAY_MS)
            await prepare?.()
            const outputPath = path.join(OUTPUT_DIRECTORY, name, `${size}-${colorScheme}.png`)
            images.push(await page.screenshot({ path: outputPath }))
        }
    }
    await page.setViewportSize(initialSize)
    await page.emulateMedia({ colorScheme: 'dark' })
    await page.waitForTimeout(SETTLE_DELAY_MS)
    return images
}

/** A test whose `capture` writes the present screen in every size and theme, and a contact sheet. */
export const scene = test.extend<{ capture: Capture }>({
    capture: async ({ page, browser }, provide, testInfo) => {
        // A scene takes as long as its number of captures requires; each action has its own timeout.
        testInfo.setTimeout(0)
        await provide(async (name, prepare) => {
            const images = await captureVariants(page, name, prepare)
            await writeContactSheet(browser, images, path.join(OUTPUT_DIRECTORY, `${name}.png`))
        })
    },
})
