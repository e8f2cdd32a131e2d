import { buildThreads, findParentIndex, type ThreadableHeader } from '../threading/buildThreads';
import type { Sql } from './Database';
import { listThreadLinks, type ThreadLink } from './threadMembers';
import type { UnresolvedReference } from './unresolvedReferences';

/**
 * Threads `headers` against the stored group without loading it. A stored parent outside `headers`
 * enters buildThreads as an anchor: a bare root whose stored position its descendants extend.
 */
export async function resolveThreadLinks(
  sql: Sql,
  subscriptionId: number,
  headers: (ThreadableHeader & { id: number })[],
) {
  const rowIds = new Map(headers.map(({ messageId, id }) => [messageId, id]));
  const knownIds = new Set(rowIds.keys());
  const getUnknownReferences = (header: ThreadableHeader) =>
    header.references
      .slice(findParentIndex(header, knownIds) + 1)
      .filter((reference) => reference !== header.messageId);

  const anchors = await listThreadLinks(sql, subscriptionId, headers.flatMap(getUnknownReferences));
  for (const { messageId } of anchors) knownIds.add(messageId);
  const anchorHeaders = anchors.map(({ messageId }) => {
    return { messageId, subject: '', references: [], date: 0 };
  });

  const links = new Map<string, ThreadLink>(anchors.map((anchor) => [anchor.messageId, anchor]));
  // Display order lists each parent before its children.
  for (const { messageId, parentId } of buildThreads([...anchorHeaders, ...headers])) {
    const id = rowIds.get(messageId);
    if (id === undefined) continue;
    const parent = parentId === null ? undefined : links.get(parentId);
    links.set(messageId, {
      id,
      messageId,
      rootId: parent?.rootId ?? id,
      parentId: parent?.id ?? null,
      depth: parent ? parent.depth + 1 : 0,
    });
  }

  function getLink({ messageId }: ThreadableHeader): ThreadLink {
    const link = links.get(messageId);
    if (!link) throw new Error(`Message-ID ${messageId} is not in headers`);
    return link;
  }
  const unresolvedReferences = headers.flatMap((header) =>
    getUnknownReferences(header).map((messageId): UnresolvedReference => [header.id, messageId]),
  );
  return { getLink, unresolvedReferences };
}
