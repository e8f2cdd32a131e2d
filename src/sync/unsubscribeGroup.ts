import { deleteSubscription, getSubscription } from '../database/subscriptions';
import { deleteOrphanedBodies } from './deleteOrphanedBodies';
import type { Services } from './services';

/** Deletes the subscription, and the bodies and files that no other group refers to. */
export async function unsubscribeGroup(services: Services, subscriptionId: number): Promise<void> {
  const { serverId } = await getSubscription(services.database, subscriptionId);
  await deleteSubscription(services.database, subscriptionId);
  await deleteOrphanedBodies(services, serverId);
}
