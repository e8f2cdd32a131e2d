import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';
import { PREVIEW_PORT } from './dev/ports';
import type { ScreenshotOptions } from './test/screenshots/support/fixtures';
import { LARGE_TEXT_SCALE } from './test/screenshots/support/variants';

const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig<ScreenshotOptions>({
  // The first page load waits for Metro to bundle the preview.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    // One test captures up to a dozen states in five variants.
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 480_000 },
    { name: 'large-text', testDir: 'test/screenshots', use: { textScale: LARGE_TEXT_SCALE } },
  ],
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
  },
});
