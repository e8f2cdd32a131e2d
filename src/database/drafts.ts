import type { Failure } from '../primitives/AppError';
import type { ArticleKey } from './bodies';
import type { Sql, SqlParameter } from './Database';
import { requireFirstRow } from './statements';

export interface DraftImage {
  /** The JPEG file in `documentFiles`. Each picked image gets a new path. */
  path: string;
  width: number;
  height: number;
  byteCount: number;
}

/** What Compose edits and saves. */
export interface DraftContent {
  id: string;
  serverId: string;
  groups: string[];
  followupTo: string[];
  references: string[];
  replyTo: string;
  subject: string;
  body: string;
  image: DraftImage | null;
}

export interface Draft extends DraftContent {
  state: 'editing' | 'sending' | 'failed' | 'sent';
  failure: Failure | null;
  messageId: string | null;
  /** Null until an article has been transmitted under `messageId`. */
  transmittedHash: string | null;
  updatedAt: number;
}

type JsonField = 'groups' | 'followupTo' | 'references' | 'image' | 'failure';
type DraftRow = Omit<Draft, JsonField> & Record<JsonField, string>;

const IS_EDITABLE = "state IN ('editing', 'failed')";

async function queryDrafts(sql: Sql, condition: string, parameters: SqlParameter[] = []) {
  const rows = await sql.runQuery<DraftRow>(
    `SELECT id, server_id AS serverId, group_names AS "groups", followup_to AS followupTo,
       reference_ids AS "references", reply_to AS replyTo, subject, body, state,
       coalesce(image, 'null') AS image, coalesce(failure, 'null') AS failure,
       message_id AS messageId, transmitted_hash AS transmittedHash, updated_at AS updatedAt
     FROM drafts WHERE ${condition} ORDER BY updated_at DESC`,
    parameters,
  );
  return rows.map((row): Draft => ({
    ...row,
    groups: JSON.parse(row.groups),
    followupTo: JSON.parse(row.followupTo),
    references: JSON.parse(row.references),
    image: JSON.parse(row.image),
    failure: JSON.parse(row.failure),
  }));
}

export async function getDraft(sql: Sql, draftId: string): Promise<Draft> {
  return requireFirstRow(await queryDrafts(sql, 'id = ?', [draftId]), `Draft ${draftId}`);
}

export async function getEditableDraft(sql: Sql, draftId: string): Promise<Draft> {
  const drafts = await queryDrafts(sql, `id = ? AND ${IS_EDITABLE}`, [draftId]);
  return requireFirstRow(drafts, `Editable draft ${draftId}`);
}

/** Returns the drafts of every server, most recently changed first. */
export function listUnsentDrafts(sql: Sql): Promise<Draft[]> {
  return queryDrafts(sql, "state != 'sent'");
}

/** Returns the draft that was posted as the article, if this app posted it. */
export async function findSentDraft(sql: Sql, { serverId, messageId }: ArticleKey) {
  const condition = "state = 'sent' AND server_id = ? AND message_id = ?";
  const [draft] = await queryDrafts(sql, condition, [serverId, messageId]);
  return draft;
}

/** Inserts or updates the content. A draft that is being sent, or was sent, stays as it is. */
export async function upsertDraft(sql: Sql, draft: DraftContent): Promise<void> {
  await sql.runQuery(
    `INSERT INTO drafts (id, server_id, group_names, followup_to, reference_ids, reply_to, subject,
       body, image, updated_at, state)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 'editing')
     ON CONFLICT (id) DO UPDATE SET group_names = excluded.group_names,
       followup_to = excluded.followup_to, reply_to = excluded.reply_to, subject = excluded.subject,
       body = excluded.body, image = excluded.image, updated_at = excluded.updated_at
     WHERE ${IS_EDITABLE}`,
    [
      draft.id,
      draft.serverId,
      JSON.stringify(draft.groups),
      JSON.stringify(draft.followupTo),
      JSON.stringify(draft.references),
      draft.replyTo,
      draft.subject,
      draft.body,
      draft.image && JSON.stringify(draft.image),
      Date.now(),
    ],
  );
}

/**
 * Returns the draft's Message-ID, which is `newMessageId` unless an earlier attempt assigned one.
 * Of two concurrent calls, the second throws.
 */
export async function markDraftSending(sql: Sql, draftId: string, newMessageId: string) {
  const rows = await sql.runQuery<{ messageId: string }>(
    `UPDATE drafts SET state = 'sending', failure = NULL, message_id = coalesce(message_id, ?)
     WHERE id = ? AND ${IS_EDITABLE} RETURNING message_id AS messageId`,
    [newMessageId, draftId],
  );
  return requireFirstRow(rows, `Editable draft ${draftId}`).messageId;
}

export async function markDraftSent(sql: Sql, draftId: string, messageId: string): Promise<void> {
  await sql.runQuery(
    "UPDATE drafts SET state = 'sent', image = NULL, message_id = ?, updated_at = ? WHERE id = ?",
    [messageId, Date.now(), draftId],
  );
}

export async function markDraftFailed(sql: Sql, draftId: string, failure: Failure): Promise<void> {
  await sql.runQuery("UPDATE drafts SET state = 'failed', failure = ? WHERE id = ?", [
    JSON.stringify(failure),
    draftId,
  ]);
}

/** At launch, a draft in the sending state belongs to a process that no longer exists. */
export async function failInterruptedDrafts(sql: Sql): Promise<void> {
  const failure: Failure = { code: 'cancelled', detail: '' };
  await sql.runQuery("UPDATE drafts SET state = 'failed', failure = ? WHERE state = 'sending'", [
    JSON.stringify(failure),
  ]);
}

/** Once different contents have been transmitted, the stored hash is '', which matches none. */
export async function recordTransmission(sql: Sql, draftId: string, contentHash: string) {
  await sql.runQuery(
    "UPDATE drafts SET transmitted_hash = iif(transmitted_hash != ?, '', ?) WHERE id = ?",
    [contentHash, contentHash, draftId],
  );
}

/** Makes the next attempt a new article. */
export async function clearMessageId(sql: Sql, draftId: string): Promise<void> {
  await sql.runQuery('UPDATE drafts SET message_id = NULL, transmitted_hash = NULL WHERE id = ?', [
    draftId,
  ]);
}

export async function deleteDraft(sql: Sql, draftId: string): Promise<void> {
  await sql.runQuery('DELETE FROM drafts WHERE id = ?', [draftId]);
}
