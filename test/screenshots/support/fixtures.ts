import type { CDPSession, Page } from '@playwright/test';
import type { Settings } from '../../../src/store/settingsSlice';
import { expect, test as previewTest } from '../../e2e/support/fixtures';
import { findSeriousViolations } from './findSeriousViolations';
import { DEFAULT_VARIANT, selectVariants, type Variant } from './variants';
import { waitForStableLayout } from './waitForStableLayout';

export interface ScreenshotOptions {
  textScale: number;
  /** By default every hint is dismissed. */
  dismissedHints: Settings['dismissedHints'];
}

interface Fixtures {
  /** Writes screenshots/<variant>/<name>.png for each selected variant, and runs axe. */
  captureState(name: string): Promise<void>;
}

/** Runs in the page. A stored value would not survive the reset of the `empty` profile. */
function setDefaultSettings(settings: Partial<Settings>) {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    return getItem.call(this, key) ?? (key.endsWith('.settings') ? JSON.stringify(settings) : null);
  };
}

async function applyVariant(page: Page, session: CDPSession, variant: Variant) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
}

export const test = previewTest.extend<ScreenshotOptions & Fixtures>({
  textScale: [1, { option: true }],
  dismissedHints: [['serverRow', 'threadRow', 'headerCard'], { option: true }],

  async captureState({ app, page, textScale, dismissedHints }, provideFixture, testInfo) {
    const variants = selectVariants(textScale);
    testInfo.skip(variants.length === 0, 'SCREENSHOT_VARIANTS excludes this project');
    await page.addInitScript(setDefaultSettings, { textScale, dismissedHints });
    await applyVariant(page, app.session, DEFAULT_VARIANT);

    await provideFixture(async (name) => {
      for (const variant of variants) {
        await applyVariant(page, app.session, variant);
        await waitForStableLayout(page);
        const path = `screenshots/${variant.name}/${name}.png`;
        await page.screenshot({ path });
        if (variant.isAudited) expect.soft(await findSeriousViolations(page), path).toEqual([]);
      }
      await applyVariant(page, app.session, DEFAULT_VARIANT);
      await waitForStableLayout(page);
    });
  },
});

export { expect };
