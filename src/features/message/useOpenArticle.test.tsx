import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderMessage } from '../../../test/support/renderApp';
import { createGroupContext } from '../../../test/support/testContext';
import type { Override } from '../../../test/fakes/FakeNntpServer';
import { COMMAND_TIMEOUT_MS } from '../../nntp/NntpConnection';

async function renderScriptedMessage(articleOverride: Override) {
  const context = await createGroupContext([{ id: 'a' }]);
  context.fakeServer.setOverride('ARTICLE', articleOverride);
  await renderMessage(context, 'a');
  return context;
}

test('an article is read before its body arrives', async () => {
  const { getHeader } = await renderScriptedMessage({ fault: 'stall' });

  expect(await getHeader('a')).toMatchObject({ isRead: true, bodyState: 'none' });
});

test('a timeout makes the article unread again', async () => {
  const { getHeader } = await renderScriptedMessage({ fault: 'stall' });

  await advanceTime(2 * COMMAND_TIMEOUT_MS);

  expect(screen.getByText('Server stopped answering')).toBeOnTheScreen();
  expect(await getHeader('a')).toMatchObject({ isRead: false });
});

test('an article that the server no longer has stays read', async () => {
  const { getHeader } = await renderScriptedMessage({ response: '430 No such article' });

  expect(screen.getByText('Article no longer on server')).toBeOnTheScreen();
  expect(await getHeader('a')).toMatchObject({ isRead: true });
});

test('Try again fetches the body after a connection error', async () => {
  await renderScriptedMessage({ fault: 'drop', times: 2 });

  await pressButton('Try again');

  expect(screen.getByText('Body of a')).toBeOnTheScreen();
});
