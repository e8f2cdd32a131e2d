import { convertToBytes, type ByteString } from '../primitives/byteString';
import { decodeText, encodeUtf8 } from './charset';
import { decodeHeaderText } from './decodeHeaderText';
import type { EmbeddedFile } from './embeddedFile';
import { extractEmbeddedFiles } from './extractEmbeddedFiles';
import type { Entity } from './parseEntity';
import { parseParameters } from './parseParameters';
import type { PartCounter } from './PartCounter';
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

const GENERIC_MIME_TYPE = 'application/octet-stream';
const DEFAULT_BASE_NAME = 'attachment';

// The first extension of a type names the attachments that have no name.
const FILE_TYPES = [
  { mimeType: 'image/jpeg', extensions: ['jpg', 'jpeg', 'jpe', 'jfif'] },
  { mimeType: 'image/png', extensions: ['png'] },
  { mimeType: 'image/gif', extensions: ['gif'] },
  { mimeType: 'image/webp', extensions: ['webp'] },
  { mimeType: 'image/bmp', extensions: ['bmp'] },
  { mimeType: 'image/avif', extensions: ['avif'] },
  { mimeType: 'image/heic', extensions: ['heic'] },
  { mimeType: 'text/plain', extensions: ['txt'] },
  { mimeType: 'text/html', extensions: ['html', 'htm'] },
  { mimeType: 'application/pdf', extensions: ['pdf'] },
  { mimeType: 'application/zip', extensions: ['zip'] },
  { mimeType: 'application/pgp-signature', extensions: ['sig'] },
];

const MIME_TYPE_ALIASES = new Map([
  ['image/jpg', 'image/jpeg'],
  ['image/pjpeg', 'image/jpeg'],
  ['image/x-png', 'image/png'],
  ['image/x-ms-bmp', 'image/bmp'],
  ['application/binary', GENERIC_MIME_TYPE],
  ['application/unknown', GENERIC_MIME_TYPE],
]);

/** Derives a generic MIME type from the name, and a missing name from the MIME type. */
function describeFile(name: string, declaredMimeType: string) {
  const mimeType = MIME_TYPE_ALIASES.get(declaredMimeType) ?? declaredMimeType;
  if (name === '') {
    const extension = FILE_TYPES.find((type) => type.mimeType === mimeType)?.extensions[0];
    return { name: extension ? `${DEFAULT_BASE_NAME}.${extension}` : DEFAULT_BASE_NAME, mimeType };
  }
  if (mimeType !== GENERIC_MIME_TYPE) return { name, mimeType };
  const extension = /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
  const fileType = FILE_TYPES.find(({ extensions }) => extensions.includes(extension));
  return { name, mimeType: fileType?.mimeType ?? mimeType };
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
  const { name, mimeType } = describeFile(fileName, entity.mimeType);
  const isEmptyImage = bytes.length === 0 && mimeType.startsWith('image/');
  const contentId = parseContentId(entity.getHeader('content-id'));
  return { name, mimeType, bytes, isDamaged: isDamaged || isEmptyImage, contentId };
}

export function convertToAttachment(file: EmbeddedFile, charset: string): DecodedAttachment {
  const { rawName, bytes, isDamaged } = file;
  const name = decodeHeaderText(rawName, charset).replace(/^"(.*)"$/, '$1');
  return { ...describeFile(name, GENERIC_MIME_TYPE), bytes, isDamaged };
}
