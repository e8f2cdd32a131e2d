import { DeviceEventEmitter } from 'react-native';

/** One socket of the native module. A test emits its events in the order that a platform does. */
export class FakeNativeSocket {
  readonly writes: { base64: string; msgId: number }[] = [];
  /** The options of a startTLS call that preceded connect. Without one the socket is plain text. */
  tlsOptions?: object;
  destroyCallCount = 0;

  constructor(private readonly id: number) {}

  emitEvent(eventName: 'data' | 'written' | 'end' | 'error' | 'close', fields: object = {}): void {
    DeviceEventEmitter.emit(eventName, { id: this.id, ...fields });
  }

  emitConnect(): void {
    DeviceEventEmitter.emit('connect', { id: this.id, connection: {} });
  }

  emitData(byteString: string): void {
    this.emitEvent('data', { data: btoa(byteString) });
  }
}

/** Replaces NativeModules.TcpSockets under the real JavaScript of react-native-tcp-socket. */
export class FakeTcpSocketsModule {
  private readonly sockets = new Map<number, FakeNativeSocket>();
  private readonly pendingTlsOptions = new Map<number, object>();

  getLatestSocket(): FakeNativeSocket {
    return this.getSocket(Math.max(...this.sockets.keys()));
  }

  startTLS(id: number, options: object): void {
    this.pendingTlsOptions.set(id, options);
  }

  connect(id: number): void {
    const socket = new FakeNativeSocket(id);
    socket.tlsOptions = this.pendingTlsOptions.get(id);
    this.sockets.set(id, socket);
  }

  write(id: number, base64: string, msgId: number): void {
    this.getSocket(id).writes.push({ base64, msgId });
  }

  destroy(id: number): void {
    this.getSocket(id).destroyCallCount++;
  }

  end(): void {}

  addListener(): void {}

  removeListeners(): void {}

  private getSocket(id: number): FakeNativeSocket {
    const socket = this.sockets.get(id);
    if (!socket) throw new Error(`No socket with id ${id}`);
    return socket;
  }
}
