import type { Endpoint, OpenSocket } from '../adapters/types';
import { AppError, hasErrorCode, type ErrorCode } from '../primitives/AppError';
import { TaskQueue } from '../primitives/TaskQueue';
import { NntpConnection } from './NntpConnection';
import { NntpSession, type Credentials, type PipelineRequest } from './NntpSession';

export const IDLE_TIMEOUT_MS = 120_000;

const NETWORK_ERROR_CODES: ErrorCode[] = ['unreachable', 'noGreeting', 'timeout', 'connectionLost'];

export interface ConnectionSettings {
  endpoint: Endpoint;
  credentials: Credentials | null;
}

export interface NntpClientOptions {
  openSocket: OpenSocket;
  isOffline(): boolean;
  /** Called before each new connection. */
  getSettings(): Promise<ConnectionSettings>;
  onSessionOpen?(session: NntpSession): Promise<void>;
  onAuthFailure?(): Promise<void>;
}

type Operation<Result> = (session: NntpSession) => Promise<Result>;

/** Runs operations one at a time on a connection that it opens on demand and reuses. */
export class NntpClient {
  /** Becomes XOVER once the server has rejected OVER. */
  overviewCommand: 'OVER' | 'XOVER' = 'OVER';
  private readonly queue = new TaskQueue();
  private session: NntpSession | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private isDisposed = false;

  constructor(private readonly options: NntpClientOptions) {}

  /** After a network error, `operation` runs once more on a new connection. */
  runOperation<Result>(operation: Operation<Result>, signal?: AbortSignal): Promise<Result> {
    return this.queue.enqueueTask(async () => {
      clearTimeout(this.idleTimer);
      signal?.addEventListener('abort', this.closeConnection);
      // A server that has timed out an idle connection may answer the next command with 400.
      const retriedCodes: ErrorCode[] = this.getOpenSession()
        ? [...NETWORK_ERROR_CODES, 'serviceUnavailable']
        : NETWORK_ERROR_CODES;
      try {
        return await this.attemptOperation(operation, signal);
      } catch (error) {
        if (!hasErrorCode(error, ...retriedCodes)) throw error;
        return await this.attemptOperation(operation, signal);
      } finally {
        signal?.removeEventListener('abort', this.closeConnection);
        if (this.session) this.idleTimer = setTimeout(this.closeConnection, IDLE_TIMEOUT_MS);
      }
    });
  }

  /** Pipelines `requests`. After a reconnect, only the unanswered ones are resent. */
  async runPipeline(requests: PipelineRequest[], signal?: AbortSignal): Promise<void> {
    if (requests.length === 0) return;
    const unansweredRequests = new Set(requests);
    const trackRequest = (request: PipelineRequest): PipelineRequest => ({
      ...request,
      onResponse: (response) => {
        unansweredRequests.delete(request);
        return request.onResponse(response);
      },
    });
    await this.runOperation(
      (session) => session.sendPipeline([...unansweredRequests].map(trackRequest)),
      signal,
    );
  }

  /** Closes the connection after the queued operations. The next operation reconnects. */
  closeWhenIdle(): Promise<void> {
    return this.queue.enqueueTask(async () => this.closeConnection());
  }

  /** Cancels the running operation and every later one. */
  dispose(): void {
    this.isDisposed = true;
    this.closeConnection();
  }

  private readonly closeConnection = (): void => {
    clearTimeout(this.idleTimer);
    this.session?.connection.close(new AppError('cancelled', 'Client closed the connection'));
    this.session = null;
  };

  private getOpenSession(): NntpSession | null {
    return this.session?.connection.isClosed ? null : this.session;
  }

  private async attemptOperation<Result>(operation: Operation<Result>, signal?: AbortSignal) {
    this.assertNotCancelled(signal);
    try {
      this.assertOnline();
      return await operation(this.getOpenSession() ?? (await this.openSession(signal)));
    } catch (error) {
      // Unread responses must never answer the next operation's commands.
      this.closeConnection();
      if (hasErrorCode(error, 'authFailed')) await this.options.onAuthFailure?.();
      if (hasErrorCode(error, ...NETWORK_ERROR_CODES)) this.assertOnline();
      throw error;
    }
  }

  private async openSession(signal?: AbortSignal): Promise<NntpSession> {
    const { endpoint, credentials } = await this.options.getSettings();
    this.assertNotCancelled(signal);
    const connection = new NntpConnection(this.options.openSocket, endpoint);
    const session = new NntpSession(connection, credentials);
    this.session = session;
    await session.performHandshake();
    await this.options.onSessionOpen?.(session);
    return session;
  }

  private assertNotCancelled(signal?: AbortSignal): void {
    if (this.isDisposed || signal?.aborted) throw new AppError('cancelled', 'Operation cancelled');
  }

  private assertOnline(): void {
    if (this.options.isOffline()) throw new AppError('offline', 'Device has no network connection');
  }
}
