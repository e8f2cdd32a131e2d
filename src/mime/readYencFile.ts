import type { ByteString } from '../primitives/byteString';
import { computeCrc32 } from './computeCrc32';
import type { EmbeddedFile } from './embeddedFile';
import { readLine } from './readLine';

/** The lines from "=ybegin" to "=yend": a whole file, or one part of it. */
interface Block extends EmbeddedFile {
  fileSize: number;
  /** The zero-based offset of `bytes` in the file. */
  fileOffset: number;
  fileChecksum?: string;
}

const ESCAPE_CHARACTER_CODE = '='.charCodeAt(0);
const BYTE_OFFSET = 42;
const ESCAPE_OFFSET = 64;
const DEFAULT_LINE_LENGTH = 128;
const BINARY_CHARACTER = /[\x01-\x08\x0e-\x1a]/;

function findKeywordValue(line: ByteString, keyword: string): string | undefined {
  return new RegExp(` ${keyword}=([0-9a-fA-F]+)`).exec(line)?.[1];
}

function decodeData(data: ByteString): Uint8Array {
  const encoded = data.replaceAll('\r', '').replaceAll('\n', '');
  const encodedLength = encoded.length;
  const bytes = new Uint8Array(encodedLength);
  let byteCount = 0;
  for (let index = 0; index < encodedLength; index++) {
    let code = encoded.charCodeAt(index);
    if (code === ESCAPE_CHARACTER_CODE) code = encoded.charCodeAt(++index) - ESCAPE_OFFSET;
    bytes[byteCount++] = code - BYTE_OFFSET;
  }
  return bytes.slice(0, byteCount);
}

/** A checksum is optional. Some encoders sign-extend it to 16 digits. */
function matchesChecksum(bytes: Uint8Array, hexDigits: string | undefined): boolean {
  return hexDigits === undefined || parseInt(hexDigits.slice(-8), 16) === computeCrc32(bytes);
}

/** Returns the offset of the first line from `offset` on for which `shouldSkip` is false. */
function skipLines(body: ByteString, offset: number, shouldSkip: (line: ByteString) => boolean) {
  let endOffset = offset;
  while (endOffset < body.length) {
    const { line, nextOffset } = readLine(body, endOffset);
    if (!shouldSkip(line)) break;
    endOffset = nextOffset;
  }
  return endOffset;
}

function readData(body: ByteString, dataOffset: number, lineLength: number) {
  const isDataLine = (line: ByteString) => !line.startsWith('=y');
  const trailerOffset = skipLines(body, dataOffset, isDataLine);
  const { line: trailer, nextOffset } = readLine(body, trailerOffset);
  if (trailer.startsWith('=yend')) {
    return { data: body.slice(dataOffset, trailerOffset), trailer, endOffset: nextOffset };
  }
  // Without a trailer, the data ends at the first line that can be text.
  const endOffset = skipLines(
    body,
    dataOffset,
    (line) => isDataLine(line) && (line.length >= lineLength || BINARY_CHARACTER.test(line)),
  );
  return { data: body.slice(dataOffset, endOffset), trailer: '', endOffset };
}

function readBlock(body: ByteString, startOffset: number): Block | null {
  const header = readLine(body, startOffset);
  const [, keywords = '', rawName = ''] = /^=ybegin( .*?) name=(.*)/.exec(header.line) ?? [];
  const fileSize = findKeywordValue(keywords, 'size');
  if (fileSize === undefined) return null;

  const partHeader = readLine(body, header.nextOffset);
  const isPart = partHeader.line.startsWith('=ypart ');
  const dataOffset = isPart ? partHeader.nextOffset : header.nextOffset;
  const lineLength = Number(findKeywordValue(keywords, 'line')) || DEFAULT_LINE_LENGTH;
  const { data, trailer, endOffset } = readData(body, dataOffset, lineLength);
  if (data === '' && trailer === '') return null;

  const bytes = decodeData(data);
  const isIntact =
    Number(findKeywordValue(trailer, 'size')) === bytes.length &&
    matchesChecksum(bytes, findKeywordValue(trailer, 'pcrc32'));
  return {
    rawName,
    bytes,
    isDamaged: !isIntact,
    endOffset,
    fileSize: Number(fileSize),
    fileOffset: isPart ? Number(findKeywordValue(partHeader.line, 'begin')) - 1 : 0,
    fileChecksum: findKeywordValue(trailer, 'crc32'),
  };
}

/** Reads the block after `previous`, if it continues the same file. */
function readNextPart(body: ByteString, previous: Block): Block | null {
  const expectedOffset = previous.fileOffset + previous.bytes.length;
  if (expectedOffset >= previous.fileSize) return null;
  const blockOffset = skipLines(body, previous.endOffset, (line) => line === '');
  const block = readBlock(body, blockOffset);
  return block?.rawName === previous.rawName && block.fileOffset === expectedOffset ? block : null;
}

function concatenateBlocks(blocks: Block[]): Uint8Array {
  const bytes = new Uint8Array(blocks.reduce((sum, block) => sum + block.bytes.length, 0));
  let offset = 0;
  for (const block of blocks) {
    bytes.set(block.bytes, offset);
    offset += block.bytes.length;
  }
  return bytes;
}

/**
 * Reads the file whose "=ybegin" line is at `startOffset`. Returns null when no data follows.
 * A file whose other parts are in other articles is incomplete, and so counts as damaged.
 */
export function readYencFile(body: ByteString, startOffset: number): EmbeddedFile | null {
  const blocks: Block[] = [];
  for (let block = readBlock(body, startOffset); block; block = readNextPart(body, block)) {
    blocks.push(block);
  }
  const lastBlock = blocks.at(-1);
  if (!lastBlock) return null;
  const { rawName, fileSize, fileChecksum, endOffset } = lastBlock;
  const bytes = concatenateBlocks(blocks);
  const isDamaged =
    blocks.some((block) => block.isDamaged) ||
    bytes.length !== fileSize ||
    !matchesChecksum(bytes, fileChecksum);
  return { rawName, bytes, isDamaged, endOffset };
}
