import type { ByteString } from '../primitives/byteString';
import { splitIntoSlices } from '../primitives/splitIntoSlices';

export interface DecodedBody {
  bytes: ByteString;
  isDamaged: boolean;
  /** Unencoded text that a server or a mailing list appended to base64 data. */
  footer?: ByteString;
}

const IDENTITY_ENCODING = /^(?:[78]-?bits?|binary|none|)$/;

const SEPARATOR_LINE = /^[-_*~]{2}/;
// A character outside the alphabet, or a space between two words.
const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=\r\n\t ]|\b \b/g;
const MAX_NON_BASE64_RATIO = 0.1;

function decodeBase64Digits(digits: string): ByteString {
  // A single digit after the last complete group holds less than one byte.
  const usableDigits = digits.length % 4 === 1 ? digits.slice(0, -1) : digits;
  return atob(usableDigits.padEnd(Math.ceil(usableDigits.length / 4) * 4, '='));
}

function removeNonBase64Characters(encoded: ByteString): string {
  return encoded.replace(/[^A-Za-z0-9+/=]+/g, '');
}

/** Ignores characters outside the alphabet (RFC 2045, section 6.8) and continues after padding. */
export function decodeBase64(encoded: ByteString): ByteString {
  return removeNonBase64Characters(encoded).split(/=+/).map(decodeBase64Digits).join('');
}

/** A footer follows the padding or an empty line, or starts with a separator such as "-- ". */
function findBase64FooterOffset(body: ByteString): number {
  const invalidOffset = body.search(NON_BASE64_CHARACTER);
  const endOffset = invalidOffset === -1 ? body.length : body.lastIndexOf('\n', invalidOffset) + 1;
  const validLines = body.slice(0, endOffset);
  if (validLines.trim() === '') return body.length;
  const paddingEndOffset = validLines.lastIndexOf('=') + 1;
  if (paddingEndOffset > 0 && /[\r\n]/.test(body.charAt(paddingEndOffset))) return paddingEndOffset;
  const startsFooter = /\n\r?\n$/.test(validLines) || SEPARATOR_LINE.test(body.slice(endOffset));
  return startsFooter ? endOffset : body.length;
}

/** True when the length of `digits` shows a loss. Absent or excess padding is not a loss. */
function hasMissingDigits(digits: string): boolean {
  return Array.from(digits.matchAll(/([^=]+)(=*)/g)).some(([, run = '', padding = '']) => {
    const remainder = run.length % 4;
    return remainder === 1 || (remainder === 2 && padding === '=');
  });
}

function decodeMalformedBase64Body(body: ByteString): DecodedBody {
  const footerOffset = findBase64FooterOffset(body);
  const data = body.slice(0, footerOffset);
  const invalidCount = data.length - data.replace(NON_BASE64_CHARACTER, '').length;
  // Gateways sometimes decode a body and leave its Content-Transfer-Encoding in place.
  if (invalidCount > data.length * MAX_NON_BASE64_RATIO) return { bytes: body, isDamaged: true };
  const digits = removeNonBase64Characters(data);
  return {
    bytes: decodeBase64(digits),
    isDamaged: invalidCount > 0 ? digits.length % 4 !== 0 : hasMissingDigits(digits),
    footer: body.slice(footerOffset),
  };
}

function decodeBase64Body(body: ByteString): DecodedBody {
  try {
    // atob skips line ends, so well-formed data takes one native call.
    return { bytes: atob(body), isDamaged: false };
  } catch {
    return decodeMalformedBase64Body(body);
  }
}

export function decodeHexByte(hexDigits: string): ByteString {
  return String.fromCharCode(parseInt(hexDigits, 16));
}

/** An "=" that starts neither an escape nor a soft line break stays literal. */
export function decodeQuotedPrintable(encoded: ByteString): ByteString {
  return encoded.replace(/=(?:([0-9A-Fa-f]{2})|[ \t]*\r?\n|$)/g, (_match, hexDigits?: string) =>
    hexDigits ? decodeHexByte(hexDigits) : '',
  );
}

function decodeQuotedPrintableBody(body: ByteString): ByteString {
  const slices = splitIntoSlices(body, '\n');
  // The LF after a slice may belong to a soft line break.
  return slices
    .map((slice, index) => decodeQuotedPrintable(index < slices.length - 1 ? `${slice}\n` : slice))
    .join('');
}

/** `encoding` is in lower case. An unknown one leaves `body` as it is and marks it damaged. */
export function decodeTransferEncoding(body: ByteString, encoding: string): DecodedBody {
  if (encoding === 'base64') return decodeBase64Body(body);
  if (encoding === 'quoted-printable') {
    return { bytes: decodeQuotedPrintableBody(body), isDamaged: false };
  }
  return { bytes: body, isDamaged: !IDENTITY_ENCODING.test(encoding) };
}
