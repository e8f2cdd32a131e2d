import { act, screen } from '@testing-library/react-native';
import type { ArticleFields } from '../../../test/fakes/formatArticle';
import { advanceTime, flushUpdates, pressButton, renderApp } from '../../../test/support/renderApp';
import {
  createGroupContext,
  createReplyChain,
  type ServerContext,
} from '../../../test/support/testContext';
import { setReadState } from '../../database/headerFlags';
import { MIN_VIEW_TIME_MS } from './ConversationRow';

function createThreadContext(replyFields?: Partial<ArticleFields>) {
  return createGroupContext([
    { id: 'a1' },
    { id: 'a2', references: ['a1'], from: 'Bo <bo@example.org>', ...replyFields },
  ]);
}

async function renderConversation(context: ServerContext, articleId = 'a1') {
  const app = await renderApp(context, `/conversation/${(await context.getHeader(articleId)).id}`);
  await flushUpdates();
  return app;
}

describe('content', () => {
  test('the id of a reply opens its whole thread', async () => {
    await renderConversation(await createThreadContext(), 'a2');

    expect(screen.getAllByText(/^Body of a/)).toHaveLength(2);
  });

  test('a quote is hidden until its chip is pressed', async () => {
    await renderConversation(await createThreadContext({ body: '> Question\nAnswer' }));
    expect(screen.queryByText('Question')).toBeNull();

    await pressButton('1 quoted line');

    expect(screen.getByText('Question')).toBeOnTheScreen();
  });

  test('a short signature is left out', async () => {
    await renderConversation(await createThreadContext({ body: 'Answer\n-- \nMotto' }));

    expect(screen.getAllByText(/Answer|Motto/)).toHaveLength(1);
  });

  test('an HTML-only article shows its text', async () => {
    const headers = { 'Content-Type': 'text/html' };
    await renderConversation(
      await createThreadContext({ headers, body: '<p>Clear <b>sky</b></p>' }),
    );

    expect(screen.getByText('Clear sky')).toBeOnTheScreen();
  });

  test('a very long article continues in Message', async () => {
    const context = await createThreadContext({ body: 'count += 1;\n'.repeat(1000) });
    const app = await renderConversation(context);

    await pressButton('Read 880 more lines');

    expect(app.getPathname()).toBe(`/message/${(await context.getHeader('a2')).id}`);
  });

  test('a filtered article is left out and its reply stays', async () => {
    const context = await createThreadContext();
    await context.database.runQuery('UPDATE headers SET is_filtered = 1 WHERE depth = 0', []);

    await renderConversation(context);

    expect(screen.queryByText('Body of a1')).toBeNull();
    expect(screen.getByText('In reply to a muted message')).toBeOnTheScreen();
  });

  test('a thread whose articles are all filtered says so', async () => {
    const context = await createThreadContext();
    await context.database.runQuery('UPDATE headers SET is_filtered = 1', []);

    await renderConversation(context);

    expect(screen.getByText('This thread is muted')).toBeOnTheScreen();
  });

  test('an unknown header id shows a failure', async () => {
    await renderApp(await createThreadContext(), '/conversation/999');

    expect(screen.getByText('No longer here')).toBeOnTheScreen();
  });
});

describe('fetching', () => {
  test('bodies are requested starting from the first unread article', async () => {
    const context = await createGroupContext(createReplyChain(3));
    const { id } = await context.getHeader('a1');
    await context.database.runTransaction((sql) => setReadState(sql, { kind: 'header', id }, true));

    await renderConversation(context);

    expect(context.fakeServer.commands.filter((command) => command.startsWith('ARTICLE'))).toEqual(
      ['a2', 'a3', 'a1'].map((articleId) => `ARTICLE <${articleId}@example.org>`),
    );
  });

  test('all bodies take one round trip', async () => {
    const context = await createGroupContext(createReplyChain(20));
    const releaseResponses = context.fakeServer.delayResponse('ARTICLE');
    await renderConversation(context);
    const { roundTripCount } = context.adapters.network;

    releaseResponses();
    await flushUpdates();

    expect(context.fakeServer.countCommands('ARTICLE')).toBe(20);
    expect(context.adapters.network.roundTripCount).toBe(roundTripCount);
  });

  test('leaving cancels the batch', async () => {
    const context = await createThreadContext();
    const releaseResponses = context.fakeServer.delayResponse('ARTICLE');
    await renderConversation(context);

    await pressButton('Back');
    releaseResponses();
    await flushUpdates();

    expect(await context.getHeader('a2')).toMatchObject({ bodyState: 'none' });
  });

  test('a missing article does not hide the others', async () => {
    const context = await createThreadContext();
    context.fakeServer.setResponse('ARTICLE <a1@', '430 No such article');

    await renderConversation(context);

    expect(screen.getByText('Article no longer on server')).toBeOnTheScreen();
    expect(screen.getByText('Body of a2')).toBeOnTheScreen();
  });

  test('Try again fetches the bodies after a connection error', async () => {
    const context = await createThreadContext();
    context.fakeServer.setOverride('ARTICLE', { fault: 'drop' });
    await renderConversation(context);
    context.fakeServer.clearOverrides();

    await pressButton('Try again');

    expect(screen.getByText('Body of a2')).toBeOnTheScreen();
  });

  test('bodies load when the network returns', async () => {
    const context = await createThreadContext();
    context.adapters.network.setState({ isOffline: true });
    await renderConversation(context);
    expect(screen.getAllByText('Not downloaded')).toHaveLength(2);

    act(() => context.adapters.network.setState({ isOffline: false }));
    await flushUpdates();

    expect(screen.getByText('Body of a2')).toBeOnTheScreen();
  });
});

describe('read state', () => {
  test('an article in view becomes read', async () => {
    await renderConversation(await createThreadContext());

    await advanceTime(MIN_VIEW_TIME_MS);

    expect(screen.getByText('2 messages · All read')).toBeOnTheScreen();
  });

  test('an article that has become read keeps its New chip', async () => {
    await renderConversation(await createThreadContext());

    await advanceTime(MIN_VIEW_TIME_MS);

    expect(screen.getAllByText('New')).toHaveLength(2);
  });

  test('an article whose body could not be fetched stays unread', async () => {
    const context = await createThreadContext();
    context.adapters.network.setState({ isOffline: true });
    await renderConversation(context);

    await advanceTime(MIN_VIEW_TIME_MS);

    expect(screen.getByText('2 messages · 2 unread')).toBeOnTheScreen();
  });
});
