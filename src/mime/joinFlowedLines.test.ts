import { joinFlowedLines } from './joinFlowedLines';

test.each([
  ['joins lines that end in a space', 'a \nb \nc\nd', 'a b c\nd'],
  ['joins quoted lines under one prefix', '>> a \n>>b', '>> a b'],
  ['joins lines with spaced quote marks', '> > a \n> > b', '> > a b'],
  ['keeps the break where the quote depth changes', '>> a \n> b', '>> a \n> b'],
  ['keeps the breaks around a signature separator', 'a \n-- \nb', 'a \n-- \nb'],
  ['keeps the break after a quoted signature separator', '> -- \n> b', '> -- \n> b'],
  ['keeps an empty quoted line', '> a\n> \n> b', '> a\n> \n> b'],
  ['removes one stuffed space', ' From a\n   b', 'From a\n  b'],
  ['keeps a stuffed ">" distinct from a quote', ' >>> 1 + 1', ' >>> 1 + 1'],
])('%s', (_description, text, expectedText) => {
  expect(joinFlowedLines(text, false)).toBe(expectedText);
});

test('deletes exactly one space at a soft break with DelSp', () => {
  expect(joinFlowedLines('one  \ntw \no', true)).toBe('one two');
});
