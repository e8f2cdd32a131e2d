import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';
import { PREVIEW_PORT } from './dev/ports';
import type { ScreenshotOptions } from './test/screenshots/support/fixtures';
import { LARGE_TEXT_SCALE } from './test/screenshots/support/variants';

const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig<ScreenshotOptions>({
  // The first page load waits for Metro to bundle the preview.
  timeout: 600_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // On a busy machine a scripted swipe can be slow enough to count as a long press.
  retries: process.env.CI ? 2 : 0,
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
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'large-text', testDir: 'test/screenshots', use: { textScale: LARGE_TEXT_SCALE } },
  ],
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
  },
});
