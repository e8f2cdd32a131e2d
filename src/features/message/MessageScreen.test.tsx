import { act, screen } from '@testing-library/react-native';
import { flushUpdates, pressButton, renderMessage } from '../../../test/support/renderApp';
import { createGroupContext } from '../../../test/support/testContext';
import { setPostingAllowed } from '../../database/servers';

const THREAD = [{ id: 'a' }, { id: 'b', references: ['a'], from: 'Bo <bo@example.org>' }];

describe('the header card', () => {
  test('names the other groups of a crosspost', async () => {
    await renderMessage(
      await createGroupContext([{ id: 'a', group: 'example.test,example.other' }]),
      'a',
    );

    expect(screen.getByTestId('header-card')).toHaveTextContent(/Also in\s*example\.other/);
  });

  test("shows the sender's address on request", async () => {
    await renderMessage(await createGroupContext(THREAD), 'b');

    await pressButton(/^Show details/);

    expect(screen.getByText('bo@example.org')).toBeOnTheScreen();
  });

  test('opens a cached parent', async () => {
    await renderMessage(await createGroupContext(THREAD), 'b');

    await pressButton('Open parent message by Ana');

    expect(screen.getByText('Body of a')).toBeOnTheScreen();
  });

  test('fetches an uncached parent by Message-ID and threads it', async () => {
    const context = await createGroupContext(THREAD.slice(1));
    context.addArticles([{ id: 'a', group: 'example.other' }]);
    await renderMessage(context, 'b');

    await pressButton('Open parent message');

    const parent = await context.getHeader('a');
    expect(screen.getByText('Body of a')).toBeOnTheScreen();
    expect(parent.articleNumber).toBeNull();
    expect(await context.getHeader('b')).toMatchObject({ parentId: parent.id });
  });

  test('says so when the server lacks the parent', async () => {
    await renderMessage(await createGroupContext(THREAD.slice(1)), 'b');

    await pressButton('Open parent message');

    expect(screen.getByText('Article no longer on server')).toBeOnTheScreen();
    expect(screen.getByText('Body of b')).toBeOnTheScreen();
  });
});

test('the next article is prefetched and stays unread', async () => {
  const context = await createGroupContext(THREAD);

  await renderMessage(context, 'a');

  expect(await context.getHeader('b')).toMatchObject({ bodyState: 'loaded', isRead: false });
});

test('a server that forbids posting disables Reply and says why', async () => {
  const context = await createGroupContext(THREAD);
  context.fakeServer.isPostingAllowed = false;
  await setPostingAllowed(context.database, context.server.id, false);

  await renderMessage(context, 'a');

  expect(screen.getByRole('button', { name: 'Reply' })).toBeDisabled();
  expect(screen.getByText('Server does not allow posting')).toBeOnTheScreen();
});

test('a body that failed offline loads when the network returns', async () => {
  const context = await createGroupContext(THREAD);
  context.adapters.network.setState({ isOffline: true });
  await renderMessage(context, 'a');
  expect(screen.getByRole('heading', { name: 'Offline' })).toBeOnTheScreen();

  await act(async () => context.adapters.network.setState({ isOffline: false }));
  await flushUpdates();

  expect(screen.getByText('Body of a')).toBeOnTheScreen();
});

test('an article without text says so', async () => {
  await renderMessage(await createGroupContext([{ id: 'a', body: '' }]), 'a');

  expect(screen.getByText('This message has no text.')).toBeOnTheScreen();
});

test('an article that fails to render leaves the next one reachable', async () => {
  const context = await createGroupContext([
    { id: 'a', headers: { 'Content-Type': 'text/html' } },
    { id: 'b', references: ['a'] },
  ]);
  context.adapters.HtmlView.mockImplementation(() => {
    throw new Error('HtmlView failed to render');
  });
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderMessage(context, 'a');
  consoleError.mockRestore();
  expect(screen.getByText('This message cannot be shown')).toBeOnTheScreen();

  await pressButton('Next message');

  expect(screen.getByText('Body of b')).toBeOnTheScreen();
});
