import type { Sql } from '../../database/Database';
import { findHeaderByMessageId } from '../../database/headerLookups';
import { getHeader, getHeaderReferences } from '../../database/headers';

export type Parent =
  { isCached: true; headerId: number; fromName: string } | { isCached: false; messageId: string };

/** Finds the article that `headerId` replies to. `parentId` is only the nearest cached ancestor. */
export async function findParent(sql: Sql, headerId: number): Promise<Parent | null> {
  const { subscriptionId, parentId, messageId: ownId } = await getHeader(sql, headerId);
  const messageId = (await getHeaderReferences(sql, headerId)).findLast((id) => id !== ownId);
  if (messageId !== undefined) {
    const parent = await findHeaderByMessageId(sql, subscriptionId, messageId);
    if (!parent) return { isCached: false, messageId };
    return { isCached: true, headerId: parent.id, fromName: parent.fromName };
  }
  // A reply without References is threaded by its subject.
  if (parentId === null) return null;
  const { fromName } = await getHeader(sql, parentId);
  return { isCached: true, headerId: parentId, fromName };
}
