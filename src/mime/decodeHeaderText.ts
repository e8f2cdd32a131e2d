import type { ByteString } from '../primitives/byteString';
import { decodeText } from './charset';
import { decodeBase64, decodeQuotedPrintable } from './transferEncoding';

// White space between two encoded-words is not part of the text (RFC 2047, section 6.2).
const ENCODED_WORD = /=\?([^?\s]+)\?([bq])\?([^?]*)\?=(?:\s+(?==\?))?/gi;

function decodeWord(_word: string, charset: string, encoding: string, payload: string): string {
  const bytes =
    encoding.toLowerCase() === 'b'
      ? decodeBase64(payload)
      : decodeQuotedPrintable(payload.replaceAll('_', ' '));
  return decodeText(bytes, charset);
}

/** Decodes a header value to one line. Bytes outside encoded-words are read as `charset`. */
export function decodeHeaderText(value: ByteString, charset: string): string {
  return decodeText(value, charset)
    .replace(ENCODED_WORD, decodeWord)
    .replace(/[\0-\x1f]+/g, ' ')
    .trim();
}
