import { screen } from '@testing-library/react-native';
import { listUnsentDrafts, findSentDraft } from '../../src/database/drafts';
import { formatMessageId } from '../fakes/formatArticle';
import { decodePostedArticle, JPEG_BYTES, mockPickedImage } from '../support/draftFixtures';
import { fillField, pressButton, renderMessage, renderThreadList } from '../support/renderApp';
import { createGroupContext } from '../support/testContext';

test('11. a reply with a picture references its parent, has an image part and ends as sent', async () => {
  const context = await createGroupContext([{ id: 'a' }, { id: 'b', references: ['a'] }]);
  mockPickedImage(context);
  await renderMessage(context, 'b');

  await pressButton('Reply');
  await fillField('Message', 'Here is mine.');
  await pressButton('Add picture');
  await pressButton('Send');

  const { references, attachments, messageId } = decodePostedArticle(context.fakeServer);
  expect(references).toEqual(['a', 'b'].map(formatMessageId));
  expect(attachments).toMatchObject([{ mimeType: 'image/jpeg', bytes: JPEG_BYTES }]);
  const draft = await findSentDraft(context.database, { serverId: context.server.id, messageId });
  expect(draft?.state).toBe('sent');
});

test('12. sending offline fails the draft, shows Offline and keeps the text', async () => {
  const context = await createGroupContext();
  context.adapters.network.setState({ isOffline: true });
  await renderThreadList(context);

  await pressButton('Compose');
  await fillField('Subject', 'Hello');
  await fillField('Message', 'Written on the train.');
  await pressButton('Send');

  expect(await listUnsentDrafts(context.database)).toMatchObject([
    { state: 'failed', body: 'Written on the train.' },
  ]);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Written on the train.');
});
