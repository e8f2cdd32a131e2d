import type { ByteString } from '../primitives/byteString';

interface Line {
  /** The line without its CRLF or LF. */
  line: ByteString;
  /** The offset of the following line, or the length of the input after the last line. */
  nextOffset: number;
}

export function readLine(bytes: ByteString, offset: number): Line {
  const lineFeedOffset = bytes.indexOf('\n', offset);
  if (lineFeedOffset === -1) return { line: bytes.slice(offset), nextOffset: bytes.length };
  const endOffset = bytes[lineFeedOffset - 1] === '\r' ? lineFeedOffset - 1 : lineFeedOffset;
  return { line: bytes.slice(offset, endOffset), nextOffset: lineFeedOffset + 1 };
}
