import { TEST_CREDENTIALS } from '../../dev/testCredentials';
import { expect, test } from './support/fixtures';

test('a new user adds a server with credentials, subscribes and reads an article', async ({
  app,
  fakeServer,
  listener,
}) => {
  fakeServer.credentials = TEST_CREDENTIALS;
  await app.launchApp('empty');
  await app.tapButtons('Add server');
  await app.getField('Name').fill('My news');
  await app.getField('Host').fill(`localhost:${listener.port}`);
  await app.getControl('switch', 'Use TLS').tap();
  await app.getControl('switch', 'Requires login').tap();
  await app.getField('Username').fill(TEST_CREDENTIALS.username);
  await app.getField('Password').fill(TEST_CREDENTIALS.password);
  await app.tapButtons('Test', 'Send unencrypted');
  await expect(app.getText('Connected')).toBeVisible();

  await app.tapButtons('Save', /^My news/, 'Browse');
  await app.getField('Filter groups').fill('astro');
  await app.getControl('switch', 'sci.astro.amateur').tap();
  await app.tapButtons('Back', /^sci\.astro\.amateur/, /^Jupiter through/);

  await expect(app.getText('First clear night')).toBeVisible();
});

test('a swipe expands a thread without opening it', async ({ app }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/);

  await app.swipeElement(app.getButton(/^Jupiter through/), 120);

  await expect(app.getButton(/^Re: Jupiter through/)).toHaveCount(5);
});

test('swiping the header card left opens the next message', async ({ app, page }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, /^Jupiter through/);
  await expect(app.getText('First clear night')).toBeVisible();

  await app.swipeElement(page.getByTestId('header-card'), -120);

  await expect(app.getText('Did the mirror have time to cool?')).toBeVisible();
});

test('a swipe reveals Delete, which removes the server after confirmation', async ({ app }) => {
  await app.launchApp();

  await app.swipeElement(app.getButton(/^Example News/), -160);
  await app.tapButtons('Delete', 'Delete server');

  await expect(app.getHeading('No servers yet')).toBeVisible();
});

test('the read state survives a restart', async ({ app }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, 'Options for sci.astro.amateur', 'Mark group read');
  await expect(app.getText('Group marked read')).toBeVisible();

  await app.launchApp();
  await app.tapButtons(/^Example News/);

  await expect(app.getButton('sci.astro.amateur · 0 unread')).toBeVisible();
});
