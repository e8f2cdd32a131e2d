import { AppError } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import { MAX_ARTICLE_BYTES, MAX_LINE_BYTES } from '../primitives/limits';
import { ResponseCode, type Response } from './response';

const MULTI_LINE_CODES = new Set<number>([
  ResponseCode.listFollows,
  ResponseCode.articleFollows,
  ResponseCode.overviewFollows,
]);

/** Frames a byte stream into responses (RFC 3977, section 3.1). */
export class ResponseParser {
  private partialLine: ByteString = '';
  /** The response whose multi-line block is being received. */
  private openResponse: Response | null = null;
  private blockByteCount = 0;

  constructor(private readonly onResponse: (response: Response) => void) {}

  /** Throws when the stream is not NNTP or exceeds a size limit. */
  parseChunk(chunk: ByteString): void {
    const lines = chunk.split('\n');
    lines[0] = this.partialLine + lines[0];
    this.partialLine = lines.pop() ?? '';
    for (const line of lines) {
      const content = line.endsWith('\r') ? line.slice(0, -1) : line;
      if (this.openResponse) this.parseBlockLine(this.openResponse, content);
      else this.parseStatusLine(content);
    }
    this.assertWithinLimit(this.blockByteCount + this.partialLine.length);
  }

  /** Removes and returns the block lines received so far, for a caller that streams them. */
  takeBlockLines(): ByteString[] {
    const lines = this.openResponse?.lines.splice(0) ?? [];
    if (lines.length > 0) this.blockByteCount = 0;
    return lines;
  }

  private parseStatusLine(line: ByteString): void {
    if (!/^[1-5]\d\d(\s|$)/.test(line)) {
      throw new AppError('unexpectedResponse', 'Status line does not start with a response code');
    }
    const response: Response = {
      code: Number(line.slice(0, 3)),
      text: line.slice(4),
      lines: [],
      hasOversizedLine: false,
    };
    if (MULTI_LINE_CODES.has(response.code)) this.openResponse = response;
    else this.onResponse(response);
  }

  private parseBlockLine(response: Response, line: ByteString): void {
    if (line === '.') {
      this.assertWithinLimit(this.blockByteCount);
      this.openResponse = null;
      this.blockByteCount = 0;
      this.onResponse(response);
      return;
    }
    this.blockByteCount += line.length + 2;
    if (line.length > MAX_LINE_BYTES) response.hasOversizedLine = true;
    else response.lines.push(line[0] === '.' ? line.slice(1) : line);
  }

  private assertWithinLimit(byteCount: number): void {
    const maxByteCount = this.openResponse ? MAX_ARTICLE_BYTES : MAX_LINE_BYTES;
    if (byteCount > maxByteCount) {
      throw new AppError('limitExceeded', `Response is larger than ${maxByteCount} bytes`);
    }
  }
}
