import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createServer } from 'node:tls';

const OPENSSL_ARGUMENTS = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout -';

/** Listens on a free loopback port with a self-signed certificate. */
export async function listenOnUntrustedTls() {
  const pem = execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), { stdio: 'pipe' });
  const server = createServer({ key: pem, cert: pem });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: (server.address() as AddressInfo).port, close: () => void server.close() };
}
