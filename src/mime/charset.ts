import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import { convertToBytes, convertToByteString, type ByteString } from '../primitives/byteString';
import { findCodec, isAsciiCompatible, ISO_2022_JP_CODEC, LATIN_1_CODEC } from './charsetLabels';

/** True when ASCII-compatible charsets differ on `bytes`. ESC starts an ISO-2022 sequence. */
export function isCharsetDependent(bytes: ByteString): boolean {
  return /[\x1b\x80-\xff]/.test(bytes);
}

// Every line starts in ASCII (RFC 1468), so a missing escape sequence affects one line only.
function decodeIso2022Jp(bytes: ByteString): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded on first use.
  const { convert }: typeof import('encoding-japanese') = require('encoding-japanese');
  return bytes.replace(/[\x1b\x80-\xff][^\r\n]*/g, (lineRemainder) =>
    convert(lineRemainder, { from: 'JIS', to: 'UNICODE', type: 'string' }),
  );
}

/** Like decodeText, for many texts in one charset. */
export function createTextDecoder(charset: string): (bytes: ByteString) => string {
  const keepsAscii = isAsciiCompatible(charset);
  return (bytes) => {
    if (keepsAscii && !isCharsetDependent(bytes)) return bytes;
    const codec = findCodec(charset) ?? LATIN_1_CODEC;
    if (codec === ISO_2022_JP_CODEC) return decodeIso2022Jp(bytes);
    return iconv.decode(Buffer.from(convertToBytes(bytes).buffer), codec);
  };
}

/** Decodes `bytes` as `charset`, or as ISO-8859-1 when `charset` is unknown. */
export function decodeText(bytes: ByteString, charset: string): string {
  return createTextDecoder(charset)(bytes);
}

export function encodeUtf8(text: string): ByteString {
  return convertToByteString(new TextEncoder().encode(text));
}
