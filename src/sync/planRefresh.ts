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
  const firstNewNumber = Math.max(low, highWater + 1);
  // Neither mark falls while the numbering holds, except `high` after a cancel (RFC 3977, 6.1.1.2).
  const mayBeRenumbered = high < highWater || low < lowWater;
  if (mayBeRenumbered) {
    await subtractMissingRange(sql, id, {
      low: firstAllowedNumber,
      high: Math.max(high, highWater),
    });
  }
  await insertMissingRanges(sql, id, [
    { kind: 'skipped', low: firstNewNumber, high: firstAllowedNumber - 1 },
    mayBeRenumbered
      ? { kind: 'refetch', low: firstAllowedNumber, high }
      : { kind: 'pending', low: Math.max(firstNewNumber, firstAllowedNumber), high },
  ]);
}
