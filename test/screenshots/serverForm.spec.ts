import { TEST_CREDENTIALS, WRONG_PASSWORD } from '../../dev/testCredentials';
import { test } from './support/fixtures';
import { listenOnUntrustedTls } from './support/listenOnUntrustedTls';

test('Server form on first run', async ({ app, fakeServer, listener, captureState }) => {
  fakeServer.credentials = TEST_CREDENTIALS;
  await app.launchApp('empty');
  await captureState('servers-first-run');

  await app.tapButtons('Add server');
  await captureState('server-form-new');

  await app.getField('Port').fill('99999');
  await app.tapButtons('Save');
  await captureState('server-form-field-errors');

  const tlsListener = await listenOnUntrustedTls();
  await app.getField('Name').fill('Example News');
  await app.getField('Host').fill('localhost');
  await app.getField('Port').fill(String(tlsListener.port));
  await app.tapButtons('Test');
  await app.getText('Certificate refused').waitFor();
  tlsListener.close();
  await captureState('server-form-certificate-refused');

  await app.tapButtons('Test');
  await app.getText('Server unreachable').waitFor();
  await captureState('server-form-unreachable');

  await app.getField('Port').fill(String(listener.port));
  await app.getControl('switch', 'Use TLS').tap();
  await app.getControl('switch', 'Requires login').tap();
  await app.getField('Username').fill(TEST_CREDENTIALS.username);
  await app.getField('Password').fill(WRONG_PASSWORD);
  const releaseResponse = fakeServer.delayResponse('AUTHINFO PASS');
  await app.tapButtons('Test', 'Send unencrypted');
  await captureState('server-form-testing');

  releaseResponse();
  await app.getText('Login failed').waitFor();
  await captureState('server-form-login-failed');

  await app.getField('Password').fill(TEST_CREDENTIALS.password);
  await app.tapButtons('Test');
  await app.getText('Connected').waitFor();
  await captureState('server-form-connected');

  await app.tapButtons('Save', /^Example News/, 'Server options', 'Edit');
  await captureState('server-form-edit');

  await app.getText(/^The most messages/).scrollIntoViewIfNeeded();
  await captureState('server-form-last-sections');
});
