import type { Adapters } from '../../src/adapters/types';
import { setCharsetOverride, upsertSubscription } from '../../src/database/subscriptions';
import { fetchGroupList } from '../../src/sync/fetchGroupList';
import { refreshGroups } from '../../src/sync/refreshGroups';
import { saveServer } from '../../src/sync/saveServer';
import { createServices } from '../../src/sync/services';
import { DEMO_SERVER_SETTINGS, SUBSCRIBED_DEMO_GROUPS } from '../demo/demoAccount';

const MARKER_KEY = 'hasAddedDemoServer';

/** On a profile's first launch, adds the demo server and fetches its groups and headers. */
export async function addDemoServer(adapters: Adapters): Promise<void> {
  if (await adapters.settingsStorage.getItem(MARKER_KEY)) return;
  const services = await createServices(adapters);
  const server = await saveServer(services, {
    settings: DEMO_SERVER_SETTINGS,
    password: null,
    isVerified: true,
  });
  for (const { name, charsetOverride = null } of SUBSCRIBED_DEMO_GROUPS) {
    const subscriptionId = await upsertSubscription(services.database, server, name);
    await setCharsetOverride(services.database, subscriptionId, charsetOverride);
  }
  await adapters.settingsStorage.setItem(MARKER_KEY, 'true');
  try {
    await fetchGroupList(services, server.id);
    await refreshGroups(services, server.id);
  } catch (error) {
    console.warn('The first refresh of the demo server failed', error);
  }
  services.connections.disconnectAllServers();
}
