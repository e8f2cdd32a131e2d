import { decodeText } from '../mime/charset';
import type { ErrorCode } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import type { Sql, SqlParameter, StoredRow } from './Database';
import type { Server } from './servers';
import { JSON_LIST, queryValues, requireFirstRow, runWithRows } from './statements';

export interface Subscription {
  id: number;
  serverId: string;
  /** The bytes that GROUP sends. */
  rawName: ByteString;
  name: string;
  description: string;
  /** The status from the group list; `y` when the list omits the group. */
  status: string;
  lowWater: number;
  highWater: number;
  lastFetchedAt: number | null;
  charsetOverride: string | null;
  defaultCharset: string;
  errorCode: ErrorCode | null;
  unreadCount: number;
  threadCount: number;
  filteredCount: number;
  hasOlderArticles: boolean;
}

/** Returns the charset for text that declares none. */
export function getEffectiveCharset(subscription: Subscription): string {
  return subscription.charsetOverride ?? subscription.defaultCharset;
}

async function querySubscriptions(
  sql: Sql,
  condition: string,
  parameters: SqlParameter[],
): Promise<Subscription[]> {
  const rows = await sql.runQuery<StoredRow<Subscription>>(
    `SELECT subscriptions.id, server_id AS serverId, raw_name AS rawName, subscriptions.name,
       coalesce(raw_description, '') AS description, coalesce(status, 'y') AS status,
       low_water AS lowWater, high_water AS highWater, last_fetched_at AS lastFetchedAt,
       charset_override AS charsetOverride, default_charset AS defaultCharset,
       error_code AS errorCode, unread_count AS unreadCount, thread_count AS threadCount,
       filtered_count AS filteredCount,
       EXISTS (SELECT 1 FROM missing_ranges
               WHERE subscription_id = subscriptions.id AND kind = 'skipped') AS hasOlderArticles
     FROM subscriptions
     LEFT JOIN group_infos USING (server_id, raw_name)
     JOIN servers ON servers.id = server_id
     WHERE ${condition} ORDER BY subscriptions.name`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    description: decodeText(row.description, row.charsetOverride ?? row.defaultCharset),
    hasOlderArticles: row.hasOlderArticles === 1,
  }));
}

export function listSubscriptions(sql: Sql, serverId: string): Promise<Subscription[]> {
  return querySubscriptions(sql, 'server_id = ?', [serverId]);
}

export function listSubscriptionsById(sql: Sql, ids: number[]): Promise<Subscription[]> {
  return querySubscriptions(sql, `subscriptions.id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

export async function getSubscription(sql: Sql, subscriptionId: number): Promise<Subscription> {
  const rows = await querySubscriptions(sql, 'subscriptions.id = ?', [subscriptionId]);
  return requireFirstRow(rows, `Subscription ${subscriptionId}`);
}

/** Returns the id of the new or existing subscription. */
export async function upsertSubscription(sql: Sql, server: Server, rawName: ByteString) {
  const ids = await queryValues<number>(
    sql,
    `INSERT INTO subscriptions (server_id, raw_name, name) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET name = excluded.name RETURNING id AS value`,
    [server.id, rawName, decodeText(rawName, server.defaultCharset)],
  );
  return requireFirstRow(ids, `Subscription to ${rawName}`);
}

/** Records the end of a refresh. `errorCode` is null when the server accepted the group. */
export function setRefreshResults(
  sql: Sql,
  results: Pick<Subscription, 'id' | 'errorCode'>[],
): Promise<void> {
  return runWithRows(
    sql,
    (rowQuery) => `
      WITH input (id, error_code, fetched_at) AS (${rowQuery})
      UPDATE subscriptions SET error_code = input.error_code, last_fetched_at = fetched_at
      FROM input WHERE subscriptions.id = input.id`,
    results.map(({ id, errorCode }) => [id, errorCode, Date.now()]),
  );
}

export async function setCharsetOverride(sql: Sql, subscriptionId: number, charset: string | null) {
  await sql.runQuery('UPDATE subscriptions SET charset_override = ? WHERE id = ?', [
    charset,
    subscriptionId,
  ]);
}

export async function deleteSubscription(sql: Sql, subscriptionId: number): Promise<void> {
  await sql.runQuery('DELETE FROM subscriptions WHERE id = ?', [subscriptionId]);
}
