import { DEFAULT_GROUP } from '../../test/fakes/formatArticle';
import { createGroupContext, createRootArticles } from '../../test/support/testContext';
import { getServer } from '../database/servers';
import { getSubscription } from '../database/subscriptions';

test('refreshes 30 groups in two round trips', async () => {
  const { adapters, addArticles, subscribeGroup, refreshServer, listHeaders } =
    await createGroupContext();
  for (const { id } of createRootArticles(30)) {
    addArticles([{ id, group: `group.${id}` }]);
    await subscribeGroup(`group.${id}`);
  }
  adapters.network.roundTripCount = 0;

  await refreshServer();

  expect(await listHeaders()).toHaveLength(30);
  expect(adapters.network.roundTripCount).toBe(2);
});

test('requests only the numbers above highWater', async () => {
  const { fakeServer, addArticles, refreshServer } = await createGroupContext(
    createRootArticles(3),
  );
  addArticles(createRootArticles(2, 'b'));

  await refreshServer();

  expect(fakeServer.commands.at(-1)).toBe('OVER 4-5');
});

test('switches to XOVER after a 500 response and remembers that', async () => {
  const { fakeServer, addArticles, refreshServer, listHeaders } = await createGroupContext();
  fakeServer.setResponse('OVER', '500 What?');

  for (const article of createRootArticles(2)) {
    addArticles([article]);
    await refreshServer();
  }

  expect(await listHeaders()).toHaveLength(2);
  expect(fakeServer.countCommands('OVER')).toBe(1);
});

test('resumes a refresh that was cut off inside a response', async () => {
  const { fakeServer, addArticles, refreshServer, listHeaders } = await createGroupContext();
  addArticles(createRootArticles(400));
  fakeServer.setOverride('OVER', { skipCount: 1, fault: 'drop', afterByteCount: 2000 });
  await expect(refreshServer()).rejects.toMatchObject({ code: 'connectionLost' });
  fakeServer.clearOverrides();

  await refreshServer();

  expect(await listHeaders()).toHaveLength(400);
});

test.each([
  ['GROUP', `211 0 1 0 ${DEFAULT_GROUP}`],
  ['GROUP', `211 0 0 0 ${DEFAULT_GROUP}`],
  ['OVER', '423 No articles in that range'],
  ['OVER', '420 No current article'],
  ['OVER', '224 Overview follows\r\n.'],
])('treats %s answered with %j as nothing new', async (command, response) => {
  const { database, subscriptionId, fakeServer, addArticles, refreshServer } =
    await createGroupContext();
  addArticles([{ id: 'a' }]);
  fakeServer.setResponse(command, response);

  await refreshServer();

  expect(await getSubscription(database, subscriptionId)).toMatchObject({
    unreadCount: 0,
    errorCode: null,
  });
});

describe('a group that the server removed', () => {
  async function refreshAfterRemoval() {
    const context = await createGroupContext([{ id: 'old' }]);
    await context.subscribeGroup('example.other');
    context.addArticles([{ id: 'new', group: 'example.other' }]);
    context.fakeServer.spool.groups.delete(DEFAULT_GROUP);
    await context.refreshServer();
    return context;
  }

  test('is flagged and keeps its articles', async () => {
    const { database, subscriptionId } = await refreshAfterRemoval();

    expect(await getSubscription(database, subscriptionId)).toMatchObject({
      errorCode: 'noSuchGroup',
      unreadCount: 1,
    });
  });

  test('does not stop the other groups', async () => {
    const { getHeader } = await refreshAfterRemoval();

    expect(await getHeader('new')).toMatchObject({ groupName: 'example.other' });
  });
});

test('discards the OVER response that follows a failed GROUP', async () => {
  const { fakeServer, addArticles, subscribeGroup, refreshServer, listHeaders } =
    await createGroupContext();
  await subscribeGroup('example.other');
  addArticles([{ id: 'a' }, { id: 'b', group: 'example.other' }]);
  fakeServer.setOverride(`GROUP ${DEFAULT_GROUP}`, { skipCount: 1, response: '411 No such group' });

  await refreshServer();

  expect(await listHeaders()).toMatchObject([{ groupName: 'example.other' }]);
});

test('each greeting sets the posting right afresh', async () => {
  const { database, server, fakeServer, refreshServer } = await createGroupContext();

  for (const isPostingAllowed of [false, true]) {
    fakeServer.isPostingAllowed = isPostingAllowed;
    fakeServer.dropConnections();
    await refreshServer();

    expect(await getServer(database, server.id)).toMatchObject({ isPostingAllowed });
  }
});
