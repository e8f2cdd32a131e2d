import { listGroupInfos } from '../../src/database/groupInfos';
import { getHeaderReferences } from '../../src/database/headers';
import { MAX_FIELD_BYTES, MAX_REFERENCES_BYTES } from '../../src/nntp/limitOverview';
import { MAX_ARTICLE_BYTES, MAX_LINE_BYTES } from '../../src/primitives/limits';
import { fetchBodies } from '../../src/sync/fetchBodies';
import { fetchGroupList } from '../../src/sync/fetchGroupList';
import { fetchUnlistedArticle, storeUnlistedArticle } from '../../src/sync/fetchUnlistedArticle';
import { DEFAULT_GROUP, formatMessageId } from '../fakes/formatArticle';
import { createGroupContext, createRootArticles } from '../support/testContext';

const LONG_TEXT = 'x'.repeat(1_000_000);

describe('overview', () => {
  test.each([
    ['line', MAX_LINE_BYTES],
    ['response', MAX_ARTICLE_BYTES],
  ])(
    'an article over the %s limit is skipped and its neighbours are stored',
    async (_name, byteCount) => {
      const { listHeaders } = await createGroupContext([
        { id: 'before' },
        { id: 'oversized', subject: 'x'.repeat(byteCount) },
        { id: 'after' },
      ]);

      expect(await listHeaders()).toMatchObject([{ articleNumber: 1 }, { articleNumber: 3 }]);
    },
  );

  test('articles that exceed the response limit only together are all stored', async () => {
    const articles = createRootArticles(20).map((article) => ({ ...article, subject: LONG_TEXT }));

    const { listHeaders } = await createGroupContext(articles);

    expect(await listHeaders()).toHaveLength(20);
  });

  test('an oversized response without article numbers does not stop the other groups', async () => {
    const { fakeServer, addArticles, subscribeGroup, refreshServer, listHeaders } =
      await createGroupContext();
    await subscribeGroup('example.broken');
    addArticles([{ id: 'a', group: 'example.broken' }, { id: 'b' }]);
    const response = `224 Overview follows\r\n${'x'.repeat(MAX_ARTICLE_BYTES)}`;
    fakeServer.setOverride('OVER', { response, times: 1 });

    await expect(refreshServer()).rejects.toMatchObject({ code: 'limitExceeded' });

    expect(await listHeaders()).toMatchObject([{ groupName: DEFAULT_GROUP }]);
  });

  test('a long subject is truncated', async () => {
    const { getHeader } = await createGroupContext([{ id: 'a', subject: LONG_TEXT }]);

    expect((await getHeader('a')).subject.length).toBe(MAX_FIELD_BYTES);
  });

  test('a long sender is truncated', async () => {
    const { getHeader } = await createGroupContext([{ id: 'a', from: LONG_TEXT }]);

    expect((await getHeader('a')).fromName.length).toBe(MAX_FIELD_BYTES);
  });

  test('long References keep the root and the parent', async () => {
    const references = createRootArticles(10_000).map(({ id }) => id);
    const { database, getHeader } = await createGroupContext([{ id: 'reply', references }]);

    const storedIds = await getHeaderReferences(database, (await getHeader('reply')).id);

    expect(storedIds.join(' ').length).toBeLessThanOrEqual(MAX_REFERENCES_BYTES);
    expect([storedIds[0], storedIds.at(-1)]).toEqual(['a1', 'a10000'].map(formatMessageId));
  });

  test.each(['Infinity', '1e400', '-5', '1.5'])('a size of %s is stored as 0', async (size) => {
    const { fakeServer, addArticles, refreshServer, listHeaders } = await createGroupContext();
    addArticles([{ id: 'a' }]);
    fakeServer.setResponse(
      'OVER',
      `224 Follows\r\n1\tHello\tAna\t\t<a@b>\t\t${size}\t${size}\r\n.`,
    );

    await refreshServer();

    expect(await listHeaders()).toMatchObject([{ byteCount: 0, lineCount: 0 }]);
  });
});

test('the subject of an article fetched by Message-ID is truncated', async () => {
  const { services, database, server, subscriptionId, addArticles, getHeader } =
    await createGroupContext();
  addArticles([{ id: 'a', subject: LONG_TEXT }]);
  const key = { serverId: server.id, messageId: formatMessageId('a') };

  await storeUnlistedArticle(database, subscriptionId, await fetchUnlistedArticle(services, key));

  expect((await getHeader('a')).subject.length).toBe(MAX_FIELD_BYTES);
});

test('an article with a line over the limit is refused and the next one is stored', async () => {
  const body = 'x'.repeat(MAX_LINE_BYTES + 1);
  const { services, server, listHeaders } = await createGroupContext([
    { id: 'a', body },
    { id: 'b' },
  ]);

  await fetchBodies(services, server.id, ['a', 'b'].map(formatMessageId), { role: 'bulk' });

  expect(await listHeaders()).toMatchObject([{ bodyState: 'error' }, { bodyState: 'loaded' }]);
});

describe('group list', () => {
  async function listWithGroup(name: string, description: string) {
    const { services, database, server, fakeServer } = await createGroupContext();
    fakeServer.spool.addGroup(name, { description });
    await fetchGroupList(services, server.id);
    return listGroupInfos(database, { serverId: server.id, filterText: '' });
  }

  test('a name that is too long for a command is skipped', async () => {
    expect(await listWithGroup('x'.repeat(498), '')).toMatchObject([{ name: DEFAULT_GROUP }]);
  });

  test('a long description is truncated', async () => {
    const [group] = await listWithGroup(DEFAULT_GROUP, LONG_TEXT);

    expect(group?.description.length).toBe(1000);
  });
});
