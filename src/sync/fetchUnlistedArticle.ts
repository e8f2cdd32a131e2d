import { insertBody, type ArticleKey } from '../database/bodies';
import type { Sql } from '../database/Database';
import { findHeaderByMessageId } from '../database/headerLookups';
import { getServer } from '../database/servers';
import { storeHeaders } from '../database/storeHeaders';
import { getEffectiveCharset, getSubscription } from '../database/subscriptions';
import { decodeArticle } from '../mime/decodeArticle';
import { fetchArticles, type ArticleResult } from '../nntp/fetchArticles';
import { AppError } from '../primitives/AppError';
import type { Services } from './services';

/** An article that was fetched by Message-ID alone, so no overview line describes it. */
export interface UnlistedArticle extends ArticleKey {
  rawBytes: Uint8Array;
  newsgroups: string[];
}

export async function fetchUnlistedArticle(
  { connections, database }: Services,
  { serverId, messageId }: ArticleKey,
): Promise<UnlistedArticle> {
  const client = connections.getClient(serverId, 'interactive');
  const result = await new Promise<ArticleResult>((resolve, reject) => {
    fetchArticles(client, [messageId], resolve).catch(reject);
  });
  if (!result.isFetched) throw result.error;
  const { defaultCharset } = await getServer(database, serverId);
  const { newsgroups } = decodeArticle(result.rawBytes, { defaultCharset });
  return { serverId, messageId, rawBytes: result.rawBytes, newsgroups };
}

/** Stores the article's header, without an article number, and its body. Returns the header id. */
export async function storeUnlistedArticle(
  sql: Sql,
  subscriptionId: number,
  article: UnlistedArticle,
): Promise<number> {
  const { messageId, rawBytes, newsgroups } = article;
  const charset = getEffectiveCharset(await getSubscription(sql, subscriptionId));
  const decoded = decodeArticle(rawBytes, { defaultCharset: charset });
  await storeHeaders(sql, subscriptionId, [
    {
      ...decoded,
      rawSubject: null,
      rawFrom: null,
      articleNumber: null,
      messageId,
      date: Math.min(decoded.date ?? Infinity, Date.now()),
      byteCount: rawBytes.length,
      lineCount: 0,
      groupCount: Math.max(1, newsgroups.length),
    },
  ]);
  await insertBody(sql, article, rawBytes);
  const header = await findHeaderByMessageId(sql, subscriptionId, messageId);
  if (!header) throw new AppError('recordNotFound', `Header ${messageId} was not stored`);
  return header.id;
}
