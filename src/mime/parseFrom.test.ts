import fc from 'fast-check';
import { encodeUtf8 } from './charset';
import { parseFrom } from './parseFrom';

const PROPERTY_OPTIONS = { seed: 5322, numRuns: 500 };

test.each([
  ['Bo Lind <bo@example.org>', 'Bo Lind'],
  ['<bo@example.org>', 'bo@example.org'],
  ['" " <bo@example.org>', 'bo@example.org'],
  ['"Bo \\"B\\" Lind" <bo@example.org>', 'Bo "B" Lind'],
  ['"Bo <b@example.org>, PhD" <bo@example.org>', 'Bo <b@example.org>, PhD'],
  ['"\\"<b@c>," <bo@example.org>', '"<b@c>,'],
  ['Lind, Bo <bo@example.org>', 'Lind, Bo'],
  ['Bo (at work) <bo@example.org>', 'Bo (at work)'],
  ['Bo <bo@example.org> (at work)', 'Bo'],
  ['<bo@example.org> (Bo)', 'Bo'],
  ['bo@example.org (Bo (B) Lind)', 'Bo (B) Lind'],
  ['bo@example.org (Bo <B>)', 'Bo <B>'],
  ['bo@example.org (Bo', 'Bo'],
  ['(Bo) bo@example.org', 'Bo'],
  ['"Bo" bo@example.org', 'Bo'],
  ['Bo <bo@example.org', 'Bo'],
  ['"Lind, Bo" <bo@example.org>, Ana <ana@example.org>', 'Lind, Bo'],
  ['=?utf-8?Q?B=C3=B6_=3C3?= <bo@example.org>', 'Bö <3'],
  ['bo@example.org (=?latin1?Q?B=F6?=)', 'Bö'],
])('parses %s', (value, fromName) => {
  expect(parseFrom(value, 'utf-8')).toEqual({ fromName, fromAddress: 'bo@example.org' });
});

const syntaxStrings = fc.string({ unit: fc.constantFrom(...'<>()",\\@ aé'), maxLength: 30 });

test('recovers any quoted display name', () => {
  fc.assert(
    fc.property(syntaxStrings, (name) => {
      const value = `"${name.replace(/["\\]/g, '\\$&')}" <bo@example.org>`;

      expect(parseFrom(encodeUtf8(value), 'utf-8')).toEqual({
        fromName: name.trim() || 'bo@example.org',
        fromAddress: 'bo@example.org',
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('takes the address verbatim from any value', () => {
  fc.assert(
    fc.property(syntaxStrings, (value) => {
      expect(value).toContain(parseFrom(value, 'iso-8859-1').fromAddress);
    }),
    PROPERTY_OPTIONS,
  );
});
