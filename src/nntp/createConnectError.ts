import type { Endpoint } from '../adapters/types';
import { AppError } from '../primitives/AppError';

// Native socket errors carry no code. The numbers are iOS Secure Transport's OSStatus values.
const CERTIFICATE_ERROR =
  /certificate|certpath|chain validation|subject ?alt|-98(07|08|12|13|14|15|43)\b/i;
// "connection closed" is Android's message for an end of stream during the handshake.
const HANDSHAKE_ERROR = /ssl|tls|handshake|^connection closed$|-98\d\d\b/i;

/** Classifies the native `errorMessage` of a socket that closed before it connected. */
export function createConnectError({ host, port, useTls }: Endpoint, errorMessage = ''): AppError {
  const message = `Connection to ${host}:${port} failed: ${errorMessage}`;
  // A host name such as ssl.example.org must not match the patterns.
  const cause = errorMessage.replaceAll(host, '');
  if (useTls && CERTIFICATE_ERROR.test(cause)) return new AppError('certificateRejected', message);
  if (useTls && HANDSHAKE_ERROR.test(cause)) return new AppError('tlsHandshakeFailed', message);
  return new AppError('unreachable', message);
}
