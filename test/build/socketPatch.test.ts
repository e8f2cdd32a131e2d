import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './runExpo';

const JAVA_DIRECTORY = 'android/src/main/java/com/asterinet/react/tcpsocket';
const CLIENT_PATH = `${JAVA_DIRECTORY}/TcpSocketClient.java`;
const MODULE_PATH = `${JAVA_DIRECTORY}/TcpSocketModule.java`;

test.each([
  ['verifies the TLS host name', CLIENT_PATH, 'setEndpointIdentificationAlgorithm("HTTPS")'],
  ['times out a stalled handshake', CLIENT_PATH, 'setSoTimeout(connectTimeout)'],
  ['reports a connection reset', CLIENT_PATH, 'volatile boolean closed = false'],
  ['emits close after a failed handshake', CLIENT_PATH, 'if (socket != null) socket.close();'],
  ['connects on an unbounded thread pool', MODULE_PATH, 'Executors.newCachedThreadPool()'],
  ['registers a socket before it connects', MODULE_PATH, 'socketMap.putIfAbsent(cId, client)'],
  ['decodes latin1 with atob', 'src/Socket.js', 'atob(evt.data)'],
])('the installed react-native-tcp-socket %s', (_behaviour, relativePath, expectedSource) => {
  const sourcePath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/react-native-tcp-socket',
    relativePath,
  );

  expect(readFileSync(sourcePath, 'utf8')).toContain(expectedSource);
});
