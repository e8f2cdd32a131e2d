import { updateArticleNumbers } from './articleNumbers';
import type { Sql } from './Database';
import { planHeaderChanges, type HeaderChanges, type NewHeader } from './planHeaderChanges';
import { JSON_LIST, queryNumber, queryValues } from './statements';
import { listSubtreeMembers, listThreadLinks, listThreadMembers } from './threadMembers';
import { listHeaderIdsReferringTo } from './unresolvedReferences';
import { writeHeaderChanges } from './writeHeaderChanges';

async function getNextHeaderId(sql: Sql): Promise<number> {
  const lastId = await queryNumber(
    sql,
    "SELECT seq AS value FROM sqlite_sequence WHERE name = 'headers'",
  );
  return lastId + 1;
}

/** Updates the numbers of those of `headers` that are stored, and returns each other one once. */
async function renumberStoredHeaders(sql: Sql, subscriptionId: number, headers: NewHeader[]) {
  const newHeaders = new Map<string, NewHeader>();
  for (const header of headers) {
    if (!newHeaders.has(header.messageId)) newHeaders.set(header.messageId, header);
  }
  const storedLinks = await listThreadLinks(sql, subscriptionId, [...newHeaders.keys()]);
  for (const { messageId } of storedLinks) newHeaders.delete(messageId);
  const storedHeaders = headers.filter((header) => !newHeaders.has(header.messageId));
  await updateArticleNumbers(sql, subscriptionId, storedHeaders);
  return [...newHeaders.values()];
}

/** Inserts and threads headers. One that is already stored only has its number updated. */
export async function storeHeaders(
  sql: Sql,
  headersBySubscriptionId: Map<number, NewHeader[]>,
): Promise<void> {
  const changes: HeaderChanges[] = [];
  let firstNewId = await getNextHeaderId(sql);
  for (const [subscriptionId, headers] of headersBySubscriptionId) {
    const newHeaders = await renumberStoredHeaders(sql, subscriptionId, headers);
    if (newHeaders.length === 0) continue;
    const messageIds = newHeaders.map(({ messageId }) => messageId);
    const replyIds = await listHeaderIdsReferringTo(sql, subscriptionId, messageIds);
    const changedMembers = await listSubtreeMembers(sql, replyIds);
    changes.push(
      await planHeaderChanges(sql, { subscriptionId, changedMembers, newHeaders, firstNewId }),
    );
    firstNewId += newHeaders.length;
  }
  await writeHeaderChanges(sql, changes);
}

/** Threads the headers of `rootIds` again after some were deleted or their subjects changed. */
export async function rebuildThreads(sql: Sql, subscriptionId: number, rootIds: number[]) {
  const changes = await planHeaderChanges(sql, {
    subscriptionId,
    changedMembers: await listThreadMembers(sql, rootIds),
    newHeaders: [],
    firstNewId: 0,
  });
  // A thread that has lost all its headers is not in `changes.rootIds`.
  await writeHeaderChanges(sql, [{ ...changes, rootIds: [...rootIds, ...changes.rootIds] }]);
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
