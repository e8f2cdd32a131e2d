import { convertToBytes, type ByteString } from '../primitives/byteString';
import { decodeText, encodeUtf8 } from './charset';
import { decodeHeaderText } from './decodeHeaderText';
import type { EmbeddedFile } from './embeddedFile';
import { extractEmbeddedFiles } from './extractEmbeddedFiles';
import type { Entity } from './parseEntity';
import { parseParameters } from './parseParameters';
import type { PartCounter } from './PartCounter';
import { resolveNameAndType } from './resolveNameAndType';
import { decodeTransferEncoding } from './transferEncoding';

export interface DecodedAttachment {
  /** A label chosen by the sender. It is not safe to use as a path. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  isDamaged: boolean;
  /** The Content-ID without angle brackets, which a `cid:` URL refers to. */
  contentId?: string;
}

/** Base64 has no length or checksum, so only the image's end marker reveals a truncation. */
function isTruncatedImage(bytes: ByteString): boolean {
  if (bytes.startsWith('\x89PNG')) return bytes.includes('IHDR') && !bytes.includes('IEND');
  const isJpegWithScan = bytes.startsWith('\xff\xd8\xff') && bytes.includes('\xff\xda');
  return isJpegWithScan && !bytes.includes('\xff\xd9');
}

/** Returns '' when the entity has no file name. Raw 8-bit bytes are read as `charset`. */
export function getFileName({ getHeader }: Entity, charset: string): string {
  // Decoding comes first because the second byte of a Big5 character can be a backslash.
  const getParameter = (headerName: string, parameterName: string) =>
    parseParameters(decodeText(getHeader(headerName), charset)).get(parameterName);
  const name =
    getParameter('content-disposition', 'filename') || getParameter('content-type', 'name') || '';
  // RFC 2047 forbids encoded-words in parameters, but many senders use them.
  return decodeHeaderText(encodeUtf8(name), 'utf-8');
}

export function parseContentId(value: string): string | undefined {
  return /[^<> \t]+/.exec(value)?.[0];
}

function decodeFileBytes({ body, transferEncoding }: Entity, partCounter: PartCounter) {
  if (/uue|yenc/.test(transferEncoding) || body.startsWith('=ybegin ')) {
    const [file] = extractEmbeddedFiles(body, partCounter).files;
    if (file) return { bytes: file.bytes, isDamaged: file.isDamaged, rawName: file.rawName };
  }
  const { bytes, isDamaged } = decodeTransferEncoding(body, transferEncoding);
  return { bytes: convertToBytes(bytes), isDamaged: isDamaged || isTruncatedImage(bytes) };
}

export function decodeAttachment(
  entity: Entity,
  headerCharset: string,
  partCounter: PartCounter,
): DecodedAttachment {
  const { bytes, isDamaged, rawName = '' } = decodeFileBytes(entity, partCounter);
  const fileName = getFileName(entity, headerCharset) || decodeHeaderText(rawName, headerCharset);
  const { name, mimeType } = resolveNameAndType(fileName, entity.mimeType);
  const isEmptyImage = bytes.length === 0 && mimeType.startsWith('image/');
  const contentId = parseContentId(entity.getHeader('content-id'));
  return { name, mimeType, bytes, isDamaged: isDamaged || isEmptyImage, contentId };
}

export function convertToAttachment(file: EmbeddedFile, charset: string): DecodedAttachment {
  const { rawName, bytes, isDamaged } = file;
  const name = decodeHeaderText(rawName, charset).replace(/^"(.*)"$/, '$1');
  return { ...resolveNameAndType(name), bytes, isDamaged };
}
