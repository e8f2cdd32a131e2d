import type { Sql } from './Database';
import { JSON_LIST, queryNumber, queryValues } from './statements';
import { deleteHeaders } from './storeHeaders';

// The header that carries is_watched stays, because deleting it would unwatch its thread.
const IS_REMOVABLE = 'date < ? AND is_read AND NOT (is_favourite OR is_own OR is_watched)';

export function countRemovableHeaders(sql: Sql, cutoffDate: number): Promise<number> {
  return queryNumber(sql, `SELECT count(*) AS value FROM headers WHERE ${IS_REMOVABLE}`, [
    cutoffDate,
  ]);
}

/**
 * Deletes up to `maxCount` read headers dated before `cutoffDate` and returns how many. Their
 * Message-IDs are recorded, so that a later fetch inserts them as read.
 */
export async function removeReadHeaders(
  sql: Sql,
  subscriptionId: number,
  cutoffDate: number,
  maxCount: number,
): Promise<number> {
  // Newest first: replies go before their parents, which leaves fewer headers to re-parent.
  const headerIds = await queryValues<number>(
    sql,
    `SELECT id AS value FROM headers WHERE subscription_id = ? AND ${IS_REMOVABLE}
     ORDER BY date DESC LIMIT ?`,
    [subscriptionId, cutoffDate, maxCount],
  );
  if (headerIds.length === 0) return 0;
  await sql.runQuery(
    `INSERT OR IGNORE INTO removed_articles (message_id, server_id)
     SELECT message_id, server_id FROM headers JOIN subscriptions ON subscriptions.id = subscription_id
     WHERE headers.id IN ${JSON_LIST}`,
    [JSON.stringify(headerIds)],
  );
  await deleteHeaders(sql, headerIds);
  return headerIds.length;
}
