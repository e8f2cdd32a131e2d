import type { ByteString } from '../primitives/byteString';
import { decodeText } from './charset';
import { isAsciiCompatible, normalizeCharsetLabel } from './charsetLabels';
import { decodeBase64, decodeQuotedPrintable } from './transferEncoding';

interface Segment {
  bytes: ByteString;
  charset: string;
}

const NON_PRINTABLE_BYTE = /[^ -~]/;
// "=?charset?encoding?". The charset can carry a "*language" suffix (RFC 2231, section 5).
const ENCODED_WORD_START = /=\?([\w.:+-]+)(?:\*[\w-]*)?\?([bq])\?/gi;
const ENCODED_WORD_END = '?=';

function decodePayload(payload: ByteString, encoding: string): ByteString {
  return encoding.toLowerCase() === 'b'
    ? decodeBase64(payload)
    : decodeQuotedPrintable(payload.replaceAll('_', ' '));
}

/** Accepts the spaces and question marks that some encoders leave in a payload. */
function findEncodedWords(value: ByteString) {
  const matches = Array.from(value.matchAll(ENCODED_WORD_START));
  return matches.flatMap((match, index) => {
    const [prefix, charset = '', encoding = ''] = match;
    const payloadOffset = match.index + prefix.length;
    const remainder = value.slice(payloadOffset, matches[index + 1]?.index);
    const payloadLength = remainder.indexOf(ENCODED_WORD_END);
    if (payloadLength === -1) return [];
    return {
      bytes: decodePayload(remainder.slice(0, payloadLength), encoding),
      charset,
      startOffset: match.index,
      endOffset: payloadOffset + payloadLength + ENCODED_WORD_END.length,
    };
  });
}

// Each UTF-16 or UTF-7 word has its own byte order mark or shift state.
function canConcatenate(first: Segment, second: Segment): boolean {
  return (
    normalizeCharsetLabel(first.charset) === normalizeCharsetLabel(second.charset) &&
    isAsciiCompatible(first.charset)
  );
}

function splitIntoSegments(value: ByteString, rawCharset: string): Segment[] {
  const segments: Segment[] = [];
  let offset = 0;
  for (const word of findEncodedWords(value)) {
    const gap = value.slice(offset, word.startOffset);
    // White space between two encoded-words is not part of the text (RFC 2047, section 6.2).
    const adjacentWord = /[^ \t\r\n]/.test(gap) ? undefined : segments.at(-1);
    if (!adjacentWord) segments.push({ bytes: gap, charset: rawCharset });
    // Some encoders split a multi-byte character across two words.
    if (adjacentWord && canConcatenate(adjacentWord, word)) adjacentWord.bytes += word.bytes;
    else segments.push(word);
    offset = word.endOffset;
  }
  segments.push({ bytes: value.slice(offset), charset: rawCharset });
  return segments;
}

/** Decodes a header value to one line. Bytes outside encoded-words are read as `charset`. */
export function decodeHeaderText(value: ByteString, charset: string): string {
  if (!NON_PRINTABLE_BYTE.test(value) && !value.includes('=?')) return value.trim();
  return splitIntoSegments(value, charset)
    .filter((segment) => segment.bytes !== '')
    .map((segment) => decodeText(segment.bytes, segment.charset))
    .join('')
    .replace(/[\0-\x1f\x7f\u2028\u2029]+/g, ' ')
    .trim();
}
