import net from 'node:net';
import tls from 'node:tls';
import type { OpenSocket } from '../src/adapters/types';

/** Implements the socket adapter with Node. `ca` replaces the trusted certificate authorities. */
export function createNodeSocketOpener(ca?: string): OpenSocket {
  return ({ host, port, useTls }, handlers) => {
    const servername = net.isIP(host) ? undefined : host;
    const socket = useTls
      ? tls.connect({ host, port, servername, ca }, handlers.onConnect)
      : net.connect({ host, port }, handlers.onConnect);
    let errorMessage: string | undefined;
    socket.setNoDelay().setEncoding('latin1');
    socket.on('data', handlers.onData);
    socket.on('error', (error) => (errorMessage = error.message));
    socket.on('close', () => handlers.onClose(errorMessage));
    return {
      write: (data, onWritten) => void socket.write(data, 'latin1', onWritten),
      close: () => void socket.destroy(),
    };
  };
}
