import { collapseWhitespace } from '../../primitives/collapseWhitespace';
import { findSearchMatch } from '../../primitives/findSearchMatch';

// More than two lines hold on a tablet, so it is the text view that truncates.
const MAX_EXCERPT_LENGTH = 300;
// Short enough for the match to stay within two lines of CJK text on a narrow phone.
const MAX_CONTEXT_LENGTH = 24;

const SIGNATURE_SEPARATOR = '-- ';
const ATTRIBUTION_START = /^(On|In) /;
const ATTRIBUTION_END = /[:：]$/;
const SPLIT_SURROGATE = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g;

function isQuoteLine(line: string): boolean {
  return line.startsWith('>');
}

/** Returns how many of the last of `lines` form an attribution such as "Ana wrote:". */
function countAttributionLines(lines: string[]): number {
  const lastLine = lines.at(-1)?.trimEnd() ?? '';
  if (!ATTRIBUTION_END.test(lastLine)) return 0;
  const isWrapped = !ATTRIBUTION_START.test(lastLine) && ATTRIBUTION_START.test(lines.at(-2) ?? '');
  return isWrapped ? 2 : 1;
}

/** Returns `text` without its quotes, their attribution and the signature. */
function getUnquotedText(text: string): string {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  const signatureIndex = lines.lastIndexOf(SIGNATURE_SEPARATOR);
  if (signatureIndex !== -1) lines.splice(signatureIndex);
  const quoteIndex = lines.findIndex(isQuoteLine);
  if (quoteIndex !== -1) {
    const lineCount = countAttributionLines(lines.slice(0, quoteIndex));
    lines.splice(quoteIndex - lineCount, lineCount);
  }
  return lines.filter((line) => !isQuoteLine(line)).join('\n');
}

function sliceExcerpt(line: string, startIndex: number): string {
  return line.slice(startIndex, startIndex + MAX_EXCERPT_LENGTH).replace(SPLIT_SURROGATE, '');
}

function findMatchExcerpt(text: string, searchText: string): string | undefined {
  if (searchText === '') return undefined;
  const line = collapseWhitespace(text);
  const match = findSearchMatch(line, collapseWhitespace(searchText));
  if (!match) return undefined;
  const contextIndex = match.startIndex - MAX_CONTEXT_LENGTH;
  if (contextIndex <= 0) return sliceExcerpt(line, 0);
  const firstWordOffset = line.slice(contextIndex, match.startIndex).indexOf(' ') + 1;
  return `…${sliceExcerpt(line, contextIndex + firstWordOffset)}`;
}

/**
 * Returns one line of `text`: the part around a match of `searchText`, preferably an unquoted one,
 * or else the start of the unquoted text.
 */
export function createExcerpt(text: string, searchText = ''): string {
  const unquotedText = getUnquotedText(text);
  return (
    findMatchExcerpt(unquotedText, searchText) ??
    findMatchExcerpt(text, searchText) ??
    sliceExcerpt(collapseWhitespace(unquotedText), 0)
  );
}
