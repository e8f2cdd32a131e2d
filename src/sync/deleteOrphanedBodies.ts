import type { FileStore } from '../adapters/types';
import { deleteUnreferencedBodies } from '../database/bodies';
import type { Sql } from '../database/Database';
import { getAttachmentDirectory } from './filePaths';
import type { Services } from './services';

/**
 * Deletes the files before the transaction `sql` commits. An interruption then leaves bodies, whose
 * files are decoded again on demand, and never files that no row leads to.
 */
export async function deleteOrphanedRowsAndFiles(
  sql: Sql,
  cacheFiles: FileStore,
  serverId: string,
) {
  for (const bodyId of await deleteUnreferencedBodies(sql, serverId)) {
    await cacheFiles.deleteDirectory(getAttachmentDirectory(serverId, bodyId));
  }
}

/** Deletes the server's bodies that no header refers to, with their attachment files. */
export function deleteOrphanedBodies({ adapters, database }: Services, serverId: string) {
  return database.runTransaction((sql) =>
    deleteOrphanedRowsAndFiles(sql, adapters.cacheFiles, serverId),
  );
}
