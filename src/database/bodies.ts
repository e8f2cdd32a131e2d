import type { Sql } from './Database';
import { JSON_LIST, queryValues } from './statements';
import type { Subscription } from './subscriptions';

/** Identifies an article across the groups of one server. An ArticleHeader is one. */
export interface ArticleKey {
  serverId: string;
  messageId: string;
}

export interface StoredBody {
  id: number;
  /** The whole article as the server sent it, unstuffed. */
  rawBytes: Uint8Array;
  forcedCharset: string | null;
}

export async function findBody(sql: Sql, key: ArticleKey): Promise<StoredBody | undefined> {
  const [body] = await sql.runQuery<StoredBody>(
    `SELECT id, raw_bytes AS rawBytes, forced_charset AS forcedCharset FROM bodies
     WHERE server_id = ? AND message_id = ?`,
    [key.serverId, key.messageId],
  );
  return body;
}

/** Returns those of `messageIds` that have a stored body. */
export function listStoredMessageIds(sql: Sql, serverId: string, messageIds: string[]) {
  return queryValues<string>(
    sql,
    `SELECT message_id AS value FROM bodies WHERE server_id = ? AND message_id IN ${JSON_LIST}`,
    [serverId, JSON.stringify(messageIds)],
  );
}

/** Stores nothing when no header refers to the article, as after unsubscribing mid-download. */
export async function insertBody(sql: Sql, key: ArticleKey, rawBytes: Uint8Array): Promise<void> {
  await sql.runQuery(
    `INSERT OR IGNORE INTO bodies (server_id, message_id, raw_bytes)
     SELECT server_id, message_id, ?
     FROM headers CROSS JOIN subscriptions ON subscriptions.id = subscription_id
     WHERE server_id = ? AND message_id = ? LIMIT 1`,
    [rawBytes, key.serverId, key.messageId],
  );
}

export async function setBodyState(sql: Sql, key: ArticleKey, bodyState: 'missing' | 'error') {
  await sql.runQuery(
    `UPDATE headers SET body_state = ? WHERE message_id = ?
       AND subscription_id IN (SELECT id FROM subscriptions WHERE server_id = ?)`,
    [bodyState, key.messageId, key.serverId],
  );
}

/** Deletes the server's bodies that no header refers to, and returns their ids. */
export function deleteUnreferencedBodies(sql: Sql, serverId: string): Promise<number[]> {
  return queryValues(
    sql,
    `DELETE FROM bodies WHERE server_id = ? AND NOT EXISTS (
       SELECT 1 FROM headers CROSS JOIN subscriptions ON subscriptions.id = subscription_id
       WHERE headers.message_id = bodies.message_id AND subscriptions.server_id = bodies.server_id)
     RETURNING id AS value`,
    [serverId],
  );
}

/** Discards the decoded text that search has cached for the subscription's bodies. */
export async function deleteBodyTexts(sql: Sql, subscription: Subscription): Promise<void> {
  await sql.runQuery(
    `DELETE FROM body_texts WHERE body_id IN (
       SELECT bodies.id FROM bodies CROSS JOIN headers USING (message_id)
       WHERE server_id = ? AND subscription_id = ?)`,
    [subscription.serverId, subscription.id],
  );
}
