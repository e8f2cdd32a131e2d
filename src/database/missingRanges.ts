import type { NumberRange } from '../primitives/numberRange';
import type { Sql } from './Database';
import { runWithRows } from './statements';

export interface MissingRange extends NumberRange {
  /**
   * - `pending`: the next refresh fetches it.
   * - `refetch`: like `pending`, after one of the server's marks fell; it may have renumbered.
   * - `skipped`: beyond `maxFetch`, and fetched only on request.
   */
  kind: 'pending' | 'refetch' | 'skipped';
}

/** Returns the ranges in ascending order. */
export function listMissingRanges(sql: Sql, subscriptionId: number): Promise<MissingRange[]> {
  return sql.runQuery<MissingRange>(
    'SELECT low, high, kind FROM missing_ranges WHERE subscription_id = ? ORDER BY low',
    [subscriptionId],
  );
}

/** Ignores empty ranges. `ranges` must not overlap the stored ones. */
export function insertMissingRanges(sql: Sql, subscriptionId: number, ranges: MissingRange[]) {
  return runWithRows(
    sql,
    (rowQuery) => `INSERT INTO missing_ranges (subscription_id, low, high, kind) ${rowQuery}`,
    ranges
      .filter(({ low, high }) => low <= high)
      .map(({ low, high, kind }) => [subscriptionId, low, high, kind]),
  );
}

/** Removes the numbers of `range` and returns the stored ranges that overlapped it. */
export async function subtractMissingRange(
  sql: Sql,
  subscriptionId: number,
  range: NumberRange,
): Promise<MissingRange[]> {
  const overlappingRanges = await sql.runQuery<MissingRange>(
    `DELETE FROM missing_ranges WHERE subscription_id = ? AND low <= ? AND high >= ?
     RETURNING low, high, kind`,
    [subscriptionId, range.high, range.low],
  );
  const remainders = overlappingRanges.flatMap((storedRange) => [
    { ...storedRange, high: range.low - 1 },
    { ...storedRange, low: range.high + 1 },
  ]);
  await insertMissingRanges(sql, subscriptionId, remainders);
  return overlappingRanges;
}
