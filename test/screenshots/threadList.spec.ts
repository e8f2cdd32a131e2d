import { setDatabaseMode } from '../e2e/support/setDatabaseMode';
import { formatArticle } from '../fakes/formatArticle';
import { test } from './support/fixtures';

test('Thread list and its filters', async ({ app, page, captureState }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/);
  await app.getControl('tab', 'Favourites').tap();
  await app.getHeading('No favourites').waitFor();
  await captureState('threads-no-favourites');

  await app.getControl('tab', 'All').tap();
  await app.tapButtons('Expand thread, 5 replies');
  await captureState('threads-expanded');

  await app.longPressElement(app.getButton(/^Jupiter through/));
  await captureState('threads-row-menu');

  await app.tapButtons('Watch');
  await app.getField('Search').fill('er');
  await captureState('threads-search-results');

  await app.getField('Search').fill('zebra');
  await app.getHeading('No results').waitFor();
  await captureState('threads-no-results');

  await app.setOffline(true);
  await app.tapButtons('Clear text', 'Refresh');
  await app.getText(/^Showing messages from/).waitFor();
  await captureState('threads-offline');

  await setDatabaseMode(page, 'stalled');
  await app.tapButtons('Mark group read');
  await app.getText('Marking read…').waitFor();
  await captureState('threads-marking-read');

  await setDatabaseMode(page, 'normal');
  await app.getControl('tab', 'Unread').tap();
  await app.getHeading('No unread messages').waitFor();
  await captureState('threads-no-unread');
});

test('Thread list of deep, empty and failing groups', async ({ app, fakeServer, captureState }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^news\.software\.readers/);
  await app.getButton('Compose').waitFor();
  await captureState('threads-loaded');

  await app.tapButtons('Back', /^comp\.lang\.c/, /^Expand thread, \d\d replies/);
  await app.getButton(/level 9$/).scrollIntoViewIfNeeded();
  await captureState('threads-deep');

  fakeServer.setResponse('GREETING', '400 Down for maintenance until noon');
  fakeServer.dropConnections();
  await app.tapButtons('Back', /^comp\.lang\.c/, 'Refresh');
  await app.getButton('Try again').waitFor();
  await captureState('threads-error');

  fakeServer.clearOverrides();
  fakeServer.isPostingAllowed = false;
  await app.tapButtons('Try again');
  await app.getText('Server does not allow posting').waitFor();
  await captureState('threads-posting-not-allowed');

  await app.tapButtons('Back', 'Browse');
  await app.getControl('switch', 'alt.astronomy').tap();
  await app.tapButtons('Back', /^alt\.astronomy/);
  await app.getHeading('No messages').waitFor();
  await captureState('threads-no-messages');
});

test('Thread list with older messages', async ({ app, fakeServer, captureState }) => {
  const fields = { group: 'comp.risks', subject: 'Tabs or spaces in safety-critical code?' };
  for (let index = 0; index < 2000; index++) {
    fakeServer.spool.addArticle(
      formatArticle({ ...fields, id: `a${index}`, references: [`a${index - 1}`] }),
    );
  }
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^comp\.risks/, 'Load older messages');
  await app.getText(/^1,000 unread/).waitFor();
  await captureState('threads-load-older');

  await app.tapButtons('Load older messages');
  await app.getText(/^1,500 unread/).waitFor();
  await captureState('threads-large-counts');
});
