import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  decodePostedArticle,
  DRAFT_ID,
  mockPickedImage,
  storeDraft,
} from '../../../test/support/draftFixtures';
import {
  flushUpdates,
  pressButton,
  renderApp,
  renderThreadList,
} from '../../../test/support/renderApp';
import { composeMessage } from '../../../test/support/renderCompose';
import { runAccessibilityAction } from '../../../test/support/runAccessibilityAction';
import { createGroupContext } from '../../../test/support/testContext';
import {
  getDraft,
  listUnsentDrafts,
  markDraftFailed,
  markDraftSending,
} from '../../database/drafts';
import { postDraft } from '../../sync/postDraft';

test('text and image survive the app being killed', async () => {
  const context = await createGroupContext();
  mockPickedImage(context);
  await composeMessage(context);
  await pressButton('Add picture');
  screen.unmount();

  await renderApp(context);
  await pressButton(/^Typed subject/);
  await pressButton('Send');

  expect(decodePostedArticle(context.fakeServer)).toMatchObject({
    textPart: 'Typed body',
    attachments: [{ name: 'picture.jpg' }],
  });
});

test('leaving an untouched form asks nothing and stores nothing', async () => {
  const context = await createGroupContext();
  await renderThreadList(context);
  await pressButton('Compose');
  await pressButton('More');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Compose' })).toBeOnTheScreen();
  expect(await listUnsentDrafts(context.database)).toEqual([]);
});

test.each([
  ['Keep draft', 1],
  ['Discard', 0],
])('%s leaves Compose with %i drafts stored', async (choice, expectedCount) => {
  const context = await createGroupContext();
  await composeMessage(context);

  await pressButton('Back');
  await pressButton(choice);

  expect(screen.getByRole('button', { name: 'Compose' })).toBeOnTheScreen();
  expect(await listUnsentDrafts(context.database)).toHaveLength(expectedCount);
});

test('Keep draft stays in Compose when the draft cannot be stored', async () => {
  const context = await createGroupContext();
  await composeMessage(context);
  await context.database.runQuery('PRAGMA query_only = ON');

  await pressButton('Back');
  await pressButton('Keep draft');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Typed body');
});

test('a back action from the system asks too, and Cancel stays in Compose', async () => {
  await composeMessage(await createGroupContext());

  await act(async () => router.dismiss());
  await pressButton('Cancel');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Typed body');
});

test('a send that fails after the user has left says so', async () => {
  const context = await createGroupContext();
  context.fakeServer.delayResponse('TRANSFER');
  await composeMessage(context);
  await pressButton('Send');
  await pressButton('Back');

  context.fakeServer.setResponse('GREETING', '400 Shutting down');
  context.fakeServer.dropConnections();
  await flushUpdates();

  expect(screen.getByText('Message not sent')).toBeOnTheScreen();
});

test('a draft found in the sending state at launch becomes failed', async () => {
  const context = await createGroupContext();
  await storeDraft(context);
  await markDraftSending(context.database, DRAFT_ID, '<1@bobbin.invalid>');

  await renderApp(context);

  expect(screen.getByText('Not sent · Interrupted')).toBeOnTheScreen();
  expect(await getDraft(context.database, DRAFT_ID)).toMatchObject({
    state: 'failed',
    messageId: '<1@bobbin.invalid>',
  });
});

test('a failed draft leaves the list once it is resent by hand', async () => {
  const context = await createGroupContext();
  await storeDraft(context);
  await markDraftFailed(context.database, DRAFT_ID, { code: 'offline', detail: '' });
  await renderApp(context);

  await pressButton(/Not sent · Offline/);
  await pressButton('Send');

  expect(screen.getByRole('heading', { name: 'Servers' })).toBeOnTheScreen();
  expect(screen.queryByText('Drafts')).not.toBeOnTheScreen();
});

test('deleting a server says how many unsent drafts go with it', async () => {
  const context = await createGroupContext();
  for (const id of ['first', 'second', 'sent']) await storeDraft(context, { id });
  await postDraft(context.services, 'sent');
  await renderApp(context);

  await runAccessibilityAction(/^Example News/, 'Delete');

  expect(screen.getByText(/You also lose 2 drafts\./)).toBeOnTheScreen();
});
