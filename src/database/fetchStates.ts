import type { NumberRange } from '../primitives/numberRange';
import type { Sql } from './Database';
import { JSON_LIST, queryJsonValues, requireFirstRow, runWithRows } from './statements';

export interface MissingRange extends NumberRange {
  /**
   * - `pending`: the next refresh fetches it.
   * - `refetch`: like `pending`, after one of the server's marks fell; it may have renumbered.
   * - `skipped`: beyond `maxFetch`, and fetched only on request.
   */
  kind: 'pending' | 'refetch' | 'skipped';
}

/** Which of a subscription's article numbers have been fetched. */
export interface FetchState {
  subscriptionId: number;
  lowWater: number;
  highWater: number;
  /** The unfetched numbers up to `highWater`, as ascending and disjoint ranges. */
  missingRanges: MissingRange[];
}

/** Leaves out a subscription that no longer exists. */
export function listFetchStates(sql: Sql, subscriptionIds: number[]): Promise<FetchState[]> {
  return queryJsonValues(
    sql,
    `SELECT json_object('subscriptionId', id, 'lowWater', low_water, 'highWater', high_water,
       'missingRanges', json((
         SELECT json_group_array(json_object('low', low, 'high', high, 'kind', kind) ORDER BY low)
         FROM missing_ranges WHERE subscription_id = subscriptions.id))) AS value
     FROM subscriptions WHERE id IN ${JSON_LIST} ORDER BY name`,
    [JSON.stringify(subscriptionIds)],
  );
}

export async function getFetchState(sql: Sql, subscriptionId: number): Promise<FetchState> {
  const states = await listFetchStates(sql, [subscriptionId]);
  return requireFirstRow(states, `Subscription ${subscriptionId}`);
}

/** `states` must derive from those that the same transaction has read. */
export async function saveFetchStates(sql: Sql, states: FetchState[]): Promise<void> {
  await runWithRows(
    sql,
    (rowQuery) => `
      WITH input (id, low_water, high_water) AS (${rowQuery})
      UPDATE subscriptions SET low_water = input.low_water, high_water = input.high_water
      FROM input WHERE subscriptions.id = input.id`,
    states.map(({ subscriptionId, lowWater, highWater }) => [subscriptionId, lowWater, highWater]),
  );
  await sql.runQuery(`DELETE FROM missing_ranges WHERE subscription_id IN ${JSON_LIST}`, [
    JSON.stringify(states.map(({ subscriptionId }) => subscriptionId)),
  ]);
  await runWithRows(
    sql,
    (rowQuery) => `INSERT INTO missing_ranges (subscription_id, low, high, kind) ${rowQuery}`,
    states.flatMap(({ subscriptionId, missingRanges }) =>
      missingRanges.map(({ low, high, kind }) => [subscriptionId, low, high, kind]),
    ),
  );
}
