import TcpSocket from 'react-native-tcp-socket';
import type { ByteString } from '../../primitives/byteString';
import type { OpenSocket } from '../types';

// Frees the native thread of a stalled connect. NntpConnection's shorter timer reports the error.
const NATIVE_CONNECT_TIMEOUT_MS = 16_000;

export const openTcpSocket: OpenSocket = ({ host, port, useTls }, handlers) => {
  // Never pass `ca` or `rejectUnauthorized`: with `ca`, iOS accepts every certificate.
  const options = { host, port, connectTimeout: NATIVE_CONNECT_TIMEOUT_MS };
  const earlyChunks: ByteString[] = [];
  let state: 'connecting' | 'open' | 'closed' = 'connecting';

  function handleConnect() {
    if (state !== 'connecting') return;
    state = 'open';
    handlers.onConnect();
    for (const chunk of earlyChunks.splice(0)) handleData(chunk);
  }

  // Android starts to read before it emits the connect event, while write() still throws.
  function handleData(chunk: ByteString) {
    if (state === 'connecting') earlyChunks.push(chunk);
    if (state === 'open') handlers.onData(chunk);
  }

  function handleClose(errorMessage?: string) {
    // A 400 or 502 greeting and the end of the stream can both precede the connect event.
    if (earlyChunks.length > 0) handleConnect();
    if (state === 'closed') return;
    state = 'closed';
    handlers.onClose(errorMessage);
  }

  const socket = useTls
    ? TcpSocket.connectTLS(options, handleConnect)
    : TcpSocket.createConnection(options, handleConnect);
  // latin1 maps each byte to one code unit. The patch in patches/ decodes it with atob.
  socket.setEncoding('latin1');
  socket.on('data', (chunk) => handleData(String(chunk)));
  // The library destroys the socket before it emits an error.
  socket.on('error', (error) => handleClose(error.message));
  socket.on('close', () => handleClose());
  socket.on('end', () => {
    socket.destroy();
    handleClose();
  });

  return {
    write(data, onWritten) {
      if (state === 'closed') return;
      // The library passes base64 to the native module without decoding it in JavaScript.
      socket.write(btoa(data), 'base64', (error) => {
        if (!error) onWritten();
      });
    },
    close() {
      if (state === 'closed') return;
      state = 'closed';
      socket.destroy();
    },
  };
};
