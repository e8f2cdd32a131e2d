import fc from 'fast-check';
import { parseDate } from './parseDate';

const PROPERTY_OPTIONS = { seed: 850, numRuns: 500 };

test.each([
  'Thu, 4 Jan 1996 15:00:00 +0000',
  'Thu,04 JAN 1996 15:00:00',
  'Thursday, 4-Jan-96 10:00:00 EST',
  '4 January 096 20:30 +0530',
  '4 Jan 1996 11:30:00 -0330',
  '4 Jan 1996 16:00:00 +100',
  '4 Jan 1996 16:0:0 GMT+1',
  '4 Jan 1996 16:00:00 MET',
  '4 Jan 1996 17:00:00 MET DST',
  '4 Jan 1996 15:00:00 XYZ',
  '4 Jan 1996 (a comment) 16:00:00 (CET) +0100',
  'Thu Jan  4 15:00:00 1996',
  'Thu Jan 4 07:00:00 PST 1996',
  'January 4, 1996 3:00 PM',
  '1996-01-04T16:00:00.000+01:00',
])('parses %s', (value) => {
  expect(parseDate(value)).toBe(Date.UTC(1996, 0, 4, 15));
});

test('reads a date without a time as midnight UTC', () => {
  expect(parseDate('1996/01/04')).toBe(Date.UTC(1996, 0, 4));
});

test('reads a two-digit year below 50 as 20xx', () => {
  expect(parseDate('4 Jan 49 00:00 GMT')).toBe(Date.UTC(2049, 0, 4));
});

test.each(['', '30 Feb 2027 10:00', '4 Foo 2027 10:00', '4 Jan 2027 25:00', '4 Jan 0001 10:00'])(
  'returns null for "%s"',
  (value) => {
    expect(parseDate(value)).toBeNull();
  },
);

test('inverts Date#toUTCString', () => {
  fc.assert(
    fc.property(fc.nat(), (seconds) => {
      expect(parseDate(new Date(seconds * 1000).toUTCString())).toBe(seconds * 1000);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns null or an integer for any sequence of date tokens', () => {
  const tokens = fc.constantFrom(
    ...['4 Jan ', 'Feb 30 ', '2027', '99', '-01-04', ' 10:00', ':61', ' pm', 'EST', '0100'],
    ...' +-:(),\xa0',
  );
  fc.assert(
    fc.property(fc.string({ unit: tokens }), (value) => {
      expect(Number.isSafeInteger(parseDate(value) ?? 0)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
