import type { ByteString } from '../primitives/byteString';

/** Ignores characters outside the alphabet (RFC 2045, section 6.8). */
export function decodeBase64(encoded: ByteString): ByteString {
  const digits = encoded.replace(/[^A-Za-z0-9+/]+/g, '');
  return atob(digits.length % 4 === 1 ? digits.slice(0, -1) : digits);
}

/** An "=" that starts neither an escape nor a soft line break stays literal. */
export function decodeQuotedPrintable(encoded: ByteString): ByteString {
  return encoded.replace(/=(?:([0-9A-Fa-f]{2})|[ \t]*\r?\n)/g, (_match, hexDigits?: string) =>
    hexDigits ? String.fromCharCode(parseInt(hexDigits, 16)) : '',
  );
}
