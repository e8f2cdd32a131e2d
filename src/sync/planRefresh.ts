import type { Sql } from '../database/Database';
import { insertMissingRanges, subtractMissingRange } from '../database/missingRanges';
import { setWaterMarks, type Subscription } from '../database/subscriptions';
import type { NumberRange } from '../primitives/numberRange';

/**
 * Moves the water marks to `serverRange` and records the numbers to fetch as missing ranges. Both
 * happen in the caller's transaction, so an interrupted refresh skips no article.
 */
export async function planRefresh(
  sql: Sql,
  subscription: Pick<Subscription, 'id' | 'lowWater' | 'highWater'>,
  serverRange: NumberRange,
  maxFetch: number,
): Promise<void> {
  const { id, lowWater, highWater } = subscription;
  const { low, high } = serverRange;
  if (low === lowWater && high === highWater) return;
  await setWaterMarks(sql, id, serverRange);
  if (low > lowWater) await subtractMissingRange(sql, id, { low: 0, high: low - 1 });

  const firstAllowedNumber = Math.max(low, high - maxFetch + 1);
  if (high < highWater) {
    await subtractMissingRange(sql, id, { low: firstAllowedNumber, high: highWater });
    await insertMissingRanges(sql, id, [{ kind: 'refetch', low: firstAllowedNumber, high }]);
    return;
  }
  const firstNewNumber = Math.max(low, highWater + 1);
  await insertMissingRanges(sql, id, [
    { kind: 'skipped', low: firstNewNumber, high: firstAllowedNumber - 1 },
    { kind: 'pending', low: Math.max(firstNewNumber, firstAllowedNumber), high },
  ]);
}
