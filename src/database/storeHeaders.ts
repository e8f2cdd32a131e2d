import { isSubjectOnlyReply, type ThreadableHeader } from '../threading/buildThreads';
import { updateArticleNumbers } from './articleNumbers';
import type { Sql } from './Database';
import { initializeFlags } from './headerFlags';
import { getTextValues, TEXT_COLUMNS, type HeaderText } from './headerText';
import { updateFilteredFlags } from './killFileMatching';
import { hasKillFileRules } from './killFileRules';
import { resolveThreadLinks } from './resolveThreadLinks';
import { JSON_LIST, queryNumber, queryValues, runWithRows } from './statements';
import {
  includeSubjectMatches,
  listSubtreeMembers,
  listThreadLinks,
  listThreadMembers,
  updateThreadLinks,
  type ThreadLink,
  type ThreadMember,
} from './threadMembers';
import { rewriteThreads } from './threads';
import {
  deleteUnresolvedReferences,
  insertUnresolvedReferences,
  listHeaderIdsReferringTo,
} from './unresolvedReferences';

export interface NewHeader extends ThreadableHeader, HeaderText {
  articleNumber: number | null;
  byteCount: number;
  lineCount: number;
  groupCount: number;
}

async function getNextHeaderId(sql: Sql): Promise<number> {
  const lastId = await queryNumber(
    sql,
    "SELECT seq AS value FROM sqlite_sequence WHERE name = 'headers'",
  );
  return lastId + 1;
}

function insertHeaderRows(
  sql: Sql,
  subscriptionId: number,
  headers: NewHeader[],
  getLink: (header: NewHeader) => ThreadLink,
): Promise<void> {
  return runWithRows(
    sql,
    (rowQuery) => `
      INSERT INTO headers (id, root_id, parent_id, depth, subscription_id, article_number,
        message_id, date, byte_count, line_count, group_count, is_subject_only_reply,
        reference_ids, raw_subject, raw_from, ${TEXT_COLUMNS}) ${rowQuery}`,
    headers.map((header) => {
      const { id, rootId, parentId, depth } = getLink(header);
      return [
        id,
        rootId,
        parentId,
        depth,
        subscriptionId,
        header.articleNumber,
        header.messageId,
        header.date,
        header.byteCount,
        header.lineCount,
        header.groupCount,
        isSubjectOnlyReply(header),
        header.references.join(' '),
        header.rawSubject,
        header.rawFrom,
        ...getTextValues(header),
      ];
    }),
  );
}

function isSamePosition(first: ThreadLink, second: ThreadLink): boolean {
  return (
    first.rootId === second.rootId &&
    first.parentId === second.parentId &&
    first.depth === second.depth
  );
}

/**
 * Threads `changedMembers` again and inserts `newHeaders`. The result equals buildThreads over the
 * whole group, but only the affected headers are read. Returns their old and new root ids.
 */
async function linkHeaders(
  sql: Sql,
  subscriptionId: number,
  changedMembers: ThreadMember[],
  newHeaders: NewHeader[],
): Promise<number[]> {
  const members = await includeSubjectMatches(sql, subscriptionId, changedMembers, newHeaders);
  const firstNewId = await getNextHeaderId(sql);
  const headers = [
    ...members,
    ...newHeaders.map(({ messageId, subject, references, date }, index) => {
      return { id: firstNewId + index, messageId, subject, references, date };
    }),
  ];
  const { getLink, unresolvedReferences } = await resolveThreadLinks(sql, subscriptionId, headers);

  const movedMembers = members.filter((member) => !isSamePosition(member, getLink(member)));
  await updateThreadLinks(sql, movedMembers.map(getLink));
  await insertHeaderRows(sql, subscriptionId, newHeaders, getLink);
  await initializeFlags(sql, firstNewId);
  await deleteUnresolvedReferences(
    sql,
    members.map((member) => member.id),
  );
  await insertUnresolvedReferences(sql, unresolvedReferences);

  return [...members, ...headers.map(getLink)].map((link) => link.rootId);
}

async function updateThreads(sql: Sql, rootIds: number[]): Promise<void> {
  if (await hasKillFileRules(sql)) await updateFilteredFlags(sql, rootIds);
  await rewriteThreads(sql, rootIds);
}

/** Threads the headers of `rootIds` again after some were deleted or their subjects changed. */
export async function rebuildThreads(sql: Sql, subscriptionId: number, rootIds: number[]) {
  const members = await listThreadMembers(sql, rootIds);
  const changedRootIds = await linkHeaders(sql, subscriptionId, members, []);
  await updateThreads(sql, [...rootIds, ...changedRootIds]);
}

/** Inserts and threads `headers`. One that is already stored only has its number updated. */
export async function storeHeaders(sql: Sql, subscriptionId: number, headers: NewHeader[]) {
  const newHeaders = new Map<string, NewHeader>();
  for (const header of headers) {
    if (!newHeaders.has(header.messageId)) newHeaders.set(header.messageId, header);
  }
  const storedLinks = await listThreadLinks(sql, subscriptionId, [...newHeaders.keys()]);
  for (const { messageId } of storedLinks) newHeaders.delete(messageId);
  const storedHeaders = headers.filter((header) => !newHeaders.has(header.messageId));
  await updateArticleNumbers(sql, subscriptionId, storedHeaders);
  if (newHeaders.size === 0) return;

  const replyIds = await listHeaderIdsReferringTo(sql, subscriptionId, [...newHeaders.keys()]);
  const members = await listSubtreeMembers(sql, replyIds);
  await updateThreads(
    sql,
    await linkHeaders(sql, subscriptionId, members, [...newHeaders.values()]),
  );
}

/** Deletes headers of one subscription. Their replies move to the nearest remaining ancestor. */
export async function deleteHeaders(sql: Sql, subscriptionId: number, headerIds: number[]) {
  const rootIds = await queryValues<number>(
    sql,
    `DELETE FROM headers WHERE id IN ${JSON_LIST} RETURNING root_id AS value`,
    [JSON.stringify(headerIds)],
  );
  await rebuildThreads(sql, subscriptionId, [...new Set(rootIds)]);
}
