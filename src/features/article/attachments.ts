import type { FileStore } from '../../adapters/types';
import type { DecodedAttachment } from '../../mime/decodeArticle';
import { formatByteCount, joinDetails } from '../../ui/format';
import { readRasterInfo, type Dimensions } from './readRasterInfo';

export interface Attachment {
  /** The sender's name for the file. It is only a label. */
  name: string;
  mimeType: string;
  size: number;
  /** The generated path in `cacheFiles`. */
  path: string;
  /** Null when the file could not be written. */
  uri: string | null;
  isDamaged: boolean;
  contentId?: string;
  /** Null unless the content is a raster image. */
  dimensions: Dimensions | null;
}

export interface ImageAttachment extends Attachment {
  uri: string;
  dimensions: Dimensions;
}

export function isInlineImage(attachment: Attachment): attachment is ImageAttachment {
  return !attachment.isDamaged && attachment.dimensions !== null && attachment.uri !== null;
}

/** "jupiter.jpg · 84 KB". */
export function getImageCaption({ name, size }: Attachment): string {
  return joinDetails(name, formatByteCount(size));
}

/** "84 KB", followed by what is wrong with the file. */
export function describeFile({ size, uri, isDamaged }: Attachment): string {
  return joinDetails(
    formatByteCount(size),
    isDamaged && 'Damaged or incomplete',
    uri === null && 'Could not be saved',
  );
}

/** Other apps tell a file's type by its extension, so a plain one is kept. */
function getFileExtension(name: string): string {
  return /\.([a-z0-9]{1,8})$/i.exec(name)?.[1] ?? 'bin';
}

async function writeMissingFile(files: FileStore, path: string, bytes: Uint8Array) {
  const existingUri = await files.getFileUri(path);
  if (existingUri) return existingUri;
  await files.writeFile(path, bytes);
  return files.getFileUri(path);
}

/** Writes the files that `directory` lacks. A failed write must not hide the article's text. */
export async function storeAttachments(
  files: FileStore,
  directory: string,
  decodedAttachments: DecodedAttachment[],
): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  for (const [index, { bytes, ...fields }] of decodedAttachments.entries()) {
    const raster = readRasterInfo(bytes);
    const extension = raster?.format ?? getFileExtension(fields.name);
    const path = `${directory}/attachment-${index + 1}.${extension}`;
    attachments.push({
      ...fields,
      mimeType: raster ? `image/${raster.format}` : fields.mimeType,
      size: bytes.length,
      path,
      uri: await writeMissingFile(files, path, bytes).catch(() => null),
      dimensions: raster && { width: raster.width, height: raster.height },
    });
  }
  return attachments;
}
