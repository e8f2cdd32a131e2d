import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import type { OpenSocket } from '../src/adapters/types';
import { createNodeSocketOpener } from './createNodeSocketOpener';
import { getBridgePort } from './ports';
import type { BridgeEvent } from './preview/openBridgeSocket';

/**
 * Relays between the preview's WebSockets and TCP or TLS. It binds to loopback and accepts only the
 * preview's origin, so neither another machine nor another web page can open sockets through it.
 */
export async function startBridge(
  previewPort: number,
  openSocket: OpenSocket = createNodeSocketOpener(),
) {
  const allowedOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${previewPort}`);
  const bridge = new WebSocketServer({
    host: '127.0.0.1',
    port: getBridgePort(previewPort),
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });

  bridge.on('connection', (webSocket, request) => {
    const query = new URL(request.url ?? '/', 'ws://localhost').searchParams;
    const endpoint = {
      host: query.get('host') ?? '',
      port: Number(query.get('port')),
      useTls: query.get('useTls') === 'true',
    };
    const sendEvent = (event: BridgeEvent) => webSocket.send(JSON.stringify(event));
    webSocket.on('error', () => webSocket.terminate());
    try {
      const socket = openSocket(endpoint, {
        onConnect: () => sendEvent({ type: 'connect' }),
        onData: (chunk) => sendEvent({ type: 'data', chunk }),
        onClose: (errorMessage) => sendEvent({ type: 'close', errorMessage }),
      });
      webSocket.on('message', (data) => socket.write(data.toString(), () => {}));
      webSocket.on('close', () => socket.close());
    } catch (error) {
      sendEvent({ type: 'close', errorMessage: String(error) });
    }
  });
  await once(bridge, 'listening');
  return bridge;
}
