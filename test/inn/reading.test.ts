import { createNodeSocketOpener } from '../../dev/createNodeSocketOpener';
import { TEST_CREDENTIALS, WRONG_PASSWORD } from '../../dev/testCredentials';
import { countGroupInfos } from '../../src/database/groupInfos';
import { fetchBodies } from '../../src/sync/fetchBodies';
import { fetchGroupList } from '../../src/sync/fetchGroupList';
import { readArticle } from '../../src/sync/readArticle';
import { testConnection } from '../../src/sync/testConnection';
import { DEFAULT_GROUP, formatArticle } from '../fakes/formatArticle';
import { createInnContext, inn } from './support/innContext';

const GROUP_COUNT = 45_000;
const LOGIN = { ...TEST_CREDENTIALS, requiresLogin: true };

beforeAll(async () => {
  const groups = Array.from({ length: GROUP_COUNT }, (_, index) => ({
    name: `alt.group${index}`,
    description: 'Generated',
  }));
  inn.addGroups([{ name: DEFAULT_GROUP }, ...groups]);
  await inn.addArticles([
    formatArticle({ id: 'a' }),
    formatArticle({ id: 'b', references: ['a'], body: '.\n..Grüße' }),
  ]);
});

describe.each([
  ['plain TCP', () => inn.endpoints.anonymous],
  ['TLS with a login', () => ({ ...inn.endpoints.tlsLogin, ...LOGIN })],
])('over %s', (_name, getSettings) => {
  test('lists 45,000 groups with their descriptions', async () => {
    const { services, database, server } = await createInnContext(getSettings());

    await fetchGroupList(services, server.id);

    expect(await countGroupInfos(database, { serverId: server.id, filterText: 'generated' })).toBe(
      GROUP_COUNT,
    );
  });

  test('subscribes to a group and opens a reply', async () => {
    const { services, database, server, ...context } = await createInnContext(getSettings());
    await context.subscribeGroup(DEFAULT_GROUP);
    await context.refreshServer();
    const header = await context.getHeader('b');

    await fetchBodies(services, server.id, [header.messageId], { role: 'interactive' });

    expect(header.depth).toBe(1);
    expect((await readArticle(database, header))?.article.textPart.trim()).toBe('.\n..Grüße');
  });
});

describe('testConnection', () => {
  test('reports a read-only server', async () => {
    const { adapters, server } = await createInnContext(inn.endpoints.readOnly);

    expect(await testConnection(adapters, server, null)).toMatchObject({ isPostingAllowed: false });
  });

  test.each([
    ['a wrong password', 'authFailed', () => ({ password: WRONG_PASSWORD })],
    ['a missing login', 'authRequired', () => ({ requiresLogin: false })],
    ['a login without TLS', 'tlsRequired', () => inn.endpoints.plainLogin],
    ['TLS to a plain port', 'tlsHandshakeFailed', () => ({ port: inn.endpoints.anonymous.port })],
    ['a certificate for another host', 'certificateRejected', () => ({ host: '127.0.0.1' })],
  ])('reports %s as %s', async (_name, expectedCode, getChanges) => {
    const { adapters } = await createInnContext();
    const settings = { ...inn.endpoints.tlsLogin, ...LOGIN, ...getChanges() };

    await expect(testConnection(adapters, settings, settings.password)).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  test('refuses an untrusted certificate', async () => {
    const { adapters, server } = await createInnContext(inn.endpoints.tlsLogin);
    adapters.openSocket = createNodeSocketOpener();

    await expect(testConnection(adapters, server, null)).rejects.toMatchObject({
      code: 'certificateRejected',
    });
  });
});
