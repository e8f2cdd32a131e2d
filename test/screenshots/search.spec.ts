import { setDatabaseMode } from '../e2e/support/setDatabaseMode';
import { addStressThread } from './stressThread';
import { test } from './support/fixtures';

test('a search of all groups', async ({ app, page, fakeServer, captureState }) => {
  const field = app.getField('Search all groups');
  addStressThread(fakeServer);
  await app.launchApp();
  await app.getControl('tab', 'Search').tap();
  await app.getText('Find any message').waitFor();
  await captureState('search-empty');

  await setDatabaseMode(page, 'stalled');
  await field.fill('collimation');
  await app.getControl('progressbar', 'Searching').waitFor();
  await captureState('search-loading');

  await setDatabaseMode(page, 'failing');
  await app.getButton('Try again').waitFor();
  await captureState('search-error');

  await setDatabaseMode(page, 'normal');
  await app.tapButtons('Try again');
  await app.getText(/^\d+ results$/).waitFor();
  await captureState('search-results');

  await field.fill('西貢');
  await app.getButton(/^今晚西貢/).waitFor();
  await captureState('search-cjk');

  await field.fill('xylophone');
  await app.getText('No results').waitFor();
  await captureState('search-no-results');
});
