import type { PendingBody } from '../../database/pendingBodies';

export const MAX_WINDOW_ARTICLE_COUNT = 250;
export const MAX_WINDOW_BYTES = 2 * 1024 * 1024;

/**
 * Returns the header ids of each window: the articles that one round trip requests. The limits
 * bound the data in memory, and how long a refresh waits for the bulk connection.
 */
export function splitIntoWindows(bodies: PendingBody[]): number[][] {
  const windows: number[][] = [];
  let windowByteCount = 0;
  for (const { headerId, byteCount } of bodies) {
    const lastWindow = windows.at(-1);
    windowByteCount += byteCount;
    if (
      lastWindow &&
      lastWindow.length < MAX_WINDOW_ARTICLE_COUNT &&
      windowByteCount <= MAX_WINDOW_BYTES
    ) {
      lastWindow.push(headerId);
    } else {
      windows.push([headerId]);
      windowByteCount = byteCount;
    }
  }
  return windows;
}
