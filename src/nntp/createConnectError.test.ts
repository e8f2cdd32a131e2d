import { createConnectError } from './createConnectError';

test.each([
  ['java.security.cert.CertPathValidatorException: Trust anchor not found.', 'certificateRejected'],
  ['No subjectAltNames on the certificate match', 'certificateRejected'],
  [
    'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9807.)',
    'certificateRejected',
  ],
  ['Chain validation failed', 'certificateRejected'],
  ['Unable to parse TLS packet header', 'tlsHandshakeFailed'],
  ['connection closed', 'tlsHandshakeFailed'],
  [
    'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9806.)',
    'tlsHandshakeFailed',
  ],
  ['nodename nor servname provided, or not known', 'unreachable'],
  ['Unable to resolve host "ssl.example.org": No address associated with hostname', 'unreachable'],
])('classifies "%s" as %s', (errorMessage, expectedCode) => {
  const endpoint = { host: 'ssl.example.org', port: 563, useTls: true };

  expect(createConnectError(endpoint, errorMessage).code).toBe(expectedCode);
});
