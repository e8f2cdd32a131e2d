import { normalizeSearchText } from './normalizeSearchText';

/** Returns the length of the longest prefix of `text` that normalises to at most `maxLength`. */
function findPrefixLength(text: string, maxLength: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (normalizeSearchText(text.slice(0, middle)).length <= maxLength) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Locates the first match of `searchText` in `text`. Normalisation changes lengths ("…" becomes
 * three dots), so the indices of the normalised match are mapped back to `text`.
 */
export function findSearchMatch(text: string, searchText: string) {
  const pattern = normalizeSearchText(searchText.trim());
  const startIndex = pattern === '' ? -1 : normalizeSearchText(text).indexOf(pattern);
  if (startIndex === -1) return undefined;
  const endIndex = startIndex + pattern.length;
  if (normalizeSearchText(text.slice(startIndex, endIndex)) === pattern) {
    return { startIndex, endIndex };
  }
  return {
    startIndex: findPrefixLength(text, startIndex),
    endIndex: findPrefixLength(text, endIndex),
  };
}
