import { MEGABYTE } from '../../primitives/limits';

export const MAX_WINDOW_ARTICLE_COUNT = 250;
export const MAX_WINDOW_BYTES = 2 * MEGABYTE;

/**
 * A window holds the bodies that one round trip requests. The limits bound the data in memory, and
 * how long a refresh waits for the bulk connection.
 */
export function splitIntoWindows<Body extends { byteCount: number }>(bodies: Body[]): Body[][] {
  const windows: Body[][] = [];
  let windowByteCount = 0;
  for (const body of bodies) {
    const lastWindow = windows.at(-1);
    windowByteCount += body.byteCount;
    if (
      lastWindow &&
      lastWindow.length < MAX_WINDOW_ARTICLE_COUNT &&
      windowByteCount <= MAX_WINDOW_BYTES
    ) {
      lastWindow.push(body);
    } else {
      windows.push([body]);
      windowByteCount = body.byteCount;
    }
  }
  return windows;
}
