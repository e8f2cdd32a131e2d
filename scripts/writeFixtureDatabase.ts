// Writes test/fixtures/format-<version>.sqlite, with every kind of record, through the app's own code.
import { writeFileSync } from 'node:fs';
import { TEST_CREDENTIALS } from '../dev/testCredentials';
import type { Database } from '../src/database/Database';
import { insertBody, setBodyState } from '../src/database/bodies';
import {
  markDraftFailed,
  markDraftSending,
  markDraftSent,
  recordTransmission,
  upsertDraft,
} from '../src/database/drafts';
import { getFetchState, saveFetchStates } from '../src/database/fetchStates';
import { setForcedCharset } from '../src/database/forcedCharset';
import { updateGroupDescriptions, upsertGroupInfos } from '../src/database/groupInfos';
import { setFavourite, setReadState, setWatched } from '../src/database/headerFlags';
import { listHeadersByMessageId } from '../src/database/headers';
import { saveKillFileRule } from '../src/database/killFileRules';
import { openDatabase } from '../src/database/openDatabase';
import { addReadRanges } from '../src/database/readRanges';
import { removeReadHeaders } from '../src/database/removedArticles';
import { getServer, setGroupListFetchedAt, upsertServer } from '../src/database/servers';
import { requireFirstRow } from '../src/database/statements';
import {
  getSubscription,
  setCharsetOverride,
  setRefreshResults,
  upsertSubscription,
} from '../src/database/subscriptions';
import { parseOverviewLine } from '../src/nntp/parseOverviewLine';
import { convertToBytes } from '../src/primitives/byteString';
import { cacheBodyTexts } from '../src/sync/cacheBodyTexts';
import { decodeOverviews } from '../src/sync/decodeOverviews';
import { planRefresh } from '../src/sync/planRefresh';
import { storeFetchedRanges } from '../src/sync/storeFetchedRanges';
import { ArticleSpool } from '../test/fakes/ArticleSpool';
import {
  DEFAULT_GROUP,
  formatArticle,
  formatMessageId,
  type ArticleFields,
} from '../test/fakes/formatArticle';
import { openNodeSqlite } from '../test/support/openNodeSqlite';
import { TEST_SERVER_SETTINGS } from '../test/support/testServerSettings';

const serverId = 'server';
const ROOT_ARTICLE: ArticleFields = {
  id: 'root',
  subject: 'Café',
  body: 'Crème brûlée',
  encoding: 'latin1',
};
// Numbered from 11.
const ARTICLES: ArticleFields[] = [
  { id: 'removed', date: 0 },
  ROOT_ARTICLE,
  { id: 'own', references: ['root'], from: TEST_SERVER_SETTINGS.posterEmail },
  { id: 'reply', references: ['root', 'own'] },
  { id: 'orphan', references: ['late'] },
  { id: 'filtered', subject: 'Cheap watches' },
];

/** Returns the id of the subscription to DEFAULT_GROUP. */
async function insertServerAndGroups(database: Database): Promise<number> {
  await upsertServer(database, {
    ...TEST_SERVER_SETTINGS,
    id: serverId,
    requiresLogin: true,
    username: TEST_CREDENTIALS.username,
    passwordRef: 'password.fixture',
    createdAt: Date.now(),
    isVerified: true,
  });
  const server = await getServer(database, serverId);
  const group = { rawName: DEFAULT_GROUP, low: 1, high: 19, status: 'm', rawDescription: 'Tests' };
  await upsertGroupInfos(database, server, [group], 1);
  await updateGroupDescriptions(database, server, [group]);
  await setGroupListFetchedAt(database, serverId, Date.now());

  const subscriptionId = await upsertSubscription(database, server, DEFAULT_GROUP);
  await setCharsetOverride(database, subscriptionId, 'iso-8859-1');
  const refusedId = await upsertSubscription(database, server, 'example.gone');
  await setRefreshResults(database, [{ id: refusedId, errorCode: 'noSuchGroup' }]);
  return subscriptionId;
}

/** Leaves the numbers 1 to 10 skipped and 17 to 19 pending, with 19 in a read range. */
async function insertHeaders(database: Database, subscriptionId: number): Promise<void> {
  const spool = new ArticleSpool();
  const group = spool.addGroup(DEFAULT_GROUP, { nextNumber: 11 });
  for (const article of ARTICLES) spool.addArticle(formatArticle(article));
  const overviews = [...group.articles].flatMap(
    ([articleNumber, { overview }]) => parseOverviewLine(`${articleNumber}\t${overview}`) ?? [],
  );
  const state = await getFetchState(database, subscriptionId);
  await saveFetchStates(database, [planRefresh(state, { low: 1, high: 19 }, 9)]);
  const subscription = await getSubscription(database, subscriptionId);
  const headers = decodeOverviews(subscription, overviews);
  await storeFetchedRanges(database, [{ subscription, range: { low: 11, high: 16 }, headers }]);
  await addReadRanges(database, subscriptionId, [
    { low: 11, high: 11 },
    { low: 19, high: 19 },
  ]);
  await removeReadHeaders(database, subscriptionId, Date.now(), 1);

  const root = requireFirstRow(
    await listHeadersByMessageId(database, [formatMessageId('root')]),
    'Root header',
  );
  await setReadState(database, { kind: 'header', id: root.id }, true);
  await setFavourite(database, root.id, true);
  await setWatched(database, root.id, true);
}

async function insertBodies(database: Database): Promise<void> {
  const bodyId = 1;
  const rawBytes = convertToBytes(formatArticle(ROOT_ARTICLE));
  await insertBody(database, { serverId, messageId: formatMessageId('root') }, rawBytes);
  await setForcedCharset(database, bodyId, 'windows-1252');
  await cacheBodyTexts(database, [bodyId]);
  await setBodyState(database, { serverId, messageId: formatMessageId('reply') }, 'missing');
  await setBodyState(database, { serverId, messageId: formatMessageId('orphan') }, 'error');
}

async function insertDrafts(database: Database): Promise<void> {
  for (const id of ['editing', 'sending', 'failed', 'sent']) {
    await upsertDraft(database, {
      id,
      serverId,
      groups: [DEFAULT_GROUP],
      followupTo: ['poster'],
      references: [formatMessageId('root')],
      replyTo: 'replies@example.org',
      subject: `Draft ${id}`,
      body: 'Draft body',
      image: { path: `servers/${serverId}/drafts/${id}/a.jpg`, width: 4, height: 3, byteCount: 10 },
    });
    if (id === 'editing') continue;
    await markDraftSending(database, id, formatMessageId(id));
    await recordTransmission(database, id, 'hash');
  }
  await markDraftFailed(database, 'failed', { code: 'timeout', detail: '' });
  await markDraftSent(database, 'sent', formatMessageId('sent'));
}

async function insertKillFileRules(database: Database, subscriptionId: number): Promise<void> {
  for (const rule of [
    { subscriptionId, kind: 'subject', pattern: 'cheap' },
    { subscriptionId, kind: 'thread', pattern: formatMessageId('muted') },
    { subscriptionId: null, kind: 'sender', pattern: '@spam.example' },
    { subscriptionId: null, kind: 'crosspost', pattern: '5' },
  ] as const) {
    await saveKillFileRule(database, { ...rule, label: rule.pattern });
  }
}

async function writeFixtureDatabase(): Promise<void> {
  const connection = openNodeSqlite();
  const database = await openDatabase(connection);
  const subscriptionId = await insertServerAndGroups(database);
  await insertHeaders(database, subscriptionId);
  await insertBodies(database);
  await insertDrafts(database);
  await insertKillFileRules(database, subscriptionId);
  const formatVersion = connection.sqlite.pragma('user_version', { simple: true });
  writeFileSync(`test/fixtures/format-${formatVersion}.sqlite`, connection.sqlite.serialize());
}

void writeFixtureDatabase();
