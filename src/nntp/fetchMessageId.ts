import { parseReferences } from '../mime/parseReferences';
import type { ByteString } from '../primitives/byteString';
import type { NntpClient } from './NntpClient';
import { createResponseError, ResponseCode } from './response';

/** Returns the Message-ID of an article that is known only by its number in a group. */
export async function fetchMessageId(
  client: NntpClient,
  groupName: ByteString,
  articleNumber: number,
): Promise<string> {
  const response = await client.runOperation(async (session) => {
    const groupResponse = await session.sendCommand(`GROUP ${groupName}`);
    if (groupResponse.code !== ResponseCode.groupSelected) return groupResponse;
    return session.sendCommand(`STAT ${articleNumber}`);
  });
  const [messageId] = parseReferences(response.text);
  if (response.code !== ResponseCode.articleExists || !messageId) {
    throw createResponseError(response);
  }
  return messageId;
}
