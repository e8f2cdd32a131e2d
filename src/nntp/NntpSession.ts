import { AppError } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import { MAX_ARTICLE_BYTES } from '../primitives/limits';
import type { LinesListener, NntpConnection } from './NntpConnection';
import { createResponseError, ResponseCode, type Response } from './response';

// A socket cannot be paused, so it is closed when this much data waits for its handlers.
const MAX_BACKLOG_BYTES = 3 * MAX_ARTICLE_BYTES;

export interface Credentials {
  username: ByteString;
  password: ByteString;
}

export interface PipelineRequest {
  /** Sent as GROUP before `command`. When GROUP fails, `onResponse` receives that response. */
  groupName?: ByteString;
  command: ByteString;
  /** Awaited before the next request's handler runs. */
  onResponse(response: Response): void | Promise<void>;
}

function formatCommand(command: ByteString): ByteString {
  if (/[\0\r\n]/.test(command)) {
    throw new AppError('invalidCommand', 'Command contains NUL, CR or LF');
  }
  return `${command}\r\n`;
}

function formatRequest({ groupName, command }: PipelineRequest): ByteString {
  const groupCommand = groupName === undefined ? '' : formatCommand(`GROUP ${groupName}`);
  return groupCommand + formatCommand(command);
}

/** The protocol state of one connection: reader mode, authentication and the posting right. */
export class NntpSession {
  isPostingAllowed = false;
  isAuthenticated = false;

  constructor(
    readonly connection: NntpConnection,
    private readonly credentials: Credentials | null,
  ) {}

  async performHandshake(): Promise<void> {
    const greeting = await this.connection.greeting;
    if (greeting.code === ResponseCode.accessDenied) {
      throw createResponseError(greeting, 'serviceUnavailable');
    }
    this.isPostingAllowed = greeting.code === ResponseCode.postingAllowed;
    if (!this.isPostingAllowed && greeting.code !== ResponseCode.postingProhibited) {
      throw createResponseError(greeting);
    }
    // A server that has no modes answers 5xx, which is harmless.
    const modeResponse = await this.exchangeCommand('MODE READER');
    if (modeResponse.code === ResponseCode.postingProhibited) this.isPostingAllowed = false;
    if (modeResponse.code === ResponseCode.authRequired) {
      await this.authenticateConnection();
      await this.exchangeCommand('MODE READER');
    } else if (this.credentials) {
      await this.authenticateConnection();
    }
  }

  /** Sends one command. After a 480 response it authenticates and resends once. */
  async sendCommand(command: ByteString, onLines?: LinesListener): Promise<Response> {
    const response = await this.exchangeCommand(command, onLines);
    if (response.code !== ResponseCode.authRequired) return response;
    await this.authenticateConnection();
    return this.exchangeCommand(command, onLines);
  }

  /** Sends all `requests` in one round trip. Those that get 480 are resent once, after login. */
  async sendPipeline(requests: PipelineRequest[]): Promise<void> {
    const refusedRequests: PipelineRequest[] = [];
    await this.exchangeRequests(requests, async (request, response) => {
      if (response.code === ResponseCode.authRequired) refusedRequests.push(request);
      else await request.onResponse(response);
    });
    if (refusedRequests.length === 0) return;
    await this.authenticateConnection();
    await this.exchangeRequests(refusedRequests, async (request, response) =>
      request.onResponse(response),
    );
  }

  private async authenticateConnection(): Promise<void> {
    if (!this.credentials) {
      throw new AppError('authRequired', 'Server responded with 480 and credentials is null');
    }
    const { username, password } = this.credentials;
    let response = await this.exchangeCommand(`AUTHINFO USER ${username}`);
    // 502 means that the earlier authentication still holds (RFC 4643, section 2.2).
    if (this.isAuthenticated && response.code === ResponseCode.accessDenied) return;
    if (response.code === ResponseCode.passwordRequired) {
      this.connection.redactSecret(password);
      response = await this.exchangeCommand(`AUTHINFO PASS ${password}`);
    }
    if (response.code === ResponseCode.encryptionRequired) throw createResponseError(response);
    if (response.code !== ResponseCode.authAccepted) {
      throw createResponseError(response, 'authFailed');
    }
    this.isAuthenticated = true;
  }

  private exchangeCommand(command: ByteString, onLines?: LinesListener): Promise<Response> {
    this.connection.writeData(formatCommand(command));
    return this.connection.readResponse(onLines);
  }

  private async exchangeRequests(
    requests: PipelineRequest[],
    handleResponse: (request: PipelineRequest, response: Response) => Promise<void>,
  ): Promise<void> {
    this.connection.writeData(requests.map(formatRequest).join(''));
    let backlogByteCount = 0;
    const exchanges = new Set(
      requests.map(async (request) => {
        const response = await this.readRequestResponse(request);
        backlogByteCount += response.byteCount;
        if (backlogByteCount > MAX_BACKLOG_BYTES) {
          const message = `Unhandled responses exceed ${MAX_BACKLOG_BYTES} bytes`;
          this.connection.close(new AppError('limitExceeded', message));
        }
        return { request, response };
      }),
    );
    // A closed connection rejects every exchange; the loop below reports the first rejection.
    for (const exchange of exchanges) exchange.catch(() => undefined);
    for (const exchange of exchanges) {
      // Lets the garbage collector free each response once it is handled.
      exchanges.delete(exchange);
      const { request, response } = await exchange;
      await handleResponse(request, response);
      backlogByteCount -= response.byteCount;
    }
  }

  private async readRequestResponse({ groupName }: PipelineRequest): Promise<Response> {
    if (groupName === undefined) return this.connection.readResponse();
    const [groupResponse, response] = await Promise.all([
      this.connection.readResponse(),
      this.connection.readResponse(),
    ]);
    // A failed GROUP leaves the previous group selected, so `response` describes the wrong group.
    return groupResponse.code === ResponseCode.groupSelected ? response : groupResponse;
  }
}
