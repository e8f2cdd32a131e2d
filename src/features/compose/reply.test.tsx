import { screen } from '@testing-library/react-native';
import { decodePostedArticle } from '../../../test/support/draftFixtures';
import { fillField, pressButton, renderMessage } from '../../../test/support/renderApp';
import { composeMessage, composeReply, renderReply } from '../../../test/support/renderCompose';
import { createGroupContext } from '../../../test/support/testContext';

async function sendReply(): Promise<void> {
  await fillField('Message', 'My answer');
  await pressButton('Send');
}

test('takes the subject of its parent', async () => {
  await composeReply();

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Re: Subject a');
});

test('quotes a parent whose body is not stored', async () => {
  await composeReply();

  expect(screen.getByLabelText('Message')).toHaveProp(
    'value',
    'On 5 Jan 2026, Ana wrote:\n> Body of a\n\n',
  );
});

test('quotes the text of an HTML parent', async () => {
  await composeReply({
    headers: { 'Content-Type': 'text/html' },
    body: '<p>Fish &amp; <b>chips</b></p>',
  });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/> Fish & chips/);
});

test('offline, a reply to a parent whose body is not stored starts without a quotation', async () => {
  const context = await createGroupContext([{ id: 'a' }]);
  context.adapters.network.setState({ isOffline: true });

  await renderReply(context, 'a');

  expect(screen.getByText('Nothing to quote')).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Re: Subject a');
});

test('names every group of a crossposted parent in one POST', async () => {
  const { fakeServer } = await composeReply({ group: 'example.test,example.other' });

  await sendReply();

  expect(fakeServer.postedArticles).toEqual([
    expect.stringContaining('\r\nNewsgroups: example.test,example.other\r\n'),
  ]);
});

test('names the Followup-To group', async () => {
  await composeReply({ headers: { 'Followup-To': 'example.other' } });

  expect(screen.getByText('Replies go to example.other')).toBeOnTheScreen();
});

test('goes to the Followup-To group', async () => {
  const { fakeServer } = await composeReply({ headers: { 'Followup-To': 'example.other' } });
  fakeServer.spool.addGroup('example.other');

  await sendReply();

  expect(decodePostedArticle(fakeServer).newsgroups).toEqual(['example.other']);
});

test('Followup-To: poster offers e-mail', async () => {
  const { adapters } = await composeReply({ headers: { 'Followup-To': 'poster' } });

  await pressButton('Reply by e-mail');

  expect(adapters.sharing.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:ana@example\.org\?/),
  );
});

test('does not send a reply that is only quotation without a confirmation', async () => {
  const { fakeServer } = await composeReply();

  await pressButton('Send');

  expect(fakeServer.postedArticles).toHaveLength(0);
});

test('sends a reply that is only quotation after a confirmation', async () => {
  const { fakeServer } = await composeReply();
  await pressButton('Send');

  await pressButton('Send anyway');

  expect(fakeServer.postedArticles).toHaveLength(1);
});

test('Cancel this message removes an article sent from the app and returns to the list', async () => {
  await composeMessage(await createGroupContext());
  await pressButton('Send');
  await pressButton(/^Typed subject/);
  await pressButton('Message options');

  await pressButton('Cancel this message');
  await pressButton('Remove message');

  expect(screen.getByText('No messages')).toBeOnTheScreen();
});

test('an article that only bears the own address offers no cancel', async () => {
  await renderMessage(await createGroupContext([{ id: 'a', from: 'reader@example.org' }]), 'a');

  await pressButton('Message options');

  expect(screen.getByText('Reply by e-mail')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel this message')).not.toBeOnTheScreen();
});
