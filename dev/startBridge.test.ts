import { once } from 'node:events';
import { WebSocket, type WebSocketServer } from 'ws';
import { FakeNetwork } from '../test/fakes/FakeNetwork';
import { findFreePort } from './inn/loopbackPorts';
import { getBridgePort } from './ports';
import { startBridge } from './startBridge';

const network = new FakeNetwork();
let previewPort: number;
let bridge: WebSocketServer;

beforeAll(async () => {
  previewPort = (await findFreePort()) - 1;
  bridge = await startBridge(previewPort, network.openSocket);
});

afterAll(() => bridge.close());

function openWebSocket(origin: string): WebSocket {
  const query = 'host=news.example.org&port=563&useTls=true';
  return new WebSocket(`ws://127.0.0.1:${getBridgePort(previewPort)}/?${query}`, { origin });
}

test('listens on loopback only', () => {
  expect(bridge.address()).toMatchObject({ address: '127.0.0.1' });
});

test('connects the preview to the requested endpoint', async () => {
  const webSocket = openWebSocket(`http://localhost:${previewPort}`);

  await once(webSocket, 'message');
  webSocket.terminate();

  expect(network.openedEndpoints).toEqual([{ host: 'news.example.org', port: 563, useTls: true }]);
});

test('refuses another origin', async () => {
  await expect(once(openWebSocket('https://example.org'), 'open')).rejects.toThrow('401');
});
