import { deleteUnreferencedBodies } from '../database/bodies';
import { getAttachmentDirectory } from './filePaths';
import type { Services } from './services';

/** Deletes the server's bodies that no header refers to, with their attachment files. */
export async function deleteOrphanedBodies({ adapters, database }: Services, serverId: string) {
  for (const bodyId of await deleteUnreferencedBodies(database, serverId)) {
    await adapters.cacheFiles.deleteDirectory(getAttachmentDirectory(serverId, bodyId));
  }
}
