import { releaseFreePages } from '../database/databaseSpace';
import { removeReadHeaders } from '../database/removedArticles';
import type { Subscription } from '../database/subscriptions';
import { deleteOrphanedBodies } from './deleteOrphanedBodies';
import type { Services } from './services';

export const REMOVAL_BATCH_SIZE = 500;

/**
 * Deletes the read articles dated before `cutoffDate` with their bodies and files, shrinks the
 * database and returns the number of deleted headers. Favourites and own articles stay.
 */
export async function removeReadArticles(
  services: Services,
  subscriptions: Pick<Subscription, 'id' | 'serverId'>[],
  cutoffDate: number,
): Promise<number> {
  const { database } = services;
  const changedServerIds = new Set<string>();
  let removedCount = 0;
  for (const { id, serverId } of subscriptions) {
    let batchSize: number;
    do {
      batchSize = await database.runTransaction((sql) =>
        removeReadHeaders(sql, id, cutoffDate, REMOVAL_BATCH_SIZE),
      );
      removedCount += batchSize;
      if (batchSize > 0) changedServerIds.add(serverId);
    } while (batchSize === REMOVAL_BATCH_SIZE);
  }
  for (const serverId of changedServerIds) await deleteOrphanedBodies(services, serverId);
  if (removedCount > 0) await releaseFreePages(database);
  return removedCount;
}
