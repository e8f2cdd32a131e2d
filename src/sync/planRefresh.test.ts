import { DEFAULT_GROUP, formatMessageId } from '../../test/fakes/formatArticle';
import { createGroupContext, createRootArticles } from '../../test/support/testContext';
import { setReadState } from '../database/headerFlags';
import { getSubscription } from '../database/subscriptions';
import { fetchOlderHeaders } from './fetchOlderHeaders';

describe('more new articles than maxFetch', () => {
  const createContext = () => createGroupContext(createRootArticles(120), { maxFetch: 50 });

  test('keeps the newest', async () => {
    const headers = await (await createContext()).listHeaders();

    expect(headers).toHaveLength(50);
    expect(headers[0]).toMatchObject({ articleNumber: 71 });
  });

  test('loads maxFetch older headers at a time until none remain', async () => {
    const { services, database, subscriptionId } = await createContext();

    await fetchOlderHeaders(services, subscriptionId);
    expect(await getSubscription(database, subscriptionId)).toMatchObject({
      unreadCount: 100,
      hasOlderArticles: true,
    });

    await fetchOlderHeaders(services, subscriptionId);
    expect(await getSubscription(database, subscriptionId)).toMatchObject({
      unreadCount: 120,
      hasOlderArticles: false,
    });
  });
});

describe('a decreased highWater', () => {
  async function renumberGroup() {
    const context = await createGroupContext(createRootArticles(60), { maxFetch: 50 });
    await setReadState(context.database, { kind: 'group', id: context.subscriptionId }, true);
    context.fakeServer.spool.addGroup(DEFAULT_GROUP);
    context.addArticles([{ id: 'a60' }, { id: 'new' }]);
    await context.refreshServer();
    return context;
  }

  test('after a cancel keeps the headers and the skipped range', async () => {
    const { database, subscriptionId, fakeServer, refreshServer } = await createGroupContext(
      createRootArticles(60),
      { maxFetch: 50 },
    );
    fakeServer.spool.removeArticle(formatMessageId('a60'));

    await refreshServer();

    expect(await getSubscription(database, subscriptionId)).toMatchObject({
      highWater: 59,
      unreadCount: 51,
      hasOlderArticles: true,
    });
  });

  test('after renumbering keeps the state of a known article under its new number', async () => {
    const { getHeader } = await renumberGroup();

    expect(await getHeader('a60')).toMatchObject({ articleNumber: 1, isRead: true });
  });

  test('after renumbering neither loses nor duplicates an article', async () => {
    const { listHeaders } = await renumberGroup();

    expect(await listHeaders()).toHaveLength(51);
  });

  test('after renumbering drops the ranges of the old numbers', async () => {
    const { database, subscriptionId } = await renumberGroup();

    expect(await getSubscription(database, subscriptionId)).toMatchObject({
      highWater: 2,
      hasOlderArticles: false,
    });
  });
});
