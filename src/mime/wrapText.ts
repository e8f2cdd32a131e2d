import { countColumns } from '../primitives/countColumns';

export const WRAP_COLUMN_COUNT = 72;

// Chinese and Japanese have no spaces: a line may break before a kana or an ideograph.
const BEFORE_KANA_OR_IDEOGRAPH = /(?=[\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff])/;
const QUOTATION_OR_CODE = /^(?:>|\t| {4})/;

/** Splits `line` wherever it may break. Each segment keeps the spaces that precede it. */
function splitIntoSegments(line: string): string[] {
  const words = line.trimEnd().match(/ *[^ ]+/g) ?? [];
  return words.flatMap((word) =>
    /:\/\/|www\./.test(word) ? word : word.split(BEFORE_KANA_OR_IDEOGRAPH),
  );
}

/** Breaks `line` into lines of at most `maxColumnCount`. A longer word or URL stays whole. */
export function wrapLine(line: string, maxColumnCount: number): string[] {
  if (countColumns(line) <= maxColumnCount) return [line];
  const fullLines: string[] = [];
  let currentLine = '';
  for (const segment of splitIntoSegments(line)) {
    if (currentLine.trim() !== '' && countColumns(currentLine + segment) > maxColumnCount) {
      fullLines.push(currentLine.trimEnd());
      currentLine = segment.trimStart();
    } else {
      currentLine += segment;
    }
  }
  return [...fullLines, currentLine];
}

/** Returns the lines of `body` as they are sent. Quoted lines and indented code stay whole. */
export function wrapBody(body: string): string[] {
  return body
    .split(/\r\n|\r|\n/)
    .flatMap((line) => (QUOTATION_OR_CODE.test(line) ? line : wrapLine(line, WRAP_COLUMN_COUNT)));
}
