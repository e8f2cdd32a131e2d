import { AppError, hasErrorCode } from '../../primitives/AppError';
import { loadSanitizer } from './loadSanitizer';

export const MAX_HTML_LENGTH = 512 * 1024;
// The parser's cost per tag grows with the number of elements that were left open.
export const MAX_ELEMENT_DEPTH = 256;
export const MAX_ELEMENT_COUNT = 12_000;

/** True when rendering `html` could stall the app. Parsing stops at the first element too many. */
export function exceedsHtmlLimits(html: string): boolean {
  if (html.length > MAX_HTML_LENGTH) return true;
  let depth = 0;
  let elementCount = 0;
  try {
    loadSanitizer()(html, {
      allowedTags: [],
      onOpenTag() {
        depth++;
        elementCount++;
        if (depth > MAX_ELEMENT_DEPTH || elementCount > MAX_ELEMENT_COUNT) {
          throw new AppError('limitExceeded', `HTML element ${elementCount} is at depth ${depth}`);
        }
      },
      onCloseTag() {
        depth--;
      },
    });
    return false;
  } catch (error) {
    if (hasErrorCode(error, 'limitExceeded')) return true;
    throw error;
  }
}
