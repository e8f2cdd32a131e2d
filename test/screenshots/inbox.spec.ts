import { setDatabaseMode } from '../e2e/support/setDatabaseMode';
import { addStressThread } from './stressThread';
import { test } from './support/fixtures';

test('the sections of Inbox', async ({ app, page, fakeServer, captureState }) => {
  const selectTab = (name: string) => app.getControl('tab', name).tap();
  await app.launchApp();
  await selectTab('Inbox');
  await app.getText(/^Give it forty/).waitFor();
  await captureState('inbox-replies');

  await setDatabaseMode(page, 'stalled');
  await selectTab('Favourites');
  await app.getControl('progressbar', 'Loading messages').waitFor();
  await captureState('inbox-loading');

  await setDatabaseMode(page, 'failing');
  await app.getButton('Try again').waitFor();
  await captureState('inbox-error');

  await setDatabaseMode(page, 'normal');
  await app.tapButtons('Try again');
  await app.getText('No favourites').waitFor();
  await captureState('inbox-empty');

  await selectTab('Servers');
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/);
  await app.longPressElement(app.getButton(/^Jupiter through/));
  await app.tapButtons('Watch', 'Back');
  await selectTab('Inbox');
  await selectTab('Watched');
  await app.getButton(/^Jupiter through/).waitFor();
  await captureState('inbox-watched');

  addStressThread(fakeServer);
  await selectTab('Replies');
  await app.tapButtons('Refresh');
  await app.getText('My notes are at').waitFor();
  await captureState('inbox-mixed-text');
});

test('a sent message that the group does not list yet', async ({
  app,
  fakeServer,
  captureState,
}) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, 'Compose');
  await app.getField('Subject').fill('Eyepiece for Saturn');
  await app.getField('Message').fill('Is 6 mm too much for a 130/650 on an average night?');
  fakeServer.setResponse('TRANSFER', '240 Article received');
  await app.tapButtons('Send');
  await app.getButton('Compose').waitFor();
  await app.tapButtons('Back');
  await app.setOffline(true);
  await app.getControl('tab', 'Inbox').tap();
  await app.getControl('tab', 'Sent').tap();
  await app.getText('Not in the group yet').waitFor();
  await captureState('inbox-sent-offline');
});
