import fc from 'fast-check';
import type { NumberRange } from './numberRange';
import { containsNumber, mergeRanges, subtractRanges } from './rangeSets';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const ALL_NUMBERS = Array.from({ length: 50 }, (_, index) => index);

const rangeLists = fc.array(
  fc.tuple(fc.nat(40), fc.nat(8)).map(([low, size]) => ({ low, high: low + size - 1 })),
);

function listNumbers(ranges: NumberRange[]): number[] {
  return ALL_NUMBERS.filter((value) =>
    ranges.some(({ low, high }) => low <= value && value <= high),
  );
}

test('mergeRanges keeps the same numbers', () => {
  const property = fc.property(rangeLists, (ranges) => {
    expect(listNumbers(mergeRanges(ranges))).toEqual(listNumbers(ranges));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('subtractRanges equals the set difference', () => {
  const property = fc.property(rangeLists, rangeLists, (ranges, exclusions) => {
    const excludedNumbers = listNumbers(exclusions);

    expect(listNumbers(subtractRanges(mergeRanges(ranges), mergeRanges(exclusions)))).toEqual(
      listNumbers(ranges).filter((value) => !excludedNumbers.includes(value)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('containsNumber equals a linear search', () => {
  const property = fc.property(rangeLists.map(mergeRanges), (ranges) => {
    expect(ALL_NUMBERS.filter((value) => containsNumber(ranges, value))).toEqual(
      listNumbers(ranges),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
