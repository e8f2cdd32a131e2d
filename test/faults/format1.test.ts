import { readFileSync } from 'node:fs';
import { TEST_CREDENTIALS } from '../../dev/testCredentials';
import type { Sql } from '../../src/database/Database';
import { getDraft } from '../../src/database/drafts';
import { listGroupInfos } from '../../src/database/groupInfos';
import { listHeadersByMessageId } from '../../src/database/headers';
import { listKillFileRules } from '../../src/database/killFileRules';
import { openDatabase } from '../../src/database/openDatabase';
import { listServers } from '../../src/database/servers';
import { listSubscriptions } from '../../src/database/subscriptions';
import { listThreadPage } from '../../src/database/threads';
import { changeGroupCharset } from '../../src/sync/changeGroupCharset';
import { readArticle } from '../../src/sync/readArticle';
import { refreshGroups } from '../../src/sync/refreshGroups';
import { searchArticles } from '../../src/sync/searchArticles';
import { createServices, type Services } from '../../src/sync/services';
import { DEFAULT_GROUP, formatMessageId } from '../fakes/formatArticle';
import { openNodeSqlite } from '../support/openNodeSqlite';
import { createEmptyContext } from '../support/testContext';
import { TEST_SERVER_SETTINGS } from '../support/testServerSettings';

// scripts/writeFixtureDatabase.ts wrote this file. Every later migration must pass these tests.
const FIXTURE_BYTES = readFileSync(require.resolve('../fixtures/format-1.sqlite'));
const serverId = 'server';
const subscriptionId = 1;

let services: Services;

beforeEach(async () => {
  const { adapters, fakeServer, addArticles } = await createEmptyContext();
  fakeServer.credentials = TEST_CREDENTIALS;
  fakeServer.spool.addGroup(DEFAULT_GROUP, { nextNumber: 17 });
  addArticles([{ id: 'late' }, { id: 'removed' }, { id: 'imported' }]);
  await adapters.secureStore.setItem('password.fixture', TEST_CREDENTIALS.password);
  services = await createServices({
    ...adapters,
    openDatabase: async () => openNodeSqlite(FIXTURE_BYTES),
  });
});

afterEach(() => services.connections.disconnectAllServers());

function readSchema(sql: Sql) {
  return sql.runQuery<{ type: string; name: string }>(
    'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
  );
}

function listCopies(articleId: string) {
  return listHeadersByMessageId(services.database, [formatMessageId(articleId)]);
}

test('the fixture has a row in every table', () => {
  const { sqlite } = openNodeSqlite(FIXTURE_BYTES);
  const tableNames = sqlite
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();

  expect(tableNames.filter((name) => !sqlite.prepare(`SELECT 1 FROM ${name}`).get())).toEqual([]);
});

test('the migrated schema equals that of a new database', async () => {
  const newDatabase = await openDatabase(openNodeSqlite());

  expect(await readSchema(services.database)).toEqual(await readSchema(newDatabase));
});

test('no foreign key is violated', async () => {
  expect(await services.database.runQuery('PRAGMA foreign_key_check')).toEqual([]);
});

test('keeps the server', async () => {
  const { username } = TEST_CREDENTIALS;

  expect(await listServers(services.database)).toMatchObject([
    { ...TEST_SERVER_SETTINGS, requiresLogin: true, username, isVerified: true, unreadCount: 3 },
  ]);
});

test('keeps the group list', async () => {
  expect(await listGroupInfos(services.database, { serverId, filterText: 'tests' })).toMatchObject([
    { name: DEFAULT_GROUP, description: 'Tests', low: 1, high: 19, status: 'm' },
  ]);
});

test('keeps the subscriptions', async () => {
  expect(await listSubscriptions(services.database, serverId)).toMatchObject([
    { name: 'example.gone', errorCode: 'noSuchGroup' },
    { name: DEFAULT_GROUP, highWater: 19, charsetOverride: 'iso-8859-1', hasOlderArticles: true },
  ]);
});

test.each([
  [
    'root',
    { articleNumber: 12, subject: 'Café', isRead: true, isFavourite: true, bodyState: 'loaded' },
  ],
  ['own', { depth: 1, isOwn: true }],
  ['reply', { depth: 2, isRead: false, bodyState: 'missing' }],
  ['orphan', { depth: 0, bodyState: 'error' }],
  ['filtered', { isFiltered: true }],
])('keeps the header "%s"', async (articleId, expectedFields) => {
  expect(await listCopies(articleId)).toMatchObject([expectedFields]);
});

test('keeps the watched thread', async () => {
  expect(await listThreadPage(services.database, { kind: 'watched' })).toMatchObject([
    { header: { subject: 'Café' }, replyCount: 2, unreadCount: 2, hasFavourite: true },
  ]);
});

test('keeps the raw subject for a change of charset', async () => {
  await changeGroupCharset(services, subscriptionId, 'windows-1251');

  expect(await listCopies('root')).toMatchObject([{ subject: 'Cafй' }]);
});

test('keeps the body and its forced charset', async () => {
  const locator = { serverId, subscriptionId, messageId: formatMessageId('root') };

  expect(await readArticle(services.database, locator)).toMatchObject({
    article: { textPart: 'Crème brûlée', charset: 'windows-1252' },
  });
});

test('keeps the body searchable', async () => {
  expect(await searchArticles(services.database, { searchText: 'crème', limit: 10 })).toHaveLength(
    1,
  );
});

test.each([
  [
    'editing',
    { followupTo: ['poster'], references: [formatMessageId('root')], image: { width: 4 } },
  ],
  ['sending', { messageId: formatMessageId('sending'), transmittedHash: 'hash' }],
  ['failed', { failure: { code: 'timeout' } }],
  ['sent', { messageId: formatMessageId('sent') }],
])('keeps the draft in state %s', async (state, expectedFields) => {
  expect(await getDraft(services.database, state)).toMatchObject({
    state,
    body: 'Draft body',
    ...expectedFields,
  });
});

test('keeps the kill file rules', async () => {
  expect(await listKillFileRules(services.database)).toMatchObject([
    { subscriptionId: null, kind: 'crosspost', pattern: '5' },
    { subscriptionId: null, kind: 'sender', pattern: '@spam.example' },
    { subscriptionId, kind: 'thread', pattern: formatMessageId('muted') },
    { subscriptionId, kind: 'subject', pattern: 'cheap' },
  ]);
});

test.each([
  ['fetches the pending range', 'late', { isRead: false }],
  ['resolves the unresolved reference', 'orphan', { depth: 1 }],
  ['inserts the removed article as read', 'removed', { isRead: true }],
  ['applies the read range', 'imported', { isRead: true }],
])('a refresh %s', async (_name, articleId, expectedFields) => {
  await refreshGroups(services, serverId);

  expect(await listCopies(articleId)).toMatchObject([expectedFields]);
});
