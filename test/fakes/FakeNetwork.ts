import type { Endpoint, NetworkMonitor, NetworkState, OpenSocket } from '../../src/adapters/types';
import type { FakeNntpServer } from './FakeNntpServer';

/** Connects sockets to fake servers in memory. It uses no timers, so fake timers do not stall it. */
export class FakeNetwork implements NetworkMonitor {
  /** A connection to any other host is refused. */
  readonly serversByHost = new Map<string, FakeNntpServer>();
  readonly openedEndpoints: Endpoint[] = [];
  /** Counts the writes that follow received data on the same socket. */
  roundTripCount = 0;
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
    const deliverEvent = (emitEvent: () => void) =>
      void Promise.resolve().then(() => isClosed || emitEvent());

    this.openedEndpoints.push(endpoint);
    const server = this.serversByHost.get(endpoint.host);
    deliverEvent(server ? handlers.onConnect : () => handlers.onClose('Connection refused'));
    const connection = server?.acceptConnection({
      write: (data) =>
        deliverEvent(() => {
          hasReceivedData = true;
          handlers.onData(data);
        }),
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
