import type { ByteString } from '../primitives/byteString';
import { splitIntoSlices } from '../primitives/splitIntoSlices';
import { decodeText } from './charset';
import { findCodec } from './charsetLabels';
import type { EmbeddedFile } from './embeddedFile';
import { extractEmbeddedFiles } from './extractEmbeddedFiles';
import { joinFlowedLines } from './joinFlowedLines';
import type { Entity } from './parseEntity';
import type { PartCounter } from './PartCounter';
import type { TextSection } from './textSections';
import { decodeTransferEncoding } from './transferEncoding';

function convertToLineFeeds(text: string, lineEnd: string): string {
  return splitIntoSlices(text, lineEnd)
    .map((slice) => slice.split(lineEnd).join('\n'))
    .join('\n');
}

function decodeLines(bytes: ByteString, charset: string): string {
  return convertToLineFeeds(convertToLineFeeds(decodeText(bytes, charset), '\r\n'), '\r');
}

function applyTextFormat(text: string, { parameters }: Entity): string {
  if (parameters.get('format')?.toLowerCase() !== 'flowed') return text;
  return joinFlowedLines(text, parameters.get('delsp')?.toLowerCase() === 'yes');
}

/** Decodes a plain text or HTML entity. Damaged text is returned as far as it can be decoded. */
export function decodeTextEntity(
  entity: Entity,
  charset: string,
  partCounter: PartCounter,
): { section: TextSection; files: EmbeddedFile[] } {
  const { bytes, footer } = decodeTransferEncoding(entity.body, entity.transferEncoding);
  const body = footer ? `${bytes}\n${footer}` : bytes;
  const labels = {
    declaredCharset: entity.declaredCharset,
    unknownCharset: findCodec(charset) ? undefined : charset,
  };
  if (entity.mimeType === 'text/html') {
    const htmlPart = decodeLines(body, charset).trimEnd() || undefined;
    return { section: { ...labels, textPart: '', htmlPart }, files: [] };
  }
  // Extraction comes first because a charset decoder would corrupt yEnc data.
  const { textBytes, files } = extractEmbeddedFiles(body, partCounter);
  const textPart = applyTextFormat(decodeLines(textBytes, charset), entity).trimEnd();
  return { section: { ...labels, textPart }, files };
}
