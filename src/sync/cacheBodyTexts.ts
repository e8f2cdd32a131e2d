import type { Database } from '../database/Database';
import { insertBodyTexts, listEncodedBodies, type EncodedBody } from '../database/search';
import { decodeArticle } from '../mime/decodeArticle';
import { getPlainText } from '../mime/getPlainText';
import { collapseWhitespace } from '../primitives/collapseWhitespace';
import { normalizeSearchText } from '../primitives/normalizeSearchText';
import { splitIntoBatches } from '../primitives/splitIntoBatches';

const MAX_TRANSACTION_BODY_COUNT = 20;

function createSearchText(body: EncodedBody): string {
  try {
    const text = getPlainText(decodeArticle(body.rawBytes, body));
    return collapseWhitespace(normalizeSearchText(text));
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
      const bodies = await listEncodedBodies(sql, batchIds);
      await insertBodyTexts(
        sql,
        bodies.map((body) => [body.bodyId, createSearchText(body)]),
      );
    });
  }
}
