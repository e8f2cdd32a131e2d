import { NntpClient } from '../../src/nntp/NntpClient';
import type { Credentials } from '../../src/nntp/NntpSession';
import { selectGroups } from '../../src/nntp/selectGroups';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakeNntpServer } from '../fakes/FakeNntpServer';
import { DEFAULT_GROUP, formatArticle } from '../fakes/formatArticle';
import { TEST_SERVER_SETTINGS } from './testServerSettings';

const openClients: NntpClient[] = [];

afterEach(() => {
  for (const client of openClients.splice(0)) client.dispose();
});

/** A client, and a fake server that holds the article `a` in DEFAULT_GROUP. */
export function createTestClient(options: { credentials?: Credentials; useTls?: boolean } = {}) {
  const { credentials = null, useTls = true } = options;
  const endpoint = { host: TEST_SERVER_SETTINGS.host, port: TEST_SERVER_SETTINGS.port, useTls };
  const network = new FakeNetwork();
  const server = new FakeNntpServer();
  server.credentials = credentials;
  server.spool.addArticle(formatArticle({ id: 'a' }));
  network.serversByHost.set(endpoint.host, server);
  const client = new NntpClient({
    openSocket: network.openSocket,
    isOffline: () => network.getState().isOffline,
    getSettings: async () => ({ endpoint, credentials }),
  });
  openClients.push(client);
  const selectGroup = async () => (await selectGroups(client, [DEFAULT_GROUP])).get(DEFAULT_GROUP);
  return { client, server, network, selectGroup };
}
