import { collapseWhitespace } from '../../primitives/collapseWhitespace';
import { findSearchMatch } from '../../primitives/findSearchMatch';
import { trimBeforeMatch } from '../../ui/trimBeforeMatch';
import { parseLine, type BodyLine } from '../articleBody/bodyLine';
import { isAttribution } from '../articleBody/isAttribution';
import { removeSignature } from '../articleBody/signature';

// More than two lines hold on a tablet, so it is the text view that truncates.
const MAX_EXCERPT_LENGTH = 300;
// Short enough for the match to stay within two lines of CJK text on a narrow phone.
const MAX_CONTEXT_LENGTH = 24;
const MAX_PARSED_LINE_COUNT = 1000;

const ATTRIBUTION_LINE_COUNTS = [3, 2, 1];
const HIGH_SURROGATE_AT_END = /[\uD800-\uDBFF]$/;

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

function truncateExcerpt(line: string): string {
  return line.slice(0, MAX_EXCERPT_LENGTH).replace(HIGH_SURROGATE_AT_END, '');
}

function findMatchExcerpt(text: string, searchText: string): string | undefined {
  if (searchText === '') return undefined;
  const line = collapseWhitespace(text);
  const match = findSearchMatch(line, collapseWhitespace(searchText));
  return match && truncateExcerpt(trimBeforeMatch(line, match.startIndex, MAX_CONTEXT_LENGTH));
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
    truncateExcerpt(collapseWhitespace(unquotedText))
  );
}
