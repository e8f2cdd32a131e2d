/** Article numbers from `low` to `high`, both inclusive. */
export interface NumberRange {
  low: number;
  high: number;
}

/** Divides ascending, disjoint `ranges` into the highest `count` numbers and the remainder. */
export function partitionRanges(ranges: NumberRange[], count: number) {
  const highest: NumberRange[] = [];
  const remainder: NumberRange[] = [];
  let remainingCount = count;
  for (const { low, high } of [...ranges].reverse()) {
    const takenCount = Math.min(remainingCount, high - low + 1);
    const boundary = high - takenCount;
    if (takenCount > 0) highest.unshift({ low: boundary + 1, high });
    if (boundary >= low) remainder.unshift({ low, high: boundary });
    remainingCount -= takenCount;
  }
  return { highest, remainder };
}

/** Splits `range` into ascending ranges of at most `maxSize` numbers. */
export function splitRange(range: NumberRange, maxSize: number): NumberRange[] {
  const ranges: NumberRange[] = [];
  for (let low = range.low; low <= range.high; low += maxSize) {
    ranges.push({ low, high: Math.min(range.high, low + maxSize - 1) });
  }
  return ranges;
}
