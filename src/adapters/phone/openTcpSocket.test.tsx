import { DeviceEventEmitter, NativeModules } from 'react-native';
import { FakeTcpSocketsModule } from '../../../test/fakes/FakeTcpSocketsModule';

const ALL_BYTES = String.fromCharCode(...Array(256).keys());

// The library reads NativeModules.TcpSockets when it loads.
const nativeModule = new FakeTcpSocketsModule();
NativeModules.TcpSockets = nativeModule;
const { openTcpSocket } = jest.requireActual<typeof import('./openTcpSocket')>('./openTcpSocket');

function openSocket(useTls: boolean) {
  const events: unknown[][] = [];
  const socket = openTcpSocket(
    { host: 'news.example.org', port: 563, useTls },
    {
      onConnect: () => events.push(['connect']),
      onData: (chunk) => events.push(['data', chunk]),
      onClose: (errorMessage) => events.push(['close', errorMessage]),
    },
  );
  return { socket, events, nativeSocket: nativeModule.getLatestSocket() };
}

test('requests TLS before connecting, with no option that weakens verification', () => {
  expect(openSocket(true).nativeSocket.tlsOptions).toEqual({
    host: 'news.example.org',
    port: 563,
    connectTimeout: expect.any(Number),
  });
});

test('requests no TLS for a plain endpoint', () => {
  expect(openSocket(false).nativeSocket.tlsOptions).toBeUndefined();
});

describe.each([true, false])('with useTls %s', (useTls) => {
  function openConnectedSocket() {
    const context = openSocket(useTls);
    context.nativeSocket.emitConnect();
    return context;
  }

  test('receives every byte value unchanged', () => {
    const { nativeSocket, events } = openConnectedSocket();

    nativeSocket.emitData(ALL_BYTES);

    expect(events).toEqual([['connect'], ['data', ALL_BYTES]]);
  });

  test('decodes a chunk with atob', () => {
    const { nativeSocket, events } = openConnectedSocket();
    const atobSpy = jest.spyOn(globalThis, 'atob').mockReturnValue('result of atob');

    nativeSocket.emitData('200 ready\r\n');
    atobSpy.mockRestore();

    expect(events).toEqual([['connect'], ['data', 'result of atob']]);
  });

  test('sends every byte value unchanged', () => {
    const { socket, nativeSocket } = openConnectedSocket();

    socket.write(ALL_BYTES, jest.fn());

    expect(nativeSocket.writes).toEqual([{ base64: btoa(ALL_BYTES), msgId: 0 }]);
  });

  test.each([
    { result: 'completed', err: null, expectedCallCount: 1 },
    { result: 'failed', err: 'Broken pipe', expectedCallCount: 0 },
  ])(
    'calls onWritten $expectedCallCount times for a $result write',
    ({ err, expectedCallCount }) => {
      const { socket, nativeSocket } = openConnectedSocket();
      const onWritten = jest.fn();

      socket.write('QUIT\r\n', onWritten);
      nativeSocket.emitEvent('written', { msgId: 0, err });

      expect(onWritten).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test('delivers data that precedes the connect event after onConnect', () => {
    const { nativeSocket, events } = openSocket(useTls);

    nativeSocket.emitData('200 ready\r\n');
    nativeSocket.emitConnect();

    expect(events).toEqual([['connect'], ['data', '200 ready\r\n']]);
  });

  test('delivers the greeting of a stream that ends before the connect event', () => {
    const { nativeSocket, events } = openSocket(useTls);

    nativeSocket.emitData('400 busy\r\n');
    nativeSocket.emitEvent('end');
    nativeSocket.emitConnect();

    expect(events).toEqual([['connect'], ['data', '400 busy\r\n'], ['close', undefined]]);
  });

  test('destroys a socket whose stream ends before the connect event', () => {
    const { nativeSocket } = openSocket(useTls);

    nativeSocket.emitEvent('end');

    expect(nativeSocket.destroyCallCount).toBe(1);
  });

  test('reports an error and the close event after it as one onClose', () => {
    const { nativeSocket, events } = openSocket(useTls);

    nativeSocket.emitEvent('error', { error: 'Connection refused' });
    nativeSocket.emitEvent('close');

    expect(events).toEqual([['close', 'Connection refused']]);
  });

  test('calls no handler after close() during the connect', () => {
    const { socket, nativeSocket, events } = openSocket(useTls);

    socket.close();
    nativeSocket.emitData('200 ready\r\n');
    nativeSocket.emitConnect();
    nativeSocket.emitEvent('close');

    expect(events).toEqual([]);
  });

  test('destroys the socket once for two close() calls', () => {
    const { socket, nativeSocket } = openSocket(useTls);

    socket.close();
    socket.close();

    expect(nativeSocket.destroyCallCount).toBe(1);
  });

  test('does not destroy a socket that the native module has closed', () => {
    const { socket, nativeSocket } = openConnectedSocket();

    nativeSocket.emitEvent('close');
    socket.close();

    expect(nativeSocket.destroyCallCount).toBe(0);
  });

  test('ignores a write after an error', () => {
    const { socket, nativeSocket } = openConnectedSocket();

    nativeSocket.emitEvent('error', { error: 'Connection reset' });
    socket.write('QUIT\r\n', jest.fn());

    expect(nativeSocket.writes).toEqual([]);
  });

  test('leaves no native listener after the close event', () => {
    const initialListenerCount = DeviceEventEmitter.listenerCount('data');
    const { socket, nativeSocket } = openConnectedSocket();

    socket.close();
    nativeSocket.emitEvent('close');

    expect(DeviceEventEmitter.listenerCount('data')).toBe(initialListenerCount);
  });
});
