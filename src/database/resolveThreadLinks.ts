import {
  createThreadTrees,
  findParentIndex,
  type ThreadableHeader,
} from '../threading/createThreadTrees';
import type { Sql } from './Database';
import { listThreadLinks, type ThreadLink } from './threadMembers';
import type { UnresolvedReference } from './unresolvedReferences';

/**
 * Finds the anchors, which are the stored ancestors outside `headers`, and the orphans, whose last
 * reference is not stored either.
 */
async function findAnchors(sql: Sql, subscriptionId: number, headers: ThreadableHeader[]) {
  const knownIds = new Set(headers.map(({ messageId }) => messageId));

  function isOrphan({ messageId, references }: ThreadableHeader): boolean {
    const lastReference = references.at(-1);
    if (lastReference === undefined) return false;
    return lastReference === messageId || !knownIds.has(lastReference);
  }

  function listUnknownReferences(header: ThreadableHeader): string[] {
    return header.references
      .slice(findParentIndex(header, knownIds) + 1)
      .filter((reference) => reference !== header.messageId);
  }

  async function loadAnchors(references: string[]): Promise<ThreadLink[]> {
    const unknownIds = references.filter((reference) => !knownIds.has(reference));
    const links = await listThreadLinks(sql, subscriptionId, unknownIds);
    for (const { messageId } of links) knownIds.add(messageId);
    return links;
  }

  // The last reference is usually stored, so the earlier ones are looked up only when it is not.
  const candidates = headers.filter(isOrphan);
  const parents = await loadAnchors(candidates.flatMap(({ references }) => references.slice(-1)));
  const orphans = candidates.filter(isOrphan);
  const earlierAncestors = await loadAnchors(orphans.flatMap(listUnknownReferences));
  return { anchors: [...parents, ...earlierAncestors], orphans, listUnknownReferences };
}

/**
 * Threads `headers` against the stored group without loading it. Each anchor enters the trees as a
 * bare root whose stored position its descendants extend. `rowIds` is keyed by Message-ID.
 */
export async function resolveThreadLinks(
  sql: Sql,
  subscriptionId: number,
  headers: ThreadableHeader[],
  rowIds: Map<string, number>,
) {
  const { anchors, orphans, listUnknownReferences } = await findAnchors(
    sql,
    subscriptionId,
    headers,
  );
  const anchorHeaders = anchors.map(({ messageId }) => {
    return { messageId, subject: '', references: [], date: 0 };
  });

  const links = new Map<string, ThreadLink>(anchors.map((anchor) => [anchor.messageId, anchor]));
  const stack = createThreadTrees([...anchorHeaders, ...headers]);
  for (let node = stack.pop(); node; node = stack.pop()) {
    const { messageId, children } = node;
    for (const child of children) stack.push(child);
    const id = rowIds.get(messageId);
    if (id === undefined) continue;
    const parent = node.parent && links.get(node.parent.messageId);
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
  const unresolvedReferences = orphans.flatMap((orphan) => {
    const { id } = getLink(orphan);
    return listUnknownReferences(orphan).map((messageId): UnresolvedReference => [id, messageId]);
  });
  return { getLink, unresolvedReferences };
}
