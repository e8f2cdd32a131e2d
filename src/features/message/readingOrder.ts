import type { Sql } from '../../database/Database';
import { listHeaderIds } from '../../database/headerLists';
import { getHeader, listThreadHeaders, type ArticleHeader } from '../../database/headers';
import { findFirstHeaderId, findFirstRootId } from '../../database/orderedLookups';
import { listSubscriptions } from '../../database/subscriptions';
import { listRootIds } from '../../database/threads';
import { listItemsAfter } from '../../primitives/listItemsAfter';
import { findNextUnreadGroup } from '../groups/findNextUnreadGroup';
import { getListScope, type ListView } from '../threads/listView';

/** A snapshot of a list: root ids when its layout is `threads`, header ids when it is `flat`. */
export interface ReadingOrder {
  layout: 'threads' | 'flat';
  ids: number[];
}

/** Where the reader is. `threadHeaders` is the thread of `header` in display order. */
export interface ReadingPosition {
  order: ReadingOrder;
  header: ArticleHeader;
  threadHeaders: ArticleHeader[];
}

export type Direction = 'previous' | 'next';

export async function getReadingOrder(
  sql: Sql,
  { headerId, view }: { headerId: number; view: ListView },
): Promise<ReadingOrder> {
  const { subscriptionId } = await getHeader(sql, headerId);
  const { layout, scope } = getListScope(subscriptionId, view);
  return {
    layout,
    ids: await (layout === 'threads' ? listRootIds(sql, scope) : listHeaderIds(sql, scope)),
  };
}

function getOrderIndex({ order, header, threadHeaders }: ReadingPosition): number {
  if (order.layout === 'flat') return order.ids.indexOf(header.id);
  // When an ancestor has arrived since the snapshot, the former root is now a reply.
  const threadIds = new Set(threadHeaders.map(({ id }) => id));
  return order.ids.findIndex((id) => threadIds.has(id));
}

/** Returns the items on one side of `index`, nearest first. */
function listItemsToward<Item>(items: Item[], index: number, direction: Direction): Item[] {
  return direction === 'next'
    ? items.slice(index + 1)
    : items.slice(0, Math.max(index, 0)).reverse();
}

function listOrderIds(position: ReadingPosition, direction: Direction): number[] {
  return listItemsToward(position.order.ids, getOrderIndex(position), direction);
}

function listThreadNeighbours(
  { order, header, threadHeaders }: ReadingPosition,
  direction: Direction,
): ArticleHeader[] {
  if (order.layout === 'flat') return [];
  const index = threadHeaders.findIndex(({ id }) => id === header.id);
  return listItemsToward(threadHeaders, index, direction).filter(({ isFiltered }) => !isFiltered);
}

export function getAvailableMoves(position: ReadingPosition, direction: Direction) {
  const hasThread = listOrderIds(position, direction).length > 0;
  return {
    hasThread,
    hasMessage: hasThread || listThreadNeighbours(position, direction).length > 0,
  };
}

/** Returns the unfiltered headers of the first of `rootIds` that has any of the given kind. */
async function listFirstThreadHeaders(sql: Sql, rootIds: number[], kind: 'all' | 'unread') {
  const rootId = await findFirstRootId(sql, rootIds, kind);
  const headers = rootId === undefined ? [] : await listThreadHeaders(sql, rootId);
  return headers.filter(({ isFiltered, isRead }) => !isFiltered && (kind === 'all' || !isRead));
}

export async function findAdjacentMessageId(
  sql: Sql,
  position: ReadingPosition,
  direction: Direction,
): Promise<number | undefined> {
  const [neighbour] = listThreadNeighbours(position, direction);
  if (neighbour) return neighbour.id;
  const ids = listOrderIds(position, direction);
  if (position.order.layout === 'flat') return findFirstHeaderId(sql, ids, {});
  const headers = await listFirstThreadHeaders(sql, ids, 'all');
  return headers.at(direction === 'next' ? 0 : -1)?.id;
}

export async function findAdjacentThreadStartId(
  sql: Sql,
  position: ReadingPosition,
  direction: Direction,
): Promise<number | undefined> {
  const ids = listOrderIds(position, direction);
  if (position.order.layout === 'flat') {
    return findFirstHeaderId(sql, ids, { excludedRootId: position.header.rootId });
  }
  return (await listFirstThreadHeaders(sql, ids, 'all'))[0]?.id;
}

/** Searches forwards and wraps around to the start of the order. */
export async function findNextUnreadId(
  sql: Sql,
  position: ReadingPosition,
): Promise<number | undefined> {
  const isUnread = ({ isRead }: ArticleHeader) => !isRead;
  const otherIds = listItemsAfter(position.order.ids, getOrderIndex(position));
  if (position.order.layout === 'flat')
    return findFirstHeaderId(sql, otherIds, { isUnreadOnly: true });
  const header =
    listThreadNeighbours(position, 'next').find(isUnread) ??
    (await listFirstThreadHeaders(sql, otherIds, 'unread'))[0] ??
    listThreadNeighbours(position, 'previous').findLast(isUnread);
  return header?.id;
}

/** Finds an unread header outside the order: in the same group first, then in the next one. */
export async function findUnreadBeyondOrder(
  sql: Sql,
  header: ArticleHeader,
): Promise<ArticleHeader | undefined> {
  const subscriptions = await listSubscriptions(sql, header.serverId);
  const nextGroup = findNextUnreadGroup(subscriptions, header.subscriptionId);
  for (const subscriptionId of [header.subscriptionId, ...(nextGroup ? [nextGroup.id] : [])]) {
    const rootIds = await listRootIds(sql, { kind: 'unread', subscriptionId });
    const headers = await listFirstThreadHeaders(sql, rootIds, 'unread');
    const unreadHeader = headers.find(({ messageId }) => messageId !== header.messageId);
    if (unreadHeader) return unreadHeader;
  }
  return undefined;
}
