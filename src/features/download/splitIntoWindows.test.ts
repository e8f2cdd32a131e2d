import { MAX_WINDOW_ARTICLE_COUNT, MAX_WINDOW_BYTES, splitIntoWindows } from './splitIntoWindows';

function createBodies(byteCounts: number[]) {
  return byteCounts.map((byteCount, headerId) => ({ headerId, byteCount }));
}

test('limits a window by article count when the overview reports no sizes', () => {
  const windows = splitIntoWindows(createBodies(Array(MAX_WINDOW_ARTICLE_COUNT + 1).fill(0)));

  expect(windows.map(({ length }) => length)).toEqual([MAX_WINDOW_ARTICLE_COUNT, 1]);
});

test('limits a window by size', () => {
  expect(splitIntoWindows(createBodies(Array(4).fill(MAX_WINDOW_BYTES / 2)))).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

test('gives an article above the size limit a window of its own', () => {
  expect(splitIntoWindows(createBodies([1, MAX_WINDOW_BYTES + 1, 1]))).toEqual([[0], [1], [2]]);
});
