import type { Sql } from './Database';
import type { BodyState } from './headers';
import { JSON_LIST } from './statements';

export interface PendingBody {
  headerId: number;
  /** The size that the overview reported, or 0 when it reported none. */
  byteCount: number;
}

/**
 * Returns the unread, unfiltered articles that have no stored body and one of `bodyStates`, newest
 * first. A crossposted article is listed once.
 */
export function listPendingBodies(
  sql: Sql,
  subscriptionIds: number[],
  bodyStates: BodyState[],
): Promise<PendingBody[]> {
  // CROSS JOIN fixes the join order, so only threads with unread articles are visited.
  return sql.runQuery<PendingBody>(
    `SELECT min(headers.id) AS headerId, byte_count AS byteCount
     FROM subscriptions
       CROSS JOIN threads ON threads.subscription_id = subscriptions.id
       CROSS JOIN headers USING (root_id)
     WHERE subscriptions.id IN ${JSON_LIST} AND threads.unread_count > 0
       AND NOT is_read AND NOT is_filtered AND body_state IN ${JSON_LIST}
       AND NOT EXISTS (SELECT 1 FROM bodies WHERE bodies.server_id = subscriptions.server_id
                         AND bodies.message_id = headers.message_id)
     GROUP BY message_id ORDER BY date DESC`,
    [JSON.stringify(subscriptionIds), JSON.stringify(bodyStates)],
  );
}
