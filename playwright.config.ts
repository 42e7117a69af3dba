import { defineConfig } from '@playwright/test'
import { SCREEN_SIZES } from './dev/preview/screenSizes'
import { PREVIEW_URL } from './dev/preview/server/previewAddress'
import { findChromium } from './e2e/support/findChromium'

/** Hermes has no JIT. Unlike `--jitless`, these flags keep WebAssembly, which sql.js needs. */
const INTERPRETER_ONLY = '--js-flags=--no-turbofan --no-maglev --no-sparkplug'

export default defineConfig({
    projects: [
        { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
        { name: 'screenshots', testDir: 'e2e/scenes', testMatch: '*.scene.ts' },
        {
            name: 'benchmark',
            testDir: 'e2e/benchmark',
            testMatch: '*.benchmark.ts',
            timeout: 900_000,
            use: {
                // The pager's animation runs in JavaScript in a browser, but not on a phone.
                contextOptions: { reducedMotion: 'reduce' },
                actionTimeout: 120_000,
                launchOptions: { executablePath: findChromium(), args: [INTERPRETER_ONLY] },
            },
        },
    ],
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    // The report names a test that passed only at its second try as flaky.
    retries: process.env.CI ? 1 : 0,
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
