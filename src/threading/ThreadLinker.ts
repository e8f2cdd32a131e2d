import { createThreadTrees, findParentIndex, type ThreadableHeader } from './createThreadTrees';

/** Where a stored header is in its thread. The ids are row ids. */
export interface ThreadLink {
  id: number;
  messageId: string;
  rootId: number;
  parentId: number | null;
  depth: number;
}

export type LinkableHeader = ThreadableHeader & { id: number };

/** A reference that would become the header's parent if its article arrived. */
export type UnresolvedReference = [headerId: number, messageId: string];

/**
 * Threads some headers of a group without the others. The caller looks up the references that
 * `headers` do not resolve, and adds the stored ones as anchors, whose positions the replies extend.
 */
export class ThreadLinker {
  private readonly rowIds = new Map<string, number>();
  private readonly anchors: ThreadLink[] = [];
  /** The headers whose last reference is neither among the headers nor an anchor. */
  private orphans: LinkableHeader[];

  constructor(private readonly headers: LinkableHeader[]) {
    for (const { messageId, id } of headers) this.rowIds.set(messageId, id);
    this.orphans = headers.filter((header) => this.isOrphan(header));
  }

  listMissingParentIds(): string[] {
    return this.orphans.flatMap(({ references }) => references.slice(-1));
  }

  listUnresolvedReferences(): UnresolvedReference[] {
    return this.orphans.flatMap((orphan) =>
      orphan.references
        .slice(findParentIndex(orphan, this.rowIds) + 1)
        .filter((reference) => reference !== orphan.messageId)
        .map((reference): UnresolvedReference => [orphan.id, reference]),
    );
  }

  /** Ignores a link of one of the headers, whose stored position is being replaced. */
  addAnchors(links: ThreadLink[]): void {
    for (const link of links) {
      if (this.rowIds.has(link.messageId)) continue;
      this.rowIds.set(link.messageId, link.id);
      this.anchors.push(link);
    }
    this.orphans = this.orphans.filter((header) => this.isOrphan(header));
  }

  /** Returns the links of the headers and the anchors, by Message-ID. */
  computeLinks(): Map<string, ThreadLink> {
    const links = new Map(this.anchors.map((anchor) => [anchor.messageId, anchor]));
    const anchorHeaders = this.anchors.map(({ id, messageId }): LinkableHeader => {
      return { id, messageId, subject: '', references: [], date: 0 };
    });
    const stack = createThreadTrees(anchorHeaders.concat(this.headers));
    for (let node = stack.pop(); node; node = stack.pop()) {
      for (const child of node.children) stack.push(child);
      const { messageId } = node;
      const id = this.rowIds.get(messageId);
      if (id === undefined || links.has(messageId)) continue;
      const parent = node.parent && links.get(node.parent.messageId);
      links.set(messageId, {
        id,
        messageId,
        rootId: parent?.rootId ?? id,
        parentId: parent?.id ?? null,
        depth: parent ? parent.depth + 1 : 0,
      });
    }
    return links;
  }

  private isOrphan({ messageId, references }: ThreadableHeader): boolean {
    const lastReference = references.at(-1);
    if (lastReference === undefined) return false;
    return lastReference === messageId || !this.rowIds.has(lastReference);
  }
}
