import { decodePostedArticle } from '../support/draftFixtures';
import { expect, test } from './support/fixtures';
import { attachPhoto, PHOTO_METADATA } from './support/attachPhoto';
import type { PreviewApp } from './support/PreviewApp';

async function composeMessage(app: PreviewApp): Promise<void> {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, 'Compose');
  await app.getField('Subject').fill('Rings at last');
  await app.getField('Message').fill('They are opening again.');
}

test('typing in a reply starts below the quotation', async ({ app, page, fakeServer }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, /^Jupiter through/, 'Reply');
  await expect(app.getField('Message')).toBeFocused();

  await page.keyboard.type('That did it.');
  await app.tapButtons('Send');

  await expect(app.getText('Message sent')).toBeVisible();
  expect(decodePostedArticle(fakeServer).textPart).toMatch(/\n> .*\n\nThat did it\.\s*$/);
});

test('a photo is posted at 1600 px without its metadata', async ({ app, fakeServer }) => {
  await composeMessage(app);

  await attachPhoto(app);
  await expect(app.getText('1600 × 1200')).toBeVisible();
  await app.tapButtons('Send');

  await expect(app.getText('Message sent')).toBeVisible();
  const { attachments } = decodePostedArticle(fakeServer);
  expect(attachments.map(({ bytes }) => Buffer.from(bytes).includes(PHOTO_METADATA))).toEqual([
    false,
  ]);
});

test('a draft that failed offline is resent after a restart', async ({ app, fakeServer }) => {
  await composeMessage(app);
  await app.setOffline(true);
  await app.tapButtons('Send');
  await expect(app.getText('Send it when you are back online')).toBeVisible();

  await app.launchApp();
  await app.tapButtons(/^Rings at last.*Not sent · Offline/, 'Send');

  await expect(app.getText('Message sent')).toBeVisible();
  expect(fakeServer.postedArticles).toHaveLength(1);
});

test('a cancelled post leaves the thread list', async ({ app }) => {
  await composeMessage(app);
  await app.tapButtons('Send', /^Rings at last/);

  await app.tapButtons('Message options', 'Cancel this message', 'Remove message');

  await expect(app.getText('Message cancelled')).toBeVisible();
  await expect(app.getButton('Compose')).toBeVisible();
  await expect(app.getButton(/^Rings at last/)).toBeHidden();
});
