import { expect, test } from './support/fixtures';

const THREAD_ROW = /^Jupiter through/;

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/);
  await app.longPressElement(app.getButton(THREAD_ROW));
});

test('a long press opens the thread menu without opening the message', async ({ app, page }) => {
  await expect(app.getButton('Read as conversation')).toBeVisible();
  await expect(page).toHaveURL(/\/group\//);
});

test('a filtered thread returns when its rule is deleted', async ({ app }) => {
  await app.tapButtons('Mute thread');
  await expect(app.getButton(THREAD_ROW)).toBeHidden();

  await app.tapButtons(/^Show \d+ muted messages/, 'Rules', /^Delete rule Jupiter/, 'Back', 'Back');

  await expect(app.getButton(THREAD_ROW)).toBeVisible();
});
