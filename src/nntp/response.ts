import { AppError, type ErrorCode } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';

/** Response codes of RFC 3977 and RFC 4643. */
export const ResponseCode = {
  postingAllowed: 200,
  postingProhibited: 201,
  groupSelected: 211,
  listFollows: 215,
  articleFollows: 220,
  articleExists: 223,
  overviewFollows: 224,
  articleReceived: 240,
  authAccepted: 281,
  sendArticle: 340,
  passwordRequired: 381,
  serviceUnavailable: 400,
  noSuchGroup: 411,
  noCurrentArticle: 420,
  noSuchArticleNumber: 423,
  noSuchMessageId: 430,
  postingNotPermitted: 440,
  postingFailed: 441,
  authRequired: 480,
  authRejected: 481,
  authOutOfSequence: 482,
  encryptionRequired: 483,
  unknownCommand: 500,
  accessDenied: 502,
} as const;

export interface Response {
  code: number;
  /** The status line after the code. */
  text: ByteString;
  /** The multi-line block, unstuffed and without line ends. Empty when it was streamed. */
  lines: ByteString[];
  /** True when a line longer than MAX_LINE_BYTES was left out of the block. */
  hasOversizedLine: boolean;
}

const MAX_DETAIL_LENGTH = 300;

const ERROR_CODES: Record<number, ErrorCode> = {
  [ResponseCode.serviceUnavailable]: 'serviceUnavailable',
  [ResponseCode.noSuchGroup]: 'noSuchGroup',
  [ResponseCode.noSuchArticleNumber]: 'noSuchArticle',
  [ResponseCode.noSuchMessageId]: 'noSuchArticle',
  [ResponseCode.postingNotPermitted]: 'postingNotAllowed',
  [ResponseCode.postingFailed]: 'postRejected',
  [ResponseCode.authRequired]: 'accessDenied',
  [ResponseCode.authRejected]: 'authFailed',
  [ResponseCode.authOutOfSequence]: 'authFailed',
  [ResponseCode.encryptionRequired]: 'tlsRequired',
  [ResponseCode.accessDenied]: 'accessDenied',
};

export function createResponseError(
  { code, text }: Response,
  errorCode = ERROR_CODES[code] ?? 'unexpectedResponse',
): AppError {
  const detail = text.slice(0, MAX_DETAIL_LENGTH);
  return new AppError(errorCode, `Server responded with ${code} ${detail}`, detail);
}
