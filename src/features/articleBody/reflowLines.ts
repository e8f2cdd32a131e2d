import { countColumns } from '../../primitives/countColumns';
import { getCommonIndent, type BodyLine } from './bodyLine';
import { LIST_MARKER } from './classifyLine';

/** Hard wrapping happens between these columns. A break outside them is the author's. */
const MIN_WRAP_WIDTH = 52;
const MAX_WRAP_WIDTH = 100;
/** Before a capital letter a break is more often deliberate, so the line must be fuller. */
const MIN_WRAP_WIDTH_BEFORE_CAPITAL = 64;
/** Text wrapped by hand or in a proportional font has an uneven margin. */
const WRAP_TOLERANCE = 6;
const MIN_VERSE_LINE_COUNT = 3;
const MAX_DISPLAY_INDENT = 8;

/** Chinese and Japanese, which have no spaces between words. */
const UNSPACED_SCRIPT = /[\u2e80-\u312f\u3190-\u9fff\uf900-\ufaff\ufe30-\ufe6f\uff01-\uff9f]/;
/** The start of a header field, a comment, a quote with unusual marks, or a CJK list item. */
const LINE_PREFIX =
  /^(?:[A-Z][\w-]{0,24}: |[|>#%!]|[:;](?!-?[()])|\w{1,12}>|[・●■※]|[\d一二三四五六七八九十]{1,2}、)/;
const LONE_URL = /^<?[a-z]{3,5}:\/\/\S+$/;
const SENTENCE_END = /[.?!:。！？：]["')」]?$/;
const HYPHENATED_END = /[a-z]-$/;

function startsWithLowerCase({ text }: BodyLine): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}

function startsWithUpperCase({ text }: BodyLine): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}

function countFirstWordColumns({ text }: BodyLine): number {
  const [word = ''] = text.split(' ', 1);
  return countColumns(UNSPACED_SCRIPT.test(word) ? word.slice(0, 2) : word);
}

/** Only the first line of a paragraph or list item may be indented differently from the rest. */
function hasContinuationIndent(line: BodyLine, nextLine: BodyLine, isFirstLine: boolean): boolean {
  if (Math.abs(nextLine.indent - line.indent) <= 1) return true;
  if (!isFirstLine) return false;
  return (
    nextLine.indent < line.indent || LIST_MARKER.test(line.text) || startsWithLowerCase(nextLine)
  );
}

/** True when the break after `line` exists only because the next word did not fit. */
function isSoftBreak(
  line: BodyLine,
  nextLine: BodyLine,
  wrapWidth: number,
  isFirstLine: boolean,
): boolean {
  if (line.width > MAX_WRAP_WIDTH || nextLine.width > MAX_WRAP_WIDTH) return false;
  if (LIST_MARKER.test(nextLine.text) || LINE_PREFIX.test(nextLine.text)) return false;
  if (LONE_URL.test(line.text) || LONE_URL.test(nextLine.text)) return false;
  if (!hasContinuationIndent(line, nextLine, isFirstLine)) return false;

  const widthWithNextWord = line.width + 1 + countFirstWordColumns(nextLine);
  const endsSentence = SENTENCE_END.test(line.text);
  if (!endsSentence && startsWithLowerCase(nextLine)) {
    // Text that was wrapped twice alternates full lines with lines of a word or two.
    const isWrappedTwice = !isFirstLine && nextLine.width > MIN_WRAP_WIDTH;
    return isWrappedTwice || widthWithNextWord > MIN_WRAP_WIDTH;
  }
  const minWidth =
    endsSentence || startsWithUpperCase(nextLine) ? MIN_WRAP_WIDTH_BEFORE_CAPITAL : MIN_WRAP_WIDTH;
  return widthWithNextWord > Math.max(minWidth, wrapWidth - WRAP_TOLERANCE);
}

function getSeparator(line: BodyLine, nextLine: BodyLine): string {
  const isUnspaced = UNSPACED_SCRIPT.test(line.text.slice(-1) + nextLine.text.charAt(0));
  return isUnspaced || HYPHENATED_END.test(line.text) ? '' : ' ';
}

function isVerse(lines: BodyLine[]): boolean {
  return (
    lines.length >= MIN_VERSE_LINE_COUNT &&
    lines.every((line) => startsWithUpperCase(line) && line.text !== line.text.toUpperCase())
  );
}

/** Returns the lines of one paragraph with their breaks and their relative indentation. */
export function indentLines(lines: Pick<BodyLine, 'indent' | 'text'>[]): string[] {
  const commonIndent = getCommonIndent(lines);
  return lines.map(
    ({ indent, text }) => ' '.repeat(Math.min(indent - commonIndent, MAX_DISPLAY_INDENT)) + text,
  );
}

/** Joins the hard-wrapped lines of one paragraph. A break that may be deliberate is kept. */
export function reflowLines(lines: BodyLine[]): string[] {
  if (isVerse(lines)) return indentLines(lines);
  const wrapWidth = lines.reduce(
    (maximum, { width }) => (width > MAX_WRAP_WIDTH ? maximum : Math.max(maximum, width)),
    0,
  );
  const joinedLines: { indent: number; text: string }[] = [];
  let isFirstLine = true;
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    const joinedLine = joinedLines.at(-1);
    if (previousLine && joinedLine && isSoftBreak(previousLine, line, wrapWidth, isFirstLine)) {
      joinedLine.text += getSeparator(previousLine, line) + line.text;
      joinedLine.indent = Math.min(joinedLine.indent, line.indent);
      isFirstLine = false;
    } else {
      joinedLines.push({ indent: line.indent, text: line.text });
      isFirstLine = true;
    }
  });
  return indentLines(joinedLines);
}
