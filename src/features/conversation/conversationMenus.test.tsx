import { screen } from '@testing-library/react-native';
import { advanceTime, flushUpdates, pressButton, renderApp } from '../../../test/support/renderApp';
import { createGroupContext } from '../../../test/support/testContext';
import { MIN_VIEW_TIME_MS } from './ConversationRow';

async function renderThread({ isPostingAllowed = true } = {}) {
  const context = await createGroupContext([
    { id: 'root', from: 'Chidi <chidi@example.org>' },
    { id: 'reply', references: ['root'], from: 'Bo <bo@example.org>' },
  ]);
  context.fakeServer.isPostingAllowed = isPostingAllowed;
  const replyId = (await context.getHeader('reply')).id;
  const app = await renderApp(context, `/conversation/${replyId}`);
  await flushUpdates();
  return { app, replyId, getHeader: context.getHeader };
}

describe("an article's menu", () => {
  async function chooseReplyOption(label: string) {
    await pressButton('Options for message from Bo');
    await pressButton(label);
  }

  test('Add favourite sets isFavourite on that article', async () => {
    const { getHeader } = await renderThread();

    await chooseReplyOption('Add favourite');

    expect(await getHeader('reply')).toMatchObject({ isFavourite: true });
  });

  test('Reply opens Compose for that article', async () => {
    const { app, replyId } = await renderThread();

    await chooseReplyOption('Reply');

    expect(app.getPathnameWithParams()).toBe(`/compose?parentHeaderId=${replyId}`);
  });

  test('a notice replaces Reply when the server forbids posting', async () => {
    await renderThread({ isPostingAllowed: false });

    await pressButton('Options for message from Bo');

    expect(screen.getByText('Server does not allow posting')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reply' })).not.toBeOnTheScreen();
  });

  test('Mark unread holds while the article stays in view', async () => {
    const { getHeader } = await renderThread();
    await advanceTime(MIN_VIEW_TIME_MS);

    await chooseReplyOption('Mark unread');
    await advanceTime(MIN_VIEW_TIME_MS);

    expect(await getHeader('reply')).toMatchObject({ isRead: false });
  });

  test('Open message opens that article in Message', async () => {
    const { app, replyId } = await renderThread();

    await chooseReplyOption('Open message');

    expect(app.getPathname()).toBe(`/message/${replyId}`);
  });

  test("Mute sender removes only that sender's article", async () => {
    await renderThread();

    await chooseReplyOption('Mute sender');

    expect(screen.getByText(/^Body of/)).toHaveTextContent('Body of root');
  });
});

describe('the header', () => {
  async function chooseThreadOption(label: string) {
    await pressButton('Conversation options');
    await pressButton(label);
  }

  test('Watch becomes Stop watching', async () => {
    await renderThread();

    await pressButton('Watch');

    expect(screen.getByRole('button', { name: 'Stop watching' })).toBeOnTheScreen();
  });

  test('Mark thread read includes an article that was marked unread', async () => {
    await renderThread();
    await advanceTime(MIN_VIEW_TIME_MS);
    await pressButton('Options for message from Bo');
    await pressButton('Mark unread');

    await chooseThreadOption('Mark thread read');

    expect(screen.getByText('2 messages · All read')).toBeOnTheScreen();
  });

  test('Mark thread unread leaves the screen, so that the articles stay unread', async () => {
    const { app, getHeader } = await renderThread();
    await advanceTime(MIN_VIEW_TIME_MS);

    await chooseThreadOption('Mark thread unread');
    await advanceTime(MIN_VIEW_TIME_MS);

    expect(app.getPathname()).toBe('/');
    expect(await getHeader('root')).toMatchObject({ isRead: false });
    expect(await getHeader('reply')).toMatchObject({ isRead: false });
  });

  test('Mute thread hides every article', async () => {
    await renderThread();

    await chooseThreadOption('Mute thread');

    expect(screen.getByText('This thread is muted')).toBeOnTheScreen();
  });
});
