import type { Subscription } from '../../database/subscriptions';
import { listItemsAfter } from '../../primitives/listItemsAfter';

/** Returns the first other group with unread articles after `subscriptionId`, wrapping around. */
export function findNextUnreadGroup(subscriptions: Subscription[], subscriptionId: number) {
  const index = subscriptions.findIndex(({ id }) => id === subscriptionId);
  return listItemsAfter(subscriptions, index).find(({ unreadCount }) => unreadCount > 0);
}
