import type { NumberRange } from './numberRange';

/** Returns the numbers of `ranges` as ascending ranges that neither overlap nor touch. */
export function mergeRanges(ranges: NumberRange[]): NumberRange[] {
  const sortedRanges = ranges
    .filter(({ low, high }) => low <= high)
    .sort((first, second) => first.low - second.low);
  const mergedRanges: NumberRange[] = [];
  for (const range of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (!lastRange || range.low > lastRange.high + 1) {
      // Not copied, because a .newsrc can hold millions of ranges.
      mergedRanges.push(range);
    } else if (range.high > lastRange.high) {
      mergedRanges[mergedRanges.length - 1] = { low: lastRange.low, high: range.high };
    }
  }
  // The copy drops the capacity that `push` reserves, which adds up over the groups of a .newsrc.
  return mergedRanges.slice();
}

/** Both arguments must be ascending and disjoint, as mergeRanges returns them. */
export function subtractRanges(ranges: NumberRange[], exclusions: NumberRange[]): NumberRange[] {
  const remainders: NumberRange[] = [];
  let exclusionIndex = 0;
  for (const range of ranges) {
    let { low } = range;
    let exclusion = exclusions[exclusionIndex];
    while (exclusion && exclusion.low <= range.high) {
      if (exclusion.low > low) remainders.push({ low, high: exclusion.low - 1 });
      low = Math.max(low, exclusion.high + 1);
      // An exclusion that extends past this range can overlap the next one.
      if (exclusion.high > range.high) break;
      exclusion = exclusions[++exclusionIndex];
    }
    if (low <= range.high) remainders.push({ low, high: range.high });
  }
  return remainders;
}

/** A binary search. `ranges` must be ascending and disjoint. */
export function containsNumber(ranges: NumberRange[], value: number): boolean {
  let startIndex = 0;
  let endIndex = ranges.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const middleRange = ranges[middleIndex];
    if (middleRange && middleRange.high < value) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  const range = ranges[startIndex];
  return range !== undefined && range.low <= value;
}
