import type { PreviewApp } from '../e2e/support/PreviewApp';
import { addStressThread } from './stressThread';
import { expect, test } from './support/fixtures';

async function openConversation(app: PreviewApp, subject: RegExp): Promise<void> {
  await app.longPressElement(app.getButton(subject));
  await app.tapButtons('Read as conversation');
}

test('a thread whose bodies arrive late', async ({ app, page, fakeServer, captureState }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/);
  fakeServer.setOverride('ARTICLE', { fault: 'drop' });
  await openConversation(app, /^Jupiter through/);
  await app.getButton('Try again').waitFor();
  await captureState('conversation-error');

  const releaseResponses = fakeServer.delayResponse('ARTICLE');
  await app.tapButtons('Try again');
  await page.getByLabel('Loading message').first().waitFor();
  await captureState('conversation-loading');

  releaseResponses();
  await expect(page.getByLabel('Loading message')).toHaveCount(0);
  await captureState('conversation');

  await app.getButton('Options for message from Bo').first().tap();
  await captureState('conversation-article-menu');

  await app.tapButtons('Add favourite', 'Conversation options', 'Mute thread');
  await app.getText('This thread is muted').waitFor();
  await captureState('conversation-empty');
});

test('long, CJK and right-to-left text', async ({ app, fakeServer, captureState }) => {
  addStressThread(fakeServer);
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/);
  await openConversation(app, /^Unexpectedly long/);
  await app.getText('My notes are at').waitFor();
  await captureState('conversation-mixed-text');
});
