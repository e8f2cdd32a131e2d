import { deleteServerRows, getServer } from '../database/servers';
import { getServerDirectory } from './filePaths';
import { getCancelSecretKey } from './secureStoreKeys';
import type { Services } from './services';

/** Deletes the server's secrets, files and rows. */
export async function deleteServer(services: Services, serverId: string): Promise<void> {
  const { adapters, database, connections } = services;
  const { passwordRef } = await getServer(database, serverId);
  connections.disconnectServer(serverId);
  // The rows go last: after an interruption the server is still listed and can be deleted again.
  await adapters.secureStore.removeItem(passwordRef);
  await adapters.secureStore.removeItem(getCancelSecretKey(serverId));
  await adapters.cacheFiles.deleteDirectory(getServerDirectory(serverId));
  await adapters.documentFiles.deleteDirectory(getServerDirectory(serverId));
  await deleteServerRows(database, serverId);
}
