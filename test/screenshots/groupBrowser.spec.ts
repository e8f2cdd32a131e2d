import { addExtremeTextGroup, LONG_GROUP_NAME } from './support/extremeText';
import { test } from './support/fixtures';

test('Group browser of a new server', async ({ app, fakeServer, listener, captureState }) => {
  addExtremeTextGroup(fakeServer);
  await app.launchApp('empty');
  await app.tapButtons('Add server');
  await app.getField('Name').fill('The old server in the attic that nobody dares to switch off');
  await app.getField('Host').fill(`localhost:${listener.port}`);
  await app.getControl('switch', 'Use TLS').tap();
  await app.tapButtons('Save', /^The old server/);
  await app.getHeading('Not subscribed to any group').waitFor();
  await captureState('groups-empty');

  fakeServer.setOverride('LIST', { fault: 'drop' });
  await app.tapButtons('Browse');
  await app.getText('Connection lost').waitFor();
  await captureState('group-browser-error');

  fakeServer.setOverride('LIST', { fault: 'stall', afterByteCount: 400 });
  await app.tapButtons('Try again');
  await app.getText(/so far$/).waitFor();
  await captureState('group-browser-loading');

  await app.tapButtons('Cancel');
  await app.getText('This list is partial').waitFor();
  await captureState('group-browser-partial');

  fakeServer.clearOverrides();
  await app.tapButtons('Reload');
  await app.getText(/Voltages/).waitFor();
  await app.getControl('switch', LONG_GROUP_NAME).tap();
  await captureState('group-browser-loaded');

  await app.getField('Filter groups').fill('sci.astro.hubble');
  await app.getHeading('No matching groups').waitFor();
  await captureState('group-browser-no-match');

  await app.getField('Filter groups').fill('astro');
  await app.getText(/\d matches/).waitFor();
  await captureState('group-browser-matches');

  const releaseResponse = fakeServer.delayResponse('GROUP');
  await app.getField('Filter groups').fill('amateur');
  await app.getControl('switch', 'sci.astro.amateur').tap();
  await app.tapButtons('Back', /^sci\.astro\.amateur/);
  await app.getControl('progressbar', 'Loading messages').waitFor();
  await captureState('threads-skeleton');

  releaseResponse();
  await app.tapButtons('Back');
  await app.getText(/updated/).waitFor();
  await captureState('groups-extreme-text');

  await app.tapButtons(/^alt\.comp\.hardware/, /^Expand thread/);
  await captureState('threads-extreme-text');

  await app.getField('Search').fill('apology');
  await app.getText(/^apology$/).waitFor();
  await captureState('threads-late-match');
});
