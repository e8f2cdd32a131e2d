import type { OpenSocket } from '../../src/adapters/types';
import type { ByteString } from '../../src/primitives/byteString';
import { getBridgePort } from '../ports';

export type BridgeEvent =
  | { type: 'connect' }
  | { type: 'data'; chunk: ByteString }
  | { type: 'close'; errorMessage?: string };

/** Implements the socket adapter in a browser, through the bridge. */
export const openBridgeSocket: OpenSocket = ({ host, port, useTls }, handlers) => {
  const query = new URLSearchParams({ host, port: String(port), useTls: String(useTls) });
  const webSocket = new WebSocket(
    `ws://127.0.0.1:${getBridgePort(Number(location.port))}/?${query}`,
  );

  function closeSocket() {
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
  }

  webSocket.onclose = () => handlers.onClose('Bridge closed the WebSocket');
  webSocket.onmessage = ({ data }) => {
    const event: BridgeEvent = JSON.parse(data);
    if (event.type === 'connect') handlers.onConnect();
    if (event.type === 'data') handlers.onData(event.chunk);
    if (event.type === 'close') {
      closeSocket();
      handlers.onClose(event.errorMessage);
    }
  };
  return {
    write(data, onWritten) {
      webSocket.send(data);
      queueMicrotask(onWritten);
    },
    close: closeSocket,
  };
};
