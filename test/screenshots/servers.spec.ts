import { test } from './support/fixtures';

const EXTRA_SERVER_NAMES = [
  'The old server in the attic that nobody dares to switch off',
  '香港新聞組',
  'خادم الأخبار',
];

test('Servers with several servers', async ({ app, listener, captureState }) => {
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
