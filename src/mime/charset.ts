import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import { convertToBytes, convertToByteString, type ByteString } from '../primitives/byteString';

// Browsers read the ISO-8859-1 label as Windows-1252, which defines bytes 0x80 to 0x9F.
const FALLBACK_CODEC = 'windows-1252';

/** True when the decoded text depends on the charset. ESC starts an ISO-2022 sequence. */
export function isCharsetDependent(bytes: ByteString): boolean {
  return /[\x1b\x80-\xff]/.test(bytes);
}

/** Decodes `bytes` as `charset`, or as ISO-8859-1 when `charset` is unknown. */
export function decodeText(bytes: ByteString, charset: string): string {
  if (!isCharsetDependent(bytes)) return bytes;
  const codec = iconv.encodingExists(charset) ? charset : FALLBACK_CODEC;
  return iconv.decode(Buffer.from(convertToBytes(bytes).buffer), codec);
}

export function encodeUtf8(text: string): ByteString {
  return convertToByteString(new TextEncoder().encode(text));
}
