import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { headersApi } from '../headers/headersApi';

const { listThreadHeaders } = headersApi.endpoints;

/** Tracks which threads are expanded and keeps their headers loaded. */
export function useExpandedThreads() {
  const dispatch = useAppDispatch();
  const [rootIds, setRootIds] = useState<number[]>([]);

  useEffect(() => {
    const queries = rootIds.map((rootId) => dispatch(listThreadHeaders.initiate(rootId)));
    return () => queries.forEach((query) => query.unsubscribe());
  }, [dispatch, rootIds]);

  const headerLists = useAppSelector(
    (state) => rootIds.map((rootId) => listThreadHeaders.select(rootId)(state).data),
    shallowEqual,
  );
  const headersByRootId = useMemo(
    () => new Map(rootIds.map((rootId, index) => [rootId, headerLists[index]])),
    [rootIds, headerLists],
  );
  const toggleThread = useCallback((rootId: number) => {
    setRootIds((ids) =>
      ids.includes(rootId) ? ids.filter((id) => id !== rootId) : [...ids, rootId],
    );
  }, []);

  return { headersByRootId, toggleThread };
}
