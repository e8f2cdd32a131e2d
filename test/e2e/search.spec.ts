import { formatArticle } from '../fakes/formatArticle';
import { expect, test } from './support/fixtures';

const GROUP_NAME = 'sci.astro.amateur';
// SQLite reads each BLOB that is larger than a page into the same buffer.
const PADDING = 'Clear skies again tonight.\n'.repeat(300);

test('finds a word in the one of several long bodies that has it', async ({ app, fakeServer }) => {
  for (const id of ['aardvark', 'bittern', 'capybara']) {
    fakeServer.spool.addArticle(formatArticle({ id, group: GROUP_NAME, body: `${PADDING}${id}s` }));
  }
  await app.launchApp();
  await app.tapButtons(/^Example News/);
  await app.getText('updated just now').waitFor();
  await app.tapButtons(`Options for ${GROUP_NAME}`, 'Download for offline', 'OK');
  await app.getControl('tab', 'Search').tap();

  await app.getField('Search all groups').fill('bitterns');

  await expect(app.getButton(/Subject bittern/)).toBeVisible();
});
