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
    if (state === 'closed') return;
    state = 'open';
    handlers.onConnect();
    for (const chunk of earlyChunks.splice(0)) handlers.onData(chunk);
  }

  function handleClose(errorMessage?: string) {
    if (state === 'closed') return;
    state = 'closed';
    handlers.onClose(errorMessage);
  }

  const socket = useTls
    ? TcpSocket.connectTLS(options, handleConnect)
    : TcpSocket.createConnection(options, handleConnect);
  // latin1 maps each byte to one code unit, so no chunk boundary can split a character.
  socket.setEncoding('latin1');
  socket.on('data', (chunk) => {
    // Data can arrive before the connect event, while write() still throws.
    if (state === 'connecting') earlyChunks.push(String(chunk));
    if (state === 'open') handlers.onData(String(chunk));
  });
  socket.on('error', (error) => handleClose(error.message));
  socket.on('end', () => handleClose());
  socket.on('close', () => handleClose());

  return {
    // The library passes base64 to the native module without decoding it in JavaScript.
    write: (data, onWritten) => void socket.write(btoa(data), 'base64', onWritten),
    close() {
      state = 'closed';
      socket.destroy();
    },
  };
};
