import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

const VIEWPORT_WIDTH = 390;
const CENTRE = { x: VIEWPORT_WIDTH / 2, y: 420 };

async function openDemoArticle(app: PreviewApp, subject: string) {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^news\.software\.readers/);
  await app.getField('Search').fill(subject);
  await app.tapButtons(new RegExp(`^${subject}`));
}

/** Moves two fingers apart until their distance has quadrupled. */
async function spreadFingers(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove', offset: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-offset, offset].map((deltaX) => ({ x: CENTRE.x + deltaX, y: CENTRE.y })),
    });
  await sendTouch('touchStart', 30);
  for (let offset = 40; offset <= 120; offset += 10) await sendTouch('touchMove', offset);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function tapTwice(page: Page) {
  const session = await page.context().newCDPSession(page);
  // The events are queued together, so that a slow machine does not separate the taps.
  await Promise.all(
    (['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const).map((type) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchStart' ? [CENTRE] : [],
      }),
    ),
  );
}

test.describe('the image viewer', () => {
  const getViewer = (page: Page) => page.getByTestId('image-viewer');

  async function getZoomScale(page: Page) {
    const box = await getViewer(page).getByAltText('sunset.png').boundingBox();
    return (box?.width ?? 0) / VIEWPORT_WIDTH;
  }

  test.beforeEach(async ({ app }) => {
    await openDemoArticle(app, 'Three pictures');
    await app.tapButtons('Open picture sunset.png');
    await expect(app.getText('1 of 3')).toBeVisible();
  });

  test('a horizontal swipe shows the next image', async ({ app, page }) => {
    await app.swipeElement(getViewer(page), -150);

    await expect(app.getHeading('saturn.png')).toBeVisible();
    await expect(getViewer(page).getByAltText('saturn.png')).toBeInViewport({ ratio: 0.99 });
  });

  test('a vertical drag closes it', async ({ app, page }) => {
    await app.swipeElement(getViewer(page), 0, 220);

    await expect(getViewer(page)).toBeHidden();
  });

  test('a pinch zooms in', async ({ page }) => {
    await spreadFingers(page);

    await expect.poll(() => getZoomScale(page)).toBeGreaterThan(1.5);
  });

  test('a double tap zooms in', async ({ page }) => {
    await tapTwice(page);

    await expect.poll(() => getZoomScale(page)).toBeCloseTo(2.5);
  });

  test('a drag pans a zoomed image and does not page', async ({ app, page }) => {
    await spreadFingers(page);
    const image = getViewer(page).getByAltText('sunset.png');
    const startX = (await image.boundingBox())?.x ?? 0;

    await app.swipeElement(getViewer(page), -150);

    await expect.poll(async () => (await image.boundingBox())?.x).toBeLessThan(startX - 50);
    await expect(app.getText('1 of 3')).toBeVisible();
  });
});

test('a 10,000-line article mounts only the visible rows and scrolls to its end', async ({
  app,
  page,
}) => {
  await openDemoArticle(app, 'A 10,000-line log');
  const body = page.getByTestId('message-body');
  await expect(body).toContainText('00003');
  await expect(body).not.toContainText('01000');

  await expect(async () => {
    await body.hover();
    await page.mouse.wheel(0, 1_000_000);
    await expect(app.getText(/10000\s+fetched/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a file chip shares its file', async ({ app, page }) => {
  await openDemoArticle(app, 'Moving between readers');
  const download = page.waitForEvent('download');

  await app.tapButtons(/^Share .*newsrc/);

  expect((await download).suggestedFilename()).toMatch(/^attachment-1\./);
});
