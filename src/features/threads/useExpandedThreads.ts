import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { headersApi } from '../headers/headersApi';

const { listThreadHeaders } = headersApi.endpoints;

/**
 * Tracks which threads are expanded and keeps their headers loaded. `applyChange` must call the
 * function that it receives, which adds or removes a thread's headers.
 */
export function useExpandedThreads(applyChange: (updateData: () => void) => void) {
  const dispatch = useAppDispatch();
  const [queriesByRootId] = useState(() => new Map<number, { unsubscribe(): void }>());
  const [rootIds, setRootIds] = useState<number[]>([]);

  useEffect(() => {
    return () => queriesByRootId.forEach((query) => query.unsubscribe());
  }, [queriesByRootId]);

  const toggleThread = useCallback(
    async (rootId: number) => {
      const activeQuery = queriesByRootId.get(rootId);
      if (activeQuery) {
        activeQuery.unsubscribe();
        queriesByRootId.delete(rootId);
      } else {
        const query = dispatch(listThreadHeaders.initiate(rootId));
        queriesByRootId.set(rootId, query);
        await query;
      }
      applyChange(() => setRootIds([...queriesByRootId.keys()]));
    },
    [dispatch, queriesByRootId, applyChange],
  );

  const selectors = useMemo(() => rootIds.map((id) => listThreadHeaders.select(id)), [rootIds]);
  const headerLists = useAppSelector(
    (state) => selectors.map((selectQuery) => selectQuery(state).data),
    shallowEqual,
  );
  const headersByRootId = useMemo(
    () => new Map(rootIds.map((rootId, index) => [rootId, headerLists[index]])),
    [rootIds, headerLists],
  );

  return { headersByRootId, toggleThread };
}
