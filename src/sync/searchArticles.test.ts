import { DEFAULT_GROUP, type ArticleFields } from '../../test/fakes/formatArticle';
import { addSubjectRule } from '../../test/support/inboxFixtures';
import { createGroupContext, createRootArticles } from '../../test/support/testContext';
import {
  findBodyBatch,
  MAX_BATCH_BODY_COUNT,
  MAX_BATCH_BYTE_COUNT,
  MAX_BATCH_HEADER_COUNT,
} from '../database/search';
import * as plainTextModule from '../mime/getPlainText';
import { changeGroupCharset } from './changeGroupCharset';
import { fetchBodies } from './fetchBodies';
import { searchArticles, type SearchOptions } from './searchArticles';

afterEach(() => jest.restoreAllMocks());

/** A group context in which the bodies of `articles` are stored. */
async function createSearchContext(articles: ArticleFields[]) {
  const context = await createGroupContext(articles);
  const messageIds = (await context.listHeaders()).map((header) => header.messageId);
  await fetchBodies(context.services, context.server.id, messageIds, { role: 'bulk' });
  return {
    ...context,
    runSearch: (searchText: string, options?: Partial<SearchOptions>) =>
      searchArticles(context.database, { searchText, limit: 1000, ...options }),
  };
}

test.each<[string, Partial<ArticleFields>]>([
  [' JUPITER ', { subject: 'Jupiter tonight' }],
  ['émile', { from: 'Émile <emile@example.org>' }],
  ['星', { subject: '今晚觀星' }],
  ['星', { body: '今晚西貢觀星有人去嗎？' }],
  ['warm air', { body: 'Warm\nair in the tube' }],
  ['%', { body: '100% rye' }],
  ["'", { body: "It's clear" }],
  ['after', { body: 'before\0after' }],
  [
    'grüße',
    { body: 'Gr=C3=BC=C3=9Fe', headers: { 'Content-Transfer-Encoding': 'quoted-printable' } },
  ],
])('"%s" finds only the article with %j', async (searchText, fields) => {
  const { runSearch, getHeader } = await createSearchContext([{ id: 'a', ...fields }, { id: 'b' }]);

  expect(await runSearch(searchText)).toEqual([(await getHeader('a')).id]);
});

test('blank text finds nothing', async () => {
  const { runSearch } = await createSearchContext([{ id: 'a' }]);

  expect(await runSearch('  ')).toEqual([]);
});

test('a crosspost that matches in its subject and its body is found once', async () => {
  const context = await createSearchContext([
    { id: 'a', group: `${DEFAULT_GROUP},example.other`, subject: 'Jupiter', body: 'Jupiter' },
  ]);
  await context.subscribeGroup('example.other');
  await context.refreshServer();

  expect(await context.listHeaders()).toHaveLength(2);
  expect(await context.runSearch('jupiter')).toHaveLength(1);
});

test('a filtered article is left out', async () => {
  const { database, runSearch } = await createSearchContext([
    { id: 'a', subject: 'Offer', body: 'Offer' },
  ]);

  await addSubjectRule(database, 'offer');

  expect(await runSearch('offer')).toEqual([]);
});

test('the limit keeps the newest of the header and body matches', async () => {
  const { runSearch, getHeader } = await createSearchContext([
    { id: 'newest', date: 3000, body: 'Jupiter' },
    { id: 'middle', date: 2000, subject: 'Jupiter' },
    { id: 'oldest', date: 1000, subject: 'Jupiter' },
  ]);

  expect(await runSearch('jupiter', { limit: 2 })).toEqual([
    (await getHeader('newest')).id,
    (await getHeader('middle')).id,
  ]);
});

test('a body is decoded again after a charset change', async () => {
  const { services, subscriptionId, runSearch } = await createSearchContext([
    { id: 'a', body: '\xa4\xa4\xa4\xe5', encoding: 'latin1' },
  ]);
  expect(await runSearch('中')).toEqual([]);

  await changeGroupCharset(services, subscriptionId, 'big5');

  expect(await runSearch('中')).toHaveLength(1);
});

test('a second search decodes no body', async () => {
  const { runSearch } = await createSearchContext([{ id: 'a' }]);
  await runSearch('zebra');
  const getPlainText = jest.spyOn(plainTextModule, 'getPlainText');

  expect(await runSearch('body')).toHaveLength(1);
  expect(getPlainText).not.toHaveBeenCalled();
});

test('an undecodable body does not stop the search', async () => {
  const { runSearch } = await createSearchContext(createRootArticles(3));
  jest.spyOn(plainTextModule, 'getPlainText').mockImplementationOnce(() => {
    throw new RangeError('Maximum call stack size exceeded');
  });

  expect(await runSearch('body')).toHaveLength(2);
});

describe('batches', () => {
  test('every header is searched across a batch boundary', async () => {
    const headerCount = MAX_BATCH_HEADER_COUNT + 1;
    const { database } = await createGroupContext(createRootArticles(headerCount), {
      maxFetch: headerCount,
    });

    const headerIds = await searchArticles(database, { searchText: 'subject', limit: headerCount });

    expect(headerIds).toHaveLength(headerCount);
  });

  test('results are reported after each batch of bodies', async () => {
    const { runSearch } = await createSearchContext(createRootArticles(MAX_BATCH_BODY_COUNT + 1));
    const resultCounts: number[] = [];

    await runSearch('body', { onProgress: (headerIds) => resultCounts.push(headerIds.length) });

    expect(resultCounts).toEqual([MAX_BATCH_BODY_COUNT, MAX_BATCH_BODY_COUNT + 1]);
  });

  test('a body above the byte limit is a batch alone', async () => {
    const largeBody = 'Body line\n'.repeat(MAX_BATCH_BYTE_COUNT / 8);
    const { runSearch } = await createSearchContext([
      { id: 'a' },
      { id: 'b', body: largeBody },
      { id: 'c' },
    ]);
    const resultCounts: number[] = [];

    await runSearch('body', { onProgress: (headerIds) => resultCounts.push(headerIds.length) });

    expect(resultCounts).toEqual([1, 2, 3]);
  });

  test('an aborted search leaves the remaining bodies undecoded', async () => {
    const { database, runSearch } = await createSearchContext(
      createRootArticles(MAX_BATCH_BODY_COUNT + 1),
    );
    const controller = new AbortController();

    await runSearch('body', { signal: controller.signal, onProgress: () => controller.abort() });

    expect(await findBodyBatch(database, 2)).toMatchObject({ undecodedIds: [1] });
  });
});
