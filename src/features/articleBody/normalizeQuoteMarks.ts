import { parseUnquotedLine } from './bodyLine';
import { isProseLine } from './classifyLine';
import { groupAdjacent } from './groupAdjacent';

const ALTERNATIVE_MARK = /^(?:\||:(?![-()DPp]))/;
const QUOTE_PREFIX = /^(?:(?:[|:]>|[|:>]) ?){1,12}/;
const QUOTE_MARKS = /[|:]>?/g;
/** The further columns of a table row, or the end of a Forth definition, which starts with ":". */
const NON_QUOTE_SYNTAX = /\|| ;$/;

function isQuote(rawLines: string[]): boolean {
  const lines = rawLines
    .map((rawLine) => parseUnquotedLine(rawLine.replace(QUOTE_PREFIX, '')))
    .filter(({ text }) => text !== '');
  if (lines.length < 2 || lines.some(({ text }) => NON_QUOTE_SYNTAX.test(text))) return false;
  return lines.filter(isProseLine).length >= lines.length / 2;
}

/** Rewrites "|>", "|" and ":" as ">" where they quote a run of prose, as some readers do. */
export function normalizeQuoteMarks(rawLines: string[]): string[] {
  const runs = groupAdjacent(rawLines, (rawLine) => ALTERNATIVE_MARK.test(rawLine));
  return runs.flatMap(({ key: hasMark, items }) =>
    hasMark && isQuote(items)
      ? items.map((rawLine) =>
          rawLine.replace(QUOTE_PREFIX, (prefix) => prefix.replace(QUOTE_MARKS, '>')),
        )
      : items,
  );
}
