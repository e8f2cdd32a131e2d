import { TEST_CREDENTIALS, WRONG_PASSWORD } from '../../dev/testCredentials';
import { test } from './support/fixtures';

test('Groups', async ({ app, fakeServer, captureState }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/);
  await app.getButton(/^comp\.lang\.c/).waitFor();
  await captureState('groups-loaded');

  await app.tapButtons('Options for comp.lang.c');
  await captureState('groups-row-menu');

  fakeServer.setOverride('ARTICLE', { fault: 'stall', skipCount: 6 });
  await app.tapButtons('Download for offline');
  await app.getText(/^Downloading… [1-9]/).waitFor();
  await captureState('groups-downloading');

  fakeServer.clearOverrides();
  const releaseResponse = fakeServer.delayResponse('GROUP');
  await app.tapButtons('Cancel', 'OK', 'Refresh');
  await captureState('groups-refreshing');

  fakeServer.spool.groups.delete('comp.lang.c');
  releaseResponse();
  await app.getText('Group not on server').waitFor();
  await captureState('groups-group-gone');

  await app.setOffline(true);
  await app.tapButtons('Refresh');
  await app.getText(/^Showing messages from/).waitFor();
  await captureState('groups-offline');

  await app.setOffline(false);
  fakeServer.credentials = TEST_CREDENTIALS;
  await app.tapButtons('Server options', 'Edit');
  await app.getControl('switch', 'Requires login').tap();
  await app.getField('Username').fill(TEST_CREDENTIALS.username);
  await app.getField('Password').fill(WRONG_PASSWORD);
  await app.tapButtons('Save', 'Send unencrypted', 'Refresh');
  await app.getText('Login failed').waitFor();
  await captureState('groups-login-failed');
});
