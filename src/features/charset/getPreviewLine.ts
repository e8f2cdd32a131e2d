import { decodeArticle } from '../../mime/decodeArticle';

// The article is decoded once per charset, so only its start is used.
const SAMPLE_BYTE_COUNT = 32 * 1024;
const MAX_PREVIEW_LENGTH = 80;
/** The number of characters that are kept before the first one that depends on the charset. */
const CONTEXT_LENGTH = 16;

// ESC starts an ISO-2022 sequence.
const CHARSET_DEPENDENT_CHARACTER = /[\x1b\x80-\uffff]/;

/** Returns the part of the article that best shows whether `charset` decodes it correctly. */
export function getPreviewLine(rawBytes: Uint8Array, charset: string): string {
  const {
    textPart,
    htmlPart = '',
    subject,
    fromName,
  } = decodeArticle(rawBytes.subarray(0, SAMPLE_BYTE_COUNT), {
    defaultCharset: charset,
    forcedCharset: charset,
  });
  const bodyText = textPart || htmlPart.replace(/<[^<>]*>/g, '');
  const lines = `${bodyText}\n${subject}\n${fromName}`.trim().split('\n');
  const line = lines.find((text) => CHARSET_DEPENDENT_CHARACTER.test(text)) ?? lines[0] ?? '';
  const contextStart = line.search(CHARSET_DEPENDENT_CHARACTER) - CONTEXT_LENGTH;
  const wordStart = line.lastIndexOf(' ', contextStart) + 1;
  return line.slice(wordStart, wordStart + MAX_PREVIEW_LENGTH).trim();
}
