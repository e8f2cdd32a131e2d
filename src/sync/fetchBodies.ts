import { insertBody, listStoredMessageIds, setBodyState } from '../database/bodies';
import type { Sql } from '../database/Database';
import { fetchArticles, type ArticleResult } from '../nntp/fetchArticles';
import type { AppError } from '../primitives/AppError';
import { MEGABYTE } from '../primitives/limits';
import type { ConnectionRole } from './ConnectionPool';
import type { Services } from './services';
import { writeInBatches } from './writeInBatches';

const BATCH_ARTICLE_COUNT = 50;
const BATCH_BYTE_COUNT = 4 * MEGABYTE;

export interface FetchBodiesOptions {
  role: ConnectionRole;
  signal?: AbortSignal;
  /** Called after each transaction with the Message-IDs whose body or failure it stored. */
  onBatchStored?(messageIds: string[]): void | Promise<void>;
}

function isBatchFull(results: ArticleResult[]): boolean {
  let byteCount = 0;
  for (const result of results) if (result.isFetched) byteCount += result.rawBytes.length;
  return results.length >= BATCH_ARTICLE_COUNT || byteCount >= BATCH_BYTE_COUNT;
}

function storeResult(sql: Sql, serverId: string, result: ArticleResult): Promise<void> {
  const key = { serverId, messageId: result.messageId };
  if (result.isFetched) return insertBody(sql, key, result.rawBytes);
  return setBodyState(sql, key, result.error.code === 'noSuchArticle' ? 'missing' : 'error');
}

/**
 * Fetches, in one round trip, the bodies that are not stored yet. Returns the error of each article
 * that the server refused, by Message-ID. What arrived before a connection error is kept.
 */
export async function fetchBodies(
  { database, connections }: Services,
  serverId: string,
  messageIds: string[],
  { role, signal, onBatchStored }: FetchBodiesOptions,
): Promise<Map<string, AppError>> {
  const client = connections.getClient(serverId, role);
  const storedIds = new Set(await listStoredMessageIds(database, serverId, messageIds));
  const unstoredIds = messageIds.filter((messageId) => !storedIds.has(messageId));
  const errors = new Map<string, AppError>();
  await writeInBatches<ArticleResult>({
    isBatchFull,
    produceItems: (addResult) => fetchArticles(client, unstoredIds, addResult, signal),
    async writeBatch(results) {
      await database.runTransaction(async (sql) => {
        for (const result of results) await storeResult(sql, serverId, result);
      });
      for (const result of results) {
        if (!result.isFetched) errors.set(result.messageId, result.error);
      }
      await onBatchStored?.(results.map((result) => result.messageId));
    },
  });
  return errors;
}
