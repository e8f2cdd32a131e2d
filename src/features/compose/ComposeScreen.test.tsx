import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_GROUP } from '../../../test/fakes/formatArticle';
import { decodePostedArticle, mockPickedImage } from '../../../test/support/draftFixtures';
import {
  fillField,
  flushUpdates,
  pressButton,
  renderThreadList,
} from '../../../test/support/renderApp';
import { composeMessage } from '../../../test/support/renderCompose';
import { createGroupContext } from '../../../test/support/testContext';
import { fetchGroupList } from '../../sync/fetchGroupList';

test('after sending, the thread list shows the article marked You', async () => {
  await composeMessage(await createGroupContext());

  await pressButton('Send');

  expect(screen.getByRole('button', { name: /^Typed subject/ })).toHaveTextContent(/You/);
});

test('a double tap on Send posts once', async () => {
  const context = await createGroupContext();
  await composeMessage(context);
  const sendButton = screen.getByRole('button', { name: 'Send' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await flushUpdates();

  expect(context.fakeServer.countCommands('POST')).toBe(1);
});

test('the text cannot be edited while it is being sent', async () => {
  const context = await createGroupContext();
  context.fakeServer.delayResponse('TRANSFER');
  await composeMessage(context);

  await pressButton('Send');

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveProp('readOnly', true);
});

test('an empty form shows its errors', async () => {
  await renderThreadList(await createGroupContext());
  await pressButton('Compose');

  await pressButton('Send');

  expect(screen.getByText('Enter a subject.')).toBeOnTheScreen();
  expect(screen.getByText('Write a message.')).toBeOnTheScreen();
});

test('the body starts with the signature of the server', async () => {
  await renderThreadList(await createGroupContext([], { signature: 'Clear skies' }));

  await pressButton('Compose');

  expect(screen.getByLabelText('Message')).toHaveProp('value', '\n\n-- \nClear skies');
});

test.each([
  ['TRANSFER', '441 More included text than new text', /More included text than new text/],
  ['POST', '440 Posting not permitted', 'Server does not allow posting'],
  ['GROUP', '411 No such group', /This server has no example\.test/],
])('explains why %s got "%s"', async (command, response, expectedText) => {
  const context = await createGroupContext();
  await composeMessage(context);
  context.fakeServer.setResponse(command, response);

  await pressButton('Send');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('asks for a missing name', async () => {
  await composeMessage(await createGroupContext([], { posterName: '' }));

  await pressButton('Send');

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
});

test('posts the kept text under a corrected name and address', async () => {
  const context = await createGroupContext([], { posterName: '', posterEmail: 'reader@' });
  await composeMessage(context);
  await pressButton('Send');

  await fillField('Your name', 'Bo');
  await fillField('Your address', 'bo@example.invalid');
  await pressButton('Send');

  expect(decodePostedArticle(context.fakeServer)).toMatchObject({
    fromName: 'Bo',
    fromAddress: 'bo@example.invalid',
    textPart: expect.stringContaining('Typed body'),
  });
});

test('completing a moderated group from the cached list says that approval is needed', async () => {
  const context = await createGroupContext();
  context.fakeServer.spool.addGroup('comp.risks', { status: 'm' });
  await fetchGroupList(context.services, context.server.id);
  await composeMessage(context);

  await fillField('Groups', 'risk');
  await pressButton(/^comp\.risks/);

  expect(screen.getByText('comp.risks is moderated')).toBeOnTheScreen();
  expect(screen.getByText('Your message appears after approval.')).toBeOnTheScreen();
});

test('asks before a crosspost to more than three groups', async () => {
  const context = await createGroupContext();
  await composeMessage(context);
  await fillField('Groups', 'a.one, a.two a.three');

  await pressButton('Send');

  expect(screen.getByText('Post to 4 groups?')).toBeOnTheScreen();
  expect(context.fakeServer.countCommands('GROUP a.one')).toBe(0);
});

test('posts the Followup-To and Reply-To entered under More', async () => {
  const context = await createGroupContext();
  await composeMessage(context);

  await pressButton('More');
  await fillField('Followup-To', 'poster');
  await fillField('Reply-To', 'home@example.org');
  await pressButton('Send');

  expect(decodePostedArticle(context.fakeServer)).toMatchObject({
    newsgroups: [DEFAULT_GROUP],
    followupTo: ['poster'],
    replyTo: { fromAddress: 'home@example.org' },
  });
});

describe('with photo access denied', () => {
  async function denyPhotoAccess() {
    const context = await createGroupContext();
    context.adapters.imageLibrary.pickImage.mockResolvedValue({ status: 'denied' });
    await composeMessage(context);
    await pressButton('Add picture');
    return context;
  }

  test('offers Open settings', async () => {
    const { adapters } = await denyPhotoAccess();

    await pressButton('Open settings');

    expect(adapters.sharing.openSystemSettings).toHaveBeenCalled();
  });

  test('still sends the text', async () => {
    const { fakeServer } = await denyPhotoAccess();

    await pressButton('Send');

    expect(fakeServer.postedArticles).toHaveLength(1);
  });
});

test('refuses an image over 2 MB', async () => {
  const context = await createGroupContext();
  mockPickedImage(context, new Uint8Array(3_000_000));
  await composeMessage(context);

  await pressButton('Add picture');

  expect(screen.getByText('Picture too large')).toBeOnTheScreen();
});

test.each([[['Remove picture']], [['Send']], [['Back', 'Discard']]])(
  'pressing %j deletes the image file',
  async (buttonNames) => {
    const context = await createGroupContext();
    mockPickedImage(context);
    await composeMessage(context);
    await pressButton('Add picture');
    expect(context.adapters.documentFiles.files.size).toBe(1);

    for (const name of buttonNames) await pressButton(name);

    expect(context.adapters.documentFiles.files.size).toBe(0);
  },
);
