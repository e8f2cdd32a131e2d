import type { Database, Sql } from '../database/Database';
import { insertBodyTexts, listBodyLocators } from '../database/search';
import { getPlainText } from '../mime/getPlainText';
import { collapseWhitespace } from '../primitives/collapseWhitespace';
import { normalizeSearchText } from '../primitives/normalizeSearchText';
import { splitIntoBatches } from '../primitives/splitIntoBatches';
import { readArticle, type ArticleLocator } from './readArticle';

const MAX_TRANSACTION_BODY_COUNT = 20;

async function readSearchText(sql: Sql, locator: ArticleLocator): Promise<string> {
  try {
    const result = await readArticle(sql, locator);
    return result ? collapseWhitespace(normalizeSearchText(getPlainText(result.article))) : '';
  } catch {
    // An undecodable body matches nothing. Its empty text keeps later searches from retrying it.
    return '';
  }
}

/** Decodes bodies and stores their text for search, until `signal` is aborted. */
export async function cacheBodyTexts(database: Database, bodyIds: number[], signal?: AbortSignal) {
  for (const batchIds of splitIntoBatches(bodyIds, MAX_TRANSACTION_BODY_COUNT)) {
    if (signal?.aborted) return;
    // The transaction keeps a charset change from falling between decoding and storing.
    await database.runTransaction(async (sql) => {
      const rows: [number, string][] = [];
      for (const locator of await listBodyLocators(sql, batchIds)) {
        rows.push([locator.bodyId, await readSearchText(sql, locator)]);
      }
      await insertBodyTexts(sql, rows);
    });
  }
}
