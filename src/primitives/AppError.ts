export type ErrorCode =
  | 'offline'
  | 'unreachable'
  | 'noGreeting'
  | 'timeout'
  | 'connectionLost'
  | 'certificateRejected'
  | 'tlsHandshakeFailed'
  | 'tlsRequired'
  | 'serviceUnavailable'
  | 'authFailed'
  | 'authRequired'
  | 'passwordMissing'
  | 'accessDenied'
  | 'noSuchGroup'
  | 'noSuchArticle'
  | 'postingNotAllowed'
  | 'postRejected'
  | 'earlierVersionPosted'
  | 'unexpectedResponse'
  | 'invalidCommand'
  | 'limitExceeded'
  | 'cancelled'
  | 'recordNotFound'
  | 'storageFull'
  | 'databaseTooNew'
  | 'databaseCorrupt'
  | 'unknown';

/** An error with a stable `code`. `detail` is text for the user, such as the server's response. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly detail = '',
  ) {
    super(message);
    this.name = 'AppError';
  }
}

/** The serialisable form of an error, for the store and the database. */
export interface Failure {
  code: ErrorCode;
  detail: string;
}

/** Errors from SQLite and from the file system reach JavaScript only as text. */
function classifyNativeError(message: string): ErrorCode {
  if (/disk is full|no space left|enough space|out of space/i.test(message)) return 'storageFull';
  if (/image is malformed|malformed database|not a database/i.test(message)) {
    return 'databaseCorrupt';
  }
  return 'unknown';
}

export function convertToFailure(error: unknown): Failure {
  if (error instanceof AppError) return { code: error.code, detail: error.detail };
  return { code: classifyNativeError(String(error)), detail: '' };
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
