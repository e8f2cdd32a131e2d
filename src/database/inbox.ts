import { MEGABYTE } from '../primitives/limits';
import type { Sql, StoredRow } from './Database';
import { BODY_STATE, queryHeaders } from './headers';
import { queryNumber } from './statements';

/** The flat lists that span every server. */
export type InboxListKind = 'replies' | 'favourites' | 'sent';

/** A draft that the server accepted and whose article is not in the cache. */
export interface SentDraft {
  id: string;
  groupNames: string[];
  subject: string;
  body: string;
  fromName: string;
  fromAddress: string;
  date: number;
  /** True while a refresh can still bring the article, as in a moderated group. */
  isPending: boolean;
}

const MAX_PREFETCH_COUNT = 200;
const MAX_PREFETCH_ARTICLE_BYTES = 1 * MEGABYTE;

/** A header's parent is its nearest cached ancestor, so only References proves a direct reply. */
const IS_DIRECT_REPLY = 'substr(reply.reference_ids, -length(own.message_id)) = own.message_id';
const REPLY_COLUMNS = 'reply.id, reply.message_id, reply.is_read';
const IS_LISTED_REPLY = 'NOT reply.is_own AND NOT reply.is_filtered';

/**
 * Replies whose parent is cached in their group, then those whose parent is not. CROSS JOIN starts
 * both from the user's own articles, so the cost is independent of the number of cached headers.
 */
const REPLY_ROWS = `(
  SELECT ${REPLY_COLUMNS}
  FROM headers AS own INDEXED BY own_headers
    CROSS JOIN headers AS reply ON reply.root_id = own.root_id AND reply.parent_id = own.id
  WHERE own.is_own AND ${IS_LISTED_REPLY} AND (reply.is_subject_only_reply OR ${IS_DIRECT_REPLY})
  UNION ALL
  SELECT ${REPLY_COLUMNS}
  FROM (SELECT message_id FROM headers INDEXED BY own_headers WHERE is_own
        UNION ALL SELECT message_id FROM drafts) AS own
    CROSS JOIN unresolved_references AS reference ON reference.message_id = own.message_id
    CROSS JOIN headers AS reply ON reply.id = reference.header_id
  WHERE ${IS_LISTED_REPLY} AND ${IS_DIRECT_REPLY})`;

// Without INDEXED BY, SQLite serves GROUP BY message_id by scanning every header in that order.
const LIST_SOURCES: Record<InboxListKind, string> = {
  replies: REPLY_ROWS,
  favourites: 'headers INDEXED BY favourite_headers WHERE is_favourite',
  sent: 'headers INDEXED BY own_headers WHERE is_own',
};

/** Returns the condition that selects the list's headers, one copy of each crosspost. */
export function getInboxCondition(kind: InboxListKind): string {
  return `headers.id IN (SELECT min(id) FROM ${LIST_SOURCES[kind]} GROUP BY message_id)`;
}

export function countUnreadReplies(sql: Sql): Promise<number> {
  // With min(), SQLite takes is_read from the same row: the copy that the list shows.
  return queryNumber(
    sql,
    `SELECT count(*) FILTER (WHERE NOT is_read) AS value
     FROM (SELECT min(id), is_read FROM ${REPLY_ROWS} GROUP BY message_id)`,
  );
}

/** Returns the list's newest articles on `serverId` whose bodies are worth fetching for an excerpt. */
export async function listPrefetchMessageIds(sql: Sql, kind: InboxListKind, serverId: string) {
  const headers = await queryHeaders(
    sql,
    // The unary plus keeps SQLite from starting at the server and visiting all of its headers.
    `WHERE ${getInboxCondition(kind)} AND +server_id = ? AND ${BODY_STATE} = 'none'
       AND byte_count <= ${MAX_PREFETCH_ARTICLE_BYTES}
     ORDER BY date DESC LIMIT ${MAX_PREFETCH_COUNT}`,
    [serverId],
  );
  return headers.map((header) => header.messageId);
}

/** Returns the newest first. */
export async function listSentDrafts(sql: Sql): Promise<SentDraft[]> {
  type SentDraftRow = StoredRow<Omit<SentDraft, 'groupNames'>> & { groupNames: string };
  const rows = await sql.runQuery<SentDraftRow>(
    `SELECT drafts.id, group_names AS groupNames, subject, body, poster_name AS fromName,
       poster_email AS fromAddress, updated_at AS date,
       EXISTS (SELECT 1 FROM subscriptions WHERE subscriptions.server_id = drafts.server_id
                 AND subscriptions.name IN (SELECT value FROM json_each(group_names)))
         AS isPending
     FROM drafts JOIN servers ON servers.id = server_id
     WHERE state = 'sent'
       AND NOT EXISTS (SELECT 1 FROM headers WHERE headers.message_id = drafts.message_id)
     ORDER BY updated_at DESC`,
  );
  return rows.map((row) => ({
    ...row,
    groupNames: JSON.parse(row.groupNames) as string[],
    isPending: row.isPending === 1,
  }));
}
