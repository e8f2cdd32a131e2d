import { AppError } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import { MAX_ARTICLE_BYTES, MAX_GROUP_COUNT, MAX_LINE_BYTES } from '../primitives/limits';
import { ResponseCode, type Response } from './response';

/** The size limit of each response that has a multi-line block. */
const MAX_BLOCK_BYTES = new Map<number, number>([
  [ResponseCode.listFollows, MAX_GROUP_COUNT * 128],
  [ResponseCode.articleFollows, MAX_ARTICLE_BYTES],
  [ResponseCode.overviewFollows, MAX_ARTICLE_BYTES],
]);

// Enough for the article number of an overview line.
const TRUNCATED_LINE_BYTES = 20;

interface OpenBlock {
  response: Response;
  maxByteCount: number;
  /** The lines of the current chunk, which become one segment. */
  lines: ByteString[];
}

function flushLines({ response, lines }: OpenBlock): void {
  if (lines.length > 0) response.segments.push(lines.splice(0).join('\r\n'));
}

/** Frames a byte stream into responses (RFC 3977, section 3.1). */
export class ResponseParser {
  private partialLine: ByteString = '';
  private openBlock: OpenBlock | null = null;

  constructor(private readonly onResponse: (response: Response) => void) {}

  /** Throws when the stream is not NNTP, and after it has reported a truncated response. */
  parseChunk(chunk: ByteString): void {
    const lines = chunk.split('\n');
    lines[0] = this.partialLine + lines[0];
    this.partialLine = lines.pop() ?? '';
    for (const line of lines) {
      const content = line.endsWith('\r') ? line.slice(0, -1) : line;
      if (this.openBlock) this.parseBlockLine(this.openBlock, content);
      else this.parseStatusLine(content);
    }
    if (this.partialLine.length > MAX_LINE_BYTES) this.checkOversizedPartialLine();
    if (this.openBlock) flushLines(this.openBlock);
  }

  /** Removes and returns the segments received so far, for a caller that streams the block. */
  takeSegments(): ByteString[] {
    return this.openBlock?.response.segments.splice(0) ?? [];
  }

  private parseStatusLine(line: ByteString): void {
    if (!/^[1-5]\d\d(\s|$)/.test(line)) {
      throw new AppError('unexpectedResponse', 'Status line does not start with a response code');
    }
    const response: Response = {
      code: Number(line.slice(0, 3)),
      text: line.slice(4),
      segments: [],
      byteCount: 0,
      hasOversizedLine: false,
      isTruncated: false,
    };
    const maxByteCount = MAX_BLOCK_BYTES.get(response.code);
    if (maxByteCount) this.openBlock = { response, maxByteCount, lines: [] };
    else this.onResponse(response);
  }

  private parseBlockLine(block: OpenBlock, line: ByteString): void {
    if (line === '.') return this.closeBlock(block);
    const { response, lines } = block;
    response.byteCount += line.length + 2;
    if (response.byteCount > block.maxByteCount) this.truncateBlock(block, line);
    if (line.length > MAX_LINE_BYTES) {
      response.hasOversizedLine = true;
      lines.push(line.slice(0, TRUNCATED_LINE_BYTES));
    } else {
      lines.push(line[0] === '.' ? line.slice(1) : line);
    }
  }

  private checkOversizedPartialLine(): void {
    const { openBlock, partialLine } = this;
    if (!openBlock) {
      throw new AppError('unexpectedResponse', `Status line is over ${MAX_LINE_BYTES} bytes`);
    }
    const byteCount = openBlock.response.byteCount + partialLine.length;
    if (byteCount > openBlock.maxByteCount) this.truncateBlock(openBlock, partialLine);
  }

  private truncateBlock(block: OpenBlock, lastLine: ByteString): never {
    block.response.isTruncated = true;
    block.lines.push(lastLine.slice(0, TRUNCATED_LINE_BYTES));
    this.closeBlock(block);
    throw new AppError('limitExceeded', `Response is larger than ${block.maxByteCount} bytes`);
  }

  private closeBlock(block: OpenBlock): void {
    flushLines(block);
    this.openBlock = null;
    this.onResponse(block.response);
  }
}
