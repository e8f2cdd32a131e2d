import { isSubjectOnlyReply, type ThreadableHeader } from '../threading/buildThreads';
import { normalizeSubject } from '../threading/normalizeSubject';
import type { Sql } from './Database';
import { splitReferenceIds } from './headers';
import { JSON_LIST, queryValues, runWithRows } from './statements';

/** Where a stored header is in its thread. The ids are row ids. */
export interface ThreadLink {
  id: number;
  messageId: string;
  rootId: number;
  parentId: number | null;
  depth: number;
}

export type ThreadMember = ThreadLink & ThreadableHeader;

const LINK_COLUMNS = 'id, message_id AS messageId, root_id AS rootId, parent_id AS parentId, depth';

export async function listThreadLinks(
  sql: Sql,
  subscriptionId: number,
  messageIds: string[],
): Promise<ThreadLink[]> {
  if (messageIds.length === 0) return [];
  // The unary plus stops SQLite from scanning the whole group through headers_by_date.
  return sql.runQuery<ThreadLink>(
    `SELECT ${LINK_COLUMNS} FROM headers WHERE message_id IN ${JSON_LIST} AND +subscription_id = ?`,
    [JSON.stringify(messageIds), subscriptionId],
  );
}

async function listMembers(sql: Sql, rootIds: number[]): Promise<ThreadMember[]> {
  if (rootIds.length === 0) return [];
  const rows = await sql.runQuery<Omit<ThreadMember, 'references'> & { referenceIds: string }>(
    `SELECT ${LINK_COLUMNS}, subject, date, reference_ids AS referenceIds
     FROM headers WHERE root_id IN ${JSON_LIST}`,
    [JSON.stringify(rootIds)],
  );
  return rows.map((row) => ({ ...row, references: splitReferenceIds(row.referenceIds) }));
}

/** Finds the threads that share a subject with `headers` and involve a subject-only reply. */
function listRootIdsBySubject(sql: Sql, subscriptionId: number, headers: ThreadableHeader[]) {
  const formatSubjectKeys = (selectedHeaders: ThreadableHeader[]) => {
    const subjects = new Set(selectedHeaders.map((header) => header.subject));
    return JSON.stringify([...subjects].map(normalizeSubject));
  };
  return queryValues<number>(
    sql,
    `SELECT id AS value FROM headers INDEXED BY roots_by_subject
     WHERE parent_id IS NULL AND subscription_id = ? AND subject_key IN (
       SELECT value FROM json_each(?)
       UNION
       SELECT subject_key FROM headers INDEXED BY subject_only_replies
       WHERE is_subject_only_reply AND subscription_id = ? AND subject_key IN ${JSON_LIST})`,
    [
      subscriptionId,
      formatSubjectKeys(headers.filter(isSubjectOnlyReply)),
      subscriptionId,
      formatSubjectKeys(headers),
    ],
  );
}

/**
 * Loads every stored header whose position can change: the threads of `changedRootIds`, and those
 * that can gain or lose a subject-only reply because of them or of `newHeaders`.
 */
export async function listAffectedMembers(
  sql: Sql,
  subscriptionId: number,
  changedRootIds: number[],
  newHeaders: ThreadableHeader[],
): Promise<ThreadMember[]> {
  const members = await listMembers(sql, changedRootIds);
  const loadedRootIds = new Set(changedRootIds);
  const rootIds = await listRootIdsBySubject(sql, subscriptionId, [...members, ...newHeaders]);
  const otherRootIds = rootIds.filter((rootId) => !loadedRootIds.has(rootId));
  return [...members, ...(await listMembers(sql, otherRootIds))];
}

export function updateThreadLinks(sql: Sql, links: ThreadLink[]): Promise<void> {
  return runWithRows(
    sql,
    (values) => `
      WITH input (id, root_id, parent_id, depth) AS (${values})
      UPDATE headers SET root_id = input.root_id, parent_id = input.parent_id, depth = input.depth
      FROM input WHERE headers.id = input.id`,
    links.map(({ id, rootId, parentId, depth }) => [id, rootId, parentId, depth]),
  );
}
