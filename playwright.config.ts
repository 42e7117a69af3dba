import { defineConfig } from '@playwright/test'
import { SCREEN_SIZES } from './dev/preview/screenSizes'
import { PREVIEW_URL } from './dev/preview/server/previewAddress'
import { findChromium } from './e2e/support/findChromium'

export default defineConfig({
    projects: [
        { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
        { name: 'screenshots', testDir: 'e2e/scenes', testMatch: '*.scene.ts' },
    ],
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    // A test may track a whole video with the real tracker.
    timeout: 180_000,
    expect: { timeout: 15_000 },
    use: {
        baseURL: PREVIEW_URL,
        viewport: SCREEN_SIZES.phone,
        colorScheme: 'dark',
        locale: 'en-US',
        timezoneId: 'UTC',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: {
        command: 'npm run dev -- --bundle',
        url: PREVIEW_URL,
        reuseExistingServer: !process.env.CI,
        // The first start compiles the host tracker.
        timeout: 600_000,
    },
})
