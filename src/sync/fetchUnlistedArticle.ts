import { insertBody, type ArticleKey } from '../database/bodies';
import type { Sql } from '../database/Database';
import { findHeaderByMessageId } from '../database/headerLookups';
import { decodeHeaderFields } from '../database/headerText';
import type { NewHeader } from '../database/insertHeaderRows';
import { getServer } from '../database/servers';
import { storeHeaders } from '../database/storeHeaders';
import { getEffectiveCharset, getSubscription, type Subscription } from '../database/subscriptions';
import { decodeArticle } from '../mime/decodeArticle';
import { parseDate } from '../mime/parseDate';
import { parseEntity } from '../mime/parseEntity';
import { parseReferences } from '../mime/parseReferences';
import { fetchArticle } from '../nntp/fetchArticles';
import { truncateField, truncateReferences } from '../nntp/limitOverview';
import { AppError } from '../primitives/AppError';
import { convertToByteString } from '../primitives/byteString';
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
  const result = await fetchArticle(client, messageId);
  if (!result.isFetched) throw result.error;
  const { defaultCharset } = await getServer(database, serverId);
  const { newsgroups } = decodeArticle(result.rawBytes, { defaultCharset });
  return { serverId, messageId, rawBytes: result.rawBytes, newsgroups };
}

function createHeader(article: UnlistedArticle, subscription: Subscription): NewHeader {
  const { getHeader, body } = parseEntity(convertToByteString(article.rawBytes));
  const getField = (name: string) => truncateField(getHeader(name));
  const charset = getEffectiveCharset(subscription);
  const text = decodeHeaderFields(getField('subject'), getField('from'), charset);
  return {
    subscriptionId: subscription.id,
    text,
    subject: text.subject,
    articleNumber: null,
    messageId: article.messageId,
    references: parseReferences(truncateReferences(getHeader('references'))),
    date: Math.min(parseDate(getField('date')) ?? Infinity, Date.now()),
    byteCount: article.rawBytes.length,
    lineCount: body.split('\n').length - 1,
    groupCount: Math.max(1, article.newsgroups.length),
  };
}

/** Stores the article's header, without an article number, and its body. Returns the header id. */
export async function storeUnlistedArticle(
  sql: Sql,
  subscriptionId: number,
  article: UnlistedArticle,
): Promise<number> {
  await storeHeaders(sql, [createHeader(article, await getSubscription(sql, subscriptionId))]);
  await insertBody(sql, article, article.rawBytes);
  const header = await findHeaderByMessageId(sql, subscriptionId, article.messageId);
  if (!header) throw new AppError('recordNotFound', `Header ${article.messageId} was not stored`);
  return header.id;
}
