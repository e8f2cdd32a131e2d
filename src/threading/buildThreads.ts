import { createThreadTrees, type ThreadableHeader, type ThreadNode } from './createThreadTrees';
import { compareByDate, flattenThread } from './flattenThread';

export interface ThreadPosition {
  messageId: string;
  rootId: string;
  parentId: string | null;
  depth: number;
}

function createThread(root: ThreadNode) {
  const positions = new Map<ThreadNode | null, ThreadPosition>();
  let latestDate = root.date;
  for (const node of flattenThread(root, ({ children }) => children)) {
    const parent = positions.get(node.parent);
    latestDate = Math.max(latestDate, node.date);
    positions.set(node, {
      messageId: node.messageId,
      rootId: root.messageId,
      parentId: parent?.messageId ?? null,
      depth: parent ? parent.depth + 1 : 0,
    });
  }
  return { messageId: root.messageId, date: latestDate, positions: [...positions.values()] };
}

/** Returns each article once, in display order: threads by latest activity, replies by date. */
export function buildThreads(headers: ThreadableHeader[]): ThreadPosition[] {
  return createThreadTrees(headers)
    .map(createThread)
    .sort((first, second) => compareByDate(second, first))
    .flatMap((thread) => thread.positions);
}
