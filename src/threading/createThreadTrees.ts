import { compareByDate } from './flattenThread';
import { hasReplyPrefix, normalizeSubject } from './normalizeSubject';

export interface ThreadableHeader {
  messageId: string;
  subject: string;
  references: string[];
  date: number;
}

export interface ThreadNode extends ThreadableHeader {
  parent: ThreadNode | null;
  children: ThreadNode[];
}

/** True for a reply that can be threaded only by its subject. */
export function isSubjectOnlyReply({ references, subject }: ThreadableHeader): boolean {
  return references.length === 0 && hasReplyPrefix(subject) && normalizeSubject(subject) !== '';
}

/** Returns the index of the last reference that is in `knownIds`, or -1. */
export function findParentIndex(
  { messageId, references }: ThreadableHeader,
  knownIds: { has(messageId: string): boolean },
): number {
  return references.findLastIndex(
    (reference) => reference !== messageId && knownIds.has(reference),
  );
}

function createLinkedNodes(headers: ThreadableHeader[]): ThreadNode[] {
  const nodesById = new Map<string, ThreadNode>();
  for (const { messageId, subject, references, date } of headers) {
    if (nodesById.has(messageId)) continue;
    nodesById.set(messageId, { messageId, subject, references, date, parent: null, children: [] });
  }
  const nodes = [...nodesById.values()];
  for (const node of nodes) {
    const parentId = node.references[findParentIndex(node, nodesById)];
    if (parentId !== undefined) node.parent = nodesById.get(parentId) ?? null;
  }
  return nodes;
}

/** Makes the earliest article of each reference cycle a root. */
function breakCycles(nodes: ThreadNode[]): void {
  const visitedNodes = new Set<ThreadNode>();
  for (const startNode of nodes) {
    const path: ThreadNode[] = [];
    let node: ThreadNode | null = startNode;
    while (node && !visitedNodes.has(node)) {
      visitedNodes.add(node);
      path.push(node);
      node = node.parent;
    }
    const cycleStartIndex = node ? path.indexOf(node) : -1;
    if (cycleStartIndex === -1) continue;
    const [earliestNode] = path.slice(cycleStartIndex).sort(compareByDate);
    if (earliestNode) earliestNode.parent = null;
  }
}

/** Attaches each subject-only reply to the earliest root with the same normalised subject. */
function linkBySubject(nodes: ThreadNode[]): void {
  const replies = nodes.filter(isSubjectOnlyReply).sort(compareByDate);
  if (replies.length === 0) return;
  const roots = nodes.filter((node) => !node.parent && !isSubjectOnlyReply(node));
  const rootsBySubject = new Map<string, ThreadNode>();
  for (const node of [...roots.sort(compareByDate), ...replies]) {
    const subjectKey = normalizeSubject(node.subject);
    const root = rootsBySubject.get(subjectKey);
    if (!root) rootsBySubject.set(subjectKey, node);
    else if (isSubjectOnlyReply(node)) node.parent = root;
  }
}

/** Returns the root of each thread. Each article is in one tree, and nothing is sorted. */
export function createThreadTrees(headers: ThreadableHeader[]): ThreadNode[] {
  const nodes = createLinkedNodes(headers);
  breakCycles(nodes);
  linkBySubject(nodes);
  for (const node of nodes) node.parent?.children.push(node);
  return nodes.filter((node) => !node.parent);
}
