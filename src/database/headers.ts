import { flattenThread } from '../threading/flattenThread';
import type { Sql, SqlParameter, StoredRow } from './Database';
import { JSON_LIST, queryValues, requireFirstRow } from './statements';

export type BodyState = 'none' | 'loaded' | 'missing' | 'error';

export interface ArticleHeader {
  id: number;
  subscriptionId: number;
  serverId: string;
  groupName: string;
  articleNumber: number | null;
  messageId: string;
  subject: string;
  fromName: string;
  fromAddress: string;
  date: number;
  byteCount: number;
  lineCount: number;
  rootId: number;
  parentId: number | null;
  depth: number;
  isRead: boolean;
  isFavourite: boolean;
  isFiltered: boolean;
  /** Sent from this app, or bearing the server's from-address. */
  isOwn: boolean;
  bodyState: BodyState;
}

/** Selects headers with `clauses`, the part of the statement from WHERE onwards. */
export async function queryHeaders(
  sql: Sql,
  clauses: string,
  parameters: SqlParameter[],
): Promise<ArticleHeader[]> {
  const rows = await sql.runQuery<StoredRow<ArticleHeader>>(
    `SELECT headers.id, subscription_id AS subscriptionId, server_id AS serverId,
       name AS groupName, article_number AS articleNumber, message_id AS messageId, subject,
       from_name AS fromName, from_address AS fromAddress, date, byte_count AS byteCount,
       line_count AS lineCount, root_id AS rootId, parent_id AS parentId, depth,
       is_read AS isRead, is_favourite AS isFavourite, is_filtered AS isFiltered, is_own AS isOwn,
       iif(EXISTS (SELECT 1 FROM bodies WHERE bodies.server_id = subscriptions.server_id
                     AND bodies.message_id = headers.message_id), 'loaded', body_state) AS bodyState
     FROM headers JOIN subscriptions ON subscriptions.id = subscription_id
     ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    isRead: row.isRead === 1,
    isFavourite: row.isFavourite === 1,
    isFiltered: row.isFiltered === 1,
    isOwn: row.isOwn === 1,
  }));
}

export function listHeadersById(sql: Sql, headerIds: number[]): Promise<ArticleHeader[]> {
  return queryHeaders(sql, `WHERE headers.id IN ${JSON_LIST}`, [JSON.stringify(headerIds)]);
}

export async function getHeader(sql: Sql, headerId: number): Promise<ArticleHeader> {
  return requireFirstRow(await listHeadersById(sql, [headerId]), `Header ${headerId}`);
}

/** Returns every copy of the articles: one per subscribed group that carries it. */
export function listHeadersByMessageId(sql: Sql, messageIds: string[]): Promise<ArticleHeader[]> {
  return queryHeaders(sql, `WHERE message_id IN ${JSON_LIST}`, [JSON.stringify(messageIds)]);
}

/** Returns the whole thread in display order, filtered headers included. */
export async function listThreadHeaders(sql: Sql, rootId: number): Promise<ArticleHeader[]> {
  const childrenByParentId = new Map<number | null, ArticleHeader[]>();
  for (const header of await queryHeaders(sql, 'WHERE root_id = ?', [rootId])) {
    const siblings = childrenByParentId.get(header.parentId);
    if (siblings) siblings.push(header);
    else childrenByParentId.set(header.parentId, [header]);
  }
  const root = childrenByParentId.get(null)?.[0];
  return root ? flattenThread(root, ({ id }) => childrenByParentId.get(id) ?? []) : [];
}

export function splitReferenceIds(referenceIds: string): string[] {
  return referenceIds === '' ? [] : referenceIds.split(' ');
}

/** References can run to kilobytes, so ArticleHeader leaves them out. */
export async function getHeaderReferences(sql: Sql, headerId: number): Promise<string[]> {
  const values = await queryValues<string>(
    sql,
    'SELECT reference_ids AS value FROM headers WHERE id = ?',
    [headerId],
  );
  return splitReferenceIds(requireFirstRow(values, `Header ${headerId}`));
}
