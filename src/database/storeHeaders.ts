import { isSubjectOnlyReply, type ThreadableHeader } from '../threading/buildThreads';
import { updateArticleNumbers } from './articleNumbers';
import type { Sql } from './Database';
import { initializeFlags } from './headerFlags';
import { getTextValues, TEXT_COLUMNS, type HeaderText } from './headerText';
import { updateFilteredFlags } from './killFileMatching';
import { hasKillFileRules } from './killFileRules';
import { resolveThreadLinks } from './resolveThreadLinks';
import { JSON_LIST, queryValues, runWithRows } from './statements';
import {
  listAffectedMembers,
  listThreadLinks,
  updateThreadLinks,
  type ThreadLink,
} from './threadMembers';
import { rewriteThreads } from './threads';
import {
  deleteUnresolvedReferences,
  insertUnresolvedReferences,
  listRootIdsReferringTo,
} from './unresolvedReferences';

export interface NewHeader extends ThreadableHeader, HeaderText {
  articleNumber: number | null;
  byteCount: number;
  lineCount: number;
  groupCount: number;
}

async function getNextHeaderId(sql: Sql): Promise<number> {
  const [lastId = 0] = await queryValues<number>(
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
    (values) => `
      INSERT INTO headers (id, root_id, parent_id, depth, subscription_id, article_number,
        message_id, date, byte_count, line_count, group_count, is_subject_only_reply,
        reference_ids, raw_subject, raw_from, ${TEXT_COLUMNS}) ${values}`,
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
 * Rebuilds the threads of `changedRootIds` and inserts `newHeaders`. The result equals buildThreads
 * over the whole group, but only the affected threads are read.
 */
export async function rebuildThreads(
  sql: Sql,
  subscriptionId: number,
  changedRootIds: number[],
  newHeaders: NewHeader[] = [],
): Promise<void> {
  const members = await listAffectedMembers(sql, subscriptionId, changedRootIds, newHeaders);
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

  const oldAndNewLinks = [...members, ...headers.map(getLink)];
  const rootIds = [...changedRootIds, ...oldAndNewLinks.map((link) => link.rootId)];
  if (await hasKillFileRules(sql)) await updateFilteredFlags(sql, rootIds);
  await rewriteThreads(sql, rootIds);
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

  const changedRootIds = await listRootIdsReferringTo(sql, subscriptionId, [...newHeaders.keys()]);
  await rebuildThreads(sql, subscriptionId, changedRootIds, [...newHeaders.values()]);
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
