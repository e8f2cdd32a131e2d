import type { Sql } from './Database';
import { queryHeaders, type ArticleHeader } from './headers';

export async function findHeaderByMessageId(
  sql: Sql,
  subscriptionId: number,
  messageId: string,
): Promise<ArticleHeader | undefined> {
  const [header] = await queryHeaders(sql, 'WHERE subscription_id = ? AND message_id = ?', [
    subscriptionId,
    messageId,
  ]);
  return header;
}

export async function findHeaderByNumber(
  sql: Sql,
  subscriptionId: number,
  articleNumber: number,
): Promise<ArticleHeader | undefined> {
  const [header] = await queryHeaders(sql, 'WHERE subscription_id = ? AND article_number = ?', [
    subscriptionId,
    articleNumber,
  ]);
  return header;
}
