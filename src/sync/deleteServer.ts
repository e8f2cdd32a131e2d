import type { Adapters } from '../adapters/types';
import { releaseFreePages } from '../database/databaseSpace';
import { deleteServerRows, getServer, type Server } from '../database/servers';
import { getServerDirectory } from './filePaths';
import { getCancelSecretKey } from './secureStoreKeys';
import type { Services } from './services';

async function deleteSecretsAndFiles(adapters: Adapters, { id, passwordRef }: Server) {
  await adapters.secureStore.removeItem(passwordRef);
  await adapters.secureStore.removeItem(getCancelSecretKey(id));
  await adapters.cacheFiles.deleteDirectory(getServerDirectory(id));
  await adapters.documentFiles.deleteDirectory(getServerDirectory(id));
}

/** Deletes the server's secrets, files and rows. */
export async function deleteServer(services: Services, serverId: string): Promise<void> {
  const { adapters, database, connections } = services;
  await connections.runWhileDisconnected(serverId, () =>
    // The transaction keeps other operations from reading the rows and writing a file for them.
    database.runTransaction(async (sql) => {
      await deleteSecretsAndFiles(adapters, await getServer(sql, serverId));
      // The rows go last: after an interruption the server is still listed and can be deleted again.
      await deleteServerRows(sql, serverId);
    }),
  );
  // The deletion has succeeded even if a full disk keeps the file from shrinking.
  await releaseFreePages(database).catch(() => undefined);
}
