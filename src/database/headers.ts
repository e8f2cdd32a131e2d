import { groupByKey } from '../primitives/groupByKey';
import { flattenThread } from '../threading/flattenThread';
import type { Sql, SqlParameter } from './Database';
import { JSON_LIST, queryJsonValues, queryValues, requireFirstRow } from './statements';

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

const formatJsonBoolean = (column: string) => `json(iif(${column}, 'true', 'false'))`;

/** The value of `bodyState`, for the clauses of queryHeaders. */
export const BODY_STATE = `iif(
  EXISTS (SELECT 1 FROM bodies WHERE bodies.server_id = subscriptions.server_id
            AND bodies.message_id = headers.message_id),
  'loaded', body_state)`;

const HEADER_OBJECT = `json_object(
  'id', headers.id, 'subscriptionId', subscription_id, 'serverId', server_id, 'groupName', name,
  'articleNumber', article_number, 'messageId', message_id, 'subject', subject,
  'fromName', from_name, 'fromAddress', from_address, 'date', date, 'byteCount', byte_count,
  'lineCount', line_count, 'rootId', root_id, 'parentId', parent_id, 'depth', depth,
  'isRead', ${formatJsonBoolean('is_read')},
  'isFavourite', ${formatJsonBoolean('is_favourite')},
  'isFiltered', ${formatJsonBoolean('is_filtered')},
  'isOwn', ${formatJsonBoolean('is_own')},
  'bodyState', ${BODY_STATE})`;

/** Selects headers with `clauses`, the part of the statement from WHERE onwards. */
export function queryHeaders(
  sql: Sql,
  clauses: string,
  parameters: SqlParameter[],
): Promise<ArticleHeader[]> {
  return queryJsonValues(
    sql,
    `SELECT ${HEADER_OBJECT} AS value
     FROM headers JOIN subscriptions ON subscriptions.id = subscription_id ${clauses}`,
    parameters,
  );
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
  const headers = await queryHeaders(sql, 'WHERE root_id = ?', [rootId]);
  const childrenByParentId = groupByKey(headers, ({ parentId }) => parentId);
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
