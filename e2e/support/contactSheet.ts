import type { Browser } from '@playwright/test'

// Fits both themes of the two portrait sizes in one row, and of each wide size in another.
const SHEET_WIDTH_PX = 1730

/** Lays `images` out in rows at their own size, and writes the result to `outputPath`. */
export async function writeContactSheet(
    browser: Browser,
    images: Buffer[],
    outputPath: string,
): Promise<void> {
    const page = await browser.newPage({ viewport: { width: SHEET_WIDTH_PX, height: 900 } })
    const imageTags = images.map(
        image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
    )
    await page.setContent(`
        <body style="margin: 0; width: fit-content; padding: 12px; background: #777;
            display: flex; flex-wrap: wrap; align-items: start; gap: 12px">${imageTags.join('')}`)
    await page.locator('body').screenshot({ path: outputPath })
    await page.close()
}
