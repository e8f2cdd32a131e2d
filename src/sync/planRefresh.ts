import type { FetchState, MissingRange } from '../database/fetchStates';
import type { NumberRange } from '../primitives/numberRange';
import { subtractRanges } from '../primitives/rangeSets';

/** Returns `missingRanges` without the numbers of `exclusion`. */
export function excludeRange(
  missingRanges: MissingRange[],
  exclusion: NumberRange,
): MissingRange[] {
  return missingRanges.flatMap((range) =>
    subtractRanges([range], [exclusion]).map((remainder) => ({ ...remainder, kind: range.kind })),
  );
}

/**
 * Moves the water marks to `serverRange` and records the numbers to fetch as missing ranges. The
 * result is saved before any header is fetched, so an interrupted refresh skips no article.
 */
export function planRefresh(
  state: FetchState,
  { low, high }: NumberRange,
  maxFetch: number,
): FetchState {
  const { subscriptionId, lowWater, highWater } = state;
  const firstAllowedNumber = Math.max(low, high - maxFetch + 1);
  const firstNewNumber = Math.max(low, highWater + 1);
  let ranges = excludeRange(state.missingRanges, { low: 0, high: low - 1 });

  // Neither mark falls while the numbering holds, except `high` after a cancel (RFC 3977, 6.1.1.2).
  const mayBeRenumbered = high < highWater || low < lowWater;
  if (mayBeRenumbered) {
    ranges = excludeRange(ranges, { low: firstAllowedNumber, high: Math.max(high, highWater) });
  }
  ranges.push(
    { kind: 'skipped', low: firstNewNumber, high: firstAllowedNumber - 1 },
    mayBeRenumbered
      ? { kind: 'refetch', low: firstAllowedNumber, high }
      : { kind: 'pending', low: Math.max(firstNewNumber, firstAllowedNumber), high },
  );
  const missingRanges = ranges.filter((range) => range.low <= range.high);
  return { subscriptionId, lowWater: low, highWater: high, missingRanges };
}
