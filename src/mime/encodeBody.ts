import { convertToByteString, type ByteString } from '../primitives/byteString';

// Every byte but tab and printable ASCII, "=" itself, and white space that ends the line.
const ESCAPED_BYTES = /[^\t -<>-~]|[\t ]$/g;
const MAX_LINE_LENGTH = 76;

function escapeByte(byte: ByteString): string {
  return `=${byte.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`;
}

/** Encodes one line of text as one or more quoted-printable lines (RFC 2045, section 6.7). */
export function encodeQuotedPrintableLine(line: ByteString): string[] {
  const escapedLine = line.replace(ESCAPED_BYTES, escapeByte);
  const softLines: string[] = [];
  let start = 0;
  while (escapedLine.length - start > MAX_LINE_LENGTH) {
    // An escape that the limit would cut moves to the next line.
    const text = escapedLine.slice(start, start + MAX_LINE_LENGTH - 1).replace(/=.?$/, '');
    softLines.push(`${text}=`);
    start += text.length;
  }
  return [...softLines, escapedLine.slice(start)];
}

export function encodeBase64Lines(bytes: Uint8Array): string[] {
  return btoa(convertToByteString(bytes)).match(/.{1,76}/g) ?? [];
}
