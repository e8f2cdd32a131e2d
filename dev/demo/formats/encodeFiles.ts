import { crc32 } from 'node:zlib';
import type { ByteString } from '../../../src/primitives/byteString';

const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const UUENCODE_LINE_BYTE_COUNT = 45;
const YENC_CRITICAL_CHARACTERS = '\0\n\r=';

export function encodeBase64Lines(bytes: Buffer): string {
  return bytes.toString('base64').replace(/.{76}(?!$)/g, '$&\n');
}

function encodeUuencodeDigit(value: number): string {
  return value > 0 ? String.fromCharCode(32 + value) : '`';
}

export function formatUuencodedFile(name: string, bytes: Buffer): string {
  const lines: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += UUENCODE_LINE_BYTE_COUNT) {
    const lineBytes = bytes.subarray(offset, offset + UUENCODE_LINE_BYTE_COUNT);
    // Uuencode groups bits as base64 does; only the alphabet differs.
    const values = [...lineBytes.toString('base64')].map((digit) => BASE64_ALPHABET.indexOf(digit));
    lines.push([lineBytes.length, ...values].map(encodeUuencodeDigit).join(''));
  }
  return [`begin 644 ${name}`, ...lines, '`', 'end'].join('\n');
}

function encodeYencByte(byte: number): ByteString {
  const code = (byte + 42) % 256;
  const character = String.fromCharCode(code);
  return YENC_CRITICAL_CHARACTERS.includes(character)
    ? `=${String.fromCharCode(code + 64)}`
    : character;
}

export function encodeYencLines(bytes: Buffer): ByteString {
  // A line takes one more character rather than split an escape.
  const lines = Array.from(bytes, encodeYencByte)
    .join('')
    .match(/.{1,127}=?.?/g);
  return lines?.join('\n') ?? '';
}

export function formatYencFile(name: string, bytes: Buffer): ByteString {
  return [
    `=ybegin line=128 size=${bytes.length} name=${name}`,
    encodeYencLines(bytes),
    `=yend size=${bytes.length} crc32=${crc32(bytes).toString(16).padStart(8, '0')}`,
  ].join('\n');
}
