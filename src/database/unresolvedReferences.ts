import type { UnresolvedReference } from '../threading/ThreadLinker';
import type { Sql } from './Database';
import { JSON_LIST, queryValues, runWithRows } from './statements';

/** Finds the headers that would take one of `messageIds` as their parent, if it is in their group. */
export function listHeaderIdsReferringTo(sql: Sql, messageIds: string[]): Promise<number[]> {
  // The unary plus stops SQLite from scanning the table in the order of its primary key.
  return queryValues(
    sql,
    `SELECT header_id AS value FROM unresolved_references WHERE message_id IN ${JSON_LIST}
     GROUP BY +header_id`,
    [JSON.stringify(messageIds)],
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
