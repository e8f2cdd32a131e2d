import type { Sql, SqlParameter, StoredRow } from './Database';
import { listHeadersById, type ArticleHeader } from './headers';
import { FIRST_PAGE_CURSOR, PAGE_SIZE, type SqlCondition } from './paging';
import { JSON_LIST, queryJsonValues } from './statements';

export interface Thread {
  rootId: number;
  /** The header that represents the thread: its root, unless the root is filtered. */
  header: ArticleHeader;
  latestDate: number;
  replyCount: number;
  unreadCount: number;
  hasFavourite: boolean;
  isWatched: boolean;
}

/** Selects a list of threads, latest activity first. */
export type ThreadScope = { kind: 'all' | 'unread'; subscriptionId: number } | { kind: 'watched' };

type ThreadRow = StoredRow<Omit<Thread, 'header'>> & { headerId: number };

function getScopeCondition(scope: ThreadScope): SqlCondition {
  if (scope.kind === 'watched') {
    return { condition: 'is_watched AND article_count > 0', parameters: [] };
  }
  const countColumn = scope.kind === 'unread' ? 'unread_count' : 'article_count';
  return {
    condition: `subscription_id = ? AND ${countColumn} > 0`,
    parameters: [scope.subscriptionId],
  };
}

async function queryThreads(sql: Sql, clauses: string, parameters: SqlParameter[]) {
  const rows = await sql.runQuery<ThreadRow>(
    `SELECT root_id AS rootId, first_header_id AS headerId, latest_date AS latestDate,
       article_count - 1 AS replyCount, unread_count AS unreadCount,
       has_favourite AS hasFavourite, is_watched AS isWatched
     FROM threads ${clauses}`,
    parameters,
  );
  const headers = await listHeadersById(
    sql,
    rows.map((row) => row.headerId),
  );
  const headersById = new Map(headers.map((header) => [header.id, header]));
  return rows.flatMap(({ headerId, hasFavourite, isWatched, ...row }): Thread[] => {
    const header = headersById.get(headerId);
    if (!header) return [];
    return [{ ...row, header, hasFavourite: hasFavourite === 1, isWatched: isWatched === 1 }];
  });
}

export function listThreadPage(
  sql: Sql,
  scope: ThreadScope,
  cursor = FIRST_PAGE_CURSOR,
): Promise<Thread[]> {
  const { condition, parameters } = getScopeCondition(scope);
  return queryThreads(
    sql,
    `WHERE ${condition} AND (latest_date, root_id) < (?, ?)
     ORDER BY latest_date DESC, root_id DESC LIMIT ${PAGE_SIZE}`,
    [...parameters, cursor.date, cursor.id],
  );
}

export function listThreadsByRootId(sql: Sql, rootIds: number[]): Promise<Thread[]> {
  return queryThreads(sql, `WHERE root_id IN ${JSON_LIST}`, [JSON.stringify(rootIds)]);
}

/** Returns the root id of every thread in `scope`, in list order. */
export function listRootIds(sql: Sql, scope: ThreadScope): Promise<number[]> {
  const { condition, parameters } = getScopeCondition(scope);
  return queryJsonValues(
    sql,
    `SELECT root_id AS value FROM threads WHERE ${condition}
     ORDER BY latest_date DESC, root_id DESC`,
    parameters,
  );
}

/**
 * Recomputes the threads of `rootIds` from their headers; triggers carry the counts to the
 * subscriptions. Every transaction that changes headers calls it with the old and new root ids.
 */
export async function rewriteThreads(sql: Sql, rootIds: Iterable<number>): Promise<void> {
  const rootIdList = JSON.stringify([...new Set(rootIds)]);
  await sql.runQuery(`DELETE FROM threads WHERE root_id IN ${JSON_LIST}`, [rootIdList]);
  await sql.runQuery(
    `INSERT INTO threads (root_id, subscription_id, first_header_id, latest_date, article_count,
       unread_count, filtered_count, has_favourite, is_watched)
     SELECT root_id, subscription_id,
       CASE WHEN max(is_filtered AND id = root_id)
         THEN (SELECT id FROM headers AS member WHERE member.root_id = headers.root_id
               ORDER BY is_filtered, depth, date LIMIT 1)
         ELSE root_id END,
       coalesce(max(date) FILTER (WHERE NOT is_filtered), 0),
       sum(NOT is_filtered), sum(NOT is_filtered AND NOT is_read), sum(is_filtered),
       max(is_favourite AND NOT is_filtered), max(is_watched)
     FROM headers WHERE root_id IN ${JSON_LIST} GROUP BY root_id`,
    [rootIdList],
  );
}
