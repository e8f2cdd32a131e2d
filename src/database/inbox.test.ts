import { DEFAULT_GROUP, formatMessageId, type ArticleFields } from '../../test/fakes/formatArticle';
import {
  addSubjectRule,
  insertSentDraft,
  OWN_ARTICLE,
  REPLY_ARTICLE,
} from '../../test/support/inboxFixtures';
import { createGroupContext } from '../../test/support/testContext';
import { TEST_SERVER_SETTINGS } from '../../test/support/testServerSettings';
import { refreshGroups } from '../sync/refreshGroups';
import { saveServer } from '../sync/saveServer';
import { setBodyState } from './bodies';
import type { Sql } from './Database';
import { setFavourite, setReadState } from './headerFlags';
import { listHeaderPage } from './headerLists';
import {
  countUnreadReplies,
  listPrefetchMessageIds,
  listSentDrafts,
  type InboxListKind,
} from './inbox';
import { upsertSubscription } from './subscriptions';

const OTHER_GROUP = 'example.other';
const REPLY_MESSAGE_ID = formatMessageId(REPLY_ARTICLE.id);

async function listMessageIds(sql: Sql, listKind: InboxListKind): Promise<string[]> {
  const headers = await listHeaderPage(sql, { kind: 'inbox', listKind });
  return headers.map((header) => header.messageId);
}

async function createTwoGroupContext(articles: ArticleFields[]) {
  const context = await createGroupContext();
  context.fakeServer.spool.addGroup(OTHER_GROUP);
  context.addArticles(articles);
  await context.subscribeGroup(OTHER_GROUP);
  await context.refreshServer();
  return context;
}

describe('replies', () => {
  test.each<[string, Partial<ArticleFields>]>([
    ['a direct reply', {}],
    ['a reply that is threaded by its subject', { references: [] }],
    ['a followup in another group', { group: OTHER_GROUP }],
    ['a crossposted reply', { group: `${DEFAULT_GROUP},${OTHER_GROUP}` }],
  ])('%s is listed and counted once', async (_name, fields) => {
    const { database } = await createTwoGroupContext([
      OWN_ARTICLE,
      { ...REPLY_ARTICLE, ...fields },
    ]);

    expect(await listMessageIds(database, 'replies')).toEqual([REPLY_MESSAGE_ID]);
    expect(await countUnreadReplies(database)).toBe(1);
  });

  test.each<[string, Partial<ArticleFields>]>([
    ['an own reply', { from: OWN_ARTICLE.from }],
    ['a reply to an uncached reply', { references: ['own', 'uncached'] }],
    ['an indirect reply in another group', { references: ['own', 'uncached'], group: OTHER_GROUP }],
  ])('%s is left out', async (_name, fields) => {
    const { database } = await createTwoGroupContext([
      OWN_ARTICLE,
      { ...REPLY_ARTICLE, ...fields },
    ]);

    expect(await listMessageIds(database, 'replies')).toEqual([]);
  });

  test('a reply to a sent draft is listed although the sent article is not cached', async () => {
    const context = await createGroupContext([REPLY_ARTICLE]);

    await insertSentDraft(context);

    expect(await listMessageIds(context.database, 'replies')).toEqual([REPLY_MESSAGE_ID]);
  });

  test('the replies of two servers form one list, newest first', async () => {
    const { services, database, addArticles } = await createGroupContext([
      OWN_ARTICLE,
      REPLY_ARTICLE,
    ]);
    const secondServer = await saveServer(services, {
      settings: TEST_SERVER_SETTINGS,
      password: null,
      isVerified: false,
    });
    await upsertSubscription(database, secondServer, DEFAULT_GROUP);
    addArticles([{ ...REPLY_ARTICLE, id: 'later' }]);

    await refreshGroups(services, secondServer.id);

    expect(await listMessageIds(database, 'replies')).toEqual([
      formatMessageId('later'),
      REPLY_MESSAGE_ID,
    ]);
  });

  test('a filtered reply is neither listed nor counted', async () => {
    const { database } = await createGroupContext([OWN_ARTICLE, REPLY_ARTICLE]);

    await addSubjectRule(database, 'question');

    expect(await listMessageIds(database, 'replies')).toEqual([]);
    expect(await countUnreadReplies(database)).toBe(0);
  });

  test('a read reply is listed but not counted', async () => {
    const { database, subscriptionId } = await createGroupContext([OWN_ARTICLE, REPLY_ARTICLE]);

    await setReadState(database, { kind: 'group', id: subscriptionId }, true);

    expect(await listMessageIds(database, 'replies')).toEqual([REPLY_MESSAGE_ID]);
    expect(await countUnreadReplies(database)).toBe(0);
  });

  test('a body that the server has lost is not prefetched again', async () => {
    const { database, server, getHeader } = await createGroupContext([
      OWN_ARTICLE,
      REPLY_ARTICLE,
      { ...REPLY_ARTICLE, id: 'expired' },
    ]);

    await setBodyState(database, await getHeader('expired'), 'missing');

    expect(await listPrefetchMessageIds(database, 'replies', server.id)).toEqual([
      REPLY_MESSAGE_ID,
    ]);
  });
});

test('a filtered favourite stays in the favourites of the inbox and of its group', async () => {
  const { database, subscriptionId, getHeader } = await createGroupContext([REPLY_ARTICLE]);
  await setFavourite(database, (await getHeader('reply')).id, true);

  await addSubjectRule(database, 'question');

  expect(await listMessageIds(database, 'favourites')).toEqual([REPLY_MESSAGE_ID]);
  expect(await listHeaderPage(database, { kind: 'favourites', subscriptionId })).toMatchObject([
    { isFiltered: true },
  ]);
});

describe('a sent draft', () => {
  test.each([
    ['is pending in a subscribed group', DEFAULT_GROUP, true],
    ['is not pending in a group that no refresh covers', OTHER_GROUP, false],
  ])('%s', async (_name, groupName, isPending) => {
    const context = await createGroupContext();

    await insertSentDraft(context, groupName);

    expect(await listSentDrafts(context.database)).toMatchObject([
      { groupNames: [groupName], isPending },
    ]);
  });

  test('is replaced by its article', async () => {
    const context = await createGroupContext([OWN_ARTICLE]);

    await insertSentDraft(context);

    expect(await listSentDrafts(context.database)).toEqual([]);
    expect(await listMessageIds(context.database, 'sent')).toEqual([formatMessageId('own')]);
  });
});

test.each<[string, (sql: Sql) => Promise<unknown>]>([
  ['the unread count', countUnreadReplies],
  ['the reply list', (sql) => listMessageIds(sql, 'replies')],
  ['the favourite list', (sql) => listMessageIds(sql, 'favourites')],
  ['the sent list', (sql) => listMessageIds(sql, 'sent')],
  ['the prefetch list', (sql) => listPrefetchMessageIds(sql, 'replies', 'server')],
])('the query plan of %s scans only partial indexes of headers', async (_name, runQuery) => {
  const { database } = await createGroupContext();
  const scanSteps: string[] = [];

  await runQuery({
    async runQuery(statement, parameters) {
      const plan = await database.runQuery<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${statement}`,
        parameters,
      );
      scanSteps.push(
        ...plan
          .map(({ detail }) => detail)
          .filter((step) => /^SCAN (headers|own|reply)/.test(step)),
      );
      return [];
    },
  });

  expect(scanSteps).not.toHaveLength(0);
  expect(scanSteps.filter((step) => !/INDEX (own|favourite)_headers/.test(step))).toEqual([]);
});
