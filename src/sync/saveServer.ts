import { clearArticleNumbers } from '../database/articleNumbers';
import type { Sql } from '../database/Database';
import { redecodeGroupInfos } from '../database/groupInfos';
import { recomputeOwnFlags } from '../database/headerFlags';
import { redecodeHeaders } from '../database/redecodeHeaders';
import {
  getServer,
  setGroupListFetchedAt,
  upsertServer,
  type Server,
  type ServerSettings,
} from '../database/servers';
import { upsertSubscription, listSubscriptions } from '../database/subscriptions';
import { createRandomId } from './createRandomId';
import type { Services } from './services';

export interface ServerInput {
  /** Undefined adds a new server. */
  serverId?: string;
  settings: ServerSettings;
  /** Null keeps the stored password, unless the host changed. */
  password: string | null;
  isVerified: boolean;
}

const CONNECTION_KEYS = ['host', 'port', 'useTls', 'username', 'passwordRef'] as const;

/** Updates the stored data that derives from a setting which differs from `previous`. */
async function updateDerivedData(sql: Sql, previous: Server, server: Server): Promise<void> {
  const hasNewHost = server.host !== previous.host;
  const hasNewCharset = server.defaultCharset !== previous.defaultCharset;
  if (hasNewHost) await setGroupListFetchedAt(sql, server.id, null);
  if (hasNewCharset) await redecodeGroupInfos(sql, server);
  for (const { id, rawName } of await listSubscriptions(sql, server.id)) {
    // Article numbers are specific to a host.
    if (hasNewHost) await clearArticleNumbers(sql, id);
    if (server.posterEmail !== previous.posterEmail) await recomputeOwnFlags(sql, id);
    if (hasNewCharset) {
      await upsertSubscription(sql, server, rawName);
      await redecodeHeaders(sql, id);
    }
  }
}

export async function saveServer(services: Services, input: ServerInput): Promise<Server> {
  const { adapters, database, connections } = services;
  const { settings, password, isVerified } = input;
  const previous = input.serverId ? await getServer(database, input.serverId) : null;
  const id = previous?.id ?? createRandomId(adapters);

  // A new password gets a new key, so an interrupted save cannot pair it with the previous host.
  const keepsPassword =
    password === null &&
    previous?.host === settings.host &&
    previous.requiresLogin === settings.requiresLogin;
  const passwordRef = keepsPassword ? previous.passwordRef : `password.${createRandomId(adapters)}`;
  if (settings.requiresLogin && password !== null) {
    await adapters.secureStore.setItem(passwordRef, password);
  }

  const createdAt = previous?.createdAt ?? Date.now();
  const record = { ...settings, id, passwordRef, createdAt, isVerified };
  const storeRecord = () =>
    database.runTransaction(async (sql) => {
      // Read again, so that the save fails rather than restore a server that was deleted meanwhile.
      const storedServer = previous && (await getServer(sql, id));
      await upsertServer(sql, record);
      const savedServer = await getServer(sql, id);
      if (storedServer) await updateDerivedData(sql, storedServer, savedServer);
      return savedServer;
    });
  const needsReconnect = previous && CONNECTION_KEYS.some((key) => record[key] !== previous[key]);

  let server: Server;
  try {
    server = await (needsReconnect
      ? connections.runWhileDisconnected(id, storeRecord)
      : storeRecord());
  } catch (error) {
    if (!keepsPassword) await adapters.secureStore.removeItem(passwordRef);
    throw error;
  }
  if (previous && !keepsPassword) await adapters.secureStore.removeItem(previous.passwordRef);
  return server;
}
