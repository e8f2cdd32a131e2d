import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.getControl('tab', 'Inbox').tap();
  // The excerpt shows once the bodies of the replies are stored.
  await app.getText(/^Give it forty/).waitFor();
});

test('reading a reply lowers the badge', async ({ app }) => {
  const badge = app.page.getByTestId('inbox-badge');
  const unreadCount = Number(await badge.textContent());

  await app.tapButtons(/Chidi.*unread/);
  await expect(badge).toHaveText(String(unreadCount - 1));
});

test('a thread watched in its group appears in the mounted Watched section', async ({ app }) => {
  await app.getControl('tab', 'Watched').tap();
  await app.getControl('tab', 'Servers').tap();
  await app.tapButtons(/^Example News/, /^sci\.astro/);

  await app.longPressElement(app.getButton(/^Jupiter through/));
  await app.tapButtons('Watch', 'Back');
  await app.getControl('tab', 'Inbox').tap();

  await expect(app.getButton(/^Jupiter through/)).toBeVisible();
});

test('a phrase in a downloaded body is found and opened offline', async ({ app }) => {
  await app.setOffline(true);
  await app.getControl('tab', 'Search').tap();

  await app.getField('Search all groups').fill('SMEARS the belts');
  await app.page.getByTestId('search-results').getByRole('button', { name: /Chidi/ }).tap();

  await expect(app.getHeading('sci.astro.amateur')).toBeVisible();
});
