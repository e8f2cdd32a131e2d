import type { Sql } from './Database';
import type { SqlCondition } from './paging';
import { JSON_LIST, queryNumber } from './statements';
import { rewriteThreads } from './threads';

/** One header, one thread (by root id) or one group (by subscription id). */
export interface ReadTarget {
  kind: 'header' | 'thread' | 'group';
  id: number;
}

const TARGET_COLUMNS = { header: 'id', thread: 'root_id', group: 'subscription_id' };

/** Sets a flag where `condition` holds, updates the counts and returns the changed header ids. */
async function setFlag(
  sql: Sql,
  column: 'is_read' | 'is_favourite' | 'is_watched',
  value: boolean,
  { condition, parameters }: SqlCondition,
): Promise<number[]> {
  // One row of JSON lists, because converting 100,000 result rows would block the JavaScript thread.
  const [lists] = await sql.runQuery<{ ids: string; rootIds: string }>(
    `SELECT json_group_array(id) AS ids, json_group_array(DISTINCT root_id) AS rootIds
     FROM headers WHERE ${column} != ? AND ${condition} HAVING count(*) > 0`,
    [value, ...parameters],
  );
  if (!lists) return [];
  await sql.runQuery(`UPDATE headers SET ${column} = ? WHERE id IN ${JSON_LIST}`, [
    value,
    lists.ids,
  ]);
  await rewriteThreads(sql, JSON.parse(lists.rootIds) as number[]);
  return JSON.parse(lists.ids) as number[];
}

/** Extends a selection of headers to the copies of their articles in other groups. */
function includeCrossposts({ condition, parameters }: SqlCondition): SqlCondition {
  return {
    // Selecting by id makes SQLite visit the rows in file order, not in Message-ID order.
    condition: `id IN (SELECT id FROM (SELECT message_id FROM headers WHERE ${condition})
      CROSS JOIN headers USING (message_id))`,
    parameters,
  };
}

/** Also changes the copies of crossposted articles in other groups. */
export function setReadState(sql: Sql, target: ReadTarget, isRead: boolean): Promise<number[]> {
  const selection = { condition: `${TARGET_COLUMNS[target.kind]} = ?`, parameters: [target.id] };
  return setFlag(sql, 'is_read', isRead, includeCrossposts(selection));
}

export function markArticleNumbersRead(
  sql: Sql,
  subscriptionId: number,
  articleNumbers: number[],
): Promise<number[]> {
  const selection = {
    condition: `subscription_id = ? AND article_number IN ${JSON_LIST}`,
    parameters: [subscriptionId, JSON.stringify(articleNumbers)],
  };
  return setFlag(sql, 'is_read', true, includeCrossposts(selection));
}

/** Undoes a result of setReadState, also for crossposted copies that have inherited it since. */
export function restoreUnreadState(sql: Sql, headerIds: number[]): Promise<number[]> {
  const selection = { condition: `id IN ${JSON_LIST}`, parameters: [JSON.stringify(headerIds)] };
  return setFlag(sql, 'is_read', false, includeCrossposts(selection));
}

export function setFavourite(sql: Sql, headerId: number, isFavourite: boolean): Promise<number[]> {
  return setFlag(sql, 'is_favourite', isFavourite, { condition: 'id = ?', parameters: [headerId] });
}

export function countFavourites(sql: Sql, subscriptionId: number): Promise<number> {
  return queryNumber(
    sql,
    'SELECT count(*) AS value FROM headers WHERE subscription_id = ? AND is_favourite',
    [subscriptionId],
  );
}

/** A thread is watched while any of its headers is, so watching survives a change of root. */
export function setWatched(sql: Sql, rootId: number, isWatched: boolean): Promise<number[]> {
  const condition = isWatched ? 'id = ?' : 'root_id = ?';
  return setFlag(sql, 'is_watched', isWatched, { condition, parameters: [rootId] });
}

const WAS_POSTED_FROM_APP =
  'EXISTS (SELECT 1 FROM drafts WHERE drafts.message_id = headers.message_id)';

const IS_OWN_HEADER = `(
  ${WAS_POSTED_FROM_APP}
  OR EXISTS (SELECT 1 FROM subscriptions JOIN servers ON servers.id = server_id
             WHERE subscriptions.id = subscription_id
               AND poster_email != '' AND from_address = poster_email))`;

const WAS_READ_BEFORE = `(
  article_number <= (SELECT high FROM read_ranges
                     WHERE read_ranges.subscription_id = headers.subscription_id
                       AND low <= article_number ORDER BY low DESC LIMIT 1)
  OR EXISTS (SELECT 1 FROM headers AS copy WHERE copy.message_id = headers.message_id
               AND copy.id != headers.id AND copy.is_read)
  OR (is_own AND ${WAS_POSTED_FROM_APP})
  OR EXISTS (SELECT 1 FROM removed_articles AS removed
             WHERE removed.message_id = headers.message_id))`;

/** Sets the flags that newly inserted headers, those from `firstHeaderId` on, inherit. */
export async function initializeFlags(sql: Sql, firstHeaderId: number): Promise<void> {
  await sql.runQuery(`UPDATE headers SET is_own = 1 WHERE id >= ? AND ${IS_OWN_HEADER}`, [
    firstHeaderId,
  ]);
  const readRows = await sql.runQuery(
    `UPDATE headers SET is_read = 1 WHERE id >= ? AND ${WAS_READ_BEFORE} RETURNING id`,
    [firstHeaderId],
  );
  if (readRows.length === 0) return;
  // A read range can cover a crosspost whose copy in another group is stored as unread.
  const newReadHeaders = { condition: 'id >= ? AND is_read', parameters: [firstHeaderId] };
  await setFlag(sql, 'is_read', true, includeCrossposts(newReadHeaders));
}

/** Recomputes `isOwn` after the server's from-address changed. */
export async function recomputeOwnFlags(sql: Sql, subscriptionId: number): Promise<void> {
  await sql.runQuery(
    `UPDATE headers SET is_own = NOT is_own
     WHERE subscription_id = ? AND is_own != ${IS_OWN_HEADER}`,
    [subscriptionId],
  );
}
