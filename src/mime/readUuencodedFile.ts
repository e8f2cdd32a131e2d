import type { ByteString } from '../primitives/byteString';
import type { EmbeddedFile } from './embeddedFile';
import { readLine } from './readLine';

const BEGIN_LINE = /^begin +[0-7]{3,6} +([^ ].*)/;
const END_LINE = /^end[ \t]*$/;
const NON_UUENCODE_CHARACTER = /[^ -`]/;
// A full line of 45 bytes in which a gateway has replaced characters.
const CORRUPT_FULL_LINE = /^M[^a-z]{60}/;
const DIGIT_OFFSET = 32;
const DIGIT_MASK = 0x3f;
// Some encoders append a checksum or a guard character to each line.
const MAX_SUFFIX_LENGTH = 2;

/** The first character of a line encodes how many bytes the line holds. */
function getByteCount(line: ByteString): number {
  return line === '' ? 0 : (line.charCodeAt(0) - DIGIT_OFFSET) & DIGIT_MASK;
}

/** A `short` line is either data whose trailing spaces were stripped in transit, or prose. */
function classifyLine(line: ByteString): 'complete' | 'short' | 'empty' | 'end' | 'invalid' {
  if (NON_UUENCODE_CHARACTER.test(line)) return END_LINE.test(line) ? 'end' : 'invalid';
  const byteCount = getByteCount(line);
  const maxLength = 1 + Math.ceil(byteCount / 3) * 4 + MAX_SUFFIX_LENGTH;
  if (line.trimEnd().length > maxLength) return 'invalid';
  if (byteCount === 0) return 'empty';
  return line.length > Math.ceil((byteCount * 4) / 3) ? 'complete' : 'short';
}

function decodeLines(lines: ByteString[]): Uint8Array {
  const bytes = new Uint8Array(lines.reduce((sum, line) => sum + getByteCount(line), 0));
  let lineOffset = 0;
  for (const line of lines) {
    const endOffset = lineOffset + getByteCount(line);
    // Past the end of a short line, NaN masks to 0, which is the value of a space.
    for (let offset = lineOffset, index = 1; offset < endOffset; offset += 3, index += 4) {
      const group =
        (((line.charCodeAt(index) - DIGIT_OFFSET) & DIGIT_MASK) << 18) |
        (((line.charCodeAt(index + 1) - DIGIT_OFFSET) & DIGIT_MASK) << 12) |
        (((line.charCodeAt(index + 2) - DIGIT_OFFSET) & DIGIT_MASK) << 6) |
        ((line.charCodeAt(index + 3) - DIGIT_OFFSET) & DIGIT_MASK);
      bytes[offset] = group >> 16;
      bytes[offset + 1] = group >> 8;
      bytes[offset + 2] = group;
    }
    lineOffset = endOffset;
  }
  return bytes;
}

/** True when the invalid `line` is a corrupt line of the file, and not the text after it. */
function isInsideFile(line: ByteString, nextLine: ByteString): boolean {
  if (CORRUPT_FULL_LINE.test(line)) return true;
  return !BEGIN_LINE.test(line) && (nextLine === '`' || classifyLine(nextLine) === 'complete');
}

/** Reads the file whose "begin" line is at `startOffset`. Returns null when no data follows. */
export function readUuencodedFile(body: ByteString, startOffset: number): EmbeddedFile | null {
  const beginLine = readLine(body, startOffset);
  const rawName = BEGIN_LINE.exec(beginLine.line)?.[1];
  if (rawName === undefined) return null;

  const lines: ByteString[] = [];
  let lastComplete: { lineCount: number; endOffset: number } | undefined;
  let isDamaged = false;
  for (let offset = beginLine.nextOffset; offset < body.length;) {
    const { line, nextOffset } = readLine(body, offset);
    const kind = classifyLine(line);
    if (kind === 'end') {
      if (!lastComplete) return null;
      return { rawName, bytes: decodeLines(lines), isDamaged, endOffset: nextOffset };
    }
    if (kind !== 'invalid') lines.push(line);
    else if (isInsideFile(line, readLine(body, nextOffset).line)) isDamaged = true;
    else break;
    // An encoder that writes zero as "`" leaves no trailing spaces to strip.
    if (kind === 'short' && line.includes('`')) isDamaged = true;
    if (kind === 'complete') lastComplete = { lineCount: lines.length, endOffset: nextOffset };
    offset = nextOffset;
  }

  if (!lastComplete) return null;
  const bytes = decodeLines(lines.slice(0, lastComplete.lineCount));
  return { rawName, bytes, isDamaged: true, endOffset: lastComplete.endOffset };
}
