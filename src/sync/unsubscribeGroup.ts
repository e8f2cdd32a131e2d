import { deleteUnreferencedBodies } from '../database/bodies';
import { deleteSubscription, getSubscription } from '../database/subscriptions';
import { getAttachmentDirectory } from './filePaths';
import type { Services } from './services';

/** Deletes the subscription, and the bodies and files that no other group refers to. */
export async function unsubscribeGroup({ adapters, database }: Services, subscriptionId: number) {
  const { serverId } = await getSubscription(database, subscriptionId);
  const bodyIds = await database.runTransaction(async (sql) => {
    await deleteSubscription(sql, subscriptionId);
    return deleteUnreferencedBodies(sql, serverId);
  });
  for (const bodyId of bodyIds) {
    await adapters.cacheFiles.deleteDirectory(getAttachmentDirectory(serverId, bodyId));
  }
}
