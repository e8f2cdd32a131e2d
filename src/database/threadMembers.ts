import { groupByKey } from '../primitives/groupByKey';
import { isSubjectOnlyReply, type ThreadableHeader } from '../threading/createThreadTrees';
import { normalizeSubject } from '../threading/normalizeSubject';
import type { ThreadLink } from '../threading/ThreadLinker';
import type { Sql } from './Database';
import { splitReferenceIds } from './headers';
import { JSON_LIST, queryValues, runWithRows } from './statements';

export type GroupHeader = ThreadableHeader & { subscriptionId: number };

export type ThreadMember = ThreadLink & GroupHeader;

const LINK_COLUMNS = `id, subscription_id AS subscriptionId, message_id AS messageId,
  root_id AS rootId, parent_id AS parentId, depth`;

/** Returns the link of every stored copy of the articles, in any group. */
export async function listThreadLinks(sql: Sql, messageIds: string[]) {
  if (messageIds.length === 0) return [];
  return sql.runQuery<ThreadLink & { subscriptionId: number }>(
    `SELECT ${LINK_COLUMNS} FROM headers WHERE message_id IN ${JSON_LIST}`,
    [JSON.stringify(messageIds)],
  );
}

/** `condition` has one parameter, which receives `ids` as a JSON list. */
async function queryMembers(sql: Sql, condition: string, ids: number[]): Promise<ThreadMember[]> {
  if (ids.length === 0) return [];
  const rows = await sql.runQuery<Omit<ThreadMember, 'references'> & { referenceIds: string }>(
    `SELECT ${LINK_COLUMNS}, subject, date, reference_ids AS referenceIds
     FROM headers WHERE ${condition}`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => Object.assign(row, { references: splitReferenceIds(row.referenceIds) }));
}

export function listThreadMembers(sql: Sql, rootIds: number[]): Promise<ThreadMember[]> {
  return queryMembers(sql, `root_id IN ${JSON_LIST}`, rootIds);
}

const IS_CYCLE_ROOT = `root.reference_ids != '' AND EXISTS (
  SELECT 1 FROM headers AS reply WHERE reply.root_id = root.id AND reply.id != root.id
    AND instr(root.reference_ids, reply.message_id))`;

/**
 * Loads the headers that move when those of `headerIds` get new parents: they and their descendants.
 * A root that was chosen to break a reference cycle can then get a parent too.
 */
export function listSubtreeMembers(sql: Sql, headerIds: number[]): Promise<ThreadMember[]> {
  const subtreeQuery = `
    WITH RECURSIVE
      moved AS (SELECT id, root_id FROM headers WHERE id IN ${JSON_LIST}),
      subtree AS (
        SELECT id, root_id FROM moved
        UNION
        SELECT id, root_id FROM headers AS root
        WHERE id IN (SELECT root_id FROM moved WHERE id != root_id) AND ${IS_CYCLE_ROOT}
        UNION
        SELECT reply.id, reply.root_id FROM subtree CROSS JOIN headers AS reply
          ON reply.root_id = subtree.root_id AND reply.parent_id = subtree.id)
    SELECT id FROM subtree`;
  return queryMembers(sql, `id IN (${subtreeQuery})`, headerIds);
}

/** Returns a JSON array of the distinct pairs of subscription id and subject key. */
function formatSubjectKeys(headers: GroupHeader[]): string {
  const groups = [...groupByKey(headers, (header) => header.subscriptionId)];
  const pairs = groups.flatMap(([subscriptionId, groupHeaders]) => {
    const subjects = new Set(groupHeaders.map((header) => header.subject));
    return [...subjects].map((subject) => [subscriptionId, normalizeSubject(subject)]);
  });
  return JSON.stringify(pairs);
}

/** Finds the threads that share a subject with `headers` and involve a subject-only reply. */
function listRootIdsBySubject(sql: Sql, headers: GroupHeader[]): Promise<number[]> {
  return queryValues(
    sql,
    `WITH subjects (subscription_id, subject_key) AS (
       SELECT value ->> 0, value ->> 1 FROM json_each(?)
       UNION
       SELECT subscription_id, subject_key
       FROM json_each(?) CROSS JOIN headers INDEXED BY subject_only_replies
       WHERE is_subject_only_reply AND subscription_id = value ->> 0 AND subject_key = value ->> 1)
     SELECT id AS value FROM subjects CROSS JOIN headers INDEXED BY roots_by_subject
       USING (subscription_id, subject_key)
     WHERE parent_id IS NULL`,
    [formatSubjectKeys(headers.filter(isSubjectOnlyReply)), formatSubjectKeys(headers)],
  );
}

/**
 * Extends `members` with the threads that can gain or lose a subject-only reply because of them or
 * of `newHeaders`. The result is every stored header whose position can change.
 */
export async function includeSubjectMatches(
  sql: Sql,
  members: ThreadMember[],
  newHeaders: GroupHeader[],
): Promise<ThreadMember[]> {
  const rootIds = new Set(await listRootIdsBySubject(sql, [...members, ...newHeaders]));
  return [
    ...members.filter(({ rootId }) => !rootIds.has(rootId)),
    ...(await listThreadMembers(sql, [...rootIds])),
  ];
}

export function updateThreadLinks(sql: Sql, links: ThreadLink[]): Promise<void> {
  return runWithRows(
    sql,
    (rowQuery) => `
      WITH input (id, root_id, parent_id, depth) AS (${rowQuery})
      UPDATE headers SET root_id = input.root_id, parent_id = input.parent_id, depth = input.depth
      FROM input WHERE headers.id = input.id`,
    links.map(({ id, rootId, parentId, depth }) => [id, rootId, parentId, depth]),
  );
}
