import { findBody, type ArticleKey } from '../database/bodies';
import type { Sql } from '../database/Database';
import { getSubscription } from '../database/subscriptions';
import { decodeArticle } from '../mime/decodeArticle';

/** An article as one group shows it; the group determines the charset. */
export interface ArticleLocator extends ArticleKey {
  subscriptionId: number;
}

/** Decodes a stored body with the current charset settings. Returns null when none is stored. */
export async function readArticle(sql: Sql, locator: ArticleLocator) {
  const body = await findBody(sql, locator);
  if (!body) return null;
  const { defaultCharset, charsetOverride } = await getSubscription(sql, locator.subscriptionId);
  const { rawBytes, forcedCharset } = body;
  return {
    body,
    article: decodeArticle(rawBytes, { defaultCharset, charsetOverride, forcedCharset }),
  };
}
