import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

async function openGroup(app: PreviewApp, groupName: RegExp): Promise<void> {
  await app.launchApp();
  await app.tapButtons(/^Example News/, groupName);
}

async function toggleThread(app: PreviewApp, toggle: Locator): Promise<void> {
  await toggle.tap();
  await toggle.waitFor({ state: 'detached' });
  // A trial tap waits until the row below the thread has stopped moving.
  await app.getButton(/^Collimation/).tap({ trial: true });
}

/** Returns the button that collapses the thread. */
async function openExpandedThread(app: PreviewApp): Promise<Locator> {
  await openGroup(app, /^sci\.astro\.amateur/);
  await toggleThread(app, app.getButton('Expand thread, 5 replies'));
  return app.getButton('Collapse thread, 5 replies');
}

/** Returns the text of each element that starts an animation when `toggle` is tapped. */
async function listAnimatedTexts(app: PreviewApp, toggle: Locator) {
  const texts = await app.page.evaluateHandle(() => {
    const animatedTexts: string[] = [];
    const recordText = ({ target }: Event) => {
      if (target instanceof HTMLElement && target.innerText) animatedTexts.push(target.innerText);
    };
    addEventListener('transitionrun', recordText);
    addEventListener('animationstart', recordText);
    return animatedTexts;
  });
  await toggleThread(app, toggle);
  return texts.jsonValue();
}

test('expanding a thread slides the rows below it', async ({ app }) => {
  await openGroup(app, /^sci\.astro\.amateur/);

  const texts = await listAnimatedTexts(app, app.getButton('Expand thread, 5 replies'));

  expect(texts).toContainEqual(expect.stringMatching(/^Collimation/));
});

test('with reduced motion, expanding a thread slides no row', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openGroup(app, /^sci\.astro\.amateur/);

  const texts = await listAnimatedTexts(app, app.getButton('Expand thread, 5 replies'));

  expect(texts).toEqual([]);
});

test('collapsing a thread fades its replies', async ({ app }) => {
  const collapseButton = await openExpandedThread(app);

  const texts = await listAnimatedTexts(app, collapseButton);

  expect(texts).toContainEqual(expect.stringMatching(/^C\sChidi/));
});

test('with reduced motion, collapsing a thread animates no row', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const collapseButton = await openExpandedThread(app);

  const texts = await listAnimatedTexts(app, collapseButton);

  expect(texts).toEqual([]);
});

test('on return from a message, an expanded thread has its scroll position', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openGroup(app, /^comp\.lang\.c/);
  await app.tapButtons(/^Expand thread, \d\d replies/);
  const row = app.getButton(/level 9$/);
  await row.scrollIntoViewIfNeeded();
  const expectedBox = await row.boundingBox();

  await row.tap();
  await app.getButton('Reply').waitFor();
  await app.tapButtons('Back');

  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});
