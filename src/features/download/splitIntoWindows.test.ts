import { MAX_WINDOW_ARTICLE_COUNT, MAX_WINDOW_BYTES, splitIntoWindows } from './splitIntoWindows';

function getWindowSizes(byteCounts: number[]): number[] {
  return splitIntoWindows(byteCounts.map((byteCount) => ({ byteCount }))).map(
    ({ length }) => length,
  );
}

test('limits a window by article count when the overview reports no sizes', () => {
  const byteCounts = Array(MAX_WINDOW_ARTICLE_COUNT + 1).fill(0);

  expect(getWindowSizes(byteCounts)).toEqual([MAX_WINDOW_ARTICLE_COUNT, 1]);
});

test('limits a window by size', () => {
  expect(getWindowSizes(Array(4).fill(MAX_WINDOW_BYTES / 2))).toEqual([2, 2]);
});

test('gives an article above the size limit a window of its own', () => {
  expect(getWindowSizes([1, MAX_WINDOW_BYTES + 1, 1])).toEqual([1, 1, 1]);
});
