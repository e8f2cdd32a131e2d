import type { Database } from '../database/Database';
import {
  findBodyBatch,
  findHeaderBatch,
  listBodyMatches,
  listHeaderMatches,
  type MatchCriteria,
  type SearchMatch,
} from '../database/search';
import { collapseWhitespace } from '../primitives/collapseWhitespace';
import { normalizeSearchText } from '../primitives/normalizeSearchText';
import { cacheBodyTexts } from './cacheBodyTexts';

export interface SearchOptions {
  searchText: string;
  /** The maximum number of results. The newest are kept. */
  limit: number;
  /** Aborting ends the search after the current batch, with the results found so far. */
  signal?: AbortSignal;
  /** Called with the results so far after each batch that had a match. */
  onProgress?(headerIds: number[]): void;
}

/** Returns the newest `limit` articles of `matches`, each under the copy that was found first. */
function selectNewestMatches(matches: SearchMatch[], limit: number): SearchMatch[] {
  const matchesByMessageId = new Map<string, SearchMatch>();
  for (const match of matches) {
    if (!matchesByMessageId.has(match.messageId)) matchesByMessageId.set(match.messageId, match);
  }
  return [...matchesByMessageId.values()]
    .sort((first, second) => second.date - first.date || second.headerId - first.headerId)
    .slice(0, limit);
}

/**
 * Searches the subjects and senders of every group, then the stored bodies, and returns header ids,
 * newest first. Each batch is a task of its own in the database queue, so other queries interleave.
 */
export async function searchArticles(
  database: Database,
  options: SearchOptions,
): Promise<number[]> {
  const { searchText, limit, signal, onProgress } = options;
  const headerPattern = normalizeSearchText(searchText.trim());
  // Body texts are stored as one line, so that a phrase matches across a line break.
  const bodyPattern = collapseWhitespace(headerPattern);
  if (bodyPattern === '') return [];

  let matches: SearchMatch[] = [];
  const getHeaderIds = () => matches.map((match) => match.headerId);

  function getCriteria(pattern: string): MatchCriteria {
    return { pattern, limit, minDate: matches[limit - 1]?.date ?? Number.MIN_SAFE_INTEGER };
  }

  function addMatches(newMatches: SearchMatch[]): void {
    if (newMatches.length === 0 || signal?.aborted) return;
    matches = selectNewestMatches([...matches, ...newMatches], limit);
    onProgress?.(getHeaderIds());
  }

  let headerBatch = await findHeaderBatch(database, Number.MAX_SAFE_INTEGER);
  while (headerBatch && !signal?.aborted) {
    addMatches(await listHeaderMatches(database, headerBatch, getCriteria(headerPattern)));
    headerBatch = await findHeaderBatch(database, headerBatch.low);
  }

  let bodyBatch = await findBodyBatch(database, Number.MAX_SAFE_INTEGER);
  while (bodyBatch && !signal?.aborted) {
    await cacheBodyTexts(database, bodyBatch.undecodedIds, signal);
    addMatches(await listBodyMatches(database, bodyBatch, getCriteria(bodyPattern)));
    bodyBatch = await findBodyBatch(database, bodyBatch.low);
  }
  return getHeaderIds();
}
