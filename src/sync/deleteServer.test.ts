import { TEST_CREDENTIALS } from '../../dev/testCredentials';
import { DEFAULT_GROUP, formatMessageId } from '../../test/fakes/formatArticle';
import { createRootArticles, createServerContext } from '../../test/support/testContext';
import { queryValues } from '../database/statements';
import { deleteServer } from './deleteServer';
import { fetchBodies } from './fetchBodies';
import { fetchGroupList } from './fetchGroupList';
import { getServerDirectory } from './filePaths';

async function deleteUsedServer() {
  const context = await createServerContext({
    ...TEST_CREDENTIALS,
    requiresLogin: true,
    maxFetch: 50,
  });
  const { services, server, adapters } = context;
  context.fakeServer.credentials = TEST_CREDENTIALS;
  context.addArticles([...createRootArticles(60), { id: 'reply', references: ['expired'] }]);
  await fetchGroupList(services, server.id);
  await context.subscribeGroup(DEFAULT_GROUP);
  await context.refreshServer();
  await fetchBodies(services, server.id, [formatMessageId('reply')], { role: 'interactive' });
  for (const fileStore of [adapters.cacheFiles, adapters.documentFiles]) {
    await fileStore.writeFile(`${getServerDirectory(server.id)}/image.jpg`, new Uint8Array(1));
  }
  await deleteServer(services, server.id);
  return context;
}

test('leaves no row in any table', async () => {
  const { database } = await deleteUsedServer();

  const tableNames = await queryValues<string>(
    database,
    "SELECT name AS value FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  expect(tableNames).toContain('headers');
  for (const tableName of tableNames) {
    expect(await database.runQuery(`SELECT * FROM ${tableName}`)).toEqual([]);
  }
});

test('leaves no file', async () => {
  const { adapters } = await deleteUsedServer();

  expect([...adapters.cacheFiles.files, ...adapters.documentFiles.files]).toEqual([]);
});

test('leaves no password', async () => {
  const { adapters } = await deleteUsedServer();

  expect(adapters.secureStore.items.size).toBe(0);
});

test('leaves no connection', async () => {
  const { fakeServer } = await deleteUsedServer();

  expect(fakeServer.openConnections.size).toBe(0);
});
