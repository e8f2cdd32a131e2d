import type { PreviewApp } from '../e2e/support/PreviewApp';
import { expect, test } from './support/fixtures';

async function openFormatsGroup(app: PreviewApp): Promise<void> {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^news\.software\.readers/);
}

async function openArticle(app: PreviewApp, subject: string): Promise<void> {
  await app.getField('Search').fill(subject);
  await app.tapButtons(new RegExp(`^${subject}`));
}

/** Runs in the page. The preview shares a file by clicking a download link. */
function rejectFileSharing() {
  HTMLAnchorElement.prototype.click = () => {
    throw new Error('File sharing is unavailable');
  };
}

test('attachments and HTML', async ({ app, page, captureState }) => {
  await openFormatsGroup(app);
  await openArticle(app, 'Three pictures');
  await app.getButton('Open picture sunset.png').waitFor();
  await captureState('message-pictures');

  await app.tapButtons('Open picture sunset.png');
  await captureState('message-picture-viewer');

  await page.evaluate(rejectFileSharing);
  await app.tapButtons('Share');
  await app.getText('Cannot share this picture').waitFor();
  await captureState('message-picture-share-failed');

  await app.tapButtons('Close picture', 'Back');
  await openArticle(app, 'A picture that was damaged');
  await app.getButton(/^Share /).waitFor();
  await captureState('message-file-chip');

  await app.tapButtons('Back');
  await openArticle(app, 'HTML only');
  await expect(page.frameLocator('iframe').locator('body')).not.toBeEmpty();
  await captureState('message-html');
});

test('charsets', async ({ app, captureState }) => {
  await openFormatsGroup(app);
  await openArticle(app, 'Big5 with no label');
  await app.getButton('Choose').waitFor();
  await captureState('message-undecodable');

  await app.tapButtons('Back');
  await openArticle(app, 'Cyrillic with the wrong label');
  await app.getText('My program calls').waitFor();
  await app.tapButtons('Character set');
  await app.getText('Проверка связи').waitFor();
  await captureState('message-charset-sheet');
});
