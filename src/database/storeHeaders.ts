import type { ThreadLink } from '../threading/ThreadLinker';
import { updateArticleNumbers } from './articleNumbers';
import type { Sql } from './Database';
import { initializeFlags } from './headerFlags';
import { getNextHeaderId, insertHeaderRows, type NewHeader } from './insertHeaderRows';
import { updateFilteredFlags } from './killFileMatching';
import { hasKillFileRules } from './killFileRules';
import { resolveThreadLinks } from './resolveThreadLinks';
import { JSON_LIST, queryValues } from './statements';
import {
  includeSubjectMatches,
  listSubtreeMembers,
  listThreadLinks,
  listThreadMembers,
  updateThreadLinks,
  type ThreadMember,
} from './threadMembers';
import { rewriteThreads } from './threads';
import {
  deleteUnresolvedReferences,
  insertUnresolvedReferences,
  listHeaderIdsReferringTo,
} from './unresolvedReferences';

function isSamePosition(first: ThreadLink, second: ThreadLink): boolean {
  return (
    first.rootId === second.rootId &&
    first.parentId === second.parentId &&
    first.depth === second.depth
  );
}

/**
 * Threads `changedMembers` again and inserts `newHeaders`. The result equals buildThreads over each
 * whole group, but only the affected headers are read. Returns their old and new root ids.
 */
async function linkHeaders(
  sql: Sql,
  changedMembers: ThreadMember[],
  newHeaders: NewHeader[],
): Promise<number[]> {
  const members = await includeSubjectMatches(sql, changedMembers, newHeaders);
  const firstNewId = await getNextHeaderId(sql);
  const headers = [
    ...members,
    ...newHeaders.map(({ subscriptionId, messageId, subject, references, date }, index) => {
      return { id: firstNewId + index, subscriptionId, messageId, subject, references, date };
    }),
  ];
  const { getLink, unresolvedReferences } = await resolveThreadLinks(sql, headers);

  const movedMembers = members.filter((member) => !isSamePosition(member, getLink(member)));
  await updateThreadLinks(sql, movedMembers.map(getLink));
  await insertHeaderRows(sql, newHeaders, getLink);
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
export async function rebuildThreads(sql: Sql, rootIds: number[]): Promise<void> {
  const changedRootIds = await linkHeaders(sql, await listThreadMembers(sql, rootIds), []);
  await updateThreads(sql, [...rootIds, ...changedRootIds]);
}

function formatUniqueKey(header: { subscriptionId: number; messageId: string }): string {
  return `${header.subscriptionId} ${header.messageId}`;
}

/** Inserts and threads headers of any groups. One that is stored only has its number updated. */
export async function storeHeaders(sql: Sql, headers: NewHeader[]): Promise<void> {
  const messageIds = headers.map((header) => header.messageId);
  const storedKeys = new Set((await listThreadLinks(sql, messageIds)).map(formatUniqueKey));
  const storedHeaders: NewHeader[] = [];
  const newHeadersByKey = new Map<string, NewHeader>();
  for (const header of headers) {
    const key = formatUniqueKey(header);
    if (storedKeys.has(key)) storedHeaders.push(header);
    else if (!newHeadersByKey.has(key)) newHeadersByKey.set(key, header);
  }
  await updateArticleNumbers(sql, storedHeaders);
  if (newHeadersByKey.size === 0) return;

  const members = await listSubtreeMembers(sql, await listHeaderIdsReferringTo(sql, messageIds));
  await updateThreads(sql, await linkHeaders(sql, members, [...newHeadersByKey.values()]));
}

/** Deletes headers. Their replies move to the nearest remaining ancestor. */
export async function deleteHeaders(sql: Sql, headerIds: number[]): Promise<void> {
  const rootIds = await queryValues<number>(
    sql,
    `DELETE FROM headers WHERE id IN ${JSON_LIST} RETURNING root_id AS value`,
    [JSON.stringify(headerIds)],
  );
  await rebuildThreads(sql, [...new Set(rootIds)]);
}
