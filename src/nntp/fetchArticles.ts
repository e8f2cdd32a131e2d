import { AppError } from '../primitives/AppError';
import { convertToBytes } from '../primitives/byteString';
import { MAX_ARTICLE_BYTES, MAX_LINE_BYTES } from '../primitives/limits';
import type { NntpClient } from './NntpClient';
import { createResponseError, ResponseCode, type Response } from './response';

export type ArticleResult =
  | { messageId: string; isFetched: true; rawBytes: Uint8Array }
  | { messageId: string; isFetched: false; error: AppError };

function parseArticleResponse(messageId: string, response: Response): ArticleResult {
  if (response.code !== ResponseCode.articleFollows) {
    return { messageId, isFetched: false, error: createResponseError(response) };
  }
  if (response.isTruncated || response.hasOversizedLine) {
    const message = `Article is over ${MAX_ARTICLE_BYTES} bytes or has a line over ${MAX_LINE_BYTES}`;
    return { messageId, isFetched: false, error: new AppError('limitExceeded', message) };
  }
  const rawBytes = convertToBytes([...response.segments, ''].join('\r\n'));
  return { messageId, isFetched: true, rawBytes };
}

/** Sends ARTICLE for every Message-ID in one round trip and awaits `onResult` for each result. */
export function fetchArticles(
  client: NntpClient,
  messageIds: string[],
  onResult: (result: ArticleResult) => unknown,
  signal?: AbortSignal,
): Promise<void> {
  const requests = [...new Set(messageIds)].map((messageId) => ({
    command: `ARTICLE ${messageId}`,
    async onResponse(response: Response) {
      await onResult(parseArticleResponse(messageId, response));
    },
  }));
  return client.runPipeline(requests, signal);
}

export function fetchArticle(client: NntpClient, messageId: string): Promise<ArticleResult> {
  return new Promise((resolve, reject) => {
    fetchArticles(client, [messageId], resolve).catch(reject);
  });
}
