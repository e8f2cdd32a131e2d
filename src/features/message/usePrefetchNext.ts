import { useEffect, useEffectEvent } from 'react';
import { useRunAction } from '../errors/useRunAction';
import { prefetchNextArticles } from './messageActions';
import type { ReadingPosition } from './readingOrder';

/** Prefetches once per message, after its own body has been fetched or refused. */
export function usePrefetchNext(position: ReadingPosition): void {
  const runAction = useRunAction();
  const { id, bodyState } = position.header;
  const startPrefetch = useEffectEvent(() => runAction(prefetchNextArticles(position)));
  useEffect(() => {
    if (bodyState !== 'none') void startPrefetch();
  }, [id, bodyState]);
}
