import { setDatabaseMode } from '../e2e/support/setDatabaseMode';
import { test } from './support/fixtures';

test('Settings, Storage and Licences', async ({ app, page, captureState }) => {
  await app.launchApp();
  await app.getControl('tab', 'Settings').tap();
  await app.getText('Text size').waitFor();
  await captureState('settings');

  await app.getButton(/^Licences/).evaluate((row) => row.scrollIntoView());
  await captureState('settings-end');

  await setDatabaseMode(page, 'stalled');
  await app.tapButtons(/^Storage/);
  await app.getHeading('Storage').waitFor();
  await captureState('storage-loading');

  await setDatabaseMode(page, 'failing');
  await app.getButton('Try again').waitFor();
  await captureState('storage-error');

  await setDatabaseMode(page, 'normal');
  await app.tapButtons('Try again');
  await app.getText(/\d+ listed/).waitFor();
  await captureState('storage');

  await app.getControl('radio', 'Older than 1 month').tap();
  await app.getButton('Cancel').waitFor();
  await captureState('storage-confirmation');

  await app.tapButtons('Cancel', 'Back', /^Licences/);
  await app.getButton(/^Gryt theme/).waitFor();
  await captureState('licences');

  await app.tapButtons(/hyperlegible-next/);
  await captureState('licence-text');
});
