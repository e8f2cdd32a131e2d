import type { ArticleHeader } from '../../database/headers';
import type { Thread } from '../../database/threads';
import { normalizeSubject } from '../../threading/normalizeSubject';

export type ThreadItem =
  | { kind: 'thread'; header: ArticleHeader; thread: Thread; isExpanded: boolean }
  | {
      kind: 'reply';
      header: ArticleHeader;
      hasNewSubject: boolean;
      hasFilteredParent: boolean;
      isLast: boolean;
    };

/** True when a reply's subject names another topic than its parent's. */
export function isSubjectChanged(subject: string, parentSubject: string): boolean {
  return subject !== parentSubject && normalizeSubject(subject) !== normalizeSubject(parentSubject);
}

/** Returns the rows of one thread. `threadHeaders` is undefined while the thread is collapsed. */
export function createThreadItems(
  thread: Thread,
  threadHeaders: ArticleHeader[] = [],
): ThreadItem[] {
  const headersById = new Map<number | null, ArticleHeader>(
    threadHeaders.map((header) => [header.id, header]),
  );
  const replies = threadHeaders.filter(
    ({ id, isFiltered }) => !isFiltered && id !== thread.header.id,
  );
  return [
    { kind: 'thread', header: thread.header, thread, isExpanded: replies.length > 0 },
    ...replies.map((header, index): ThreadItem => {
      const parent = headersById.get(header.parentId);
      return {
        kind: 'reply',
        header,
        hasNewSubject: isSubjectChanged(header.subject, parent?.subject ?? ''),
        hasFilteredParent: parent?.isFiltered ?? false,
        isLast: index === replies.length - 1,
      };
    }),
  ];
}
