import { collapseWhitespace } from '../../primitives/collapseWhitespace';
import { findSearchMatch } from '../../primitives/findSearchMatch';
import { parseLine, type BodyLine } from '../articleBody/bodyLine';
import { isAttribution } from '../articleBody/isAttribution';
import { removeSignature } from '../articleBody/signature';

// More than two lines hold on a tablet, so it is the text view that truncates.
const MAX_EXCERPT_LENGTH = 300;
// Short enough for the match to stay within two lines of CJK text on a narrow phone.
const MAX_CONTEXT_LENGTH = 24;
const MAX_PARSED_LINE_COUNT = 1000;

const ATTRIBUTION_LINE_COUNTS = [3, 2, 1];
const SPLIT_SURROGATE = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g;

/** Removes the blank lines and an attribution such as "Ana wrote:" from the end of `lines`. */
function trimAttribution(lines: BodyLine[]): void {
  while (lines.at(-1)?.text === '') lines.pop();
  const lineCount = ATTRIBUTION_LINE_COUNTS.find((count) => isAttribution(lines.slice(-count)));
  if (lineCount) lines.splice(-lineCount);
}

/** Returns the start of `text` without its quotes, their attributions and the signature. */
function getUnquotedText(text: string): string {
  const unquotedLines: BodyLine[] = [];
  for (const rawLine of removeSignature(text).split('\n', MAX_PARSED_LINE_COUNT)) {
    const line = parseLine(rawLine);
    if (line.quoteDepth === 0) unquotedLines.push(line);
    else trimAttribution(unquotedLines);
  }
  return unquotedLines.map((line) => line.text).join('\n');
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
