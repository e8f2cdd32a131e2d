import { MAX_GROUP_COUNT } from '../../primitives/limits';
import { parseNewsrc } from './parseNewsrc';

const EXPECTED_ENTRIES = [
  {
    name: 'comp.lang.c++',
    isSubscribed: true,
    readRanges: [
      { low: 1, high: 5 },
      { low: 7, high: 7 },
    ],
  },
  { name: 'alt.test', isSubscribed: false, readRanges: [] },
];

test.each([
  ['LF line ends', 'comp.lang.c++: 1-5,7\nalt.test!\n'],
  ['CR line ends', 'comp.lang.c++: 1-5,7\ralt.test!\r'],
  ['a decoded byte order mark and CRLF', '\ufeffcomp.lang.c++: 1-5,7\r\nalt.test!\r\n'],
  ['a byte order mark as bytes', '\xef\xbb\xbfcomp.lang.c++: 1-5,7\nalt.test!'],
  ['no space after the mark', 'comp.lang.c++:1-5,7\nalt.test!'],
  ['extra white space and commas', '\n comp.lang.c++ :\t1 - 5, 7, \n\nalt.test! \n'],
  [
    'an options line and its continuation',
    'options -n all\n  !alt.all\ncomp.lang.c++: 1-5,7\nalt.test!',
  ],
  ['a comment', '# Saved: today\ncomp.lang.c++: 1-5,7\nalt.test!'],
  ['the empty range 1-0', 'comp.lang.c++: 1-5,7\nalt.test! 1-0'],
  ['article number 0', 'comp.lang.c++: 0-5,7\nalt.test! 0'],
  ['unsorted, overlapping and adjacent ranges', 'comp.lang.c++: 7,3-4,1-3,5\nalt.test!'],
  ['a repeated group', 'comp.lang.c++: 7\nalt.test!\ncomp.lang.c++! 1-5'],
])('parses a file with %s', (_description, text) => {
  expect(parseNewsrc(text)).toEqual(EXPECTED_ENTRIES);
});

test('accepts article numbers above 2^32', () => {
  expect(parseNewsrc('alt.test: 1-5000000000')[0]?.readRanges).toEqual([{ low: 1, high: 5e9 }]);
});

test.each([
  ['no mark', 'alt.test 1-5'],
  ['no name', ': 1-5'],
  ['a space in the name', 'alt test: 1-5'],
  ['a word for a range', 'Subject: hello'],
  ['an open range', 'alt.test: 5-'],
  ['a descending range', 'alt.test: 9-5'],
  ['an unsafe integer', 'alt.test: 1-9999999999999999'],
  ['a name too long for a command', `${'a'.repeat(498)}:`],
])('reports the number of a line with %s', (_description, line) => {
  expect(() => parseNewsrc(`comp.lang.c: 1\r\n\r\n${line}\r\n`)).toThrow('line 3');
});

test('rejects more groups than a server can have', () => {
  const lines = Array.from({ length: MAX_GROUP_COUNT + 1 }, (_, index) => `group${index}!`);

  expect(() => parseNewsrc(lines.join('\n'))).toThrow(
    expect.objectContaining({ code: 'limitExceeded' }),
  );
});
