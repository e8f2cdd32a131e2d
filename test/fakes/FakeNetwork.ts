import type { Endpoint, NetworkMonitor, NetworkState, OpenSocket } from '../../src/adapters/types';
import type { ByteString } from '../../src/primitives/byteString';
import type { FakeNntpServer } from './FakeNntpServer';

/** No socket receives more data once `receivedByteCount` has reached `byteOffset`. */
export interface Outage {
  fault: 'drop' | 'stall';
  byteOffset: number;
}

/** Connects sockets to fake servers in memory. It uses no timers, so fake timers do not stall it. */
export class FakeNetwork implements NetworkMonitor {
  /** A connection to any other host is refused. */
  readonly serversByHost = new Map<string, FakeNntpServer>();
  readonly openedEndpoints: Endpoint[] = [];
  /** Counts the writes that follow received data on the same socket. */
  roundTripCount = 0;
  receivedByteCount = 0;
  /** The value of `receivedByteCount` at the start of each response. */
  readonly responseOffsets: number[] = [];
  outage: Outage | null = null;
  private state: NetworkState = { isOffline: false, isWifi: true };
  private readonly listeners = new Set<() => void>();

  getState = () => this.state;

  addListener = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setState(changes: Partial<NetworkState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  openSocket: OpenSocket = (endpoint, handlers) => {
    let isClosed = false;
    let hasReceivedData = false;
    const deliverEvent = (emitEvent: () => void) => {
      void Promise.resolve().then(() => {
        if (!isClosed) emitEvent();
      });
    };

    const receiveData = (data: ByteString) => {
      const chunk = data.slice(0, (this.outage?.byteOffset ?? Infinity) - this.receivedByteCount);
      this.responseOffsets.push(this.receivedByteCount);
      this.receivedByteCount += chunk.length;
      hasReceivedData = true;
      if (chunk !== '') handlers.onData(chunk);
      if (chunk.length < data.length && this.outage?.fault === 'drop') handlers.onClose();
    };

    this.openedEndpoints.push(endpoint);
    const server = this.serversByHost.get(endpoint.host);
    deliverEvent(server ? handlers.onConnect : () => handlers.onClose('Connection refused'));
    const connection = server?.acceptConnection({
      write: (data) => deliverEvent(() => receiveData(data)),
      close: () => deliverEvent(() => handlers.onClose()),
    });
    return {
      write: (data, onWritten) => {
        if (hasReceivedData) this.roundTripCount++;
        hasReceivedData = false;
        connection?.onData(data);
        deliverEvent(onWritten);
      },
      close() {
        isClosed = true;
        connection?.onClose();
      },
    };
  };
}
