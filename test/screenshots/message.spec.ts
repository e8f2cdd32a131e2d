import { addStressThread } from './stressThread';
import { expect, test } from './support/fixtures';

test('a discussion', async ({ app, page, captureState }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, /^Jupiter through/);
  for (const position of [2, 3, 4]) {
    await app.tapButtons('Next message');
    await app.getText(`${position} of 6`).waitFor();
  }
  await app.tapButtons('Add favourite');
  await app.getText('Give it forty').waitFor();
  await captureState('message-quotes');

  await app.tapButtons('Message options');
  await captureState('message-menu');

  await app.tapButtons('View source');
  await app.getText(/Message-ID:/).waitFor();
  await captureState('message-source');

  await app.tapButtons('Back', 'Back', /^comp\.lang\.c/, /^Patch: off by one/);
  await expect(page.getByTestId('message-body')).toContainText('ring_full');
  await captureState('message-code');

  await app.tapButtons('Next thread');
  await expect(app.getButton('Next message')).toBeDisabled();
  await expect(page.getByLabel('Loading message')).toBeHidden();
  await app.swipeElement(page.getByTestId('header-card'), -120);
  await app.getText('This is the last message').waitFor();
  await captureState('message-last');
});

test('a body that is unavailable', async ({ app, page, fakeServer, captureState }) => {
  fakeServer.isPostingAllowed = false;
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/);
  await app.setOffline(true);
  await app.tapButtons(/^Collimation without/);
  await app.getText('This message is not downloaded').waitFor();
  await captureState('message-offline');

  fakeServer.setOverride('ARTICLE', { fault: 'drop' });
  await app.setOffline(false);
  await app.getText('Connection lost').waitFor();
  await captureState('message-error');

  fakeServer.setOverride('ARTICLE', { fault: 'stall' });
  await app.tapButtons('Try again');
  await page.getByLabel('Loading message').waitFor();
  await captureState('message-skeleton');

  fakeServer.setResponse('ARTICLE', '430 No such article');
  fakeServer.dropConnections();
  await app.getText('Article no longer on server').waitFor();
  await captureState('message-missing');
});

test.describe('before the header has been swiped', () => {
  test.use({ dismissedHints: ['threadRow'] });

  test('long, CJK and right-to-left text', async ({ app, fakeServer, captureState }) => {
    addStressThread(fakeServer);
    await app.launchApp();
    await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, /^Unexpectedly long/);
    await app.getText('Who else was out').waitFor();
    await captureState('message-first-with-hint');

    await app.tapButtons('Got it', 'Next message');
    await app.getText('My notes are at').waitFor();
    await captureState('message-long-text');

    await app.tapButtons(/^Show details/);
    await captureState('message-details');

    await app.tapButtons('Next message');
    await app.getText('大紅斑').waitFor();
    await captureState('message-cjk');

    await app.tapButtons('Next message');
    await app.getText('השמיים').waitFor();
    await captureState('message-right-to-left');
  });
});
