import { decodeTransferEncoding } from './transferEncoding';

const SENTENCE = 'Saturn has rings.';

test.each([
  ['lines of any length', 'U2F0d \r\nXJuIGhhcyByaW5ncy4=\r\n'],
  ['empty lines', '\r\nU2F0dXJu\r\n\r\nIGhhcyByaW5ncy4='],
  ['no padding', 'U2F0dXJuIGhhcyByaW5ncy4'],
  ['excess padding', 'U2F0dXJuIGhhcyByaW5ncy4==='],
  ['padding on every line', 'U2F0dQ==\r\ncm4gaGFzIHJpbmdzLg==\r\n'],
  ['an inserted character', 'U2F0dXJuIG!\r\n hhcyByaW5ncy4='],
  ['a footer', 'U2F0dXJuIGhhcyByaW5ncy4=\r\n\r\nPosted via example.org'],
  ['a one-word footer', 'U2F0dXJuIGhhcyByaW5ncy4=\r\n\r\nThanks'],
  ['an empty line and a footer', 'U2F0dXJu\r\n\r\nIGhhcyByaW5ncy4=\r\nSent by example.org'],
  ['a signature', 'U2F0dXJuIGhhcyByaW5ncy4\r\n-- \r\nAna'],
])('decodes base64 with %s', (_description, body) => {
  expect(decodeTransferEncoding(body, 'base64')).toMatchObject({
    bytes: SENTENCE,
    isDamaged: false,
  });
});

test('marks base64 with a lost digit as damaged', () => {
  expect(decodeTransferEncoding('U2F0dXJuIGhcyByaW5ncy4=', 'base64').isDamaged).toBe(true);
});

test('returns prose that is labelled base64 unchanged', () => {
  expect(decodeTransferEncoding(SENTENCE, 'base64')).toEqual({ bytes: SENTENCE, isDamaged: true });
});

test.each([
  ['lower-case digits', 'caf=e9', 'caf\xe9'],
  ['white space after a soft break', 'a= \t\r\nb', 'ab'],
  ['a soft break at the end', 'a=', 'a'],
  ['an invalid escape', 'a=zz', 'a=zz'],
  ['an escaped equals sign before digits', '=3D41', '=41'],
])('decodes quoted-printable with %s', (_description, body, expectedBytes) => {
  expect(decodeTransferEncoding(body, 'quoted-printable').bytes).toBe(expectedBytes);
});

test('marks a body in an unknown encoding as damaged', () => {
  expect(decodeTransferEncoding('abc', 'x-none')).toEqual({ bytes: 'abc', isDamaged: true });
});
