import { countCharacters, countColumns } from '../../primitives/countColumns';
import type { BodyLine } from './bodyLine';

// A longer line was not laid out for a terminal. The limit also bounds the cost of each pattern.
const MAX_FIXED_WIDTH_LENGTH = 160;
const MIN_SYMBOL_RATIO = 0.5;
const MIN_CODE_INDENT = 2;
const MIN_PROSE_IDEOGRAPH_COUNT = 12;

export const LIST_MARKER =
  /^(?:[-*+•·]|o(?= [A-Z ])|\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{2,4})[.)]|\[\d{1,3}\]) +/;

/** Five consecutive words in an alphabetic script. */
const WORD_SEQUENCE = /(?:^| )(?:["(]?[A-Za-z\u00c0-\u1fff'’-]+[,.;:?!")]{0,2}(?: {1,3}|$)){5}/;
const COLUMN_GAP = /[^ .?!] {3}| {5}/;
const WIDE_COLUMN_GAP = /[^ .?!] {4}| \| .* \|/;
const SYMBOLS = /[!-/:-@[-`{-~\u2500-\u25ff]/g;
/** Ellipses, emoticons and emphatic punctuation, whose symbols do not suggest a drawing. */
const PROSE_SYMBOLS = /[[(<]?\.{2,5}[\])>]?|[:;8]-?[()]+|[?!]+|^--$/g;

/** Syntax that prose does not have. */
const CODE_SYNTAX = [
  /^[{}]|\{$|; ?\}$/,
  /^# ?(?:include ?[<"]|define |ifn?def |endif|pragma )|^#(?:!|if |else)/,
  /^\/[*/]|\*\/$|; +\/[*/]/,
  /^[$%] [a-z./]/,
];

/** Syntax that suggests code in a line without a WORD_SEQUENCE. */
const PROBABLE_CODE_SYNTAX = [
  /[=)\]*_+].*;$/,
  /^(?:return|break|continue|end|goto|use|using|import|int|long|char|float|double|unsigned|struct)\b.*;$/,
  /\w\((?!s\)).*[),]:?$/,
  /^[\w$.*[\]-]+ ?(?:[:+-]?=|<-) ?\S/,
  /^<\/\w+>|^<\w+(?: \w+=|>.*<\/)/,
  /^(?:import [\w.]+$|from [\w.]+ import |class \w+:$|for \w+ in \S+:$)/,
];

const INDENTED_CODE_SYNTAX = /[=\\|]|\w_\w|\w[([]| --?[a-z]|(?:^| )[/$][a-z]/;

export function isProseLine({ text }: BodyLine): boolean {
  return (
    text.length > MAX_FIXED_WIDTH_LENGTH ||
    WORD_SEQUENCE.test(text) ||
    countColumns(text) - text.length >= MIN_PROSE_IDEOGRAPH_COUNT
  );
}

function isDrawing(text: string): boolean {
  const characters = text.replace(PROSE_SYMBOLS, '').replaceAll(' ', '');
  const symbolCount = countCharacters(characters, SYMBOLS);
  return symbolCount >= 3 && symbolCount > characters.length * MIN_SYMBOL_RATIO;
}

/** True when the line by itself looks like code, a table row or part of a drawing. */
export function isFixedWidthLine(line: BodyLine): boolean {
  const { text, indent } = line;
  if (text.length > MAX_FIXED_WIDTH_LENGTH) return false;
  if (CODE_SYNTAX.some((pattern) => pattern.test(text))) return true;
  const itemText = text.replace(LIST_MARKER, '');
  if (isProseLine(line)) return WIDE_COLUMN_GAP.test(itemText);
  if (COLUMN_GAP.test(itemText) || isDrawing(text)) return true;
  if (PROBABLE_CODE_SYNTAX.some((pattern) => pattern.test(text))) return true;
  return indent >= MIN_CODE_INDENT && !text.includes('://') && INDENTED_CODE_SYNTAX.test(text);
}
