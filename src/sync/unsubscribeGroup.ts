import { releaseFreePages } from '../database/databaseSpace';
import { deleteSubscription, getSubscription } from '../database/subscriptions';
import { deleteOrphanedRowsAndFiles } from './deleteOrphanedBodies';
import type { Services } from './services';

/** Deletes the subscription, and the bodies and files that no other group refers to. */
export async function unsubscribeGroup({ adapters, database }: Services, subscriptionId: number) {
  await database.runTransaction(async (sql) => {
    const { serverId } = await getSubscription(sql, subscriptionId);
    await deleteSubscription(sql, subscriptionId);
    await deleteOrphanedRowsAndFiles(sql, adapters.cacheFiles, serverId);
  });
  // The deletion has succeeded even if a full disk keeps the file from shrinking.
  await releaseFreePages(database).catch(() => undefined);
}
