import type { Endpoint, OpenSocket } from '../adapters/types';
import { AppError, hasErrorCode, type ErrorCode } from '../primitives/AppError';
import { TaskQueue } from '../primitives/TaskQueue';
import { NntpConnection } from './NntpConnection';
import { NntpSession, type Credentials, type PipelineRequest } from './NntpSession';

export const IDLE_TIMEOUT_MS = 120_000;

const NETWORK_ERROR_CODES: ErrorCode[] = ['unreachable', 'noGreeting', 'timeout', 'connectionLost'];
// These also fail the queued operations, each of which would repeat the login or the timeout.
const SHARED_ERROR_CODES: ErrorCode[] = ['authFailed', 'unreachable', 'noGreeting', 'timeout'];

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

function createCancelledError(): AppError {
  return new AppError('cancelled', 'Operation cancelled');
}

/** Runs operations one at a time on a connection that it opens on demand and reuses. */
export class NntpClient {
  /** Becomes XOVER once the server has rejected OVER. */
  overviewCommand: 'OVER' | 'XOVER' = 'OVER';
  private readonly queue = new TaskQueue();
  /** The `reject` function of each operation that has not started. */
  private readonly queuedRejections = new Set<(error: unknown) => void>();
  private session: NntpSession | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private isDisposed = false;

  constructor(private readonly options: NntpClientOptions) {}

  /** After a network error, `operation` runs once more on a new connection. */
  runOperation<Result>(operation: Operation<Result>, signal?: AbortSignal): Promise<Result> {
    if (signal?.aborted) return Promise.reject(createCancelledError());
    return new Promise((resolve, reject) => {
      const cancelQueuedOperation = () => {
        this.queuedRejections.delete(reject);
        reject(createCancelledError());
      };
      this.queuedRejections.add(reject);
      signal?.addEventListener('abort', cancelQueuedOperation);
      void this.queue.enqueueTask(async () => {
        signal?.removeEventListener('abort', cancelQueuedOperation);
        const wasQueued = this.queuedRejections.delete(reject);
        if (wasQueued) await this.executeOperation(operation, signal).then(resolve, reject);
      });
    });
  }

  /** Pipelines `requests`. After a reconnect, only the unanswered ones are resent. */
  async runPipeline(requests: PipelineRequest[], signal?: AbortSignal): Promise<void> {
    const unansweredRequests = new Set(requests);
    const trackRequest = (request: PipelineRequest): PipelineRequest => ({
      ...request,
      onResponse: async (response) => {
        this.assertNotCancelled();
        await request.onResponse(response);
        unansweredRequests.delete(request);
      },
    });
    while (unansweredRequests.size > 0) {
      const requestCount = unansweredRequests.size;
      try {
        await this.runOperation(
          (session) => session.sendPipeline([...unansweredRequests].map(trackRequest)),
          signal,
        );
      } catch (error) {
        // A size limit closes the connection. The remaining requests continue on a new one.
        const hasProgressed = unansweredRequests.size < requestCount;
        if (!hasErrorCode(error, 'limitExceeded') || !hasProgressed) throw error;
      }
      // After `dispose`, the responses may describe a host that the server no longer uses.
      this.assertNotCancelled();
    }
  }

  /** Closes the connection after the queued operations. The next operation reconnects. */
  closeWhenIdle(): Promise<void> {
    return this.queue.enqueueTask(async () => this.closeConnection());
  }

  /** Cancels the running operation and every later one. Resolves when none is running. */
  dispose(): Promise<void> {
    this.isDisposed = true;
    this.closeConnection();
    return this.closeWhenIdle();
  }

  /** Throws `cancelled` after `dispose`, or when `signal` is aborted. */
  assertNotCancelled(signal?: AbortSignal): void {
    if (this.isDisposed || signal?.aborted) throw createCancelledError();
  }

  private readonly closeConnection = (): void => {
    clearTimeout(this.idleTimer);
    this.session?.connection.close(new AppError('cancelled', 'Client closed the connection'));
    this.session = null;
  };

  private getOpenSession(): NntpSession | null {
    return this.session?.connection.isClosed ? null : this.session;
  }

  private async executeOperation<Result>(operation: Operation<Result>, signal?: AbortSignal) {
    clearTimeout(this.idleTimer);
    signal?.addEventListener('abort', this.closeConnection);
    // A server that has timed out an idle connection may answer the next command with 400.
    const retriedCodes: ErrorCode[] = this.getOpenSession()
      ? [...NETWORK_ERROR_CODES, 'serviceUnavailable']
      : NETWORK_ERROR_CODES;
    try {
      return await this.attemptOperation(operation, signal).catch((error: unknown) => {
        if (!hasErrorCode(error, ...retriedCodes)) throw error;
        return this.attemptOperation(operation, signal);
      });
    } catch (error) {
      if (hasErrorCode(error, ...SHARED_ERROR_CODES)) this.rejectQueuedOperations(error);
      throw error;
    } finally {
      signal?.removeEventListener('abort', this.closeConnection);
      if (this.session) this.idleTimer = setTimeout(this.closeConnection, IDLE_TIMEOUT_MS);
    }
  }

  private rejectQueuedOperations(error: unknown): void {
    for (const reject of this.queuedRejections) reject(error);
    this.queuedRejections.clear();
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

  private assertOnline(): void {
    if (this.options.isOffline()) throw new AppError('offline', 'Device has no network connection');
  }
}
