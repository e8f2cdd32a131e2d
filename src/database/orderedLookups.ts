import type { Sql } from './Database';
import { queryValues } from './statements';

// CROSS JOIN keeps json_each as the outer loop, so rows come in array order and LIMIT ends the scan.

/** Returns the first of `rootIds` whose thread has a visible article, or an unread one. */
export async function findFirstRootId(
  sql: Sql,
  rootIds: number[],
  kind: 'all' | 'unread',
): Promise<number | undefined> {
  const [rootId] = await queryValues<number>(
    sql,
    `SELECT value FROM json_each(?) CROSS JOIN threads ON root_id = value
     WHERE ${kind === 'unread' ? 'unread_count' : 'article_count'} > 0 LIMIT 1`,
    [JSON.stringify(rootIds)],
  );
  return rootId;
}

/** Returns the first of `headerIds` that still exists and meets the conditions. */
export async function findFirstHeaderId(
  sql: Sql,
  headerIds: number[],
  conditions: { isUnreadOnly?: boolean; excludedRootId?: number },
): Promise<number | undefined> {
  const [headerId] = await queryValues<number>(
    sql,
    `SELECT value FROM json_each(?) CROSS JOIN headers ON headers.id = value
     WHERE NOT (? AND is_read) AND root_id IS NOT ? LIMIT 1`,
    [
      JSON.stringify(headerIds),
      conditions.isUnreadOnly ?? false,
      conditions.excludedRootId ?? null,
    ],
  );
  return headerId;
}
