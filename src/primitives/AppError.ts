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

export function convertToFailure(error: unknown): Failure {
  if (error instanceof AppError) return { code: error.code, detail: error.detail };
  const isStorageFull = /disk is full|no space left|enough space/i.test(String(error));
  return { code: isStorageFull ? 'storageFull' : 'unknown', detail: '' };
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
