import { DEFAULT_GROUP, formatMessageId, type ArticleFields } from '../../test/fakes/formatArticle';
import {
  createGroupContext,
  createReplyChain,
  createRootArticles,
} from '../../test/support/testContext';
import { clearArticleNumbers } from '../database/articleNumbers';
import { getDatabaseUsage } from '../database/databaseSpace';
import { setFavourite, setReadState, setWatched } from '../database/headerFlags';
import { fetchBodies } from './fetchBodies';
import { getAttachmentDirectory } from './filePaths';
import { REMOVAL_BATCH_SIZE, removeReadArticles } from './removeReadArticles';

const CUTOFF_DATE = Date.UTC(2026, 1, 1);
const OWN_ADDRESS = 'me@example.org';

/** Every article is read and has a stored body. Default dates precede CUTOFF_DATE. */
async function createReadGroup(articles: ArticleFields[]) {
  const context = await createGroupContext(articles, { maxFetch: 1000, posterEmail: OWN_ADDRESS });
  const { services, database, server, subscriptionId } = context;
  await fetchBodies(
    services,
    server.id,
    articles.map(({ id }) => formatMessageId(id)),
    { role: 'bulk' },
  );
  await setReadState(database, { kind: 'group', id: subscriptionId }, true);
  const removeArticles = () =>
    removeReadArticles(services, [{ id: subscriptionId, serverId: server.id }], CUTOFF_DATE);
  return { ...context, removeArticles };
}

test('removes more articles than one batch holds, with their bodies', async () => {
  const { database, removeArticles } = await createReadGroup(
    createRootArticles(REMOVAL_BATCH_SIZE + 1),
  );

  expect(await removeArticles()).toBe(REMOVAL_BATCH_SIZE + 1);
  expect(await getDatabaseUsage(database)).toMatchObject({ headerCount: 0, bodyCount: 0 });
});

test('deletes the attachment files', async () => {
  const { adapters, server, removeArticles } = await createReadGroup([{ id: 'a' }]);
  await adapters.cacheFiles.writeFile(
    `${getAttachmentDirectory(server.id, 1)}/0.png`,
    Uint8Array.of(1),
  );

  await removeArticles();

  expect(await adapters.cacheFiles.getTotalSize()).toBe(0);
});

test('shrinks the database by the size of the bodies', async () => {
  const body = `${'x'.repeat(1023)}\n`.repeat(10 * 1024);
  const { database, removeArticles } = await createReadGroup([{ id: 'a', body }]);
  const { databaseBytes: initialBytes } = await getDatabaseUsage(database);

  await removeArticles();

  const { databaseBytes } = await getDatabaseUsage(database);
  expect(initialBytes - databaseBytes).toBeGreaterThanOrEqual(body.length);
});

test.each([
  ['an article dated at the cutoff', { date: CUTOFF_DATE }],
  ['an own article', { from: OWN_ADDRESS }],
])('keeps %s', async (_name, fields) => {
  const { removeArticles } = await createReadGroup([{ id: 'a', ...fields }]);

  expect(await removeArticles()).toBe(0);
});

test.each([
  ['a favourite', setFavourite],
  ['the header that marks a thread as watched', setWatched],
])('keeps %s', async (_name, setFlag) => {
  const { database, getHeader, removeArticles } = await createReadGroup([{ id: 'a' }]);
  await setFlag(database, (await getHeader('a')).id, true);

  expect(await removeArticles()).toBe(0);
});

test('an unread reply becomes the root when its ancestors are removed', async () => {
  const { database, getHeader, listHeaders, removeArticles } = await createReadGroup(
    createReplyChain(3),
  );
  const { id } = await getHeader('a3');
  await setReadState(database, { kind: 'header', id }, false);

  await removeArticles();

  expect(await listHeaders()).toMatchObject([{ id, rootId: id, depth: 0, bodyState: 'loaded' }]);
});

test('keeps a body that another group refers to', async () => {
  const context = await createReadGroup([{ id: 'a', group: `${DEFAULT_GROUP},example.other` }]);
  await context.subscribeGroup('example.other');
  await context.refreshServer();

  await context.removeArticles();

  expect(await context.listHeaders()).toMatchObject([
    { groupName: 'example.other', bodyState: 'loaded' },
  ]);
});

test('a removed article that is fetched again is read', async () => {
  const context = await createReadGroup([{ id: 'a' }]);
  await context.removeArticles();

  await clearArticleNumbers(context.database, context.subscriptionId);
  await context.refreshServer();

  expect(await context.getHeader('a')).toMatchObject({ isRead: true, bodyState: 'none' });
});
