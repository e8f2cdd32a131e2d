import { decodeText } from '../mime/charset';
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
  /**
   * The unstuffed multi-line block, as runs of lines joined with CRLF. An array of single lines
   * could take many times the block's size. Empty when the block was streamed.
   */
  segments: ByteString[];
  /** The size of the block as it was received. */
  byteCount: number;
  /** True when the block has only the first bytes of a line longer than MAX_LINE_BYTES. */
  hasOversizedLine: boolean;
  /** True when the block exceeded its size limit. It ends with the first bytes of that line. */
  isTruncated: boolean;
}

export function splitSegment(segment: ByteString): ByteString[] {
  return segment.split('\r\n');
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
  // Status lines are UTF-8 (RFC 3977, section 3.1).
  const detail = decodeText(text, 'utf-8').slice(0, MAX_DETAIL_LENGTH);
  return new AppError(errorCode, `Server responded with ${code} ${detail}`, detail);
}
