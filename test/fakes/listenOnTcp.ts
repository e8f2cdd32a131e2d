import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { FakeNntpServer } from './FakeNntpServer';

/** Serves `server` over TCP. Port 0 selects a free port. */
export async function listenOnTcp(server: FakeNntpServer, port = 0, host = '127.0.0.1') {
  const listener = createServer({ noDelay: true }, (socket) => {
    const { onData, onClose } = server.acceptConnection({
      write: (data) => void socket.write(data, 'latin1'),
      close: () => void socket.end(),
    });
    socket.setEncoding('latin1').on('data', onData).on('error', onClose).on('close', onClose);
  });
  await once(listener.listen(port, host), 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    close() {
      listener.close();
      server.dropConnections();
    },
  };
}
