import type { Sql } from './Database';
import { JSON_LIST, queryValues, runWithRows } from './statements';

export type UnresolvedReference = [headerId: number, messageId: string];

/** Finds the headers that would take one of `messageIds` as their parent. */
export function listHeaderIdsReferringTo(sql: Sql, subscriptionId: number, messageIds: string[]) {
  // CROSS JOIN fixes the join order, so the cost is independent of the group's size.
  return queryValues<number>(
    sql,
    `SELECT DISTINCT header_id AS value
     FROM unresolved_references AS reference CROSS JOIN headers ON headers.id = header_id
     WHERE reference.message_id IN ${JSON_LIST} AND subscription_id = ?`,
    [JSON.stringify(messageIds), subscriptionId],
  );
}

export async function deleteUnresolvedReferences(sql: Sql, headerIds: number[]): Promise<void> {
  if (headerIds.length === 0) return;
  await sql.runQuery(`DELETE FROM unresolved_references WHERE header_id IN ${JSON_LIST}`, [
    JSON.stringify(headerIds),
  ]);
}

export function insertUnresolvedReferences(sql: Sql, references: UnresolvedReference[]) {
  return runWithRows(
    sql,
    (rowQuery) => `INSERT OR IGNORE INTO unresolved_references (header_id, message_id) ${rowQuery}`,
    references,
  );
}
