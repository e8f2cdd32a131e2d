import { AppError } from '../primitives/AppError';
import { convertToByteString, type ByteString } from '../primitives/byteString';
import type { NntpSession } from './NntpSession';
import { createResponseError, ResponseCode } from './response';

// INN answers "441 435 Duplicate". Its "441 Duplicate From header field" is an ordinary rejection.
const DUPLICATE_ARTICLE = /^435\b|duplicate(?!.*header)/i;

/** Sends STAT. Any answer but "exists" or "does not exist" is an error. */
export async function hasArticle(session: NntpSession, messageId: string): Promise<boolean> {
  const response = await session.sendCommand(`STAT ${messageId}`);
  if (response.code === ResponseCode.articleExists) return true;
  const error = createResponseError(response);
  if (error.code === 'noSuchArticle') return false;
  throw error;
}

/** Returns those of `groupNames` that the server does not carry, in one round trip. */
export async function listUnknownGroups(session: NntpSession, groupNames: ByteString[]) {
  const unknownNames: ByteString[] = [];
  await session.sendPipeline(
    groupNames.map((groupName) => ({
      command: `GROUP ${groupName}`,
      onResponse({ code }) {
        if (code === ResponseCode.noSuchGroup) unknownNames.push(groupName);
      },
    })),
  );
  return unknownNames;
}

/**
 * Sends POST and the article. `onBeforeTransfer` is awaited between the two: from then on the
 * server may hold the article even if no response arrives.
 */
export async function postArticle(
  session: NntpSession,
  rawBytes: Uint8Array,
  onBeforeTransfer?: () => Promise<void>,
): Promise<void> {
  const postResponse = await session.sendCommand('POST');
  if (postResponse.code !== ResponseCode.sendArticle) throw createResponseError(postResponse);

  await onBeforeTransfer?.();
  const stuffedText = convertToByteString(rawBytes).replaceAll('\r\n.', '\r\n..');
  session.connection.writeData(`${stuffedText}.\r\n`);
  const response = await session.connection.readResponse();
  if (response.code !== ResponseCode.articleReceived) throw createResponseError(response);
}

/** True for a 441 response which says that the server already has the Message-ID. */
export function isDuplicateRejection(error: unknown): boolean {
  return (
    error instanceof AppError &&
    error.code === 'postRejected' &&
    DUPLICATE_ARTICLE.test(error.detail)
  );
}
