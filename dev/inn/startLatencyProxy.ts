import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback TCP proxy that delays data, and counts each client write that follows server data. */
export async function startLatencyProxy(targetPort: number, roundTripMs: number) {
  const statistics = { roundTripCount: 0 };

  function forwardData(source: Socket, destination: Socket, onDelivered: () => void) {
    const runAfterDelay = (action: () => void) => setTimeout(action, roundTripMs / 2);
    source.on('error', () => source.destroy());
    source.on('close', () => runAfterDelay(() => destination.end()));
    source.on('data', (data) =>
      runAfterDelay(() => {
        onDelivered();
        destination.write(data);
      }),
    );
  }

  const listener = createServer({ noDelay: true }, (clientSocket) => {
    const serverSocket = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    let hasServerResponded = false;
    forwardData(serverSocket, clientSocket, () => (hasServerResponded = true));
    // Over a real link the server accepts 1.5 round trips after SYN.
    serverSocket.pause();
    setTimeout(() => serverSocket.resume(), 1.5 * roundTripMs);
    forwardData(clientSocket, serverSocket, () => {
      if (hasServerResponded) statistics.roundTripCount++;
      hasServerResponded = false;
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    endpoint: { host: '127.0.0.1', port, useTls: false },
    statistics,
    close: () => void listener.close(),
  };
}
