import type { Page } from '@playwright/test';

/** Longer than a fade, which moves nothing and so cannot be observed. */
const POLL_INTERVAL_MS = 180;
const MAX_POLL_COUNT = 25;

/** Runs in the page. Spinners never stop, so progress indicators are excluded. */
function serializeLayout(): string {
  const elements = document.querySelectorAll('body *:not([role=progressbar] *)');
  return JSON.stringify(Array.from(elements, (element) => element.getBoundingClientRect()));
}

/** Resolves once no element has moved or changed size for POLL_INTERVAL_MS. */
export async function waitForStableLayout(page: Page): Promise<void> {
  let previousLayout = await page.evaluate(serializeLayout);
  for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex++) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const layout = await page.evaluate(serializeLayout);
    if (layout === previousLayout) return;
    previousLayout = layout;
  }
  throw new Error(`Layout still changes after ${MAX_POLL_COUNT} polls`);
}
