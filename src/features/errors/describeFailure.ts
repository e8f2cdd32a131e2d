import type { SerializedError } from '@reduxjs/toolkit';
import type { ErrorCode, Failure } from '../../primitives/AppError';

/** A Failure, or the `error` of a query hook. */
export type QueryError = Failure | SerializedError;

export interface FailureDescription {
  title: string;
  message: string;
  /** What can resolve the failure. */
  remedy: 'retry' | 'editServer' | 'none';
}

const DESCRIPTIONS: Record<ErrorCode, FailureDescription> = {
  offline: {
    title: 'Offline',
    message: 'Connect to the internet, then try again.',
    remedy: 'retry',
  },
  unreachable: {
    title: 'Server unreachable',
    message: 'Check your connection, and the host and port.',
    remedy: 'retry',
  },
  noGreeting: {
    title: 'Server did not answer',
    message: 'This port may need TLS. Turn on Use TLS, or try port 119.',
    remedy: 'editServer',
  },
  timeout: {
    title: 'Server stopped answering',
    message: 'Nothing arrived for 30 seconds.',
    remedy: 'retry',
  },
  connectionLost: {
    title: 'Connection lost',
    message: 'The connection broke before the server had answered.',
    remedy: 'retry',
  },
  certificateRejected: {
    title: 'Certificate refused',
    message: 'It is untrusted, expired or made for another host. Check the host name.',
    remedy: 'editServer',
  },
  tlsHandshakeFailed: {
    title: 'Secure connection failed',
    message: 'This port may not use TLS. Most servers offer it on port 563.',
    remedy: 'editServer',
  },
  tlsRequired: {
    title: 'Server needs TLS',
    message: 'Turn on Use TLS, usually with port 563.',
    remedy: 'editServer',
  },
  serviceUnavailable: {
    title: 'Server refused the connection',
    message: 'Try again later.',
    remedy: 'retry',
  },
  authFailed: {
    title: 'Login failed',
    message: 'Check your username and password.',
    remedy: 'editServer',
  },
  authRequired: {
    title: 'Server needs a login',
    message: 'Turn on Requires login and enter your username and password.',
    remedy: 'editServer',
  },
  passwordMissing: {
    title: 'Password needed',
    message: 'This phone no longer has the password. Enter it again.',
    remedy: 'editServer',
  },
  accessDenied: {
    title: 'Server refused access',
    message: 'Your account is not allowed to do this.',
    remedy: 'retry',
  },
  noSuchGroup: {
    title: 'Group not on server',
    message: 'Messages that you already have stay readable.',
    remedy: 'none',
  },
  noSuchArticle: {
    title: 'Article no longer on server',
    message: 'It has expired or was cancelled.',
    remedy: 'none',
  },
  postingNotAllowed: {
    title: 'Server does not allow posting',
    message: 'Some servers allow it after a login.',
    remedy: 'editServer',
  },
  postRejected: {
    title: 'Server refused the message',
    message: 'Your message is saved.',
    remedy: 'none',
  },
  earlierVersionPosted: {
    title: 'An earlier version was posted',
    message: 'It reached the server before your changes. Sending this one posts a second message.',
    remedy: 'none',
  },
  unexpectedResponse: {
    title: 'Unexpected answer from server',
    message: 'Check that the host and port belong to a news server.',
    remedy: 'retry',
  },
  invalidCommand: {
    title: 'Cannot send this to the server',
    message: 'A name or password contains a line break.',
    remedy: 'editServer',
  },
  limitExceeded: {
    title: 'Too large for Bobbin',
    message: 'A message can have 16 MB and 500 parts, and a server 500,000 groups.',
    remedy: 'none',
  },
  cancelled: {
    title: 'Interrupted',
    message: 'This stopped before it had finished.',
    remedy: 'retry',
  },
  recordNotFound: {
    title: 'No longer here',
    message: 'This has been removed from Bobbin.',
    remedy: 'none',
  },
  storageFull: {
    title: 'Phone storage is full',
    message: 'Free some space, then try again.',
    remedy: 'retry',
  },
  databaseTooNew: {
    title: 'Update Bobbin',
    message: 'Your data was saved by a newer version. It is untouched, and opens after you update.',
    remedy: 'none',
  },
  databaseCorrupt: {
    title: 'Bobbin’s data is damaged',
    message:
      'Nothing has been deleted. Restart your phone and try again. Reinstalling Bobbin starts afresh, without your servers and messages.',
    remedy: 'retry',
  },
  unknown: {
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, restart Bobbin.',
    remedy: 'retry',
  },
};

// For these codes the server's text only repeats the title.
const CODES_WITHOUT_DETAIL: ErrorCode[] = ['noSuchGroup', 'noSuchArticle', 'postingNotAllowed'];

export function describeFailure(error: QueryError): FailureDescription {
  if (!('detail' in error)) return DESCRIPTIONS.unknown;
  const description = DESCRIPTIONS[error.code];
  if (error.detail === '' || CODES_WITHOUT_DETAIL.includes(error.code)) return description;
  return { ...description, message: `The server said: “${error.detail}”. ${description.message}` };
}
