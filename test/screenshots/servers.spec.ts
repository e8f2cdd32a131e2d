import { setDatabaseMode } from '../e2e/support/setDatabaseMode';
import { test } from './support/fixtures';

const EXTRA_SERVER_NAMES = [
  'The old server in the attic that nobody dares to switch off',
  '香港新聞組',
  'خادم الأخبار',
];

test('Servers with several servers', async ({ app, page, listener, captureState }) => {
  await app.launchApp();
  for (const name of EXTRA_SERVER_NAMES) {
    await app.tapButtons('Add server');
    await app.getField('Name').fill(name);
    await app.getField('Host').fill(`localhost:${listener.port}`);
    await app.tapButtons('Save');
  }
  await app.getHeading('Servers').waitFor();
  await captureState('servers-extreme-text');

  await app.swipeElement(app.getButton(/^Example News/), -160);
  await captureState('servers-row-revealed');

  await app.tapButtons('Delete');
  await app.getButton('Delete server').waitFor();
  await captureState('servers-delete-confirmation');

  await setDatabaseMode(page, 'stalled');
  await app.tapButtons('Delete server');
  await app.getText('Deleting…').waitFor();
  await captureState('servers-deleting');
});

test('Servers with drafts', async ({ app, captureState }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, 'Compose');
  await app.getField('Subject').fill('Rings at last');
  await app.tapButtons('Back', 'Keep draft', 'Compose');
  await app.getField('Subject').fill('Which eyepiece shows the Cassini division best?');
  await app.getField('Message').fill('Is 6 mm too much?');
  await app.setOffline(true);
  await app.tapButtons('Send');
  await app.getText('back online').waitFor();
  await app.launchApp();
  await app.getText(/^Not sent/).waitFor();
  await captureState('servers-drafts');
});

test('Servers when the database fails to open', async ({ app, page, captureState }) => {
  // The preview's SQLite runs in a worker.
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await page.goto('/');
  await app.getButton('Try again').waitFor();
  await captureState('servers-database-failure');
});

test.describe('on first use', () => {
  test.use({ dismissedHints: [] });

  test('the swipe hints', async ({ app, captureState }) => {
    await app.launchApp();
    await captureState('servers-hint');

    await app.tapButtons(/^Example News/, /^alt\.folklore/);
    await app.getText(/^Swipe a thread/).waitFor();
    await captureState('threads-hint');
  });
});
