import type { Endpoint, OpenSocket, Socket } from '../adapters/types';
import { AppError } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import { createConnectError } from './createConnectError';
import { createResponseError, ResponseCode, splitSegment, type Response } from './response';
import { ResponseParser } from './ResponseParser';

export const CONNECT_TIMEOUT_MS = 15_000;
export const COMMAND_TIMEOUT_MS = 30_000;
// Each written chunk restarts the command timeout, so a slow upload does not time out.
const WRITE_CHUNK_BYTES = 32 * 1024;
// The text of these responses is parsed, and may contain a short password by chance.
const UNREDACTED_CODES: number[] = [ResponseCode.groupSelected, ResponseCode.articleExists];

export type LinesListener = (lines: ByteString[]) => void;

interface PendingResponse {
  resolve(response: Response): void;
  reject(error: unknown): void;
  onLines?: LinesListener;
}

/** One socket. Matches responses to commands in order and enforces the timeouts. */
export class NntpConnection {
  readonly greeting: Promise<Response>;
  private readonly socket: Socket;
  private readonly parser = new ResponseParser((response) => this.handleResponse(response));
  private readonly pendingResponses: PendingResponse[] = [];
  private state: 'connecting' | 'awaitingGreeting' | 'open' | 'closed' = 'connecting';
  private closeError: unknown;
  private secret: ByteString = '';
  private timer: ReturnType<typeof setTimeout>;

  constructor(
    openSocket: OpenSocket,
    private readonly endpoint: Endpoint,
  ) {
    this.socket = openSocket(endpoint, {
      onConnect: () => {
        if (this.state === 'connecting') this.state = 'awaitingGreeting';
      },
      onData: (chunk) => this.handleData(chunk),
      onClose: (errorMessage) => this.close(this.createSocketError(errorMessage)),
    });
    this.greeting = this.readResponse();
    this.timer = setTimeout(() => this.close(this.createConnectTimeoutError()), CONNECT_TIMEOUT_MS);
  }

  get isClosed(): boolean {
    return this.state === 'closed';
  }

  /** Masks `secret` in later status lines, because some servers echo a rejected command. */
  redactSecret(secret: ByteString): void {
    this.secret = secret;
  }

  writeData(data: ByteString): void {
    for (let offset = 0; offset < data.length && !this.isClosed; offset += WRITE_CHUNK_BYTES) {
      const chunk = data.slice(offset, offset + WRITE_CHUNK_BYTES);
      this.socket.write(chunk, () => this.restartCommandTimer());
    }
  }

  /** Resolves with the next unclaimed response. With `onLines`, its block is streamed. */
  readResponse(onLines?: LinesListener): Promise<Response> {
    if (this.isClosed) return Promise.reject(this.closeError);
    return new Promise((resolve, reject) => {
      this.pendingResponses.push({ resolve, reject, onLines });
      if (this.pendingResponses.length === 1) this.restartCommandTimer();
    });
  }

  /** Closes the socket and rejects every pending response with `error`. */
  close(error: unknown): void {
    if (this.isClosed) return;
    this.state = 'closed';
    this.closeError = error;
    clearTimeout(this.timer);
    this.socket.close();
    for (const { reject } of this.pendingResponses.splice(0)) reject(error);
  }

  private handleData(chunk: ByteString): void {
    if (this.isClosed) return;
    try {
      this.parser.parseChunk(chunk);
      const onLines = this.pendingResponses[0]?.onLines;
      if (onLines) onLines(this.parser.takeSegments().flatMap(splitSegment));
      this.restartCommandTimer();
    } catch (error) {
      this.close(error);
    }
  }

  private handleResponse(response: Response): void {
    if (this.secret && !UNREDACTED_CODES.includes(response.code)) {
      response.text = response.text.replaceAll(this.secret, '***');
    }
    const pendingResponse = this.pendingResponses[0];
    // After 400 the server closes the connection (RFC 3977, section 3.2.1).
    if (!pendingResponse || response.code === ResponseCode.serviceUnavailable) {
      throw createResponseError(response);
    }
    const { onLines } = pendingResponse;
    if (onLines) onLines(response.segments.splice(0).flatMap(splitSegment));
    if (this.isClosed) return;
    this.state = 'open';
    this.pendingResponses.shift();
    pendingResponse.resolve(response);
  }

  private restartCommandTimer(): void {
    if (this.state !== 'open') return;
    clearTimeout(this.timer);
    if (this.pendingResponses.length === 0) return;
    this.timer = setTimeout(
      () => this.close(new AppError('timeout', `No data within ${COMMAND_TIMEOUT_MS} ms`)),
      COMMAND_TIMEOUT_MS,
    );
  }

  private createConnectTimeoutError(): AppError {
    const error = this.createSocketError(`no greeting within ${CONNECT_TIMEOUT_MS} ms`);
    return error.code === 'connectionLost' ? new AppError('unreachable', error.message) : error;
  }

  private createSocketError(errorMessage = 'end of stream'): AppError {
    if (this.state === 'connecting') return createConnectError(this.endpoint, errorMessage);
    // A TLS port accepts a plain connection and then waits for a handshake.
    if (this.state === 'awaitingGreeting' && !this.endpoint.useTls) {
      return new AppError('noGreeting', `Server sent no greeting: ${errorMessage}`);
    }
    return new AppError('connectionLost', `Connection closed: ${errorMessage}`);
  }
}
