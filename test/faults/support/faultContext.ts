import { TEST_CREDENTIALS } from '../../../dev/testCredentials';
import type { ServerSettings } from '../../../src/database/servers';
import { createStore } from '../../../src/store/createStore';
import { saveServer } from '../../../src/sync/saveServer';
import { DEFAULT_GROUP } from '../../fakes/formatArticle';
import { storeDraft } from '../../support/draftFixtures';
import { createReplyChain, createServerContext } from '../../support/testContext';

export const OTHER_GROUP = 'example.other';

/**
 * An install with a login, two groups, the headers a1 to a3 and a draft. Its connections are closed,
 * so the next operation starts with a handshake.
 */
export async function createFaultContext() {
  const context = await createServerContext({ ...TEST_CREDENTIALS, requiresLogin: true });
  const { adapters, services, server, fakeServer } = context;
  fakeServer.credentials = TEST_CREDENTIALS;
  fakeServer.spool.addGroup(OTHER_GROUP, { description: 'Another group' });
  context.addArticles(createReplyChain(3));
  const subscriptionId = await context.subscribeGroup(DEFAULT_GROUP);
  await context.subscribeGroup(OTHER_GROUP);
  await context.refreshServer();
  await storeDraft(context);
  services.connections.disconnectAllServers();
  fakeServer.commands.length = 0;
  adapters.network.responseOffsets.length = 0;
  adapters.network.receivedByteCount = 0;

  function editServer(changes: Partial<ServerSettings>, password = TEST_CREDENTIALS.password) {
    const settings = { ...server, ...changes };
    return saveServer(services, { serverId: server.id, settings, password, isVerified: false });
  }
  return { ...context, subscriptionId, store: await createStore(services), editServer };
}

export type FaultContext = Awaited<ReturnType<typeof createFaultContext>>;

/** Lets everything run that does not wait for a fake timer or a delayed response. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}
