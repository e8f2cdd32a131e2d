import { splitIntoSlices } from './splitIntoSlices';

test('short text is one slice', () => {
  expect(splitIntoSlices('a\nb\n', '\n')).toEqual(['a\nb\n']);
});

test('long text is split at the first separator after 64 KB', () => {
  const longLine = 'x'.repeat(70_000);

  const slices = splitIntoSlices(`a\r\n${longLine}\r\nb\r\nc`, '\r\n');

  expect(slices).toEqual([`a\r\n${longLine}`, 'b\r\nc']);
});
