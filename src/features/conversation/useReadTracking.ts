import { useCallback, useRef, useState } from 'react';
import type { ArticleHeader } from '../../database/headers';
import { useRunAction } from '../errors/useRunAction';
import { changeReadState } from '../headers/headerActions';

/** Marks articles read as they are seen. `markedIds` holds the articles that it has marked. */
export function useReadTracking() {
  const runAction = useRunAction();
  const [markedIds, setMarkedIds] = useState<ReadonlySet<number>>(new Set());
  // Each article counts as seen once, so that Mark unread is not undone while it is in view.
  const seenIdsRef = useRef(new Set<number>());

  const markSeen = useCallback(
    ({ id, isRead, bodyState }: ArticleHeader) => {
      const needsFetch = bodyState === 'none' || bodyState === 'error';
      if (needsFetch || seenIdsRef.current.has(id)) return;
      seenIdsRef.current.add(id);
      if (isRead) return;
      setMarkedIds((ids) => new Set(ids).add(id));
      void runAction(changeReadState({ kind: 'header', id }, true));
    },
    [runAction],
  );
  return { markedIds, markSeen };
}
