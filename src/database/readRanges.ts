import type { NumberRange } from '../primitives/numberRange';
import { containsNumber, mergeRanges, subtractRanges } from '../primitives/rangeSets';
import type { Sql } from './Database';
import { getFetchState } from './fetchStates';
import { markArticleNumbersRead } from './headerFlags';
import { queryJsonValues, runWithRows } from './statements';
import type { Subscription } from './subscriptions';

function listImportedRanges(sql: Sql, subscriptionId: number): Promise<NumberRange[]> {
  return sql.runQuery('SELECT low, high FROM read_ranges WHERE subscription_id = ?', [
    subscriptionId,
  ]);
}

/** Returns the numbers of the stored headers that satisfy `condition`, in ascending order. */
function listArticleNumbers(sql: Sql, subscriptionId: number, condition: string) {
  return queryJsonValues<number>(
    sql,
    `SELECT DISTINCT article_number AS value FROM headers
     WHERE subscription_id = ? AND article_number IS NOT NULL AND ${condition} ORDER BY value`,
    [subscriptionId],
  );
}

/** Marks `ranges`, which must be ascending and disjoint, as read: now and for later headers. */
export async function addReadRanges(sql: Sql, subscriptionId: number, ranges: NumberRange[]) {
  if (ranges.length === 0) return;
  const mergedRanges = mergeRanges([...(await listImportedRanges(sql, subscriptionId)), ...ranges]);
  await sql.runQuery('DELETE FROM read_ranges WHERE subscription_id = ?', [subscriptionId]);
  await runWithRows(
    sql,
    (rowQuery) => `INSERT INTO read_ranges (subscription_id, low, high) ${rowQuery}`,
    mergedRanges.map(({ low, high }) => [subscriptionId, low, high]),
  );
  const unreadNumbers = await listArticleNumbers(sql, subscriptionId, 'NOT is_read');
  if (unreadNumbers.length === 0) return;
  await markArticleNumbersRead(
    sql,
    subscriptionId,
    unreadNumbers.filter((articleNumber) => containsNumber(ranges, articleNumber)),
  );
}

/**
 * Returns the imported and the fetched numbers, except those that count towards `unreadCount`. So
 * expired, cancelled, removed and filtered articles are read, and unfetched ones are not.
 */
export async function computeReadRanges(
  sql: Sql,
  { id, highWater }: Subscription,
): Promise<NumberRange[]> {
  const importedRanges = await listImportedRanges(sql, id);
  const { missingRanges } = await getFetchState(sql, id);
  const fetchedRanges = subtractRanges([{ low: 1, high: highWater }], missingRanges);
  const unreadNumbers = await listArticleNumbers(sql, id, 'NOT is_read AND NOT is_filtered');
  return subtractRanges(
    mergeRanges([...importedRanges, ...fetchedRanges]),
    unreadNumbers.map((articleNumber) => ({ low: articleNumber, high: articleNumber })),
  );
}
