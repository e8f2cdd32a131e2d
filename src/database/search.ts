import type { DecodeOptions } from '../mime/decodeArticle';
import type { NumberRange } from '../primitives/numberRange';
import type { Sql } from './Database';
import { JSON_LIST, runWithRows } from './statements';

export const MAX_BATCH_HEADER_COUNT = 5000;
export const MAX_BATCH_BODY_COUNT = 200;
export const MAX_BATCH_BYTE_COUNT = 512 * 1024;

export interface SearchMatch {
  headerId: number;
  messageId: string;
  date: number;
}

export interface MatchCriteria {
  /** The output of normalizeSearchText. */
  pattern: string;
  minDate: number;
  limit: number;
}

/** A range of body ids, and those in it that have no row in body_texts. */
export interface BodyBatch extends NumberRange {
  undecodedIds: number[];
}

/** Returns the id range of the next headers below `upperId`. */
export async function findHeaderBatch(sql: Sql, upperId: number): Promise<NumberRange | undefined> {
  const [range] = await sql.runQuery<NumberRange>(
    `SELECT id - ${MAX_BATCH_HEADER_COUNT - 1} AS low, id AS high
     FROM headers WHERE id < ? ORDER BY id DESC LIMIT 1`,
    [upperId],
  );
  return range;
}

/** Returns the next bodies below `upperId`. A body above MAX_BATCH_BYTE_COUNT is a batch alone. */
export async function findBodyBatch(sql: Sql, upperId: number): Promise<BodyBatch | undefined> {
  // length() reads the size of a BLOB without reading its content.
  const bodies = await sql.runQuery<{ id: number; isDecoded: number }>(
    `SELECT id, id IN (SELECT body_id FROM body_texts) AS isDecoded FROM (
       SELECT id, byte_count, sum(byte_count) OVER (ORDER BY id DESC) AS total_byte_count FROM (
         SELECT id, length(raw_bytes) AS byte_count FROM bodies
         WHERE id < ? ORDER BY id DESC LIMIT ${MAX_BATCH_BODY_COUNT}))
     WHERE total_byte_count <= max(byte_count, ${MAX_BATCH_BYTE_COUNT}) ORDER BY id`,
    [upperId],
  );
  const [lowestBody] = bodies;
  const undecodedIds = bodies.filter((body) => !body.isDecoded).map((body) => body.id);
  return lowestBody && { low: lowestBody.id, high: upperId - 1, undecodedIds };
}

const BODY_HEADERS = `bodies CROSS JOIN headers USING (message_id)
  CROSS JOIN subscriptions
    ON subscriptions.id = subscription_id AND subscriptions.server_id = bodies.server_id`;

/** A stored body with the charset settings that decode it. */
export interface EncodedBody extends DecodeOptions {
  bodyId: number;
  rawBytes: Uint8Array;
}

/** Takes the charset from one group that carries the body, preferring one with an override. */
export function listEncodedBodies(sql: Sql, bodyIds: number[]): Promise<EncodedBody[]> {
  return sql.runQuery(
    `SELECT bodies.id AS bodyId, raw_bytes AS rawBytes, forced_charset AS forcedCharset,
       max(charset_override) AS charsetOverride,
       (SELECT default_charset FROM servers WHERE id = bodies.server_id) AS defaultCharset
     FROM ${BODY_HEADERS} WHERE bodies.id IN ${JSON_LIST} GROUP BY bodies.id`,
    [JSON.stringify(bodyIds)],
  );
}

export function insertBodyTexts(sql: Sql, rows: [bodyId: number, searchText: string][]) {
  return runWithRows(
    sql,
    (rowQuery) => `INSERT OR REPLACE INTO body_texts (body_id, search_text) ${rowQuery}`,
    rows,
  );
}

/** Returns the newest unfiltered rows of `source`, one copy of each crosspost. */
function queryMatches(sql: Sql, source: string, range: NumberRange, criteria: MatchCriteria) {
  return sql.runQuery<SearchMatch>(
    `WITH input (low_id, high_id, pattern) AS (VALUES (?, ?, ?))
     SELECT min(headers.id) AS headerId, message_id AS messageId, date
     FROM input CROSS JOIN ${source} AND NOT is_filtered AND date >= ?
     GROUP BY +message_id ORDER BY date DESC, headerId DESC LIMIT ?`,
    [range.low, range.high, criteria.pattern, criteria.minDate, criteria.limit],
  );
}

/** Searches the subjects and senders of the headers whose ids are in `range`. */
export function listHeaderMatches(sql: Sql, range: NumberRange, criteria: MatchCriteria) {
  const source = `headers WHERE id BETWEEN low_id AND high_id
    AND (instr(search_subject, pattern) OR instr(search_sender, pattern))`;
  return queryMatches(sql, source, range, criteria);
}

/** Searches the decoded texts of the bodies whose ids are in `range`. */
export function listBodyMatches(sql: Sql, range: NumberRange, criteria: MatchCriteria) {
  const source = `body_texts CROSS JOIN ${BODY_HEADERS}
    WHERE body_id BETWEEN low_id AND high_id AND instr(search_text, pattern) AND bodies.id = body_id`;
  return queryMatches(sql, source, range, criteria);
}
