import type { Sql } from './Database';
import { JSON_LIST, runWithRows } from './statements';

interface NumberedArticle {
  messageId: string;
  articleNumber: number | null;
}

/** True when a stored header pairs one of these Message-IDs or numbers differently. */
export async function hasNumberConflict(
  sql: Sql,
  subscriptionId: number,
  articles: NumberedArticle[],
): Promise<boolean> {
  const numbersById = new Map(
    articles.map((article) => [article.messageId, article.articleNumber]),
  );
  const storedArticles = await sql.runQuery<NumberedArticle>(
    `SELECT message_id AS messageId, article_number AS articleNumber FROM headers
     WHERE subscription_id = ? AND article_number IS NOT NULL
       AND (message_id IN ${JSON_LIST} OR article_number IN ${JSON_LIST})`,
    [
      subscriptionId,
      JSON.stringify([...numbersById.keys()]),
      JSON.stringify([...numbersById.values()]),
    ],
  );
  return storedArticles.some(
    ({ messageId, articleNumber }) => numbersById.get(messageId) !== articleNumber,
  );
}

/** Forgets every stored article number of the subscription. Headers and their state stay. */
export async function clearArticleNumbers(sql: Sql, subscriptionId: number): Promise<void> {
  for (const statement of [
    'UPDATE headers SET article_number = NULL WHERE subscription_id = ?',
    'DELETE FROM missing_ranges WHERE subscription_id = ?',
    'DELETE FROM read_ranges WHERE subscription_id = ?',
    'UPDATE subscriptions SET low_water = 0, high_water = 0, last_fetched_at = NULL WHERE id = ?',
  ]) {
    await sql.runQuery(statement, [subscriptionId]);
  }
}

export function updateArticleNumbers(
  sql: Sql,
  articles: (NumberedArticle & { subscriptionId: number })[],
) {
  return runWithRows(
    sql,
    (rowQuery) => `
      WITH input (subscription_id, message_id, article_number) AS (${rowQuery})
      UPDATE headers SET article_number = input.article_number FROM input
      WHERE headers.message_id = input.message_id
        AND headers.subscription_id = input.subscription_id AND input.article_number IS NOT NULL`,
    articles.map(({ subscriptionId, messageId, articleNumber }) => [
      subscriptionId,
      messageId,
      articleNumber,
    ]),
  );
}
