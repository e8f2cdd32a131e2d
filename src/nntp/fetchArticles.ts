import { AppError } from '../primitives/AppError';
import { convertToBytes } from '../primitives/byteString';
import { MAX_LINE_BYTES } from '../primitives/limits';
import type { NntpClient } from './NntpClient';
import { createResponseError, ResponseCode, type Response } from './response';

export type ArticleResult =
  | { messageId: string; isFetched: true; rawBytes: Uint8Array }
  | { messageId: string; isFetched: false; error: AppError };

function parseArticleResponse(messageId: string, response: Response): ArticleResult {
  if (response.code !== ResponseCode.articleFollows) {
    return { messageId, isFetched: false, error: createResponseError(response) };
  }
  if (response.hasOversizedLine) {
    const error = new AppError('limitExceeded', `Article has a line over ${MAX_LINE_BYTES} bytes`);
    return { messageId, isFetched: false, error };
  }
  const rawBytes = convertToBytes([...response.lines, ''].join('\r\n'));
  return { messageId, isFetched: true, rawBytes };
}

/** Sends ARTICLE for every Message-ID in one round trip and reports each result as it arrives. */
export async function fetchArticles(
  client: NntpClient,
  messageIds: string[],
  onResult: (result: ArticleResult) => void,
  signal?: AbortSignal,
): Promise<void> {
  const remainingIds = new Set(messageIds);
  const reportResult = (result: ArticleResult) => {
    remainingIds.delete(result.messageId);
    onResult(result);
  };
  while (remainingIds.size > 0) {
    const requests = [...remainingIds].map((messageId) => ({
      command: `ARTICLE ${messageId}`,
      onResponse: (response: Response) => reportResult(parseArticleResponse(messageId, response)),
    }));
    try {
      await client.runPipeline(requests, signal);
    } catch (error) {
      // An oversized article closes the connection. The others continue on a new one.
      const [messageId] = remainingIds;
      if (!messageId || !(error instanceof AppError) || error.code !== 'limitExceeded') throw error;
      await reportResult({ messageId, isFetched: false, error });
    }
  }
}
