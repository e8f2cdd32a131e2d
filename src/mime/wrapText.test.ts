import { wrapBody } from './wrapText';

const LINE_OF_72 = `${'word '.repeat(14)}ab`;

test('wraps a paragraph at 72 columns', () => {
  expect(wrapBody(`${LINE_OF_72} c d`)).toEqual([LINE_OF_72, 'c d']);
});

test.each(['> ', '    ', '\t'])('keeps a line that starts with %j whole', (prefix) => {
  expect(wrapBody(prefix + LINE_OF_72)).toEqual([prefix + LINE_OF_72]);
});

test('keeps a long URL whole, on a line of its own', () => {
  const url = `https://example.org/${'木星/'.repeat(30)}`;

  expect(wrapBody(`See ${url} today`)).toEqual(['See', url, 'today']);
});

test('counts an ideograph as two columns', () => {
  expect(wrapBody('星'.repeat(40))).toEqual(['星'.repeat(36), '星'.repeat(4)]);
});

test('starts no line with CJK punctuation', () => {
  expect(wrapBody(`${'星'.repeat(36)}。`)).toEqual(['星'.repeat(35), '星。']);
});

test('keeps the space of the signature separator', () => {
  expect(wrapBody('Text\r\n-- \nAna')).toEqual(['Text', '-- ', 'Ana']);
});
