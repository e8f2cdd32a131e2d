import { countCharacters, countColumns } from '../../primitives/countColumns';

export interface BodyLine {
  quoteDepth: number;
  /** The columns of white space between the quote marks and `text`. */
  indent: number;
  /** Trimmed, without quote marks, and with tabs expanded. Empty for a blank line. */
  text: string;
  /** The columns that the line took as sent, quote marks included. */
  width: number;
}

const TAB_WIDTH = 8;
const QUOTE_PREFIX = /^>(?: {0,2}>){0,99} ?/;

export function expandTabs(line: string): string {
  let addedLength = 0;
  return line.replace(/\t/g, (_tab, index: number) => {
    const spaceCount = TAB_WIDTH - ((index + addedLength) % TAB_WIDTH);
    addedLength += spaceCount - 1;
    return ' '.repeat(spaceCount);
  });
}

/** Parses a line in which a leading ">" is text. */
export function parseUnquotedLine(rawLine: string): BodyLine {
  const indentedText = expandTabs(rawLine.trimEnd());
  const text = indentedText.trimStart();
  const indent = indentedText.length - text.length;
  return { quoteDepth: 0, indent, text, width: countColumns(indentedText) };
}

export function parseLine(rawLine: string): BodyLine {
  const prefix = QUOTE_PREFIX.exec(rawLine)?.[0];
  if (!prefix) return parseUnquotedLine(rawLine);
  const { indent, text, width } = parseUnquotedLine(rawLine.slice(prefix.length));
  return { quoteDepth: countCharacters(prefix, />/g), indent, text, width: prefix.length + width };
}

/** Returns the smallest indent of the lines that are not blank. */
export function getCommonIndent(lines: Pick<BodyLine, 'indent' | 'text'>[]): number {
  return lines.reduce(
    (minimum, { indent, text }) => (text === '' ? minimum : Math.min(minimum, indent)),
    Infinity,
  );
}
